import {
  DomainError,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_METRICS,
  MAX_IMPORT_READINGS,
  MAX_IMPORT_ROWS,
  MAX_MACHINE_ROWS,
  MAX_SENSOR_DEVICES,
} from '@barazda/core';

function createLimitAssertion(reason, noun, limit) {
  return (actual) => {
    if (actual <= limit) return;
    const [actualText, limitText] = [actual, limit].map((count) => count.toLocaleString('en'));
    const message = `The file has ${actualText} ${noun}; the limit is ${limitText}.`;
    throw new DomainError(reason, message, { actual, limit });
  };
}

export const assertRowCount = createLimitAssertion('tooManyRows', 'rows', MAX_IMPORT_ROWS);
export const assertMachineRowCount = createLimitAssertion('tooManyRows', 'rows', MAX_MACHINE_ROWS);
/** A GeoPackage's features are all in memory as objects. */
export const assertVertexCount = createLimitAssertion('geoPackageTooLarge', 'vertices', 500_000);
export const assertDeviceCount = createLimitAssertion(
  'tooManyDevices',
  'devices',
  MAX_SENSOR_DEVICES,
);
export const assertColumnCount = createLimitAssertion(
  'tooManyColumns',
  'columns',
  MAX_IMPORT_COLUMNS,
);
export const assertMetricCount = createLimitAssertion(
  'tooManyMetrics',
  'metrics',
  MAX_IMPORT_METRICS,
);
export const assertReadingCount = createLimitAssertion(
  'tooManyReadings',
  'readings',
  MAX_IMPORT_READINGS,
);
