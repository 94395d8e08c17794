import { isMapImport, isOrthophoto } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

export const KIND_ICONS = { sensor: 'thermometer-outline', machine: 'speedometer-outline' };

export default function ImportSummaryRow({ record, timeZone, ...rowProps }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isMap = isMapImport(record);
  const mapKey = record.manifest?.datasets.some(isOrthophoto)
    ? 'batches.types.orthophoto'
    : 'rasters.map';
  const details = [
    t(isMap ? mapKey : `readings.kinds.${record.kind}`),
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
