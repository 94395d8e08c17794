import { useTranslation } from 'react-i18next';
import ChoicePicker from '../../components/ChoicePicker';
import SourceDot from './SourceDot';

const ALL_SOURCES = 'all';
const COMMON_SOURCES = ['user', 'sensor', 'machine', 'maps'];

/** Chooses one event source, or undefined for all. Its dots are the calendar's legend. */
export default function SourceFilter({ lastSource = 'weather', value = ALL_SOURCES, onChange }) {
  const { t } = useTranslation();
  const options = [ALL_SOURCES, ...COMMON_SOURCES, lastSource].map((source) => ({
    value: source,
    label: t(`records.sources.${source}`),
    icon: source === ALL_SOURCES ? null : <SourceDot source={source} size={9} />,
  }));
  return (
    <ChoicePicker
      isLabelHidden
      label={t('calendar.source')}
      options={options}
      value={value}
      onChange={(source) => onChange(source === ALL_SOURCES ? undefined : source)}
    />
  );
}
