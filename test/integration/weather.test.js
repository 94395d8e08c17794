import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { DAY_MS, addDaysToKey, getDayKey, getDayRange } from '@barazda/core';

import { createWeatherRoutes } from '../../backend/routes/weather.js';
import { createFakeWeatherProvider } from '../fakes/createFakeWeatherProvider.js';
import {
  addTestMember,
  assertCallableError,
  createAnonymousClient,
  createRectangle,
  createTestUser,
  getAdminDatabase,
} from '../support/index.js';
import { createWeatherTestField } from '../support/weather.js';

const TIME_ZONE = 'Europe/Budapest';
const MINUTE_MS = 60_000;

// Every Event runs a trigger in the emulator.
const createShortHistoryProvider = () => ({ ...createFakeWeatherProvider(), maxPastDayCount: 7 });

async function readEvents(fieldId) {
  const snapshot = await getAdminDatabase()
    .collection('events')
    .where('fieldId', '==', fieldId)
    .get();
  return snapshot.docs.map((document) => ({ id: document.id, ...document.data() }));
}

function listEventIds(fieldId, fetchedAt, dayCount) {
  const todayKey = getDayKey(Date.parse(fetchedAt), TIME_ZONE);
  return Array.from(
    { length: dayCount },
    (_, index) => `weather_${fieldId}_${addDaysToKey(todayKey, index + 1 - dayCount)}`,
  );
}

describe('refreshWeather', () => {
  let owner;
  // Fields of one owner could share an area, and with it their weather.
  beforeEach(async () => {
    owner = await createTestUser();
  });

  async function createField(context) {
    const field = await createWeatherTestField(owner);
    context.after(field.providerControl.dispose);
    const { fieldId, cacheReference } = field;
    return {
      ...field,
      refreshWeather: () => owner.call('refreshWeather', { fieldId }),
      setCacheAge: (ageMs) => cacheReference.update({ fetchedAt: new Date(Date.now() - ageMs) }),
      /** Runs a function instance in this process, for a provider other than the emulator's. */
      runInstance: ({ refreshWeather }) =>
        refreshWeather.run({ data: { fieldId }, auth: { uid: owner.uid, token: {} } }),
    };
  }

  it('serves members and refuses everyone else before any provider request', async (context) => {
    const { fieldId, providerControl } = await createField(context);
    const nonMember = await createTestUser();
    const anonymousClient = await createAnonymousClient();
    await assertCallableError(nonMember.call('refreshWeather', { fieldId }), 'permission-denied');
    await assertCallableError(
      anonymousClient.call('refreshWeather', { fieldId }),
      'unauthenticated',
    );
    await assertCallableError(owner.call('refreshWeather', {}), 'invalid-argument');
    assert.equal(providerControl.getRequestCount(), 0);

    const member = await addTestMember(owner, fieldId);
    const response = await member.call('refreshWeather', { fieldId });
    assert.equal(response.isStale, false);
    assert.match(response.attribution, /Simulated/);
  });

  it('writes Events for elapsed hours only, which leave lastEventAt unset', async (context) => {
    const { fieldId, refreshWeather } = await createField(context);
    const { hours, fetchedAt } = await refreshWeather();
    const events = await readEvents(fieldId);

    assert.deepEqual(
      events.map((event) => event.id),
      listEventIds(fieldId, fetchedAt, 92),
    );
    assert.ok(Date.parse(hours.at(-1).time) > Date.parse(fetchedAt) + 5 * DAY_MS);
    for (const { weatherSummary, occurredAt } of events.slice(-7)) {
      const { startMs, endMs } = getDayRange(weatherSummary.dayKey, TIME_ZONE);
      const temperatures = hours
        .filter(
          ({ time }) =>
            Date.parse(time) >= startMs && Date.parse(time) < endMs && time <= fetchedAt,
        )
        .map((hour) => hour.tempC);
      assert.match(weatherSummary.attribution, /Simulated/);
      assert.equal(weatherSummary.hourCount, temperatures.length);
      assert.equal(weatherSummary.maxTempC, Math.max(...temperatures));
      assert.equal(weatherSummary.isComplete, endMs <= Date.parse(fetchedAt));
      assert.equal(getDayKey(occurredAt.toMillis(), TIME_ZONE), weatherSummary.dayKey);
    }
    const fieldSnapshot = await getAdminDatabase().doc(`fields/${fieldId}`).get();
    assert.equal(fieldSnapshot.get('lastEventAt'), null);
  });

  it('asks the provider only when the cache is older than an hour', async (context) => {
    const { refreshWeather, setCacheAge, providerControl } = await createField(context);
    await refreshWeather();
    await setCacheAge(55 * MINUTE_MS);
    await refreshWeather();
    assert.equal(providerControl.getRequestCount(), 1);

    await setCacheAge(61 * MINUTE_MS);
    await refreshWeather();
    assert.equal(providerControl.getRequestCount(), 2);
  });

  it('fetches again at once when the boundary moves to another location', async (context) => {
    const { fieldId, name, cellSizeM, refreshWeather } = await createField(context);
    await refreshWeather();
    const boundary = createRectangle({ center: [17.5, 47.3], widthM: 400, heightM: 300 });
    await owner.call('saveField', { fieldId, name, cellSizeM, boundary });

    const { position } = await refreshWeather();
    assert.deepEqual(
      position.map((degrees) => degrees.toFixed(4)),
      ['17.5000', '47.3000'],
    );
  });

  for (const instanceCount of [1, 10]) {
    it(`leaves one Event per day after ten concurrent refreshes on ${instanceCount} instance(s)`, async (context) => {
      const { fieldId, runInstance, providerControl } = await createField(context);
      const instances = Array.from({ length: instanceCount }, () =>
        createWeatherRoutes({ weatherProvider: createShortHistoryProvider() }),
      );
      const responses = await Promise.all(
        Array.from({ length: 10 }, (_, index) => runInstance(instances[index % instanceCount])),
      );

      const eventIds = (await readEvents(fieldId)).map((event) => event.id);
      assert.deepEqual(eventIds, listEventIds(fieldId, responses.at(-1).fetchedAt, 7));
      assert.ok(providerControl.getRequestCount() <= instanceCount);
    });
  }

  it('keeps the stored cache when a response has no forecast', async (context) => {
    const { runInstance, setCacheAge, cacheReference } = await createField(context);
    const weatherProvider = createShortHistoryProvider();
    const { hours, fetchedAt } = await runInstance(createWeatherRoutes({ weatherProvider }));
    await setCacheAge(180 * MINUTE_MS);
    const expectedCache = (await cacheReference.get()).data();

    weatherProvider.fetchHourlyWeather = async () => hours.filter(({ time }) => time < fetchedAt);
    const response = await runInstance(createWeatherRoutes({ weatherProvider }));
    assert.deepEqual([response.failureReason, response.hours], ['weatherUnavailable', hours]);
    assert.deepEqual((await cacheReference.get()).data(), expectedCache);
  });

  it('returns the cache when the provider fails, or an error if there is none', async (context) => {
    const { refreshWeather, providerControl, cacheReference } = await createField(context);
    providerControl.setFailing(true);
    await assertCallableError(refreshWeather(), 'unavailable', 'weatherUnavailable');

    providerControl.setFailing(false);
    const { hours } = await refreshWeather();
    const fetchedAt = new Date(Date.now() - 180 * MINUTE_MS);
    await cacheReference.update({ fetchedAt });
    providerControl.setFailing(true);
    const response = await refreshWeather();

    assert.deepEqual([response.isStale, response.fetchedAt], [true, fetchedAt.toISOString()]);
    assert.deepEqual(response.hours, hours);
  });

  it('reports that no provider is configured', async (context) => {
    const { runInstance } = await createField(context);
    await assert.rejects(runInstance(createWeatherRoutes({ weatherProvider: null })), {
      code: 'failed-precondition',
      details: { reason: 'weatherNotConfigured' },
    });
  });
});
