import { useTranslation } from 'react-i18next';
import QuestionCard from './QuestionCard';

export const NEW_DEVICE = 'newDevice';

/** `imports` are the earlier imports that overlap the file, newest first. */
export default function DeviceQuestionCard({ imports, value, onChange }) {
  const { t } = useTranslation();
  if (imports.length === 0) return null;

  const options = [
    ...imports
      .filter((item) => imports.find(({ deviceId }) => deviceId === item.deviceId) === item)
      .map(({ deviceId, fileName }) => ({
        value: deviceId,
        label: t('mapping.questions.device.same', { fileName }),
        subtitle: t('mapping.questions.device.sameHint'),
      })),
    {
      value: NEW_DEVICE,
      label: t('mapping.questions.device.other'),
      subtitle: t('mapping.questions.device.otherHint'),
    },
  ];
  return (
    <QuestionCard
      title={t('mapping.questions.device.title')}
      hint={t('mapping.questions.device.hint')}
      isAnswered={options.some((option) => option.value === value)}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
