import { useTranslation } from 'react-i18next';
import OptionList from '../../components/OptionList';
import { NEW_DEVICE } from '../../hooks/imports/useDeviceChoices';
import { useFormatters } from '../../hooks/useFormatters';
import DeviceFields from './DeviceFields';
import QuestionCard from './QuestionCard';

/** One `question` of the `choices` from `useDeviceChoices`. */
export default function DeviceQuestionCard({ field, grid, question, choices }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { nameInFile, answer, changeAnswer } = question;
  const textKey = choices.isFixed ? 'mapping.questions.sensorDevice' : 'mapping.questions.device';
  const title = nameInFile
    ? t('mapping.questions.sensorDevice.namedTitle', { name: nameInFile })
    : t(`${textKey}.title`);

  const options = [
    ...choices.namedDevices.map(({ id, name, lastMs }) => ({
      value: id,
      label: name,
      subtitle: t('imports.devices.lastReading', { time: formatDate(lastMs, field.timeZone) }),
    })),
    ...choices.otherImports.map(({ deviceId, fileName }) => ({
      value: deviceId,
      label: t('mapping.questions.device.same', { fileName }),
      subtitle: t('mapping.questions.device.sameHint'),
    })),
    { value: NEW_DEVICE, label: t(`${textKey}.other`), subtitle: t(`${textKey}.otherHint`) },
  ];
  const hasChoice = options.length > 1 || answer.deviceId !== NEW_DEVICE;
  return (
    <QuestionCard
      title={title}
      hint={t(hasChoice ? `${textKey}.hint` : 'mapping.questions.sensorDevice.firstHint')}
      isAnswered={question.isAnswered}
    >
      {hasChoice ? (
        <OptionList
          label={title}
          options={options}
          value={answer.deviceId}
          onChange={(deviceId) => changeAnswer({ deviceId })}
        />
      ) : null}
      {question.needsDetails ? (
        <DeviceFields
          field={field}
          grid={grid}
          device={answer}
          isPositionHidden={question.hasCoordinates}
          onChange={changeAnswer}
        />
      ) : null}
    </QuestionCard>
  );
}
