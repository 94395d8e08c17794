import { appendFileSync, existsSync, mkdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { simulateWeatherHour } from './simulateWeatherHour.js';

const HOUR_MS = 3_600_000;
// Not os.tmpdir(): the emulators run with a TMPDIR of their own.
const CONTROL_DIRECTORY = join(import.meta.dirname, '../../node_modules/.cache/fake-weather');

function getControlPaths([longitude, latitude]) {
  const locationKey = `${longitude.toFixed(5)}_${latitude.toFixed(5)}`;
  const directory = join(CONTROL_DIRECTORY, locationKey);
  return {
    directory,
    failureFlag: join(directory, 'failure'),
    requestLog: join(directory, 'requests'),
  };
}

/** A weather provider with deterministic, seasonally plausible hours for any time and location. */
export function createFakeWeatherProvider() {
  return {
    attribution: 'Simulated weather',
    attributionUrl: null,
    maxPastDayCount: 92,

    async fetchHourlyWeather({ latitude, longitude, startTime, endTime }) {
      const { failureFlag, requestLog } = getControlPaths([longitude, latitude]);
      if (existsSync(requestLog)) appendFileSync(requestLog, '.');
      if (existsSync(failureFlag)) {
        throw new Error(`Simulated failure at latitude ${latitude}, longitude ${longitude}`);
      }

      const hours = [];
      const firstTimeMs = Math.ceil(new Date(startTime).getTime() / HOUR_MS) * HOUR_MS;
      const lastTimeMs = new Date(endTime).getTime();
      for (let timeMs = firstTimeMs; timeMs <= lastTimeMs; timeMs += HOUR_MS) {
        hours.push(simulateWeatherHour({ timeMs, latitude, longitude }));
      }
      return hours;
    },
  };
}

/**
 * Controls every fake provider of this checkout, such as the one in the Functions emulator, for one
 * location only. The state is in temporary files named after `position`, so tests that run in
 * parallel must give their fields distinct centres.
 *
 * @example
 * const control = createFakeWeatherControl(computeCentroid(boundary));
 * control.setFailing(true);
 * control.getRequestCount(); // requests since the control was created, failed ones included
 * control.dispose();
 */
export function createFakeWeatherControl(position) {
  const { directory, failureFlag, requestLog } = getControlPaths(position);
  const dispose = () => rmSync(directory, { recursive: true, force: true });
  dispose();
  mkdirSync(directory, { recursive: true });
  writeFileSync(requestLog, '');

  return {
    setFailing: (isFailing) =>
      isFailing ? writeFileSync(failureFlag, '') : rmSync(failureFlag, { force: true }),
    getRequestCount: () => statSync(requestLog).size,
    dispose,
  };
}
