import { getQuantity } from '@barazda/core';
import { sort } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import OptionList from '../../components/OptionList';
import Sheet from '../../components/Sheet';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getConfirmedColumns } from './columnRoles';
import { getQuantityOptionValue, listQuantityOptions } from './quantityOptions';

const COLLAPSED_METRIC_COUNT = 6;

function getListingRank({ quantityId }) {
  if (quantityId === 'yield') return -1;
  return quantityId ? 2 * Number(getQuantity(quantityId).isTelemetry) : 1;
}

/** A metric of a long file has no column of its own, so its meaning is kept by name. */
function getMeaningChanges(preview, { name }, meaning) {
  const isOwnColumn = (column) => column.role === 'measurement' && column.name.trim() === name;
  const columns = getConfirmedColumns(preview);
  if (columns.some(isOwnColumn)) {
    return {
      columns: columns.map((column) => (isOwnColumn(column) ? { ...column, ...meaning } : column)),
    };
  }
  return {
    metrics: [
      ...preview.mapping.metrics.filter((metric) => metric.name !== name),
      { name, ...meaning },
    ],
  };
}

/** The file's metrics with the quantity that each was recognised as, which a tap changes. */
export default function MetricsCard({ preview, onChange, onEditColumns }) {
  const { t, i18n } = useTranslation();
  const { formatNumber, formatValue } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedMetric, setEditedMetric] = useState(null);
  const metrics = sort(preview.metrics, getListingRank);
  const visibleMetrics = isExpanded ? metrics : metrics.slice(0, COLLAPSED_METRIC_COUNT);
  const options = editedMetric ? listQuantityOptions({ t, i18n }, editedMetric) : [];
  const hasColumns = preview.columns.length > 0;
  const sheetTitle = t('mapping.metrics.question', { name: editedMetric?.name });

  const describeMetric = ({ unit, readingCount, min, max }) =>
    [
      min === max
        ? formatValue(max, unit)
        : t('mapping.metrics.range', { min: formatNumber(min), max: formatValue(max, unit) }),
      !preview.isMap &&
        t('readings.readingCount', { count: readingCount, number: formatNumber(readingCount) }),
    ]
      .filter(Boolean)
      .join(' · ');
  const getQuantityName = ({ quantityId, moistureBasis }) =>
    moistureBasis
      ? t(`mapping.metrics.yields.${moistureBasis}`)
      : getQuantity(quantityId)?.names[i18n.language];
  function selectMeaning(value) {
    setEditedMetric(null);
    onChange(
      getMeaningChanges(
        preview,
        editedMetric,
        options.find((option) => option.value === value).meaning,
      ),
    );
  }

  return (
    <Card title={t('mapping.metrics.title')}>
      <AppText variant="secondary">{t('mapping.metrics.hint')}</AppText>
      {visibleMetrics.map((metric) => (
        <ListRow
          key={`${metric.name}\n${metric.unit}`}
          title={
            metric.isDerived && metric.quantityId === 'yield'
              ? t('operations.derivedYield')
              : metric.name
          }
          subtitle={describeMetric(metric)}
          onPress={metric.isDerived || !hasColumns ? undefined : () => setEditedMetric(metric)}
        >
          {metric.quantityId ? (
            <Badge label={getQuantityName(metric)} style={styles.badge} />
          ) : null}
        </ListRow>
      ))}
      {visibleMetrics.length < metrics.length ? (
        <Button
          variant="text"
          label={t('mapping.metrics.showAll', { number: metrics.length })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
      {preview.labels.map((label) => (
        <DetailRow
          key={label.name}
          label={getQuantityName(label) ?? label.name}
          value={
            label.examples.join(', ') + (label.categoryCount > label.examples.length ? '…' : '')
          }
        />
      ))}
      {hasColumns ? (
        <Button
          variant="secondary"
          icon="options-outline"
          label={t(preview.isRaster ? 'rasters.editBands' : 'mapping.editColumns')}
          onPress={onEditColumns}
        />
      ) : null}
      <Sheet
        isOpen={editedMetric !== null}
        title={sheetTitle}
        onClose={() => setEditedMetric(null)}
      >
        <OptionList
          label={sheetTitle}
          options={options}
          value={editedMetric && getQuantityOptionValue(editedMetric)}
          onChange={selectMeaning}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', marginTop: SPACING.tiny } });
