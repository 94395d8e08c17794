import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useFormatters } from '../../hooks/useFormatters';
import CoordinateSystemQuestion from './CoordinateSystemQuestion';
import DateAnswer from './DateAnswer';
import QuestionCard from './QuestionCard';
import { getConfirmedColumns } from './columnRoles';

/** What the file cannot settle. An answered question stays, so that the answer can be changed. */
export default function MappingQuestions({ preview, choices, onChange, onEditColumns }) {
  const { t } = useTranslation();
  const { formatDay, formatNumber, formatValue } = useFormatters();
  const mapDateKey = preview.isOrthophoto ? 'orthophotos.date' : 'rasters.date';

  function describeCandidate(reason, { value, result }) {
    const translateOption = (key, values) => t(`mapping.questions.${reason}.${key}`, values);
    switch (reason) {
      case 'dateOrder':
        return { label: translateOption(value), subtitle: result && formatDay(result) };
      case 'decimalMark':
        return {
          label: translateOption('about', { number: formatNumber(result, 0) }),
          subtitle: translateOption(value === ',' ? 'comma' : 'point'),
        };

      case 'midnightTimestamps':
        return { label: translateOption(value ? 'previousDay' : 'sameDay') };
      case 'unknownUnit':
        return {
          label: value,
          subtitle: translateOption('typical', { value: formatValue(result, value) }),
        };
      case 'bushelWeightLb':
        return { label: translateOption(`crops.${value}`), subtitle: formatValue(value, 'lb/bu') };
      case 'reflectanceOffset': {
        const key = value ? 'original' : 'corrected';
        return { label: translateOption(key), subtitle: translateOption(`${key}Hint`) };
      }
      default:
        return { label: value };
    }
  }

  return preview.questions.map(({ reason, key, example, candidates, columnIndex, ...question }) => {
    // A choice shows at once, before the server has applied it.
    const isAboutUnit = reason === 'unknownUnit';
    const getAnswer = (mapping) =>
      isAboutUnit ? mapping.columns?.[columnIndex].unit || undefined : mapping[key];
    const isAnswered = question.isAnswered || getAnswer(choices) !== undefined;
    const value = getAnswer(choices) ?? getAnswer(preview.mapping);
    const setUnit = (unit) =>
      (choices.columns ?? getConfirmedColumns(preview)).map((column, index) =>
        index === columnIndex ? { ...column, unit, moistureBasis: null } : column,
      );
    const answerQuestion = (answer) => onChange({ [key]: isAboutUnit ? setUnit(answer) : answer });
    const textKey =
      preview.isMap && reason === 'missingDate' ? mapDateKey : `mapping.questions.${reason}`;
    const cardProps = {
      title: t(`${textKey}.title`, { example }),
      hint: t(`${textKey}.hint`, { example }),
      isAnswered,
    };
    if (['headerlessColumns', 'unnamedBands'].includes(reason)) {
      return isAnswered ? null : (
        <QuestionCard key={reason} {...cardProps}>
          <Button variant="secondary" label={t(`${textKey}.action`)} onPress={onEditColumns} />
        </QuestionCard>
      );
    }
    if (reason === 'coordinateSystem') {
      return (
        <CoordinateSystemQuestion
          key={reason}
          {...cardProps}
          candidates={candidates}
          value={isAnswered ? value : undefined}
          onAnswer={answerQuestion}
        />
      );
    }
    if (reason === 'missingDate') {
      return (
        <QuestionCard key={reason} {...cardProps}>
          <DateAnswer dayKey={value} isAnswered={isAnswered} onAnswer={answerQuestion} />
        </QuestionCard>
      );
    }
    return (
      <QuestionCard
        key={[reason, columnIndex].join()}
        {...cardProps}
        options={candidates.map((candidate) => ({
          value: candidate.value,
          ...describeCandidate(reason, candidate),
        }))}
        value={isAnswered ? value : undefined}
        onChange={answerQuestion}
      />
    );
  });
}
