import { findMetric } from '../datasets/index.js';
import { prescriptionProvider } from '../prescriptions/prescriptionProvider.js';
import { getQuantity } from '../quantities/index.js';
import { reliefProvider } from '../relief/reliefProvider.js';
import { marginProvider } from '../results/marginProvider.js';
import { estimateProvider } from '../soil/estimateProvider.js';
import { getDisplayConversion } from '../units/index.js';
import { stabilityProvider } from '../zones/stabilityProvider.js';
import { zonesProvider } from '../zones/zonesProvider.js';
import { PALETTES, createCategoricalScale } from './colorScale.js';
import { createLayer } from './createLayer.js';
import { entriesProvider } from './providers/entriesProvider.js';
import { machineProvider } from './providers/machineProvider.js';
import { mapProvider } from './providers/mapProvider.js';
import { sensorProvider } from './providers/readingProviders.js';
import { weatherProvider } from './providers/weatherProvider.js';
import { resolveSelection } from './selection.js';
import { computeReadingSummary } from './summaries/summarizeReadings.js';

/** The choices of the layer picker, in its order. */
export const LAYER_SOURCES = ['weather', 'sensor', 'machine', 'entries', 'maps'];

/** A derived provider comes after its inputs. docs/layers.md describes the members. */
const LAYER_PROVIDERS = [
  { id: 'weather', source: 'weather', ...weatherProvider },
  { id: 'sensor', source: 'sensor', ...sensorProvider },
  { id: 'machine', source: 'machine', ...machineProvider },
  { id: 'entries', source: 'entries', ...entriesProvider },
  { id: 'maps', source: 'maps', ...mapProvider },
  { id: 'estimate', source: 'maps', ...estimateProvider },
  { id: 'relief', source: 'maps', ...reliefProvider },
  { id: 'stability', source: 'maps', ...stabilityProvider },
  { id: 'margin', source: 'maps', ...marginProvider },
  { id: 'zones', source: 'maps', ...zonesProvider },
  { id: 'prescriptions', source: 'maps', ...prescriptionProvider },
];

const UNTRANSLATED = { translate: (key) => key, language: 'en', unitSystem: 'metric' };

/**
 * Everything that providers read: `field`, `grid`, `localization`, the inputs `catalog`, `weather`
 * and `entries`, and the loaders `loadChunk` and `loadSummary`. A missing input has no layers.
 * Operations also read `harvestEntries` and `cleaningSettings`.
 */
export function createLayerContext(properties) {
  const context = {
    localization: UNTRANSLATED,
    loadSummary: computeReadingSummary,
    ...properties,
    metricsByProvider: {},
    rowCache: {},
    // A derived provider cannot import this module, which imports the provider.
    resolveInput: (selection) => resolveLayer(context, selection),
    loadInput: (selection) => loadLayer(context, selection, 'metric'),
  };
  return context;
}

const getProvider = ({ providerId }) => LAYER_PROVIDERS.find(({ id }) => id === providerId);

export const listSourceProviders = (source) =>
  LAYER_PROVIDERS.filter((provider) => provider.source === source);

function listProviderMetrics(context, provider) {
  const { id, source, inputName } = provider;
  if (!context[inputName]) return [];
  const listInputMetrics = () =>
    LAYER_PROVIDERS.slice(0, LAYER_PROVIDERS.indexOf(provider)).flatMap((earlierProvider) =>
      listProviderMetrics(context, earlierProvider),
    );
  context.metricsByProvider[id] ??= provider
    .listMetrics(context, listInputMetrics)
    .map((metric) => ({ ...metric, source, providerId: id, id: `${source}|${metric.key}` }));
  return context.metricsByProvider[id];
}

/** What `source` can show on the field, most useful first. */
export const listLayerMetrics = (context, source) =>
  listSourceProviders(source).flatMap((provider) => listProviderMetrics(context, provider));

/** The layer that stands for a catalogue metric: the estimated map of samples, or else its own. */
export function getDefaultSelection(context, metric) {
  const estimates = listProviderMetrics(context, getProvider({ providerId: 'estimate' }));
  const { source, key } =
    estimates.find(({ isDefault, measuredMetric }) => isDefault && measuredMetric === metric) ??
    metric;
  return { source, metricKey: key };
}

/** `source` if it is one, or else the source of the field's most useful imported metric. */
export function resolveLayerSource(context, source) {
  if (LAYER_SOURCES.includes(source)) return source;
  const metric = context.catalog?.[0];
  return metric ? getDefaultSelection(context, metric).source : 'sensor';
}

/**
 * The choice that `selection` stands for, without loading anything: `{ selection, metric, period,
 * wholePeriod, version }`, or null if its source has no data. `version` changes with the values.
 */
export function resolveLayer(context, selection) {
  const source = resolveLayerSource(context, selection.source);
  const metrics = listLayerMetrics(context, source);
  if (metrics.length === 0) return null;
  const findByKey = (metricKey) => metrics.find(({ key }) => key === metricKey);
  const metric =
    findByKey(selection.metricKey) ??
    findByKey(findMetric(context.catalog ?? [], source, selection.metricKey)?.key) ??
    metrics[0];
  const provider = getProvider(metric);
  const choice = resolveSelection(metric, selection, context.field.timeZone);
  Object.assign(choice.selection, provider.resolveSettings?.(context, choice, selection));
  return { ...choice, version: provider.getVersion(context, choice) };
}

/**
 * Resolves to the layer of `selection` in display units, or to null if its source has no data. The
 * layer carries its own label and choice, so its values cannot appear under another layer's name.
 */
export async function loadLayer(context, selection, unitSystem = context.localization.unitSystem) {
  const choice = resolveLayer(context, selection);
  if (!choice) return null;
  const { metric } = choice;
  const { translate } = context.localization;
  const { values, ...details } = await getProvider(metric).loadValues(context, choice);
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
