import { getDayKey, getMetricKey } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useFormatPeriod } from '../../hooks/readings/useFormatPeriod';
import { useFormatters } from '../../hooks/useFormatters';

function SeriesRow({ series, timeZone, onShow }) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  const formatPeriod = useFormatPeriod();
  const { name: metric, unit, valueCount: readingCount, chunks } = series;
  const firstDayKey = getDayKey(chunks[0].firstMs, timeZone);
  const lastDayKey = getDayKey(chunks.at(-1).lastMs, timeZone);
  return (
    <ListRow
      title={metric}
      subtitle={t('readings.countAndMean', {
        count: readingCount,
        number: formatNumber(readingCount),
        mean: formatQuantity(series.mean, unit),
      })}
      onPress={() => onShow({ metricKey: getMetricKey(series), dayKey: lastDayKey })}
    >
      <AppText variant="caption">
        {`${formatQuantity(series.minimum, unit)} – ${formatQuantity(series.maximum, unit)}`}
        {` · ${formatPeriod({ firstDayKey, lastDayKey })}`}
      </AppText>
    </ListRow>
  );
}

export default function ImportMetricsCard({ manifest, timeZone, onShow }) {
  const { t } = useTranslation();
  return (
    <Card title={t('imports.detail.metrics')}>
      {manifest.datasets
        .flatMap(({ columns, blocks }) => columns.map((column) => ({ ...column, chunks: blocks })))
        .map((series, index) => (
          <SeriesRow key={index} series={series} timeZone={timeZone} onShow={onShow} />
        ))}
    </Card>
  );
}
