import { EVENT_SOURCES } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import ChoicePicker from '../../components/ChoicePicker';
import SourceDot from './SourceDot';

const ALL_SOURCES = 'all';

/** Chooses one event source, or undefined for all. Its dots are the calendar's legend. */
export default function SourceFilter({ sources = EVENT_SOURCES, value = ALL_SOURCES, onChange }) {
  const { t } = useTranslation();
  const options = [ALL_SOURCES, ...sources].map((source) => ({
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
