import { quantile, range, tickStep } from 'd3-array';

const MAX_CLASS_COUNT = 8;
const STEP_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 15];

/** Colour-blind-safe ramps from low to high: viridis (CC0) and ColorBrewer (Apache 2.0). */
export const PALETTES = {
  viridis: ['#440154', '#46327E', '#365C8D', '#277F8E', '#1FA187', '#4AC16D', '#A0DA39', '#FDE725'],
  water: ['#FFFFD9', '#EDF8B1', '#C7E9B4', '#7FCDBB', '#41B6C4', '#1D91C0', '#225EA8', '#0C2C84'],
  heat: ['#FFFFCC', '#FFEDA0', '#FED976', '#FEB24C', '#FD8D3C', '#FC4E2A', '#E31A1C', '#B10026'],
  temperature: [
    '#4575B4',
    '#74ADD1',
    '#ABD9E9',
    '#E0F3F8',
    '#FEE090',
    '#FDAE61',
    '#F46D43',
    '#D73027',
  ],
  diverging: [
    '#8C510A',
    '#BF812D',
    '#DFC27D',
    '#F6E8C3',
    '#C7EAE5',
    '#80CDC1',
    '#35978F',
    '#01665E',
  ],
};

/** Okabe and Ito's colour-blind-safe set. */
const CATEGORY_COLORS = [
  '#0072B2',
  '#E69F00',
  '#009E73',
  '#CC79A7',
  '#56B4E9',
  '#D55E00',
  '#F0E442',
  '#333333',
];

/** Removes floating-point residue, so that a mean of equal readings equals the reading. */
const removeResidue = (value) => Number(value.toPrecision(12));

/** A scale whose class `i` holds the values in [breaks[i - 1], breaks[i]), with open ends. */
export function createFixedScale(breaks, palette = PALETTES.viridis) {
  const colors = range(breaks.length + 1).map((classIndex) => {
    const fraction = breaks.length === 0 ? 0.6 : classIndex / breaks.length;
    return palette[Math.round(fraction * (palette.length - 1))];
  });
  return { breaks, colors };
}

/** The multiples of the finest round step that split (low, high] into at most eight classes. */
function computeBreaks(low, high, minimumStep) {
  const magnitude =
    10 ** Math.floor(Math.log10(Math.max((high - low) / MAX_CLASS_COUNT, minimumStep)));
  return STEP_MANTISSAS.map((mantissa) => mantissa * magnitude)
    .filter((step) => minimumStep === 0 || Number.isInteger(step))
    .map((step) =>
      range(
        Math.floor(removeResidue(low / step)) + 1,
        Math.floor(removeResidue(high / step)) + 1,
      ).map((multiple) => removeResidue(multiple * step)),
    )
    .find((breaks) => breaks.length < MAX_CLASS_COUNT);
}

/**
 * Up to eight equal classes over the 2nd to 98th percentile, so that outliers fall into the open
 * end classes instead of flattening the map. NaN is ignored.
 */
export function createColorScale(values, { palette } = {}) {
  const finiteValues = new Float64Array(values).filter(Number.isFinite).sort();
  if (finiteValues.length === 0) return createFixedScale([], palette);
  const computeLimits = (rank) =>
    [finiteValues[rank], finiteValues[finiteValues.length - 1 - rank]].map(removeResidue);
  // Whole ranks: interpolating towards an outlier would stretch the scale of a small grid.
  let [low, high] = computeLimits(Math.round(0.02 * (finiteValues.length - 1)));
  if (low === high) [low, high] = computeLimits(0);
  if (high - low <= Math.abs(high) * 1e-9) return createFixedScale([], palette);
  const minimumStep = finiteValues.every(Number.isInteger) ? 1 : 0;
  return createFixedScale(computeBreaks(low, high, minimumStep), palette);
}

/** Symmetric around zero, so the two hues always mean "less" and "more". */
export function createDivergingScale(values) {
  const magnitudes = values.filter(Number.isFinite).map(Math.abs);
  const limit = quantile(magnitudes, 0.98) || quantile(magnitudes, 1);
  if (!limit) return createFixedScale([], PALETTES.diverging);
  const step = tickStep(0, limit, 4);
  const breaks = range(-3, 4).map((multiple) => Number((multiple * step).toPrecision(12)));
  return createFixedScale(breaks, PALETTES.diverging);
}

/** For percentages of a mean. */
export const RELATIVE_SCALE = createFixedScale(
  [80, 90, 95, 100, 105, 110, 120],
  PALETTES.diverging,
);

/** A scale for values that are indexes into `categories`. Those beyond the colours share the last. */
export function createCategoricalScale(categories, otherLabel) {
  const labels =
    categories.length > MAX_CLASS_COUNT
      ? [...categories.slice(0, MAX_CLASS_COUNT - 1), otherLabel]
      : categories;
  return {
    breaks: range(1, labels.length),
    colors: CATEGORY_COLORS.slice(0, labels.length),
    labels,
  };
}
