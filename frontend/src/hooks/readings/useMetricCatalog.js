import {
  applySeasonBushelWeights,
  buildMetricCatalog,
  listSeasons,
  listSensorDevices,
} from '@barazda/core';
import { getLiveDeviceRecords, getLiveImports } from '../../services/imports/liveImports';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

const NO_ITEMS = [];

// Shared by all callers, so opening a sheet or a tab does not merge 200 manifests again.
const resultsByImports = new WeakMap();

function getCatalog(imports, deviceRecords, field) {
  const fieldKey = JSON.stringify([field.timeZone, listSeasons(field)]);
  const result = resultsByImports.get(imports);
  if (result?.fieldKey !== fieldKey || result.deviceRecords !== deviceRecords) {
    resultsByImports.set(imports, {
      fieldKey,
      deviceRecords,
      catalog: buildMetricCatalog(
        applySeasonBushelWeights(imports, field),
        field.timeZone,
        deviceRecords,
      ),
      devices: listSensorDevices(imports, deviceRecords),
    });
  }
  return resultsByImports.get(imports);
}

/** The sensor and machine metrics of a field, most useful first, and its sensor `devices`. */
export function useMetricCatalog(field, { isEnabled = true } = {}) {
  const session = useSession();
  const imports = useLiveValue(isEnabled ? getLiveImports(session, field.id) : null);
  const hasDatasetWith = (...keys) =>
    imports.data?.some(({ manifest }) =>
      manifest?.datasets.some((dataset) => keys.every((key) => dataset[key])),
    );
  const records = useLiveValue(
    hasDatasetWith('isStationary') ? getLiveDeviceRecords(session, field.id) : null,
  );
  // Version 1 stored a probe's position with its rows, so those open without the records.
  const { status, error } = hasDatasetWith('isStationary', 'deviceId') ? records : imports;
  const { catalog, devices } = getCatalog(
    status === 'ready' ? imports.data : NO_ITEMS,
    records.data ?? NO_ITEMS,
    field,
  );
  return { catalog, devices, status, error };
}
