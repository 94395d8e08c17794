import { DomainError, countAreaTiles, isSameTileSource, planOfflineArea } from '@barazda/core';
import { createCache } from '../cache/createCache';
import { createOfflineTiles } from '../map/createOfflineTiles';

/** Less than the share for records and layers, so that imagery never keeps a new field out. */
const MAX_BUDGET_SHARE = 0.8;
const TYPICAL_TILE_BYTES = 30_000;
/** After this many fields without an image, and none with one, the source is not asked again. */
const MAX_UNCOVERED_FIELD_COUNT = 3;

const containsBounds = ([west, south, east, north], inner) =>
  west <= inner[0] && south <= inner[1] && east >= inner[2] && north >= inner[3];

/** The `fields` that none of the saved `areas` of `urlTemplate` covers. */
export function listFieldsWithoutImagery(fields, areas, urlTemplate) {
  const sourceAreas = areas.filter(
    (area) => area.urlTemplate === urlTemplate || isSameTileSource(area.urlTemplate, urlTemplate),
  );
  const boundsById = new Map(sourceAreas.map(({ fieldId, bounds }) => [fieldId, bounds]));
  return fields.filter(
    ({ id, bounds }) => !boundsById.has(id) || !containsBounds(boundsById.get(id), bounds),
  );
}

/** Saves the tiles around `fields`, as sharp as a farm of `farmFieldCount` fields may have them. */
export async function saveImagery(session, fields, options) {
  const { urlTemplate, farmFieldCount, signal, onFieldDone } = options;
  const cache = session.getService(createCache);
  const offlineTiles = session.getService(createOfflineTiles);
  const coverageErrors = [];
  let hasImages = fields.length < farmFieldCount;

  for (const { id: fieldId, bounds: fieldBounds } of fields) {
    const plan = planOfflineArea(fieldBounds, farmFieldCount);
    if (!(await cache.hasRoom(countAreaTiles(plan) * TYPICAL_TILE_BYTES, MAX_BUDGET_SHARE))) {
      throw new DomainError('storageLimitReached', `The tiles of field ${fieldId} do not fit`);
    }
    try {
      await offlineTiles.saveArea({ fieldId, fieldBounds, plan, urlTemplate, signal });
      hasImages = true;
    } catch (error) {
      if (error.reason !== 'tilesMissing') throw error;
      coverageErrors.push(error);
    }
    if (!hasImages && coverageErrors.length >= MAX_UNCOVERED_FIELD_COUNT) break;
    onFieldDone();
  }
  if (coverageErrors.length > 0) throw coverageErrors[0];
}
