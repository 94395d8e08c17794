import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  addDaysToKey,
  compareApplication,
  createLayer,
  findCellIndex,
  getDefaultSelection,
  listProfileChoices,
  loadHarvests,
  loadLayer,
  matchCrop,
  measureCells,
  parseZoneMap,
  STABILITY_SELECTION,
} from '@barazda/core';
import { pairs, range } from 'd3-array';
import { zipFiles } from '../../test/support/stickFiles.js';
import { importFarm } from '../inspect-farm/inspectFarm.js';
import { CONTRACTED_FIELD, DEMO_FIELDS, MAIN_FIELD, SAMPLED_FIELD } from './demoFields.js';
import { convertToPosition, HOLLOW_POINT, SAND_RIDGE_POINT } from './landscape.js';
import { findLatestDayKey, getSeason, listFarmJobs, listFieldSeasons } from './schedule.js';
import { createSamplingPlan, OPEN_SAMPLING_DAY_KEY, simulateFarm } from './simulateFarm.js';
import { simulateWeighing } from './simulateMachines.js';

const JOB_MONTHS = { spraying: [4, 9], fertilising: [2, 4], tillage: [10, 11] };

const readSample = (name) => readFileSync(new URL(`../samples/${name}`, import.meta.url));

function assertBetween(value, [min, max], label) {
  assert.ok(value >= min && value <= max, `${label}: ${value} is outside ${min} to ${max}`);
}

const assertMonth = (dayKey, months, label) =>
  assertBetween(Number(dayKey.slice(5, 7)), months, label);

async function importArchive(fields, bytes) {
  const features = fields.map(({ name, boundary }) => ({
    type: 'Feature',
    properties: { name },
    geometry: boundary,
  }));
  const { contexts, ambiguities, refusedFiles } = await importFarm({
    files: [{ bytes, fileName: 'farm.zip' }],
    boundaryFile: {
      bytes: Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })),
      fileName: 'fields.geojson',
    },
    cellSizeM: MAIN_FIELD.cellSizeM,
  });
  assert.deepEqual([...ambiguities, ...refusedFiles], []);
  return contexts;
}

test('in every week of a year, work lies in its usual month and only plans lie ahead', () => {
  for (const todayKey of range(0, 366, 7).map((dayCount) => addDaysToKey('2028-01-01', dayCount))) {
    for (const field of DEMO_FIELDS) {
      const seasons = listFieldSeasons(field, todayKey);
      assert.deepEqual(
        seasons.map(({ lastHarvestDayKey }) => lastHarvestDayKey < todayKey),
        [true, true, true, true, false],
      );
      for (const [previous, { crop, firstHarvestDayKey, jobs }] of pairs(seasons)) {
        assertMonth(firstHarvestDayKey, matchCrop(crop).harvestMonths, crop);
        for (const { dayKey, treatment } of jobs) {
          const lastDayKey = addDaysToKey(firstHarvestDayKey, -(treatment.preHarvestDays ?? 0));
          assertBetween(dayKey, [previous.lastHarvestDayKey, lastDayKey], crop);
        }
      }
    }
    const jobs = listFarmJobs(DEMO_FIELDS, todayKey);
    for (const { dayKey, isPlan, season, treatment } of jobs) {
      assertMonth(
        dayKey,
        JOB_MONTHS[treatment.jobType] ?? matchCrop(season.crop).sowingMonths,
        season.crop,
      );
      assert.equal(isPlan, dayKey >= todayKey);
    }
    assert.deepEqual(new Set(jobs.map(({ isPlan }) => isPlan)), new Set([false, true]), todayKey);
    assertBetween(
      findLatestDayKey('06-10', todayKey),
      [-366, -1].map((dayCount) => addDaysToKey(todayKey, dayCount)),
      'latest day',
    );
  }
});

test("the main field's layers agree on its hollow and its sand ridge", async () => {
  const {
    archive,
    prescription: { zoneMap, content },
  } = await simulateFarm([MAIN_FIELD], '2027-01-15');
  const [context] = await importArchive([MAIN_FIELD], archive);
  const { grid, catalog } = context;
  const [hollow, ridge] = [HOLLOW_POINT, SAND_RIDGE_POINT].map((point) =>
    findCellIndex(grid, ...convertToPosition(point)),
  );
  const loadQuantity = (id) =>
    loadLayer(
      context,
      getDefaultSelection(
        context,
        catalog.find(({ quantityId }) => quantityId === id),
      ),
    );

  const stability = await loadLayer(context, STABILITY_SELECTION);
  assert.equal(stability.seasonCount, 4);
  assert.match(stability.scale.labels[stability.values[hollow]], /unstable$/);
  assert.match(stability.scale.labels[stability.values[ridge]], /low$/);
  const depths = await loadLayer(context, { source: 'maps', metricKey: 'hollowDepth' });
  assertBetween(depths.values[hollow], [30, 90], 'hollow depth');
  assert.equal(depths.values[ridge], 0);
  const heightChoices = listProfileChoices(context).filter(
    ({ metric }) => metric.key === 'elevation',
  );
  assert.deepEqual(
    heightChoices.map(({ metric }) => metric.source),
    ['maps'],
  );
  const ph = await loadQuantity('ph');
  assertBetween(ph.values[ridge], [5, 5.9], 'ridge pH');
  assertBetween(ph.values[hollow], [6.4, 7.1], 'hollow pH');
  const { values: ndvis } = await loadQuantity('ndvi');
  for (const cellIndex of [hollow, ridge])
    assertBetween(ndvis[cellIndex] / measureCells(grid, ndvis).mean, [0.6, 0.85], 'relative NDVI');

  const rates = Float32Array.from(
    parseZoneMap(zoneMap, grid).zoneIndexes,
    (zoneIndex) => content.rates[zoneIndex],
  );
  assert.deepEqual([rates[hollow], rates[ridge]], [240, 240]);
  const { accurateShare } = compareApplication(
    grid,
    createLayer({ unit: 'kg/ha', values: rates }),
    await loadQuantity('appliedRate'),
  );
  assertBetween(accurateShare, [0.85, 0.98], 'accurateShare');

  const { massTonnes } = simulateWeighing(MAIN_FIELD, getSeason(MAIN_FIELD, 2026));
  assertBetween(
    (await loadHarvests(context)).at(-1).wetAmount / massTonnes,
    [1.01, 1.07],
    "monitors' gain",
  );
});

test('the sample files fit the demo farm', async () => {
  const names = ['contractor-stick.zip', 'ndvi-2026-05-20.tif'];
  const contexts = await importArchive(
    DEMO_FIELDS,
    zipFiles(Object.fromEntries(names.map((name) => [name, readSample(name)]))),
  );
  assert.equal(contexts.length, DEMO_FIELDS.length);
  const [harvest] = await loadHarvests(
    contexts.find(({ field }) => field.name === CONTRACTED_FIELD.name),
  );
  const season = getSeason(CONTRACTED_FIELD, 2026);
  assert.equal(season.crop, 'Őszi búza');
  assertBetween(
    harvest.wetAmount / simulateWeighing(CONTRACTED_FIELD, season).massTonnes,
    [0.97, 1.03],
    'mass ratio',
  );
  assert.deepEqual(
    String(readSample('lab-results.csv')).match(/^KUTL[^,]+/gm),
    createSamplingPlan(SAMPLED_FIELD, OPEN_SAMPLING_DAY_KEY).map(({ name }) => name),
  );
});
