import { getHarvestSelection, listHarvestPeriods } from '../layers/harvestPeriods.js';
import { listLayerMetrics } from '../layers/registry.js';
import {
  ALGORITHM_VERSION,
  hashSummaryInputs,
  hashValue,
} from '../layers/summaries/storedSummaries.js';
import { memoizeByObject } from '../memoizeByObject.js';
import { BUSHEL_UNIT } from '../quantities/index.js';
import { defineFormat } from '../schemas/formats.js';
import { listSeasons } from '../seasons/index.js';
import { loadHarvestLogs } from './harvestLogs.js';

/*
 * A field's document holds its `harvestSummary`: the `logs` and `weighings` of all its harvests, as
 * JSON. The server raises the field's `harvestRevision` after each change to one of their sources.
 */

export const MAX_SUMMARY_REQUEST_FIELD_COUNT = 20;

const SUMMARY_FORMAT = defineFormat('harvest summary');
const EMPTY_SUMMARY = { logs: [], weighings: [] };

export const isWeighing = (event) =>
  event?.category === 'harvest' && !event.deleted && Boolean(event.harvest);

function parseSummary(json) {
  const stored = json && JSON.parse(json);
  // A later format reads as missing, so its field is reported as not up to date.
  const isReadable = stored?.schemaVersion <= SUMMARY_FORMAT.version;
  return isReadable ? SUMMARY_FORMAT.migrateValue(stored) : EMPTY_SUMMARY;
}

export const getHarvestSummary = memoizeByObject((field) => parseSummary(field.harvestSummary));

/** `updatedAt` moves with every edit of the boundary or cell size. */
function getInputKey(field, dependsOnSeasons) {
  const seasons = dependsOnSeasons ? listSeasons(field) : [];
  return [
    Math.floor(field.updatedAt?.toMillis?.() ?? field.updatedAt),
    field.harvestRevision,
    seasons.map(({ id, crop, sownOn, bushelWeightLb }) => [id, crop, sownOn, bushelWeightLb]),
  ].join();
}

/** Decided from the field's document alone. A field that never had an event needs no summary. */
export function isHarvestSummaryCurrent(field) {
  if (!field.harvestSummary) return !field.lastEventAt && !field.harvestRevision;
  const { algorithmVersion, inputKey, dependsOnSeasons } = getHarvestSummary(field);
  return algorithmVersion >= ALGORITHM_VERSION && inputKey === getInputKey(field, dependsOnSeasons);
}

const listPeriods = (context) => listHarvestPeriods(listLayerMetrics(context, 'machine'));

function hashLogInputs(context) {
  const hashes = listPeriods(context).map((period) =>
    hashSummaryInputs(context, context.resolveInput(getHarvestSelection(period))),
  );
  return hashes.length > 0 ? hashValue(hashes) : undefined;
}

/** True if `computeHarvestSummary` can keep the stored logs, and so loads no cell values. */
export const areHarvestLogsCurrent = (context) =>
  getHarvestSummary(context.field).logsHash === hashLogInputs(context);

/** The `harvestSummary` of `context.field`, which must have been read before the other inputs. */
export async function computeHarvestSummary(context) {
  const { field, catalog, harvestEntries } = context;
  const { logs } = areHarvestLogsCurrent(context)
    ? getHarvestSummary(field)
    : await loadHarvestLogs(context, listPeriods(context));
  // Bushels of an unnamed crop take their weight from the season.
  const dependsOnSeasons = catalog.some(({ columns }) =>
    columns.some(({ dataset, columnIndex }) => dataset.columns[columnIndex].unit === BUSHEL_UNIT),
  );
  const summary = {
    algorithmVersion: ALGORITHM_VERSION,
    inputKey: getInputKey(field, dependsOnSeasons),
    dependsOnSeasons,
    logsHash: hashLogInputs(context),
    logs,
    weighings: harvestEntries
      .filter(isWeighing)
      .map(({ id, occurredAt, harvest }) => ({ id, occurredAt, harvest })),
  };
  return JSON.stringify(SUMMARY_FORMAT.addVersion(summary));
}
