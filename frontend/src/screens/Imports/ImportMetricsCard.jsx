import { getMetricLabel, summarizeMetric } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

const COLLAPSED_METRIC_COUNT = 4;

function MetricRow({ metric, onShow }) {
  const { t, i18n } = useTranslation();
  const { formatDay, formatNumber, formatQuantity } = useFormatters();
  const { unit, dayKeys } = metric;
  const { valueCount, mean, minimum, maximum } = summarizeMetric(metric);
  const days = [...new Set([dayKeys[0], dayKeys.at(-1)])].map((dayKey) => formatDay(dayKey));
  return (
    <ListRow
      title={getMetricLabel(metric, i18n.language)}
      // A map's rows reach beyond the field, and can differ in area.
      subtitle={
        metric.source === 'maps'
          ? undefined
          : t('readings.countAndMean', {
              count: valueCount,
              number: formatNumber(valueCount),
              mean: formatQuantity(mean, unit),
            })
      }
      onPress={() => onShow(metric)}
    >
      <AppText variant="caption">
        {`${formatQuantity(minimum, unit)} – ${formatQuantity(maximum, unit)} · ${days.join(' – ')}`}
      </AppText>
    </ListRow>
  );
}

export default function ImportMetricsCard({ metrics, onShow }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMetrics = isExpanded ? metrics : metrics.slice(0, COLLAPSED_METRIC_COUNT);
  return (
    <Card title={t('imports.detail.metrics')}>
      {visibleMetrics.map((metric) => (
        <MetricRow key={metric.key} metric={metric} onShow={onShow} />
      ))}
      {visibleMetrics.length < metrics.length ? (
        <Button
          variant="text"
          label={t('mapping.metrics.showAll', { number: metrics.length })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </Card>
  );
}
