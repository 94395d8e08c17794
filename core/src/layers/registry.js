import { getQuantity } from '../quantities/index.js';
import { getDisplayConversion } from '../units/index.js';
import { PALETTES, createCategoricalScale } from './colorScale.js';
import { createLayer } from './createLayer.js';
import { entriesProvider } from './providers/entriesProvider.js';
import { machineProvider } from './providers/machineProvider.js';
import { sensorProvider } from './providers/readingProviders.js';
import { weatherProvider } from './providers/weatherProvider.js';
import { resolveSelection } from './selection.js';
import { computeReadingSummary } from './summaries/summarizeReadings.js';

/** The provider of each `source`, in the pickers' order. docs/layers.md describes their members. */
export const LAYER_PROVIDERS = {
  weather: weatherProvider,
  sensor: sensorProvider,
  machine: machineProvider,
  entries: entriesProvider,
};

const UNTRANSLATED = { translate: (key) => key, language: 'en', unitSystem: 'metric' };

/**
 * Everything that providers read: `field`, `grid`, `localization`, the inputs `catalog`, `weather`
 * and `entries`, and the loaders `loadChunk` and `loadSummary`. A missing input has no layers.
 * Operations also read `harvestEntries` and `cleaningSettings`.
 */
export function createLayerContext(properties) {
  return {
    localization: UNTRANSLATED,
    loadSummary: computeReadingSummary,
    ...properties,
    metricsBySource: {},
  };
}

/** What `source` can show on the field, most useful first. */
export function listLayerMetrics(context, source) {
  const provider = LAYER_PROVIDERS[source];
  if (!context[provider?.inputName]) return [];
  context.metricsBySource[source] ??= provider
    .listMetrics(context)
    .map((metric) => ({ ...metric, source, id: `${source}|${metric.key}` }));
  return context.metricsBySource[source];
}

/** `source` if it has a provider, or else the source of the field's most useful imported metric. */
export function resolveLayerSource({ catalog }, source) {
  return Object.keys(LAYER_PROVIDERS).includes(source)
    ? source
    : (catalog?.[0]?.source ?? 'sensor');
}

/**
 * The choice that `selection` stands for, without loading anything: `{ selection, metric, period,
 * wholePeriod, version }`, or null if its source has no data. `version` changes with the values.
 */
export function resolveLayer(context, selection) {
  const source = resolveLayerSource(context, selection.source);
  const provider = LAYER_PROVIDERS[source];
  const metrics = listLayerMetrics(context, source);
  if (metrics.length === 0) return null;
  const metricKey =
    provider.resolveMetricKey?.(context, selection.metricKey) ?? selection.metricKey;
  const metric = metrics.find(({ key }) => key === metricKey) ?? metrics[0];
  const choice = resolveSelection(metric, selection, context.field.timeZone);
  Object.assign(choice.selection, provider.resolveSettings?.(context, choice, selection));
  return { ...choice, version: provider.getVersion(context, choice) };
}

/**
 * Resolves to the layer of `selection` in display units, or to null if its source has no data. The
 * layer carries its own label and choice, so its values cannot appear under another layer's name.
 */
export async function loadLayer(context, selection) {
  const choice = resolveLayer(context, selection);
  if (!choice) return null;
  const { metric } = choice;
  const { translate, unitSystem } = context.localization;
  const { values, ...details } = await LAYER_PROVIDERS[metric.source].loadValues(context, choice);
  const { categories, bushelWeightLb } = details;
  const { unit, convert } = getDisplayConversion(
    categories ? '' : metric.unit,
    unitSystem,
    bushelWeightLb,
  );
  return createLayer({
    ...choice,
    quantity: getQuantity(metric.quantityId),
    unit,
    values: unit === metric.unit ? values : values.map((value) => convert(value)),
    palette: PALETTES[metric.palette],
    scaleType: categories ? 'categorical' : 'continuous',
    scale: categories && createCategoricalScale(categories, translate('layers.otherCategories')),
    ...details,
  });
}
