import { group, range, sum, transpose } from 'd3-array';
import {
  MAX_AREA_HA,
  chooseCellSize,
  findFieldOverlap,
  listValidCellSizes,
  repairParcelBoundary,
  validateBoundary,
} from '../boundaries/index.js';
import { computeAreaHa, computeBounds, mergeBounds } from '../geometry/index.js';
import { buildGrid, getBoundaryTest, getCell, getMarginTest } from '../grid/index.js';
import { doBoundsIntersect, padBounds } from '../map/mapViewport.js';
import { NO_FIELD, createFieldIndex, getWorkFlags } from './locateRows.js';
import { outlineRows } from './outlineRows.js';

/** A dataset with fewer working rows beyond the fields' margins has only stray fixes there. */
const MIN_DISTANT_ROW_COUNT = 10;
/** An outline is a field's margin, unless this share of its work is beyond the margins. */
const MIN_DISTANT_SHARE = 0.25;
const NEIGHBOR_DISTANCE_M = 50;
const FIELD_SAMPLE_SPACING_M = 5;
const MAX_SAMPLE_SIZE = 20_000;

export const addMeasures = (field) => ({
  ...field,
  bounds: computeBounds(field.boundary),
  areaHa: computeAreaHa(field.boundary),
});

/** Returns `isDistant(position)`: beyond the margin of every one of `fields`. */
function createDistanceTest(fields) {
  const areas = fields.map(({ bounds }) => padBounds(bounds, NEIGHBOR_DISTANCE_M));
  return ([lon, lat]) =>
    !fields.some(
      ({ boundary }, index) =>
        doBoundsIntersect(areas[index], [lon, lat, lon, lat]) && getMarginTest(boundary)(lon, lat),
    );
}

/** Adds `workPositions`, a sample of the working ones among the rows that are left. */
function selectOutsideRows(selections, fields, isDistant) {
  const findFieldIndex = createFieldIndex(fields);
  return selections.flatMap((selection) => {
    const { longitudes, latitudes } = selection.dataset;
    const { workFlags } = getWorkFlags(selection.dataset);
    const rowIndexes = selection.rowIndexes.filter(
      (row) => findFieldIndex(longitudes[row], latitudes[row]) === NO_FIELD,
    );
    const workPositions = range(
      0,
      rowIndexes.length,
      Math.ceil(rowIndexes.length / MAX_SAMPLE_SIZE),
    )
      .map((index) => rowIndexes[index])
      .filter((row) => workFlags[row])
      .map((row) => [longitudes[row], latitudes[row]]);
    const isMostlyOutside = rowIndexes.length > selection.rowIndexes.length / 2;
    const hasNewGround = isMostlyOutside || sum(workPositions, isDistant) >= MIN_DISTANT_ROW_COUNT;
    return hasNewGround ? { ...selection, rowIndexes, workPositions, isMostlyOutside } : [];
  });
}

/** To the centimetre of an imported boundary, so that an export that is imported has the same grid. */
const roundRing = (ring) =>
  ring.map((position) => position.map((degrees) => Number(degrees.toFixed(7))));

export function createValidOutline({ boundary: { coordinates }, isRough }) {
  const rawBoundary = { type: 'Polygon', coordinates: coordinates.map(roundRing) };
  const outline = addMeasures({ boundary: repairParcelBoundary(rawBoundary) });
  const { boundary, areaHa } = outline;
  if (areaHa > MAX_AREA_HA) return [];
  const cellSizeM = chooseCellSize({ areaHa, validCellSizesM: listValidCellSizes(boundary) });
  if (validateBoundary(boundary, cellSizeM).error) return [];
  return { ...outline, cellSizeM, origin: isRough ? 'points' : 'track' };
}

/** The outline field whose job goes on in `outline`, with a boundary around both; or undefined. */
function enlargeField(outline, selections, fields) {
  const selectInside = ({ boundary }) =>
    selections.map(({ dataset, rowIndexes }) => ({
      dataset,
      rowIndexes: rowIndexes.filter((row) =>
        getBoundaryTest(boundary)(dataset.longitudes[row], dataset.latitudes[row]),
      ),
    }));
  const computeDensity = (area) =>
    sum(selectInside(area), ({ rowIndexes }) => rowIndexes.length) / area.areaHa;
  const field = fields.find(
    (candidate) =>
      candidate.isOutline &&
      outline.boundary.coordinates[0].some((position) =>
        getMarginTest(candidate.boundary)(...position),
      ) &&
      (candidate.name === outline.name || computeDensity(candidate) > computeDensity(outline) / 2),
  );
  if (!field) return undefined;
  const grid = buildGrid(field.boundary, FIELD_SAMPLE_SPACING_M);
  const centroids = range(grid.cellCount).map((index) => getCell(grid, index).centroid);
  const [longitudes, latitudes] = transpose(centroids);
  const ground = { dataset: { longitudes, latitudes }, rowIndexes: range(grid.cellCount) };
  const [joined] = outlineRows([...selectInside(outline), ground]).flatMap(createValidOutline);
  const isJoined =
    joined && [field, outline].every((part) => findFieldOverlap(joined.boundary, [part]));
  const cellSizeM = isJoined && Math.max(field.cellSizeM, listValidCellSizes(joined.boundary)[0]);
  return isJoined ? { ...field, ...joined, cellSizeM, isEnlarged: true } : undefined;
}

/**
 * Returns `allFields` with the ground that `allSelections` of `{ dataset, rowIndexes, name?, title? }`
 * worked outside them: as new fields, or as a part of an adjacent field that `isOutline`.
 */
export function addNewGround(allSelections, allFields) {
  const area = mergeBounds(allSelections.map(({ dataset }) => dataset.bounds));
  const fields = allFields.filter(({ bounds }) =>
    doBoundsIntersect(bounds, padBounds(area, NEIGHBOR_DISTANCE_M)),
  );
  const isDistant = createDistanceTest(fields);
  const selections = selectOutsideRows(allSelections, fields, isDistant);
  const outlines = outlineRows(selections).flatMap(createValidOutline);
  const findOutlineIndex = createFieldIndex(outlines);
  const samplesByOutline = group(
    selections.flatMap((selection) =>
      selection.workPositions.map((position) => ({ selection, position })),
    ),
    ({ position }) => outlines[findOutlineIndex(...position)],
  );
  const result = [...allFields];
  for (const outline of outlines) {
    const samples = samplesByOutline.get(outline) ?? [];
    const isNewWork = ({ selection: { isMostlyOutside }, position }) =>
      outline.origin === 'track'
        ? isMostlyOutside || isDistant(position)
        : isMostlyOutside && isDistant(position);
    const isNew = sum(samples, isNewWork) > MIN_DISTANT_SHARE * samples.length;
    if (!isNew || findFieldOverlap(outline.boundary, fields)) continue;
    const [title, ...otherTitles] = new Set(samples.map(({ selection }) => selection.title));
    const field = {
      ...outline,
      name: selections[0].name,
      title: otherTitles.length === 0 && title,
    };
    const enlarged = enlargeField(field, allSelections, result);
    if (enlarged) result[result.findIndex(({ id }) => id === enlarged.id)] = enlarged;
    else result.push(field);
  }
  return result;
}
