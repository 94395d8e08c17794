import { DomainError, buildMetricCatalog } from '@barazda/core';
import { getLiveDeviceRecords, getLiveImports } from '../imports/liveImports';

const SERVER_TIMEOUT_MS = 20_000;

/** Waits for the server, because a stored list can lack a colleague's latest import. */
function loadServerData(session, source) {
  const offlineError = new DomainError('offline', 'The metric catalogue needs the server');
  if (!session.services.network.isOnline()) return Promise.reject(offlineError);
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

/** The field's current metrics. Rejects with `offline` rather than list a part of them. */
export async function loadMetricCatalog(session, field) {
  const [imports, deviceRecords] = await Promise.all(
    [getLiveImports, getLiveDeviceRecords].map((getSource) =>
      loadServerData(session, getSource(session, field.id)),
    ),
  );
  return buildMetricCatalog(imports, field.timeZone, deviceRecords);
}
