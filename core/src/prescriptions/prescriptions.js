import { sum } from 'd3-array';
import { clipPolygonsToField, getCellGround } from '../grid/index.js';
import { memoizeByObject } from '../memoizeByObject.js';
import { createOverlapVisitor } from '../polygons/createOverlapVisitor.js';
import { createShape } from '../polygons/shapes.js';
import { parseMarkerGeometry } from '../records/markerGeometry.js';
import { defineFormat } from '../schemas/formats.js';
import { parseZoneMap } from '../zones/zoneMaps.js';
import { prescriptionSchema } from './prescriptionSchema.js';

/*
 * A prescription is `{ seasonId, product, rateUnit, rates, flatRate?, zoneMap, untreatedMarkers }`.
 * `rates` follows `zoneMap.zones`. The zone map and the markers are copies, so editing or deleting
 * the originals never moves a rate onto other ground.
 */

const UNTREATED_AREAS_FORMAT = defineFormat('untreatedAreas');
/** A smaller share of a cell is the rounding error of an edge that a marker shares with it. */
const MIN_CELL_SHARE = 1e-3;

/** The content of a `prescriptions` record. Its `zoneMap` must come from `parseZoneMap`. */
export function serializePrescription({ zoneMap, untreatedMarkers, ...content }) {
  const markers = untreatedMarkers.map(({ id, name, geometry }) => ({ id, name, geometry }));
  return {
    ...content,
    zoneMapName: zoneMap.name,
    zoneDefinition: zoneMap.definition,
    zoneCells: zoneMap.cells,
    untreatedAreas:
      markers.length > 0
        ? JSON.stringify(UNTREATED_AREAS_FORMAT.addVersion({ markers }))
        : undefined,
  };
}

function parseUntreatedMarkers(json) {
  try {
    const { markers } = UNTREATED_AREAS_FORMAT.migrateValue(JSON.parse(json));
    const isValid = ({ name, geometry }) =>
      typeof name === 'string' && parseMarkerGeometry(JSON.stringify(geometry)).type === 'Polygon';
    return markers.every(isValid) ? markers : null;
  } catch {
    return null;
  }
}

function decodePrescription(record, grid) {
  if (!prescriptionSchema.isValidSync(record, { strict: true })) return null;
  const { zoneMapName: name, zoneDefinition: definition, zoneCells: cells } = record;
  const zoneMap = parseZoneMap({ name, definition, cells }, grid);
  const untreatedMarkers = record.untreatedAreas
    ? parseUntreatedMarkers(record.untreatedAreas)
    : [];
  const isWhole = untreatedMarkers && zoneMap?.zones.length === record.rates.length;
  return isWhole ? { ...record, zoneMap, untreatedMarkers } : null;
}

/** A `prescriptions` record with its prescription on `grid`, or null if it cannot be read whole. */
export const parsePrescription = memoizeByObject(decodePrescription, (grid) => grid);

/** The markers' ground inside the field, as Polygons that do not overlap. */
export const outlineUntreatedGround = (grid, { untreatedMarkers }) =>
  clipPolygonsToField(
    grid,
    untreatedMarkers.map(({ geometry }) => geometry),
  );

/** The treated area of each zone, the untreated rest, and the treated share of each cell. */
export function measureTreatedGround(grid, prescription) {
  const { zones, zoneIndexes } = prescription.zoneMap;
  const { areasHa } = getCellGround(grid);
  const treatedShares = new Float64Array(grid.cellCount).fill(1);
  const squareAreaHa = grid.cellSizeM ** 2 / 10_000;
  const visitOverlaps = createOverlapVisitor(grid);
  for (const polygon of outlineUntreatedGround(grid, prescription)) {
    visitOverlaps(createShape(polygon), (cellIndex, area) => {
      treatedShares[cellIndex] -= (area * squareAreaHa) / areasHa[cellIndex];
    });
  }
  const zoneAreasHa = zones.map(() => 0);
  treatedShares.forEach((share, cellIndex) => {
    if (share < MIN_CELL_SHARE) treatedShares[cellIndex] = 0;
    if (share > 1 - MIN_CELL_SHARE) treatedShares[cellIndex] = 1;
    zoneAreasHa[zoneIndexes[cellIndex]] += treatedShares[cellIndex] * areasHa[cellIndex];
  });
  const untreatedAreaHa = sum(areasHa, (areaHa, index) => (1 - treatedShares[index]) * areaHa);
  return { zoneAreasHa, untreatedAreaHa, treatedShares };
}
