import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStripContext } from '../../../test/support/stripField.js';
import {
  computeReadingSummary,
  createLayerContext,
  listLayerMetrics,
  loadLayer,
  planOfflineLayers,
} from './index.js';

const createRows = (day) => `${day}T12:00 5 5, ${day}T12:01 6 15, ${day}T12:02 7 25`;
const createFiles = (days, file) => days.map((day) => ({ ...file, rows: createRows(day) }));
const CONTEXT = createStripContext([
  ...createFiles(['01-10', '07-01'], { kind: 'machine', name: 'Yield', unit: 't/ha' }),
  ...createFiles(['02-01', '08-01', '10-01'], { kind: 'machine', name: 'Protein' }),
  ...createFiles(['01-01', '03-01'], { kind: 'machine', name: 'Vigour' }),
  ...createFiles(['09-01'], { kind: 'machine', name: 'Speed', unit: 'km/h' }),
  ...createFiles(['04-01'], { kind: 'machine', name: 'Elevation', unit: 'm' }),
  ...createFiles(['05-01'], { name: 'pH', unit: '', operationType: 'soilSampling' }),
]);
const PLAN = planOfflineLayers(CONTEXT, Date.parse('2027-06-01'));

test("plans this season, each metric's latest, every harvest and the elevation", () => {
  assert.deepEqual(PLAN.choices.map(({ selection }) => selection.dayKey.slice(5)).sort(), [
    '01-10',
    '03-01',
    '04-01',
    '07-01',
    '08-01',
    '10-01',
  ]);
});

test("plans the rows of soil samples, and none of a machine's", () => {
  assert.deepEqual([...new Set(PLAN.chunks.map(({ importId }) => importId))], ['import9']);
});

test('the default layer of every metric loads from the planned values alone', async () => {
  const offlineContext = createLayerContext({
    ...CONTEXT,
    loadChunk(chunk) {
      const isSameChunk = ({ importId, chunkIndex }) =>
        importId === chunk.importId && chunkIndex === chunk.chunkIndex;
      assert.ok(PLAN.chunks.some(isSameChunk));
      return CONTEXT.loadChunk(chunk);
    },
    loadSummary(context, choice) {
      const isStored = PLAN.choices.some(({ version }) => version === choice.version);
      return computeReadingSummary(isStored ? CONTEXT : context, choice);
    },
  });
  const metrics = ['sensor', 'machine', 'maps']
    .flatMap((source) => listLayerMetrics(offlineContext, source))
    .filter(({ isTelemetry }) => !isTelemetry);
  assert.ok(metrics.some(({ providerId }) => providerId === 'estimate'));
  for (const { source, key } of metrics) {
    const layer = await loadLayer(offlineContext, { source, metricKey: key });
    assert.equal(layer.values.length, 3, key);
  }
});
