import { max, sum } from 'd3-array';
import { getCellGround, measureCells } from '../grid/index.js';
import { PALETTES, createFixedScale } from '../layers/colorScale.js';
import { createUnitConverter, isKnownUnit } from '../units/index.js';
import { computeHollowDepths } from './computeHollowDepths.js';
import { computeSlopes, createSurface } from './createSurface.js';
import { findElevation } from './findElevation.js';

/** In centimetres and in inches. A scale fitted to a field that is mostly 0 would hide the hollows. */
const DEPTH_BREAKS = { metric: [1, 5, 10, 20, 40, 80], imperial: [0.5, 2, 4, 8, 16, 32] };

const RELIEF_METRICS = {
  slope: { unit: '%', palette: 'heat', computeValues: computeSlopes },
  hollowDepth: {
    unit: 'cm',
    palette: 'water',
    computeValues: (surface) => computeHollowDepths(surface).map((depthM) => 100 * depthM),
  },
};

/** The cells' heights in metres from an elevation layer; a log's are levelled across its days. */
export function getLayerHeights(layer) {
  const { levelledHeightsM } = layer.summary;
  // A second elevation column of one file keeps that file's unit.
  const [heights, unit] = levelledHeightsM
    ? [Float64Array.from(levelledHeightsM, (height) => height ?? NaN), layer.metric.unit]
    : [layer.values, layer.unit];
  return isKnownUnit(unit) ? heights.map(createUnitConverter(unit, 'm')) : heights;
}

/** Slope and hollows, derived from the field's best elevation. */
export const reliefProvider = {
  inputName: 'catalog',

  listMetrics({ localization: { translate } }, listInputMetrics) {
    const elevation = findElevation(listInputMetrics());
    if (!elevation?.isContinuous) return [];
    return Object.entries(RELIEF_METRICS).map(([key, { unit, palette }]) => ({
      key,
      name: key,
      label: translate(`relief.metrics.${key}`),
      unit,
      palette,
      statistics: [{ value: 'mean', label: translate('readings.statistics.mean') }],
      dayKeys: [elevation.selection.dayKey],
      periods: [],
      elevationSelection: elevation.selection,
    }));
  },

  getVersion: (context, { metric }) => context.resolveInput(metric.elevationSelection).version,

  async loadValues({ grid, loadInput, localization }, { metric }) {
    const elevation = await loadInput(metric.elevationSelection);
    const values = RELIEF_METRICS[metric.key].computeValues(
      createSurface(grid, getLayerHeights(elevation)),
    );
    return {
      label: metric.label,
      values,
      ...(metric.key === 'hollowDepth' && {
        scale: createFixedScale(DEPTH_BREAKS[localization.unitSystem], PALETTES.water),
      }),
      isOutdated: elevation.isOutdated,
      relief: {
        mean: measureCells(grid, values).mean,
        maximum: max(values),
        nonZeroAreaHa: sum(
          getCellGround(grid).areasHa,
          (areaHa, cell) => values[cell] > 0 && areaHa,
        ),
      },
    };
  },
};
