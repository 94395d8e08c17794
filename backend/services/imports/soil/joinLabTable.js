import { computeInteriorPoint, getMarkerKind, getQuantity, matchSamples } from '@barazda/core';
import { flatGroup, greatest, groups, sort, sum } from 'd3-array';
import { isEmptyCell } from '../parsing/cells/text.js';
import { findRoleIndex } from '../parsing/mapping/columnValues.js';
import { getLabel } from '../parsing/rows/createLabelReader.js';
import { joinParts } from '../parsing/table/createTable.js';
import { isProbeLog } from './proposeSampleColumns.js';

const MAX_LISTED_GROUP_COUNT = 300;
const MAX_LISTED_NAME_COUNT = 6;
const MAX_CANDIDATE_COUNT = 5;
const NO_COLUMN = -1;
const NO_POSITION = [NaN, NaN];

const findLabelIndexes = ({ columns }, quantityId) =>
  [...columns.keys()].filter((index) => columns[index].quantityId === quantityId);

const hasNameColumns = (mapping) =>
  ['sampleId', 'fieldName'].some((quantityId) => findLabelIndexes(mapping, quantityId).length > 0);

/** A wide table of no known quantity can be told from a logger's only if it has no dates. */
function isLabTable(table, mapping) {
  const { columns, fixedDayKey } = mapping;
  const hasRole = (role) => findRoleIndex(columns, role) >= 0;
  if (table.isMachineFormat || hasRole('device')) return false;
  const quantityGroups = columns
    .filter(({ role }) => role === 'measurement')
    .map(({ quantityId }) => getQuantity(quantityId)?.group);
  const hasResults =
    quantityGroups.includes('laboratory') ||
    (hasNameColumns(mapping) && (fixedDayKey || hasRole('value')) && !quantityGroups.some(Boolean));
  const labels = table.columns.map((column) => [column, columns[column.index].quantityId]);
  return hasResults && !isProbeLog(table.columns, labels);
}

const countMatches = (samples) =>
  sum(samples, ({ field, marker, choiceLine }) => Boolean(field && !choiceLine) + Boolean(marker));

/** Takes the columns that match most. Where no header says which, any unused text column may. */
function matchRows(rows, { table, mapping, fields, isRestricted }) {
  const textIndexes = table.columns
    .filter(({ type, index }) => type === 'text' && mapping.columns[index].role === 'ignore')
    .map(({ index }) => index);
  const listIndexes = (quantityId) => {
    const indexes = findLabelIndexes(mapping, quantityId);
    return (indexes.length > 0 ? indexes : [NO_COLUMN, ...textIndexes]).slice(
      0,
      MAX_CANDIDATE_COUNT,
    );
  };
  const candidates = listIndexes('fieldName').flatMap((fieldIndex) =>
    listIndexes('sampleId').map((nameIndex) => {
      const samples = rows.map((row) => ({
        ...row,
        name: getLabel(row.cells[nameIndex]),
        fieldName: isRestricted ? fields[0].name : getLabel(row.cells[fieldIndex]),
      }));
      return matchSamples(samples, isRestricted ? [fields[0]] : fields, mapping.sampleFields);
    }),
  );
  return greatest(candidates, countMatches);
}

const createPart = (rows) => ({
  rowCount: rows.length,
  forEachRow: (visitRow) => rows.every(({ cells, line }) => visitRow(cells, line) !== false),
});

/** The dataset keeps a copy of its markers, so that moving or deleting them changes no result. */
function createFieldPart([field, samples]) {
  const markers = new Map(samples.map(({ line, marker }) => [line, marker]));
  return {
    ...createPart(samples),
    getPosition: (line) =>
      markers.get(line) ? computeInteriorPoint(markers.get(line).geometry) : NO_POSITION,
    properties: {
      operationType: 'soilSampling',
      fieldReference: field && { id: field.id ?? null, name: field.name },
      sampleLines: [...markers.keys()],
      sampleMarkers: [...new Set(markers.values())].filter(Boolean),
    },
  };
}

/** What joined to what: one item per field and kind of target, with what matched nothing first. */
function describeJoin(samples, fieldId) {
  function getTarget({ field, marker }) {
    if (!field) return 'unmatched';
    if (fieldId && field.id !== fieldId) return 'otherField';
    return marker ? getMarkerKind(marker.geometry) : 'field';
  }
  const items = flatGroup(
    samples,
    ({ choiceLine }) => choiceLine,
    ({ field }) => field,
    getTarget,
  ).map(([choiceLine, field, target, members]) => ({
    line: members[0].line,
    choiceLine,
    target,
    fieldId: field?.id ?? null,
    fieldName: field?.name ?? null,
    nameInFile: members[0].fieldName,
    rowCount: members.length,
    sampleNames: members.slice(0, MAX_LISTED_NAME_COUNT).flatMap(({ name }) => name ?? []),
  }));
  return {
    unmatchedCount: sum(samples, ({ field }) => !field),
    groups: sort(items, ({ choiceLine }) => choiceLine ?? Infinity).slice(
      0,
      MAX_LISTED_GROUP_COUNT,
    ),
  };
}

/**
 * Joins a lab table's rows without coordinates to markers and fields. Returns the `table` with one
 * part per field and its `sampleJoin` for the preview, or any other table as it is.
 *
 * @param {() => Promise<object[]>} targets.loadFields The fields, each with its `markers`.
 * @param {string} [targets.fieldId] Rejects the rows that do not join to this field.
 * @param {boolean} [targets.isRestricted] Says that all rows are those of the first field.
 */
export async function joinLabTable(table, mapping, targets) {
  if (!targets || !(targets.isRestricted || isLabTable(table, mapping))) return { table };
  const latitudeIndex = findRoleIndex(mapping.columns, 'latitude');
  const [locatedRows, rows] = [[], []];
  table.forEachRow((cells, line) =>
    (isEmptyCell(cells[latitudeIndex]) ? rows : locatedRows).push({ cells: [...cells], line }),
  );
  if (rows.length === 0) return { table };

  const { fieldId, isRestricted, loadFields } = targets;
  const samples = matchRows(rows, { table, mapping, fields: await loadFields(), isRestricted });
  if (!hasNameColumns(mapping) && countMatches(samples) === 0) return { table };
  const rejections = samples
    .filter(({ field }) => fieldId && field?.id !== fieldId)
    .map(({ line, field }) => [line, field ? 'sampleOfOtherField' : 'unmatchedSample']);
  const parts = sort(
    groups(samples, ({ field }) => field),
    ([field]) => !field || field.id !== fieldId,
  ).map(createFieldPart);
  return {
    table: {
      ...table,
      ...joinParts(locatedRows.length > 0 ? [createPart(locatedRows), ...parts] : parts),
      rejectionsByLine: new Map([...table.rejectionsByLine, ...rejections]),
    },
    sampleJoin: describeJoin(samples, fieldId),
  };
}
