import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import OptionList from '../../components/OptionList';
import TextField from '../../components/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import QuestionCard from './QuestionCard';

const CODE_PATTERN = /^\s*(?:EPSG:? ?)?(\d{4,5})\s*$/i;
const UNFOLDED_OPTION_COUNT = 4;

/** Offers the server's `candidates`, each with where it puts the file, and any other EPSG code. */
export default function CoordinateSystemQuestion({ candidates, value, onAnswer, ...cardProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [codeText, setCodeText] = useState('');
  const [hasCodeError, setHasCodeError] = useState(false);

  function describeCandidate({ value: system, result, position }, index) {
    if (system === 'none') {
      const key = 'mapping.questions.coordinateSystem.none';
      return { value: system, label: t(key), subtitle: t(`${key}Hint`) };
    }
    const [longitude, latitude] = position;
    const formatDegrees = (degrees, direction) =>
      t(`fields.coordinateSystem.${direction}`, { degrees: formatNumber(Math.abs(degrees), 1) });
    const place = [
      formatDegrees(latitude, latitude < 0 ? 'south' : 'north'),
      formatDegrees(longitude, longitude < 0 ? 'west' : 'east'),
    ];
    return {
      value: system,
      label: result,
      subtitle: `${place.join(' ')} · ${system}`,
      isSecondary: index >= UNFOLDED_OPTION_COUNT,
    };
  }

  function submitCode() {
    const code = CODE_PATTERN.exec(codeText)?.[1];
    setHasCodeError(!code);
    if (code) onAnswer(`EPSG:${code}`);
  }

  const options = candidates.map(describeCandidate);
  if (value && !options.some((option) => option.value === value))
    options.push({ value, label: value });
  const title = t('mapping.questions.coordinateSystem.title');
  return (
    <QuestionCard
      title={title}
      hint={t('fields.coordinateSystem.hint')}
      isAnswered={Boolean(value)}
      {...cardProps}
    >
      {options.length > 0 ? (
        <OptionList label={title} options={options} value={value} onChange={onAnswer} />
      ) : null}
      <TextField
        label={t('fields.coordinateSystem.code')}
        hint={t('fields.coordinateSystem.codeHint')}
        error={hasCodeError ? t('fields.coordinateSystem.codeInvalid') : undefined}
        inputMode="numeric"
        value={codeText}
        onChangeText={setCodeText}
        onSubmitEditing={submitCode}
      />
      <Button
        variant="secondary"
        label={t('fields.coordinateSystem.useCode')}
        onPress={submitCode}
      />
    </QuestionCard>
  );
}
