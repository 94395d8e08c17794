import {
  DAY_MS,
  DomainError,
  applySeasonBushelWeights,
  buildMetricCatalog,
  createLayerContext,
  hashValue,
  listRecordTypes,
  planOfflineLayers,
} from '@barazda/core';
import { getErrorReason } from '../../utils/errorReason';
import { getFieldGrid } from '../fields/fieldList';
import { getLiveDeviceRecords, getLiveImports } from '../imports/liveImports';
import { loadOperationSummary } from '../layers/operationSummaries';
import { saveOrthophoto } from '../map/saveOrthophoto';
import { createChunkLoader } from '../readings/createChunkStore';
import { loadPhoto } from '../records/loadPhoto';
import { loadCollection, loadEventPage } from '../records/recordSources';
import { storeCurrentWeather } from '../weather/weatherService';
import { isInterruption } from './createStepRunner';

const COLLECTION_NAMES = listRecordTypes(
  ({ collectionName, parent, contentKeys }) =>
    parent === 'field' && contentKeys && collectionName !== 'events',
).map(({ collectionName }) => collectionName);
const RECENT_EVENT_COUNT = 50;
const MAX_PHOTO_COUNT = 3;
const MAX_PHOTO_AGE_MS = 30 * DAY_MS;

async function saveEvents(session, fieldId) {
  const filter = { isRecorded: true, pageSize: RECENT_EVENT_COUNT };
  const events = await loadEventPage(session, fieldId, filter);
  // Older weighings still scale their yield maps.
  if (events.length === RECENT_EVENT_COUNT) {
    await loadEventPage(session, fieldId, { category: 'harvest' });
  }
  return events;
}

async function saveCollections(session, fieldId) {
  const loadEntry = async (name) => [name, await loadCollection(session, name, fieldId)];
  return Object.fromEntries(await Promise.all(COLLECTION_NAMES.map(loadEntry)));
}

async function saveImports(session, field) {
  const imports = await getLiveImports(session, field.id).loadServerData();
  const hasDevices = imports.some(({ manifest }) =>
    manifest?.datasets.some(({ isStationary }) => isStationary),
  );
  const devices = hasDevices ? await getLiveDeviceRecords(session, field.id).loadServerData() : [];
  const seasonImports = applySeasonBushelWeights(imports, field);
  return { imports, catalog: buildMetricCatalog(seasonImports, field.timeZone, devices) };
}

async function refuseChunk() {
  throw new DomainError('serverUnavailable', 'The server has cell values of another version');
}

/** The `steps` that store the field's layers, and a `version` that changes with what they store. */
function planLayerSteps(session, field, catalog, { cleaningSettings }) {
  if (catalog.length === 0) return { steps: [] };
  const context = createLayerContext({
    field,
    grid: getFieldGrid(field),
    catalog,
    cleaningSettings: cleaningSettings.filter(({ deleted }) => !deleted),
    loadChunk: refuseChunk,
  });
  const { choices, chunks } = planOfflineLayers(context, Date.now());
  const loadChunk = createChunkLoader(session, field.id);
  return {
    version: hashValue([choices.map(({ version }) => version), chunks]),
    steps: [
      ...choices.map((choice) => () => loadOperationSummary(session, context, choice)),
      ...chunks.map((chunk) => () => loadChunk(chunk)),
    ],
  };
}

function listPhotoSteps(session, events) {
  return events
    .filter(({ photoUrl, occurredAt }) => photoUrl && Date.now() - occurredAt < MAX_PHOTO_AGE_MS)
    .slice(0, MAX_PHOTO_COUNT)
    .map((event) => () => loadPhoto(session, event));
}

/**
 * Loads what `field` needs offline through the stores that its screens read. Resolves to the
 * `missingParts`, and to a `layersVersion` that lets the next call skip unchanged layers.
 */
export async function saveField(session, field, { layersVersion, runStep }) {
  const missingParts = new Set();

  async function savePart(partName, steps) {
    for (const step of steps) {
      await runStep(step).catch((error) => {
        if (isInterruption(error)) throw error;
        if (getErrorReason(error) !== 'weatherNotConfigured') missingParts.add(partName);
      });
    }
  }

  const [events, records, { imports, catalog }] = await runStep(() =>
    Promise.all([
      saveEvents(session, field.id),
      saveCollections(session, field.id),
      saveImports(session, field),
    ]),
  );
  const layers = planLayerSteps(session, field, catalog, records);
  await savePart('weather', [() => storeCurrentWeather(session, field.id)]);
  if (layers.version !== layersVersion) await savePart('layers', layers.steps);
  await savePart('layers', [() => saveOrthophoto(session, field.id, imports)]);
  await savePart('photos', listPhotoSteps(session, events));
  return {
    missingParts: [...missingParts],
    layersVersion: missingParts.has('layers') ? undefined : layers.version,
  };
}
