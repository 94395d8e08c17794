import { useTranslation } from 'react-i18next';
import ChoicePicker from '../../components/ChoicePicker';

const FORMAT_OPTIONS = [
  { value: 'csv', label: 'CSV' },
  { value: 'xlsx', label: 'Excel' },
];

export default function ReadingOptions({ form: { values, changeValues } }) {
  const { t } = useTranslation();
  return (
    <ChoicePicker
      label={t('exports.readings.format')}
      hint={t(`exports.readings.hints.${values.readingFormat}`)}
      options={FORMAT_OPTIONS}
      value={values.readingFormat}
      onChange={(readingFormat) => changeValues({ readingFormat })}
    />
  );
}
