const STANDARD_COLUMN_ROLES = {
  timestamp: 'timestamp',
  metric: 'metricName',
  value: 'value',
  unit: 'unit',
};

function listAbsentStandardNames(table) {
  const labels = table.columns.map(({ label }) => label.toLowerCase());
  return Object.keys(STANDARD_COLUMN_ROLES).filter((name) => !labels.includes(name));
}

export function isStandardFormat(table) {
  return listAbsentStandardNames(table).length === 0;
}

/** Returns the one column that keeps the table from being in the standard format, or null. */
export function findMissingStandardColumn(table, columnMappings) {
  const [name, ...otherNames] = listAbsentStandardNames(table);
  const roles = columnMappings.map(({ role }) => (role === 'year' ? 'timestamp' : role));
  return name && otherNames.length === 0 && !roles.includes(STANDARD_COLUMN_ROLES[name])
    ? name
    : null;
}
