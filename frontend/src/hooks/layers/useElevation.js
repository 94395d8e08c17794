import { IMPORT_KINDS, createUnitConverter } from '@barazda/core';
import { greatest, sum } from 'd3-array';
import { useMemo } from 'react';
import { useLayer } from './useLayer';
import { useLayerContext } from './useLayerContext';

/**
 * `heightsM` has a height per cell (NaN without a reading), or is null without elevation data. It
 * comes from the latest operation alone, because GPS heights of different days differ by metres.
 */
export function useElevation(field) {
  const layerInputs = useLayerContext(field, IMPORT_KINDS);
  const metric = greatest(
    layerInputs.context.catalog.filter(
      ({ quantityId, hasPositions }) => quantityId === 'elevation' && hasPositions,
    ),
    ({ columns }) => sum(columns, ({ dataset }) => dataset.rowCount),
  );
  const { layer, status } = useLayer(
    layerInputs,
    metric && { source: metric.source, metricKey: metric.key, span: 'whole' },
  );
  const heightsM = useMemo(
    () =>
      layer?.values.some(Number.isFinite)
        ? layer.values.map(createUnitConverter(layer.unit || 'm', 'm'))
        : null,
    [layer],
  );
  return { heightsM, status: status === 'empty' ? 'ready' : status };
}
