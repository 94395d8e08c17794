import { DomainError, buildMetricCatalog } from '@barazda/core';
import { getLiveImports } from '../imports/getLiveImports';
import { loadReadings } from './loadReadings';

const ALL_TIME = { startMs: -Infinity, endMs: Infinity };
const SERVER_TIMEOUT_MS = 20_000;

/** Waits for the server, because a stored list can lack a colleague's latest import. */
function loadCurrentImports(session, fieldId) {
  const offlineError = new DomainError('offline', `Cannot list the imports of field ${fieldId}`);
  if (!session.services.network.isOnline()) return Promise.reject(offlineError);
  const source = getLiveImports(session, fieldId);
  let unsubscribe;
  let timer;
  return new Promise((resolve, reject) => {
    const handleState = ({ data, status, isFromCache, error }) => {
      if (status === 'error') reject(error);
      else if (status === 'ready' && !isFromCache) resolve(data);
    };
    timer = setTimeout(() => reject(offlineError), SERVER_TIMEOUT_MS);
    unsubscribe = source.subscribe(handleState);
    handleState(source.getState());
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}

/**
 * Every reading of a field, without those that a newer import replaced, as one
 * `{ source, metric, unit, role, times, values, longitudes, latitudes, deviceIndexes }` per metric.
 * Rejects rather than resolve to a part of them.
 */
export async function loadAllReadings(session, field) {
  const imports = await loadCurrentImports(session, field.id);
  const seriesList = [];
  for (const metric of buildMetricCatalog(imports, field.timeZone)) {
    const { source, name, unit, role } = metric;
    const readings = await loadReadings(session, { field, metric, period: ALL_TIME });
    seriesList.push({ source, metric: name, unit, role, ...readings });
  }
  return seriesList;
}
