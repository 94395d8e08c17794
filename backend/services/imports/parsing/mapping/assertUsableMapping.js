import { DomainError, REPEATABLE_COLUMN_ROLES } from '@barazda/core';

export function createMissingColumnError(column) {
  return new DomainError('missingColumn', `The required column "${column}" is missing.`, {
    column,
  });
}

const findRepeatedItem = (items, getKey = (item) => item) =>
  items.find((item, index) => items.findIndex((other) => getKey(other) === getKey(item)) < index);

/** Checks that the columns' roles together describe readings. */
export function assertUsableMapping({ columns }, isZoneMap) {
  const roles = columns.map(({ role }) => role);
  const hasRole = (role) => roles.includes(role);
  const repeatedRole = findRepeatedItem(
    roles.filter((role) => !REPEATABLE_COLUMN_ROLES.includes(role)),
  );
  if (repeatedRole) {
    throw new DomainError('invalidMapping', `Several columns have the role "${repeatedRole}".`);
  }

  const names = columns.filter(({ role }) => role === 'measurement').map(({ name }) => name.trim());
  const repeatedName = findRepeatedItem(names, (name) => name.toLowerCase());
  if (repeatedName) {
    throw new DomainError('repeatedMetricName', `Several columns are named "${repeatedName}".`, {
      name: repeatedName,
    });
  }

  const valueRoles = ['measurement', 'value', ...(isZoneMap ? ['category'] : [])];
  if (!valueRoles.some(hasRole)) throw createMissingColumnError('value');
  if (hasRole('latitude') !== hasRole('longitude')) {
    throw createMissingColumnError(hasRole('latitude') ? 'lon' : 'lat');
  }
  const hasDateParts = ['year', 'month', 'day', 'dayOfYear'].some(hasRole);
  // Without a year, `fixedDayKey` completes the day of the month.
  const hasWholeDate = hasRole('year')
    ? hasRole('dayOfYear') || (hasRole('month') && hasRole('day'))
    : hasRole('day');
  if (hasDateParts && !hasWholeDate && !hasRole('timestamp')) {
    throw new DomainError(
      'incompleteDateColumns',
      'A date needs a year with a month and day, or with a day of the year.',
    );
  }
}
