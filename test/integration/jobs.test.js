import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, getTreatmentHourMs } from '@barazda/core';
import { Timestamp } from 'firebase-admin/firestore';
import { listFieldsWithRole } from '../../backend/middleware/requireFieldRole.js';
import { storeTreatmentWeather } from '../../backend/services/jobs/storeTreatmentWeather.js';
import { createWeatherService } from '../../backend/services/weather/createWeatherService.js';
import { createFakeWeatherProvider } from '../fakes/createFakeWeatherProvider.js';
import { uploadTestFile } from '../support/imports.js';
import { createTestField, createTestUser, getAdminDatabase } from '../support/index.js';
import { createJob, listJobShapefile, zipFiles } from '../support/stickFiles.js';

const database = getAdminDatabase();

test("a treatment that arrives a month late keeps its own hour's weather, and no other entry does", async () => {
  const { fieldId } = await createTestField(await createTestUser());
  const weatherService = createWeatherService({ weatherProvider: createFakeWeatherProvider() });
  const nowMs = Date.now();
  for (const [category, dayOffset] of [
    ['treatment', -30],
    ['treatment', -400],
    ['treatment', 2],
    ['observation', -1],
  ]) {
    const occurredAt = Timestamp.fromMillis(nowMs + dayOffset * DAY_MS);
    await storeTreatmentWeather(
      { fieldId, category, occurredAt },
      { weatherService, attribution: null },
    );
  }
  const { docs } = await database.collection('weatherHours').where('fieldId', '==', fieldId).get();
  assert.deepEqual(
    docs.map((hour) => [Date.parse(hour.get('time')), typeof hour.get('windMs')]),
    [[getTreatmentHourMs(nowMs - 30 * DAY_MS), 'number']],
  );
});

test("a stick's boundary gives its field the block and parcel id, which only their own edit changes", async () => {
  const owner = await createTestUser();
  const job = createJob('North');
  const properties = { NEV: 'North', BLOKK_AZON: 'KX7N2-A-18', TABLA_SORSZ: 7 };
  const features = [{ type: 'Feature', geometry: job.boundary, properties }];
  const files = {
    ...listJobShapefile([job]),
    'fields.geojson': JSON.stringify({ type: 'FeatureCollection', features }),
  };
  const uploadId = await uploadTestFile(owner, zipFiles(files), 'stick.zip');
  const { jobs } = await owner.call('previewBatch', { uploadId });
  await owner.call('importBatch', { uploadId, jobKeys: jobs.map(({ key }) => key) });

  const [{ id: fieldId }] = await listFieldsWithRole(owner, 'owner');
  for (const [changes, expected] of [
    [{ name: 'Renamed' }, ['KX7N2-A-18', '7']],
    [{ blockId: '', parcelId: ' 8 ' }, [null, '8']],
  ]) {
    await owner.call('saveField', { fieldId, ...changes });
    const [{ blockId, parcelId }] = await listFieldsWithRole(owner, 'owner');
    assert.deepEqual([blockId, parcelId], expected);
  }
});
