import { JOB_TYPES } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import ChoicePicker from '../../components/ChoicePicker';
import { changeJobType } from '../../hooks/records/treatmentFormValues';
import { useTreatmentValues } from '../../hooks/records/useTreatmentValues';
import { JOB_ICONS } from '../Records/eventPresentation';

/** The form's job type, among all of them or those of one entry `category`. */
export default function JobTypePicker({ category }) {
  const { t } = useTranslation();
  const [values, changeValues] = useTreatmentValues();
  return (
    <ChoicePicker
      label={t('jobs.type')}
      options={Object.keys(JOB_TYPES)
        .filter((value) => !category || JOB_TYPES[value].category === category)
        .map((value) => ({ value, icon: JOB_ICONS[value], label: t(`jobs.types.${value}`) }))}
      value={values.jobType ?? 'spraying'}
      onChange={(jobType) => changeValues(changeJobType(values, jobType))}
    />
  );
}
