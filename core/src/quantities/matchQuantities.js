import { group, least } from 'd3-array';
import { removeAccents } from '../removeAccents.js';
import { BUSHEL_UNIT, findQuantityUnit, fitsQuantityUnit } from './columnUnits.js';
import { QUANTITIES, getQuantity } from './quantities.js';

export const MOISTURE_BASES = ['wet', 'standard'];

const DRY_YIELD_DDI = 181;
const FILLER_PATTERN =
  /\b(actual|current|aktuelle[rs]?|aktualis|istwert|gps|gnss|value|wert|avg|mean|tot)\b/g;
const UNIT_SUFFIX_PATTERN =
  / (mm|m|ft|(deg ?)?[cf]|deg|pct|percent|ppm|hpa|kmh|mph|m ?s|(t|dt|kg|l) ha|(bu|lb|gal) ac)$/;
/** A logger has these at several depths or as minima and maxima, which must not be pooled. */
const REPEATED_GROUPS = ['soil', 'laboratory', 'weather', 'vegetation'];

/** "GPS_Magasság2" gives "magassag 2". */
function getHeaderWords(name) {
  return removeAccents(name.normalize('NFKC').replace(/([a-z])([A-Z])/g, '$1 $2'))
    .toLowerCase()
    .replace(/\d+/g, ' $& ')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(FILLER_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim()
    .replace(UNIT_SUFFIX_PATTERN, '');
}

function matchesQuantity(quantity, column, words, otherIds) {
  const hasHeader =
    quantity.headers.test(words) ||
    (quantity.headersWithUnit?.test(words) && findQuantityUnit(quantity, column) !== null) ||
    (quantity.contextIds.some((id) => otherIds.includes(id)) &&
      quantity.contextHeaders?.test(words));
  return hasHeader && !quantity.exclusions?.test(words) && fitsQuantityUnit(quantity, column.unit);
}

/** A standard DDI says what a column is, whatever the manufacturer calls it. */
function findQuantity(column, otherIds) {
  if (column.ddi) return QUANTITIES.find(({ ddis }) => ddis?.includes(column.ddi));
  const words = getHeaderWords(column.name);
  return QUANTITIES.find(
    (quantity) =>
      quantity.isCategorical === Boolean(column.categories) &&
      matchesQuantity(quantity, column, words, otherIds),
  );
}

function findMoistureBasis({ name, unit, ddi }) {
  if (ddi) return ddi === DRY_YIELD_DDI ? 'standard' : 'wet';
  const words = getHeaderWords(name);
  if (/wet|nedves|feucht/.test(words)) return 'wet';
  const isStandard =
    /dry|dried|szaraz|szaritott|trocken|^vryield/.test(words) || unit === BUSHEL_UNIT;
  return isStandard ? 'standard' : 'wet';
}

/**
 * Adds `quantityId` (null if unknown) to each of one file's `{ name, unit, ddi?, categories? }`,
 * and `moistureBasis` to yields. A column that already has them keeps them.
 */
export function matchQuantities(columns) {
  const getQuantityId = (column, otherIds) =>
    column.quantityId === undefined
      ? (findQuantity(column, otherIds)?.id ?? null)
      : column.quantityId;
  const fileQuantityIds = columns.map((column) => getQuantityId(column, []));
  return columns.map(({ moistureBasis, ...column }) => {
    const quantityId = getQuantityId(column, fileQuantityIds);
    return quantityId === 'yield'
      ? { ...column, quantityId, moistureBasis: moistureBasis ?? findMoistureBasis(column) }
      : { ...column, quantityId };
  });
}

/** Whether the header says more than its quantity's name, such as a depth. */
function isQualified(column, { headers, qualifiers }) {
  const words = getHeaderWords(column.name);
  if (column.ddi || !headers.test(words)) return false;
  return /\w/.test(words.replace(headers, '').replace(qualifiers ?? '', ''));
}

function findPrimaryColumn(columns) {
  const quantity = getQuantity(columns[0].quantityId);
  const plainColumns = columns.filter((column) => !isQualified(column, quantity));
  if (REPEATED_GROUPS.includes(quantity.group)) {
    return plainColumns.length === 1 ? plainColumns[0] : null;
  }
  if (columns.length === 1) return columns[0];
  return least(plainColumns, (column) => Number(column.moistureBasis === 'wet'));
}

/**
 * Sets `isPrimary` on the one column of a file that stands for each quantity. Primary columns are
 * pooled across files and brands; the others stay series of their own. A column that `isPartial`
 * covers a part of the machine only.
 */
export function markPrimaryColumns(columns) {
  const getUnit = (column) => findQuantityUnit(getQuantity(column.quantityId), column);
  const candidates = columns.filter(
    (column) => column.quantityId && !column.isPartial && getUnit(column) !== null,
  );
  const groups = group(candidates, (column) => `${column.quantityId}|${getUnit(column)}`);
  const primaryColumns = Array.from(groups.values(), findPrimaryColumn);
  return columns.map((column) => ({ ...column, isPrimary: primaryColumns.includes(column) }));
}
