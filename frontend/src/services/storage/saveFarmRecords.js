import { loadCollection } from '../records/recordSources';
import { createDigestQuery } from '../today/farmQueries';
import { watchFarmQuery } from '../today/watchFarmQuery';
import { refreshFarmWeather } from '../weather/weatherService';

/** Stores what Today and the job form show of all `fields`. */
export async function saveFarmRecords(session, fields, { runStep }) {
  const digestQuery = createDigestQuery(fields, session.user.uid);
  const fieldIds = fields.map(({ id }) => id);
  let stopWatching;
  const saveDigests = () =>
    new Promise((resolve, reject) => {
      stopWatching = watchFarmQuery(session, digestQuery, ({ isSynced, error }) => {
        if (isSynced) resolve();
        else if (error) reject(error);
      });
    });
  await runStep(() => loadCollection(session, 'mixes'));
  await runStep(saveDigests).finally(() => stopWatching?.());
  // Each field reports its own missing weather.
  await runStep(() => refreshFarmWeather(session, fieldIds).catch(() => {}));
}
