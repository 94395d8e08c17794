import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DateTimeField from '../../components/DateTimeField';

/** The date is confirmed with a button, because each answer updates the preview. */
export default function DateAnswer({ dayKey, isAnswered, onAnswer }) {
  const { t } = useTranslation();
  const [draftDayKey, setDraftDayKey] = useState(dayKey);
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('common.date')}
        value={draftDayKey}
        onChange={setDraftDayKey}
      />
      {isAnswered && draftDayKey === dayKey ? null : (
        <Button
          variant="secondary"
          label={t('mapping.questions.missingDate.action')}
          onPress={() => onAnswer(draftDayKey)}
        />
      )}
    </>
  );
}
