import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  DAY_MS,
  HOUR_MS,
  computeCentroid,
  computeDistanceM,
  getWeatherAreaKey,
} from '@barazda/core';

import { createWeatherRoutes } from '../../backend/routes/weather.js';
import { createWeatherService } from '../../backend/services/weather/createWeatherService.js';
import { createFakeWeatherProvider } from '../fakes/createFakeWeatherProvider.js';
import { simulateWeatherHour } from '../fakes/simulateWeatherHour.js';
import { createTestUser, getAdminDatabase } from '../support/index.js';
import { seedFarmFields } from '../support/largeFarm.js';

function createRecordingProvider(overrides) {
  const fake = createFakeWeatherProvider();
  const provider = {
    ...fake,
    maxPastDayCount: 9,
    requests: [],
    async fetchHourlyWeather(request) {
      provider.requests.push(request);
      if (provider.isFailing) throw new Error('Simulated outage');
      return fake.fetchHourlyWeather(request);
    },
    ...overrides,
  };
  return provider;
}

/** Every call runs on a function instance of its own. */
const callInstance = (weatherProvider, name, user, data) =>
  createWeatherRoutes({ weatherProvider })[name].run({ data, auth: { uid: user.uid, token: {} } });

const refreshFarm = (provider, user, fields) =>
  callInstance(provider, 'refreshFarmWeather', user, { fieldIds: fields.map(({ id }) => id) });

test('300 fields and three concurrent users cost one request per area', async () => {
  const users = await Promise.all([createTestUser(), createTestUser(), createTestUser()]);
  const fields = await seedFarmFields(users[0], { members: users.slice(1) });
  const provider = createRecordingProvider();
  const fieldId = fields[150].id;

  const [cache, ...responses] = await Promise.all([
    callInstance(provider, 'refreshWeather', users[1], { fieldId }),
    ...users.map((user) => refreshFarm(provider, user, fields)),
  ]);
  await callInstance(provider, 'refreshWeather', users[0], { fieldId: fields[299].id });

  // The farm measures 11.4 by 8.4 km.
  assert.equal(provider.requests.length, new Set(fields.map(getWeatherAreaKey)).size);
  assert.ok(provider.requests.length <= 16, `${provider.requests.length} requests`);
  for (const { areas, failureReason } of responses) {
    assert.equal(failureReason, null);
    assert.ok(fields.every((field) => areas[getWeatherAreaKey(field)].rain.week.isComplete));
  }
  assert.ok(computeDistanceM(cache.position, computeCentroid(fields[150].boundary)) < 5000);
  const events = getAdminDatabase().collection('events').where('fieldId', '==', fieldId);
  assert.equal((await events.get()).size, 9);

  assert.deepEqual(
    (await refreshFarm(provider, await createTestUser(), fields.slice(0, 3))).areas,
    {},
  );
});

test('a failing provider gets a few requests for 300 scattered fields, and recovers', async () => {
  const owner = await createTestUser();
  const fields = await seedFarmFields(owner, { spacingM: 6000 });
  const provider = createRecordingProvider();
  const { areas } = await refreshFarm(provider, owner, fields.slice(-1));

  provider.isFailing = true;
  const failure = await refreshFarm(provider, owner, fields);
  assert.deepEqual([failure.areas, failure.failureReason], [areas, 'weatherUnavailable']);
  assert.ok(provider.requests.length <= 1 + 6, `${provider.requests.length} requests`);

  provider.isFailing = false;
  assert.equal((await refreshFarm(provider, owner, fields.slice(0, 5))).failureReason, null);
});

test("requests beyond the provider's limit are deferred, for all farms together", async () => {
  await getAdminDatabase().doc('weatherRequests/callCounts').delete();
  // A request of 16 days counts as two calls.
  const provider = createRecordingProvider({
    callLimits: { dayCountPerCall: 14, windows: [{ durationMs: 1e15, maxCallCount: 11 }] },
  });
  const failureReasons = [];
  for (const owner of await Promise.all([createTestUser(), createTestUser()])) {
    const fields = await seedFarmFields(owner, { fieldCount: 4, spacingM: 6000 });
    failureReasons.push((await refreshFarm(provider, owner, fields)).failureReason);
  }
  assert.equal(provider.requests.length, 5);
  assert.deepEqual(failureReasons, [null, 'weatherDeferred']);
});

test('a job on neighbouring fields finds an hour of two months ago with one request', async () => {
  const fields = await seedFarmFields(await createTestUser(), { fieldCount: 12, spacingM: 0 });
  const weatherProvider = createRecordingProvider({ maxPastDayCount: 92, isFailing: true });
  const timeMs = Math.floor(Date.now() / HOUR_MS) * HOUR_MS - 60 * DAY_MS;
  const loadHour = (field, hourMs = timeMs) =>
    createWeatherService({ weatherProvider }).loadWeatherHour(field, hourMs);
  await assert.rejects(loadHour(fields[0]), /weatherUnavailable/);

  weatherProvider.isFailing = false;
  const hours = await Promise.all(fields.map((field) => loadHour(field)));
  const expectedHour = simulateWeatherHour({ ...weatherProvider.requests[1], timeMs });
  assert.deepEqual(hours, Array(12).fill(expectedHour));
  assert.equal(await loadHour(fields[0], timeMs - 60 * DAY_MS), null);
  assert.equal(weatherProvider.requests.length, 2);
});
