import { computeLayerStatistics } from '../analysis/index.js';
import { getMetricLabel } from '../datasets/index.js';
import { DomainError } from '../DomainError.js';
import { createLayerContext, listLayerMetrics, loadLayer, resolveLayer } from '../layers/index.js';
import { getQuantity } from '../quantities/index.js';
import { findElevation, getLayerHeights } from '../relief/index.js';
import { STABILITY_SELECTION, isPerformanceLayer, listMappedMetrics } from '../zones/index.js';

/** A few probes are no field to compare with. */
const MIN_CELL_COUNT = 5;
/** The relative spread that rounding leaves between the means of equal readings. */
const UNIFORM_TOLERANCE = 1e-6;

const hasTelemetry = ({ dataset }) =>
  dataset.columns.some(({ quantityId }) => getQuantity(quantityId)?.isTelemetry);

/** A log's unknown columns, its second series of a quantity and its weather describe the drive. */
const isAboutDrive = ({ source, isPrimary, quantityId, columns }) =>
  source === 'machine' &&
  (isPrimary ? getQuantity(quantityId).group === 'weather' : columns.some(hasTelemetry));

/**
 * The latest choice of each layer that describes the ground or the crop. Only the owner's context
 * has private metrics. Stability is left out, since the harvests that it classifies are compared.
 */
export function listProfileChoices(context) {
  const privateMetrics = listLayerMetrics(context, 'maps').filter(({ isPrivate }) => isPrivate);
  const metrics = [...listMappedMetrics(context), ...privateMetrics];
  const elevationSource = findElevation(metrics)?.selection.source;
  const repeatsElevation = ({ key, source }) =>
    key === 'elevation' && source !== (elevationSource ?? source);
  return metrics
    .filter(
      (metric) =>
        !metric.isTelemetry &&
        !isAboutDrive(metric) &&
        !repeatsElevation(metric) &&
        metric.key !== STABILITY_SELECTION.metricKey,
    )
    .map(({ source, key }) => resolveLayer(context, { source, metricKey: key }))
    .filter(({ metric, wholePeriod }) => metric.source !== 'machine' || wholePeriod?.isOperation);
}

async function refuseChunk() {
  throw new DomainError('serverUnavailable', 'The cell values of the layer are not stored');
}

/** `context`, failing where a machine's or a map's summary would be computed from its rows. */
function excludeRawRows(context) {
  return createLayerContext({
    ...context,
    loadSummary: (_, choice) =>
      context.loadSummary(
        choice.metric.source === 'sensor' ? context : { ...context, loadChunk: refuseChunk },
        choice,
      ),
  });
}

/**
 * What `explainCell` needs of the layer of `choice`, in metric units: its values and the field's
 * statistics. Resolves to null if the layer tells no cell from another.
 */
export async function loadLayerProfile(context, choice) {
  const layer = await loadLayer(excludeRawRows(context), choice.selection, 'metric');
  const { metric, period, categories, seasonYields, unit, bushelWeightLb } = layer;
  const values = metric.key === 'elevation' ? getLayerHeights(layer) : layer.values;
  const {
    cellCount = 0,
    mean,
    standardDeviation,
  } = computeLayerStatistics({ ...layer, values }, context.grid) ?? {};
  if (cellCount < MIN_CELL_COUNT || standardDeviation <= UNIFORM_TOLERANCE * Math.abs(mean))
    return null;
  return {
    metricKey: metric.key,
    quantityId: metric.quantityId,
    label: layer.estimate
      ? getMetricLabel(metric.measuredMetric, context.localization.language)
      : metric.label,
    productName: layer.quantity?.group === 'application' ? period.productName : undefined,
    dayKey:
      metric.isUndated || layer.relief || layer.quantity?.group === 'terrain'
        ? undefined
        : period.lastDayKey,
    isEstimate: Boolean(layer.estimate),
    typicalError: layer.estimate?.typicalError || 0,
    isPerformance: isPerformanceLayer(layer),
    isOutdated: layer.isOutdated,
    values,
    categories,
    seasonYields,
    unit,
    bushelWeightLb,
    mean,
    standardDeviation,
  };
}
