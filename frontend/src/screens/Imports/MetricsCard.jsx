import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

const COLLAPSED_METRIC_COUNT = 8;

export default function MetricsCard({ metrics, onEditColumns }) {
  const { t } = useTranslation();
  const { formatNumber, formatValue } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMetrics = isExpanded ? metrics : metrics.slice(0, COLLAPSED_METRIC_COUNT);

  const describeMetric = ({ unit, readingCount, min, max }) =>
    [
      min === max
        ? formatValue(max, unit)
        : t('mapping.metrics.range', { min: formatNumber(min), max: formatValue(max, unit) }),
      t('readings.readingCount', { count: readingCount, number: formatNumber(readingCount) }),
    ].join(' · ');

  return (
    <Card title={t('mapping.metrics.title')}>
      {visibleMetrics.map((metric) => (
        <ListRow
          key={`${metric.name}\n${metric.unit}`}
          title={metric.name}
          subtitle={describeMetric(metric)}
        />
      ))}
      {visibleMetrics.length < metrics.length ? (
        <Button
          variant="text"
          label={t('mapping.metrics.showAll', { number: metrics.length })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
      <Button
        variant="secondary"
        icon="options-outline"
        label={t('mapping.editColumns')}
        onPress={onEditColumns}
      />
    </Card>
  );
}
