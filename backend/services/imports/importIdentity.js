import { createHash } from 'node:crypto';
import { findRoleIndexes } from './parsing/mapping/columnValues.js';
import { PRESCRIPTION_TABLE_NAME } from './parsing/maps/openPrescriptionFile.js';

/** Sorts keys and drops nulls, which the callable protocol sends in place of undefined. */
function canonicalizeValue(_key, value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  const keys = Object.keys(value).sort();
  return Object.fromEntries(keys.map((key) => [key, value[key] ?? undefined]));
}

const formatCanonicalJson = (value) => JSON.stringify(value, canonicalizeValue);

/** The same `content`, interpreted the same way on the same field, always gets the same id. */
export function computeImportId({ fieldId, kind, mapping }, content) {
  const hash = createHash('sha256').update(formatCanonicalJson([fieldId, kind, mapping]));
  return `import_${hash.update(content).digest('hex').slice(0, 32)}`;
}

/** Identifies an opened file's table in any upload. A dated machine log is known by its rows instead. */
export function computeFileHash({ unit, mapping }) {
  if (mapping.tableName === PRESCRIPTION_TABLE_NAME && unit.format === 'isoxml') return null;
  if (['isoxml', 'shapefile'].includes(unit.format) && !mapping.fixedDayKey) return null;
  const sheetName = unit.format === 'workbook' ? mapping.tableName.split('/').at(-1) : '';
  return unit.readHash() + (unit.nearInfraredUnit?.readHash() ?? sheetName);
}

/** Version 1 took files up to this size and stored no hash, but its ids were made from the bytes. */
const MAX_VERSION_1_BYTES = 10 * 2 ** 20;

function hasSameContent(record, { bytes, contentHash }) {
  if (record.contentHash || bytes.length > MAX_VERSION_1_BYTES)
    return record.contentHash === contentHash;
  return computeImportId({ ...record, mapping: JSON.parse(record.mapping) }, bytes) === record.id;
}

/** The imports of the same bytes that read any of the values that `mapping` reads. */
export function findSameFileImports(imports, content, mapping) {
  const listValueIndexes = ({ columns }) => findRoleIndexes(columns, 'measurement', 'value');
  const valueIndexes = listValueIndexes(mapping);
  return imports.filter((record) => {
    const stored = JSON.parse(record.mapping);
    return (
      (mapping.tableName === null || stored.tableName === mapping.tableName) &&
      (valueIndexes.length === 0 ||
        listValueIndexes(stored).some((index) => valueIndexes.includes(index))) &&
      hasSameContent(record, content)
    );
  });
}

/** A version 1 mapping is compared by the settings that it had. */
export function hasSameMapping(record, mapping) {
  const { metrics, encoding, bushelWeightLb, columns, ...settings } = mapping;
  const convertColumn = ({ role, name, unit }) => ({
    role: ['category', 'device'].includes(role) ? 'ignore' : role,
    name,
    unit,
  });
  const comparable = record.contentHash
    ? mapping
    : { ...settings, columns: columns.map(convertColumn) };
  return formatCanonicalJson(JSON.parse(record.mapping)) === formatCanonicalJson(comparable);
}
