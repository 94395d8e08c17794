import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { TEST_CENTER, createRectangle } from '../../../test/support/fields.js';
import {
  buildGrid,
  buildMetricCatalog,
  createLayerContext,
  createLocalFrame,
  createMemoryLayerContext,
  createRasterDataset,
  decodeChunk,
  describePiece,
  loadCellHistories,
  loadLayer,
  parseImportRecord,
  proposeFields,
  readPiece,
  routeDatasets,
  selectHistoryPeriod,
} from '../index.js';

const FRAME = createLocalFrame(TEST_CENTER);
const FIELD = {
  boundary: createRectangle({ widthM: 100, heightM: 100 }),
  cellSizeM: 50,
  timeZone: 'Europe/Budapest',
};

/** One row of pixels, each 50 m wide and as tall as the field. */
const createStrip = (values, { westM = -50, dayKey = '2026-05-12', ...properties } = {}) =>
  createRasterDataset({
    width: values.length,
    height: 1,
    origin: FRAME.toPosition([westM, -50]),
    pixelSteps: [
      [50 / FRAME.metersPerDegreeLon, 0],
      [0, 100 / FRAME.metersPerDegreeLat],
    ],
    timeMs: Date.parse(`${dayKey}T10:00Z`),
    columns: [{ name: 'NDVI', unit: '', values }],
    ...properties,
  });

const createContext = (datasets) =>
  createMemoryLayerContext({
    field: FIELD,
    files: datasets.map((dataset) => ({ kind: 'sensor', datasets: [dataset] })),
  });

const roundValue = (value) => Number(value.toFixed(3));

async function loadValues(context, selection) {
  const { values, categories } = await loadLayer(context, { source: 'maps', ...selection });
  return Array.from(values, (value) => categories?.[value] ?? roundValue(value));
}

test("a day's files side by side are one map, and those on the same ground stay apart", async () => {
  const context = createContext([
    createStrip([1]),
    createStrip([2], { westM: 0 }),
    createStrip([5, 6]),
  ]);
  const { periods } = (await loadLayer(context, { source: 'maps' })).metric;
  assert.equal(periods.length, 2);
  assert.deepEqual(await loadValues(context, { periodId: periods[0].id }), [1, 2, 1, 2]);
  assert.deepEqual(await loadValues(context), [5, 6, 5, 6]);
});

test("a cell's history has one value per day, and none under a cloud", async () => {
  const context = createContext([
    createStrip([NaN, 2], { dayKey: '2026-04-01' }),
    createStrip([5, 7]),
  ]);
  const { metric } = await loadLayer(context, { source: 'maps' });
  const period = selectHistoryPeriod(metric, '2026-05-12', FIELD.timeZone);
  const { getCellHistory } = await loadCellHistories(context, { metric, period });
  assert.deepEqual(
    getCellHistory(0).map(({ cellValue, fieldValue }) => [
      cellValue && roundValue(cellValue),
      roundValue(fieldValue),
    ]),
    [
      [null, 2],
      [5, 6],
    ],
  );
});

test("a prescription's zeros across the boundary neither lower its rate nor reach a neighbour", async () => {
  const dataset = createStrip([0, 80, 0, 0, 0], { westM: -75, operationType: 'prescription' });
  const neighbor = {
    boundary: createRectangle({ center: FRAME.toPosition([100, 0]), widthM: 100, heightM: 100 }),
  };
  const pieces = routeDatasets([dataset], [FIELD, neighbor]);
  assert.equal(pieces.length, 1);
  assert.deepEqual(await loadValues(createContext(pieces.map(readPiece))), [80, 80, 80, 80]);
});

test('the valid pixels of a map become a field only for a farm that has none', () => {
  const values = Array(3).fill([NaN, 1, 1, 1, NaN]).flat();
  const dataset = createStrip(values, { westM: 500, width: 5, height: 3 });
  const files = [{ datasets: [dataset], parcels: [], getTitle: () => null }];
  const listAreas = (fields) =>
    proposeFields(files, fields, String).map(({ areaHa }) => areaHa.toFixed(1));
  assert.deepEqual([listAreas([]), listAreas([FIELD])], [['4.5'], ['1.0']]);
});

test("a yield map's pixels are not totalled like a machine's rows", () => {
  const columns = [{ name: 'Yield', unit: 't/ha', values: [6, 8] }];
  const { totals, taskKey } = describePiece(createStrip([6, 8], { columns }), FIELD, 100);
  assert.deepEqual([totals, taskKey], [null, null]);
});

test('a stored raster and stored polygons open', async () => {
  const url = new URL('../../../test/fixtures/stored/mapDatasets.json', import.meta.url);
  const { document, payloads } = JSON.parse(readFileSync(url));
  const context = createLayerContext({
    field: FIELD,
    grid: buildGrid(FIELD.boundary, FIELD.cellSizeM),
    catalog: buildMetricCatalog([parseImportRecord(document)], FIELD.timeZone),
    loadChunk: async ({ chunkIndex }) => decodeChunk(payloads[chunkIndex]),
  });
  assert.deepEqual(
    await Promise.all(context.catalog.map(({ key }) => loadValues(context, { metricKey: key }))),
    [
      [0.2, 0.4, NaN, 0.8],
      ['Sand', 'Clay', 'Sand', 'Clay'],
    ],
  );
});
