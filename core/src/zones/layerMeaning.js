const FERTILITY_QUANTITY_IDS = [
  'organicMatter',
  'nitrate',
  'phosphorus',
  'phosphate',
  'potassium',
  'potash',
  'magnesium',
  'sulfur',
  'zinc',
];

/** Whether a layer measures how well the crop did, so that a low value is a bad one. */
export const isPerformanceLayer = ({ metric, quantity }) =>
  Boolean(metric?.isPerformance) || quantity?.id === 'yield' || quantity?.group === 'vegetation';

/** Humus and nutrients rank ground too, but a field's lowest value need not be a shortage. */
export const isStrengthLayer = (layer) =>
  isPerformanceLayer(layer) || FERTILITY_QUANTITY_IDS.includes(layer.quantity?.id);
