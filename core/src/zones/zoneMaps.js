import { mode, range } from 'd3-array';
import { getCellGround, measureCells } from '../grid/index.js';
import { createLayer } from '../layers/createLayer.js';
import { memoizeByObject } from '../memoizeByObject.js';
import { defineFormat } from '../schemas/formats.js';
import { decodeZoneCells, encodeZoneCells } from './zoneCells.js';
import { zoneDefinitionSchema } from './zoneMapSchema.js';

const ZONE_DEFINITION_FORMAT = defineFormat('zoneDefinition');

/*
 * A zone map is `{ name, inputs, zones, isHigherStronger, grid, zoneIndexes }`.
 *
 * - `inputs`: the `{ selection, label }` of each layer that it was made from.
 * - `zones`: `{ color, level, description? }`. `level` runs from -1, the lowest values, to 1.
 * - `isHigherStronger`: whether a higher `level` is stronger ground. It is not for elevation.
 */

/** The content of a `zoneMaps` record. */
export function serializeZoneMap({ grid, name, inputs, zones, isHigherStronger, zoneIndexes }) {
  const definition = ZONE_DEFINITION_FORMAT.addVersion({ inputs, zones, isHigherStronger });
  return {
    name,
    definition: JSON.stringify(definition),
    cells: encodeZoneCells(grid, zoneIndexes),
  };
}

function decodeZoneMap(record, grid) {
  try {
    const { inputs, zones, isHigherStronger } = zoneDefinitionSchema.validateSync(
      ZONE_DEFINITION_FORMAT.migrateValue(JSON.parse(record.definition)),
      { strict: true },
    );
    const zoneIndexes = decodeZoneCells(record.cells, grid);
    const isValid = zoneIndexes.every((zoneIndex) => zoneIndex < zones.length);
    return isValid ? { ...record, inputs, zones, isHigherStronger, grid, zoneIndexes } : null;
  } catch {
    return null;
  }
}

/** A `zoneMaps` record with its zone map on `grid`, or null if this version cannot read it. */
export const parseZoneMap = memoizeByObject(decodeZoneMap, (grid) => grid);

/** The area of each zone. They add up to the field's. */
export function computeZoneAreasHa(grid, { zones, zoneIndexes }) {
  const zoneAreasHa = zones.map(() => 0);
  getCellGround(grid).areasHa.forEach((areaHa, cellIndex) => {
    zoneAreasHa[zoneIndexes[cellIndex]] += areaHa;
  });
  return zoneAreasHa;
}

/** The zones with their `areaHa` and `means`: per layer, the mean or the most frequent class. */
export function measureZones(grid, zoneMap, layers) {
  const areasHa = computeZoneAreasHa(grid, zoneMap);
  const cellIndexesByZone = zoneMap.zones.map(() => []);
  zoneMap.zoneIndexes.forEach((zoneIndex, cellIndex) =>
    cellIndexesByZone[zoneIndex].push(cellIndex),
  );
  const computeMean = ({ scaleType, values, scale }, cellIndexes) =>
    scaleType === 'categorical'
      ? Math.min(
          scale.labels.length - 1,
          mode(cellIndexes, (cellIndex) => values[cellIndex]),
        )
      : measureCells(grid, values, cellIndexes).mean;
  return zoneMap.zones.map((zone, zoneIndex) => ({
    ...zone,
    areaHa: areasHa[zoneIndex],
    means: layers.map((layer) => computeMean(layer, cellIndexesByZone[zoneIndex])),
  }));
}

/** "Zone 1", or with a description "Zone 1: < 5.5". */
export function formatZoneLabel(translate, { description }, zoneIndex) {
  const key = description ? 'zones.describedLabel' : 'zones.label';
  return translate(key, { number: zoneIndex + 1, description });
}

/** The properties of a categorical layer whose values index `classes` of `{ label, color, level }`. */
export function describeClasses(classes) {
  const labels = classes.map(({ label }) => label);
  return {
    scaleType: 'categorical',
    categories: labels,
    levels: classes.map(({ level }) => level),
    scale: { breaks: range(1, classes.length), colors: classes.map(({ color }) => color), labels },
  };
}

/** The layer that draws a zone map. */
export function createZoneLayer(translate, { name, zones, zoneIndexes }) {
  const classes = zones.map((zone, zoneIndex) => ({
    ...zone,
    label: formatZoneLabel(translate, zone, zoneIndex),
  }));
  const values = new Float64Array(zoneIndexes);
  return createLayer({ label: name, unit: '', values, ...describeClasses(classes) });
}
