const STANDARD_COLUMN_ROLES = {
  timestamp: 'timestamp',
  metric: 'metricName',
  value: 'value',
  unit: 'unit',
};

const findColumn = (columns, name) => columns.find(({ label }) => label.toLowerCase() === name);

/** Returns `[role, column]` pairs when the four standard columns are present, or else null. */
export function findStandardRoles(columns) {
  const pairs = Object.entries(STANDARD_COLUMN_ROLES).map(([name, role]) => [
    role,
    findColumn(columns, name),
  ]);
  return pairs.every(([, column]) => column) ? pairs : null;
}

/** Returns the one column that keeps the table from being in the standard format, or null. */
export function findMissingStandardColumn(table, columnMappings) {
  const [name, ...otherNames] = Object.keys(STANDARD_COLUMN_ROLES).filter(
    (key) => !findColumn(table.columns, key),
  );
  const roles = columnMappings.map(({ role }) => (role === 'year' ? 'timestamp' : role));
  return name && otherNames.length === 0 && !roles.includes(STANDARD_COLUMN_ROLES[name])
    ? name
    : null;
}
