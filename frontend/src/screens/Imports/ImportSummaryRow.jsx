import { isMapImport } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

export const KIND_ICONS = { sensor: 'thermometer-outline', machine: 'speedometer-outline' };

export default function ImportSummaryRow({ record, timeZone, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isMap = isMapImport(record);
  const details = [
    t(isMap ? 'rasters.map' : `readings.kinds.${record.kind}`),
    formatDateTime(record.createdAt, timeZone),
    record.createdByName,
  ];
  return (
    <ListRow
      icon={isMap ? 'layers-outline' : KIND_ICONS[record.kind]}
      title={record.fileName}
      subtitle={details.filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}
