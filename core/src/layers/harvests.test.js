import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { convertRowsToDataset } from '../../../test/fakes/simulateHarvest.js';
import { assertClose, createPassRows, createRectangle } from '../../../test/support/passRows.js';
import { measureCells } from '../grid/index.js';
import {
  computeReadingSummary,
  createMemoryLayerContext,
  decodeSummary,
  encodeSummary,
  hashSummaryInputs,
  loadHarvests,
  loadLayer,
} from './index.js';

const field = {
  boundary: createRectangle(0, 200),
  areaHa: 4,
  cellSizeM: 25,
  timeZone: 'Europe/Budapest',
};

/** 30.4 t on 4 ha. Two of the 20 passes take half a header. */
const createRows = (options) =>
  createPassRows(
    ({ pass, index }) => ({
      'Yield (t/ha)': pass % 10 === 5 ? 4 : 8,
      'Width (m)': 10,
      'Moisture (%)': index % 4 && 15,
    }),
    options,
  );

const createFile = (rows, properties) => ({
  kind: 'machine',
  datasets: [convertRowsToDataset(rows, undefined, properties)],
});

/** Its summaries pass through their stored form. */
const createContext = (files, properties) =>
  createMemoryLayerContext({
    field,
    files,
    loadSummary: async (context, choice) =>
      decodeSummary(encodeSummary(await computeReadingSummary(context, choice), choice.metric)),
    ...properties,
  });

const createWeighing = (dayKey, massTonnes) => ({
  id: `${dayKey} ${massTonnes}`,
  occurredAt: Date.parse(`${dayKey}T12:00Z`),
  harvest: { massTonnes },
});

const loadAmounts = async (context) =>
  (await loadHarvests(context)).map(({ amount }) => Number(amount.toFixed(1)));

describe('the layer of a harvest', () => {
  const files = [createFile(createRows())];

  it('is cleaned, and has the yield as its mean', async () => {
    const context = createContext(files);
    const { values, operation, summary } = await loadLayer(context, {});
    assertClose(
      [operation.rate, summary.field.mean, ...values],
      Array(2 + values.length).fill(7.6),
    );
  });

  it('has the plain means as its raw view', async () => {
    const { values, operation } = await loadLayer(createContext(files), { statistic: 'mean' });
    assert.deepEqual([values[0], Math.min(...values) < 7, operation], [8, true, undefined]);
  });

  it('is rescaled by a weighing, from the same stored values', async () => {
    const contexts = [[], [createWeighing('2026-07-16', 36)]].map((harvestEntries) =>
      createContext(files, { harvestEntries }),
    );
    const [plain, weighed] = await Promise.all(contexts.map((context) => loadLayer(context, {})));
    assertClose(
      [measureCells(contexts[1].grid, weighed.values).mean, weighed.operation.rate],
      [9, 9],
    );
    assert.notEqual(plain.version, weighed.version);
    assert.equal(hashSummaryInputs(contexts[0], plain), hashSummaryInputs(contexts[1], weighed));
  });

  it('is shrunk once when a file without a width has a wet and a dry yield', async () => {
    const rows = createPassRows(() => ({
      'Wet yield (t/ha)': 8.45,
      'Dry yield (t/ha)': 8,
      'Moisture (%)': 20,
      Crop: 'Maize',
    }));
    const { operation } = await loadLayer(createContext([createFile(rows)]), {});
    assertClose([operation.wetAmount, operation.amount], [33.8, 32]);
  });

  it("has the same mass whether a section's row has its own width or the header's", async () => {
    for (const widthM of [2.5, 10]) {
      const rows = createPassRows(() => ({ 'Yield (t/ha)': 8, 'Width (m)': widthM }), {
        sectionCount: 4,
      });
      const { operation } = await loadLayer(createContext([createFile(rows)]), {});
      assertClose([operation.amount, operation.workedAreaHa], [32, 4]);
    }
  });

  it('takes the loads of a month later for grain, but not for lucerne', async () => {
    const harvestEntries = [createWeighing('2026-08-12', 20), createWeighing('2026-08-13', 13)];
    const loadCropAmounts = (crop) =>
      loadAmounts(
        createContext(files, {
          harvestEntries,
          field: { ...field, seasonRecords: [{ id: 'field_2026_1', crop }] },
        }),
      );
    assert.deepEqual(await loadCropAmounts('Őszi búza'), [33]);
    assert.deepEqual(await loadCropAmounts('Lucerna'), [30.4, 33]);
  });

  it('is in bushels for imperial users, if it is grain of a known crop', async () => {
    const localization = { translate: String, language: 'en', unitSystem: 'imperial' };
    const loadImperialLayer = (columns, selection = {}) => {
      const rows = createPassRows(() => ({ 'Yield (t/ha)': 10, 'Width (m)': 10, ...columns }));
      return loadLayer(createContext([createFile(rows)], { localization }), selection);
    };
    for (const statistic of ['cleaned', 'mean']) {
      const { unit, values } = await loadImperialLayer({ Crop: 'Maize' }, { statistic });
      assert.equal(unit, 'bu/ac');
      assertClose(values, [159.3]);
    }
    for (const columns of [{}, { Crop: 'Maize', 'Moisture (%)': 65 }])
      assert.equal((await loadImperialLayer(columns)).unit, 'US ton/ac');
  });

  it('counts two exports of one job once, and two combines in alternate passes both', async () => {
    const rows = createRows();
    const shiftedRows = rows.slice(5).map((row) => ({ ...row, timeMs: row.timeMs + 7_200_000 }));
    const sectionRows = createPassRows(() => ({ 'Yield (t/ha)': 7.6, 'Width (m)': 2.5 }), {
      sectionCount: 4,
    });
    const listPassRows = (parity) =>
      rows.filter((row, index) => Math.floor(index / 100) % 2 === parity);
    for (const fileRows of [
      [shiftedRows, rows],
      [rows, sectionRows],
      [shiftedRows, sectionRows],
      [0, 1].map(listPassRows),
    ]) {
      assert.deepEqual(
        await loadAmounts(createContext(fileRows.map((item) => createFile(item)))),
        [30.4],
      );
    }
  });

  it('adds up loads of grain that are weeks apart on a field without a monitor', async () => {
    const context = createContext([], {
      harvestEntries: [createWeighing('2026-08-12', 13), createWeighing('2026-07-14', 20)],
      field: { ...field, seasonRecords: [{ id: 'field_2026_1', crop: 'Őszi búza' }] },
    });
    assert.deepEqual(await loadAmounts(context), [33]);
  });

  it('follows the newest cleaning settings of its own days', async () => {
    const cleaningSettings = [
      { dayKey: '2026-07-14', disabledRules: 'turn', updatedAt: 1 },
      { dayKey: '2026-07-14', disabledRules: 'unknown,partWidth', updatedAt: 2 },
      { dayKey: '2025-07-14', disabledRules: 'speed', updatedAt: 3 },
    ];
    const { selection, values, operation } = await loadLayer(
      createContext(files, { cleaningSettings }),
      { disabledRules: 'outlier' },
    );
    assert.equal(selection.disabledRules, 'partWidth');
    assertClose([operation.rate, values[0], values[2]], [7.6, 8, 6.4]);
  });

  it("is dried to the standard moisture of its season's crop, or else of the file's", async () => {
    const rows = createRows().map((row) => ({ ...row, Crop: 'SOYBEANS' }));
    const loadOperation = async (harvestYear) => {
      const seasonRecords = [
        { id: `field_${harvestYear}_1`, crop: 'Őszi árpa', standardMoisturePct: 12 },
      ];
      return (
        await loadLayer(
          createContext([createFile(rows)], { field: { ...field, seasonRecords } }),
          {},
        )
      ).operation;
    };
    const operations = await Promise.all([2026, 2027].map(loadOperation));
    assert.deepEqual(
      operations.map(({ cropName }) => cropName),
      ['Őszi árpa', 'Soybean'],
    );
    assertClose(
      operations.map(({ amount }) => amount),
      [(30.4 * 85) / 88, (30.4 * 85) / 87],
    );
  });

  it('has a moisture layer without the zeros of the sensor', async () => {
    assertClose(
      [(await loadLayer(createContext(files), { metricKey: 'grainMoisture' })).summary.field.mean],
      [15],
    );
  });
});

describe("a field's harvests", () => {
  const rows = createRows();

  it('are one for two files of a job, and two for two cuts', async () => {
    const files = [
      rows.slice(0, 1000),
      createRows({ dayKey: '2026-07-20' }).slice(1000),
      createRows({ dayKey: '2026-08-25' }).slice(1000),
    ];
    assert.deepEqual(
      await loadAmounts(createContext(files.map((fileRows) => createFile(fileRows)))),
      [30.4, 15.2],
    );
  });

  it("count a continued task's totals once, in either order of upload", async () => {
    const files = [
      createFile(rows.slice(0, 1000), { taskKey: 'task', totals: { mass: 16_000, area: 2 } }),
      createFile(rows, { taskKey: 'task', totals: { mass: 32_000, area: 4 } }),
    ];
    assert.deepEqual(await loadAmounts(createContext(files)), [32]);
    assert.deepEqual(await loadAmounts(createContext(files.reverse())), [32]);
  });

  it('include those that only entries record', async () => {
    const harvestEntries = [
      createWeighing('2025-07-02', 10),
      createWeighing('2025-07-05', 14),
      { occurredAt: 0 },
    ];
    const harvests = await loadHarvests(createContext([createFile(rows)], { harvestEntries }));
    assert.deepEqual(
      harvests.map(({ harvestYear }) => harvestYear),
      [2025, 2026],
    );
    assertClose(
      harvests.map(({ rate }) => rate),
      [6, 7.6],
    );
  });

  it('include one in bushels once its season has a crop', async () => {
    const files = [createFile(createPassRows(() => ({ 'Yield (bu/ac)': 100, 'Width (m)': 10 })))];
    const seasonRecords = [{ id: 'field_2026_1', crop: 'Winter barley' }];
    assert.deepEqual(await loadAmounts(createContext(files)), []);
    // 4,800 lb/ac are 5.38 t/ha.
    assert.deepEqual(
      await loadAmounts(createContext(files, { field: { ...field, seasonRecords } })),
      [21.5],
    );
  });

  it('leave out a standard CSV, which keeps its plain means', async () => {
    assert.deepEqual(
      await loadAmounts(createContext([createFile(rows, { isStandardFormat: true })])),
      [],
    );
  });

  it('rejoin the series of a version 1 import, unless their rows differ', async () => {
    const loadVersion1 = async (widthRows) => {
      const properties = { isVersion1: true, operationType: 'harvest' };
      const datasets = [
        convertRowsToDataset(rows, ['Yield (t/ha)'], properties),
        convertRowsToDataset(widthRows, ['Width (m)'], properties),
      ];
      return (await loadHarvests(createContext([{ kind: 'machine', datasets }])))[0];
    };
    const joined = await loadVersion1(rows.filter((_, index) => index % 100 === 0));
    assertClose([joined.amount], [30.4]);
    assert.deepEqual([joined.isEstimate, joined.hasVersion1Data], [false, true]);
    assert.equal(
      (await loadVersion1(rows.map((row) => ({ ...row, timeMs: row.timeMs + 300 })))).isEstimate,
      true,
    );
  });
});

it('two products that are applied on one day are two operations', async () => {
  const files = Object.entries({ Urea: 150, Potash: 250 }).map(([Product, rate]) =>
    createFile(createPassRows(() => ({ 'Applied rate (kg/ha)': rate, 'Width (m)': 10, Product }))),
  );
  const context = createContext(files);
  const { periods } = (await loadLayer(context, {})).metric;
  const layers = await Promise.all(periods.map(({ id }) => loadLayer(context, { periodId: id })));
  assert.deepEqual(
    layers.map(({ operation }) => [operation.productName, Math.round(operation.amount)]),
    [
      ['Potash', 1000],
      ['Urea', 600],
    ],
  );
});
