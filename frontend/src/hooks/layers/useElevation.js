import { IMPORT_KINDS, findElevation, getLayerHeights, listLayerMetrics } from '@barazda/core';
import { useMemo } from 'react';
import { useLayer } from './useLayer';
import { useLayerContext } from './useLayerContext';

const ELEVATION_SOURCES = [...IMPORT_KINDS, 'maps'];

/**
 * `heightsM` has a height per cell (NaN without a reading), or is null without elevation data.
 * `isContinuous` is that of `findElevation`.
 */
export function useElevation(field) {
  const layerInputs = useLayerContext(field, IMPORT_KINDS);
  const { context } = layerInputs;
  const elevation = findElevation(
    ELEVATION_SOURCES.flatMap((source) => listLayerMetrics(context, source)),
  );
  const { layer, status } = useLayer(layerInputs, elevation?.selection);
  const heightsM = useMemo(() => {
    const layerHeightsM = layer && getLayerHeights(layer);
    return layerHeightsM?.some(Number.isFinite) ? layerHeightsM : null;
  }, [layer]);
  return {
    heightsM,
    isContinuous: elevation?.isContinuous,
    status: status === 'empty' ? 'ready' : status,
  };
}
