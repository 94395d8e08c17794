import { containsDay } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DetailRow from '../../components/DetailRow';
import SectionTitle from '../../components/SectionTitle';
import { useFormatLayerValue } from '../../hooks/layers/useFormatLayerValue';
import { useLayer } from '../../hooks/layers/useLayer';
import { useFormatPeriod } from '../../hooks/readings/useFormatPeriod';

/** Each row loads a layer, and a file can hold 100 metrics. */
const PAGE_SIZE = 4;

function CellMetricRow({ layerInputs, selection, shownPeriod, cellIndex }) {
  const { t } = useTranslation();
  const formatLayerValue = useFormatLayerValue();
  const formatPeriod = useFormatPeriod();
  const { choice, layer, error } = useLayer(layerInputs, selection);
  const label = layer?.label ?? choice.metric.label;
  const periodText = formatPeriod(choice.period);
  return (
    <DetailRow
      label={periodText === formatPeriod(shownPeriod) ? label : `${label} · ${periodText}`}
      value={
        layer
          ? formatLayerValue(layer, cellIndex)
          : t(error ? 'readings.cell.unavailable' : 'common.loading')
      }
    />
  );
}

/** The cell's values of the other metrics that have readings in the layer's period. */
export default function CellMetricList({ layerInputs, layer, cellIndex }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const selections = layerInputs.context.catalog
    .filter(({ id }) => id !== layer.metric.id)
    .map(({ source, key, dayKeys }) => ({
      source,
      metricKey: key,
      dayKey: dayKeys.filter((dayKey) => containsDay(layer.period, dayKey)).at(-1),
      span: source === layer.selection.source ? layer.selection.span : undefined,
    }))
    .filter(({ dayKey }) => dayKey);
  if (selections.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('readings.cell.otherMetrics')}</SectionTitle>
      {selections.slice(0, visibleCount).map((selection) => (
        <CellMetricRow
          key={selection.source + selection.metricKey}
          layerInputs={layerInputs}
          selection={selection}
          shownPeriod={layer.period}
          cellIndex={cellIndex}
        />
      ))}
      {selections.length > visibleCount ? (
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
