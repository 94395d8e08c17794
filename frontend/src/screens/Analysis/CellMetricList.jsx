import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DetailRow from '../../components/DetailRow';
import SectionTitle from '../../components/SectionTitle';
import { useMetricCatalog } from '../../hooks/readings/useMetricCatalog';
import { useReadingSummary } from '../../hooks/readings/useReadingSummary';
import { useFormatters } from '../../hooks/useFormatters';

/** Each row downloads its metric's readings, and a file can hold 100 metrics. */
const PAGE_SIZE = 4;

function CellMetricRow({ request, cellIndex }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { data: summary, error } = useReadingSummary(request);
  const { name, unit, role } = request.metric;
  const statistic = role === 'rainfall' ? 'total' : 'mean';
  const getValueText = () => {
    if (!summary) return t(error ? 'readings.cell.unavailable' : 'common.loading');
    const value = summary.cells[statistic][cellIndex];
    return Number.isNaN(value) ? t('common.noData') : formatQuantity(value, unit);
  };
  return (
    <DetailRow
      label={t(`readings.layerLabels.${statistic}`, { metric: name })}
      value={getValueText()}
    />
  );
}

/** The cell's values of the other metrics that have readings in the summary's period. */
export default function CellMetricList({ field, grid, cellIndex, summary }) {
  const { t } = useTranslation();
  const { catalog } = useMetricCatalog(field);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { period } = summary;
  const metrics = catalog.filter(
    ({ id, dayKeys }) =>
      id !== summary.metric.id &&
      dayKeys.some((dayKey) => dayKey >= period.firstDayKey && dayKey <= period.lastDayKey),
  );
  if (metrics.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('readings.cell.otherMetrics')}</SectionTitle>
      {metrics.slice(0, visibleCount).map((metric) => (
        <CellMetricRow
          key={metric.id}
          request={{ field, grid, metric, period }}
          cellIndex={cellIndex}
        />
      ))}
      {metrics.length > visibleCount ? (
        <Button
          label={t('readings.showMore')}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + 2 * PAGE_SIZE)}
        />
      ) : null}
    </>
  );
}
