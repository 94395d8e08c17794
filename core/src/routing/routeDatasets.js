import { bisectRight, groups, range, sort, sum } from 'd3-array';
import { selectValues } from '../datasets/createDataset.js';
import { isMapDataset, selectDatasetRows, summarizeValues } from '../datasets/index.js';
import { computeAreaHa } from '../geometry/index.js';
import { getMarginTest } from '../grid/marginTest.js';
import { listRuns, sumValues } from '../operations/arrays.js';
import { divideTotals } from '../operations/fieldTotals.js';
import { MAX_GAP_DAYS } from '../operations/listOperations.js';
import { clipShapes, computeShapeBounds, listShapesOnField } from '../polygons/index.js';
import { DAY_MS } from '../time/index.js';
import { isMachineJob } from './describePiece.js';
import { listPixelsOnField } from './listPixelsOnField.js';
import { NO_FIELD, createFieldIndex, getWorkFlags, listRowIndexes } from './locateRows.js';

/** A machine that only turns on a neighbour's ground stays near its own field, briefly and rarely. */
const TURNS = { minNearShare: 0.9, maxVisitMs: 45_000, maxRelativeDensity: 0.2 };
/** Fewer rows are samples, each of which belongs where it was taken. */
const MIN_TURNING_ROW_COUNT = 200;

const normalizeName = (name) => name?.trim().toLowerCase() || null;

/** The field that contains each row, and the work and visits of each field that has any work. */
function listVisitedFields(dataset, fields, findFieldIndex) {
  const { rowCount, longitudes, latitudes } = dataset;
  const { workFlags } = getWorkFlags(dataset);
  const fieldIndexes = new Int32Array(rowCount);
  for (let row = 0; row < rowCount; row++)
    fieldIndexes[row] = findFieldIndex(longitudes[row], latitudes[row]);
  const visitedFields = [];
  for (const [start, end] of listRuns(fieldIndexes)) {
    const fieldIndex = fieldIndexes[start];
    if (fieldIndex === NO_FIELD) continue;
    const { boundary } = fields[fieldIndex];
    visitedFields[fieldIndex] ??= { fieldIndex, boundary, visits: [], workRowCount: 0 };
    visitedFields[fieldIndex].visits.push([start, end]);
    visitedFields[fieldIndex].workRowCount += sumValues(workFlags.subarray(start, end));
  }
  return { fieldIndexes, visitedFields: visitedFields.filter(({ workRowCount }) => workRowCount) };
}

function hasOnlyTurns(dataset, visited, worked, isReferenced) {
  if (worked.workRowCount < MIN_TURNING_ROW_COUNT) return false;
  const { times, longitudes, latitudes } = dataset;
  const { workFlags } = getWorkFlags(dataset);
  const sumWorkRows = (getValue) =>
    sum(visited.visits, ([start, end]) =>
      sum(range(start, end), (row) => workFlags[row] && getValue(row, row === start)),
    );
  const getStepMs = (row, isFirst) => (isFirst ? 0 : Math.abs(times[row] - times[row - 1]));
  const getDensity = ({ workRowCount, boundary }) => workRowCount / computeAreaHa(boundary);
  const isBrief =
    getDensity(visited) < TURNS.maxRelativeDensity * getDensity(worked) &&
    sumWorkRows(getStepMs) / visited.visits.length <= TURNS.maxVisitMs;
  if (!(isBrief || isReferenced)) return false;
  const isNear = getMarginTest(worked.boundary);
  const nearCount = sumWorkRows((row) => isNear(longitudes[row], latitudes[row]));
  return nearCount >= TURNS.minNearShare * visited.workRowCount;
}

function groupRowIndexes(fieldIndexes, workedFields) {
  const counts = new Int32Array(Math.max(0, ...workedFields.map((item) => item.fieldIndex)) + 1);
  for (const [start, end] of listRuns(fieldIndexes))
    if (fieldIndexes[start] !== NO_FIELD) counts[fieldIndexes[start]] += end - start;
  const groups = Array.from(counts, (count) => new Int32Array(count));
  for (let row = fieldIndexes.length - 1; row >= 0; row--) {
    const fieldIndex = fieldIndexes[row];
    if (fieldIndex !== NO_FIELD) groups[fieldIndex][--counts[fieldIndex]] = row;
  }
  return workedFields.map(({ fieldIndex, boundary }) => ({
    fieldIndex,
    boundary,
    rowIndexes: groups[fieldIndex],
  }));
}

/** A machine's table can hold several years of one field, and each of them is a job of its own. */
function splitAtLongGaps(piece, { times }) {
  const maxGapMs = (MAX_GAP_DAYS + 1) * DAY_MS;
  const pieceTimes = selectValues(times, piece.rowIndexes);
  const { minimum: firstMs, maximum: lastMs } = summarizeValues(pieceTimes);
  if (lastMs - firstMs <= maxGapMs) return [piece];
  const startTimes = pieceTimes
    .sort()
    .filter((timeMs, index, sorted) => timeMs - sorted[index - 1] > maxGapMs);
  return groups(piece.rowIndexes, (row) => bisectRight(startTimes, times[row])).map(
    ([, rowIndexes]) => ({ ...piece, rowIndexes }),
  );
}

function routePoints(dataset, fields, findFieldIndex) {
  const { rowCount, longitudes, latitudes, fieldReference } = dataset;
  const { fieldIndexes, visitedFields } = listVisitedFields(dataset, fields, findFieldIndex);
  // The terminal and the app need not call a field the same, so a reference means the main field.
  const workedFields = [];
  for (const visited of sort(visitedFields, ({ workRowCount }) => -workRowCount)) {
    const isTurningGround = (worked, rank) =>
      hasOnlyTurns(dataset, visited, worked, rank === 0 && Boolean(fieldReference));
    if (!workedFields.some(isTurningGround)) workedFields.push(visited);
  }
  if (workedFields.length === 0) return [];

  const workedByIndex = new Map(workedFields.map((worked) => [worked.fieldIndex, worked]));
  let current = workedByIndex.get(fieldIndexes.find((index) => workedByIndex.has(index)));
  for (let row = 0; row < rowCount; row++) {
    if (fieldIndexes[row] === current.fieldIndex) continue;
    const isNear = ({ boundary }) =>
      Number.isNaN(longitudes[row]) || getMarginTest(boundary)(longitudes[row], latitudes[row]);
    const worked =
      workedByIndex.get(fieldIndexes[row]) ??
      (isNear(current) ? current : workedFields.find(isNear));
    fieldIndexes[row] = worked?.fieldIndex ?? NO_FIELD;
    current = worked ?? current;
  }
  const pieces = groupRowIndexes(fieldIndexes, workedFields);
  if (dataset.totals) return divideTotals(dataset, pieces);
  const isMachineTable = isMachineJob(dataset) && !dataset.taskKey;
  return isMachineTable ? pieces.flatMap((piece) => splitAtLongGaps(piece, dataset)) : pieces;
}

function routeByName(dataset, fields) {
  const name = normalizeName(dataset.fieldReference?.name);
  const fieldIndex = [
    fields.findIndex((field) => name && normalizeName(field.name) === name),
    fields.findIndex(({ isPreferred }) => isPreferred || fields.length === 1),
  ].find((index) => index >= 0);
  return fieldIndex === undefined ? [] : [{ fieldIndex, rowIndexes: listRowIndexes(dataset) }];
}

function routeMap(dataset, fields) {
  const listRows = dataset.shapes ? listShapesOnField : listPixelsOnField;
  return fields
    .map(({ boundary }, fieldIndex) => ({ fieldIndex, rowIndexes: listRows(dataset, boundary) }))
    .filter(({ rowIndexes }) => rowIndexes.length > 0);
}

/** A lab table's rows were joined to their field, or to none, when the table was read. */
function routeSamples(dataset, fields) {
  const { id, name } = dataset.fieldReference ?? {};
  const fieldIndex = fields.findIndex((field) => (field.id ?? null) === id && field.name === name);
  return fieldIndex < 0 ? [] : [{ fieldIndex, rowIndexes: listRowIndexes(dataset) }];
}

function routeDataset(dataset, fields, findFieldIndex) {
  if (dataset.sampleLines) return routeSamples(dataset, fields);
  if (isMapDataset(dataset)) return routeMap(dataset, fields);
  return (dataset.bounds ? routePoints : routeByName)(dataset, fields, findFieldIndex);
}

/**
 * Divides `datasets` among `fields` of `{ name, boundary, isPreferred? }`, as pieces of
 * `{ dataset, field, rowIndexes, totalsShare? }`. A row goes to the worked field that contains it,
 * or else to one within 30 m. A dataset without positions goes to the field that it names, or else
 * to the preferred or only one. A map goes to every field that it covers.
 */
export function routeDatasets(datasets, fields) {
  const findFieldIndex = createFieldIndex(fields);
  return datasets.flatMap((dataset) =>
    routeDataset(dataset, fields, findFieldIndex).map(({ fieldIndex, boundary, ...piece }) => ({
      dataset,
      field: fields[fieldIndex],
      ...piece,
    })),
  );
}

/** A label that only other fields' rows have, such as another client's name, must not be stored. */
function dropUnusedCategories(column) {
  if (!column.categories) return column;
  const categories = [];
  const newIndexes = [];
  const values = column.values.slice();
  for (let row = 0; row < values.length; row++) {
    const index = values[row];
    if (index >= 0)
      values[row] = newIndexes[index] ??= categories.push(column.categories[index]) - 1;
  }
  return { ...column, categories, values };
}

/** The dataset of a piece. It copies the piece's rows, so callers hold one at a time. */
export function readPiece({ dataset, field, rowIndexes, totalsShare, maskKeys }) {
  const isWhole = rowIndexes.length === dataset.rowCount;
  const rows = isWhole ? dataset : selectDatasetRows(dataset, rowIndexes);
  const shapes = rows.shapes && clipShapes(rows.shapes, field.boundary);
  // One sample in a field is still a part of a survey, and not a fixed device.
  return {
    ...rows,
    ...(!isWhole && { columns: rows.columns.map(dropUnusedCategories) }),
    ...(shapes && { shapes, bounds: computeShapeBounds(shapes) }),
    ...maskKeys,
    isStationary: dataset.isStationary,
    ...(totalsShare && { totalsShare }),
  };
}
