import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { range } from 'd3-array';
import {
  STRIP_FIELD,
  createStripContext,
  getStripPosition,
} from '../../../test/support/stripField.js';
import {
  addDaysToKey,
  listPeriodChoices,
  loadCellHistories,
  loadLayer,
  measureClasses,
  resolveLayer,
  selectHistoryPeriod,
} from '../index.js';

const NOON = '05-01T12:00';
const RAIN = { name: 'Rain', unit: 'mm' };
const YIELD = { kind: 'machine', name: 'Yield', unit: 't/ha' };

const loadFiles = (files, selection = {}, properties) =>
  loadLayer(createStripContext(files, properties), selection);
const loadValues = async (...args) => [...(await loadFiles(...args)).values];
const formatDailyRows = (dayCount) =>
  range(dayCount)
    .map((day) => `${addDaysToKey('2026-01-01', day).slice(5)}T12:00 1 5`)
    .join(', ');

describe('a Sensor layer', () => {
  it('combines the readings of a cell with the field-wide ones', async () => {
    const files = [{ rows: `${NOON} 10 5, ${NOON} 20 6, ${NOON} 60, ${NOON} 80 15` }];
    assert.deepEqual(await loadValues(files), [30, 70, 60]);
    assert.deepEqual(await loadValues(files, { statistic: 'minimum' }), [10, 60, 60]);
    assert.deepEqual(await loadValues(files, { statistic: 'maximum' }), [60, 80, 60]);
  });

  it("counts a reading on edge ground in the field's mean but in no cell", async () => {
    const { values, summary } = await loadFiles([
      { rows: `${NOON} 10 5, ${NOON} 30 32, ${NOON} 99 50` },
    ]);
    assert.deepEqual([...values], [10, NaN, NaN]);
    assert.equal(summary.cells.outsideCount, 2);
    assert.deepEqual(summary.field, { readingCount: 2, mean: 20, minimum: 10, maximum: 30 });
  });

  it("opens on its last day, and days follow the field's zone also when they have 25 hours", async () => {
    const files = [{ ...RAIN, rows: '10-24T21:59 1, 10-24T22:00 2, 10-25T22:59 4, 10-25T23:00 8' }];
    assert.deepEqual(await loadValues(files), [8, 8, 8]);
    assert.deepEqual(await loadValues(files, { dayKey: '2026-10-25' }), [6, 6, 6]);
  });

  it('offers a total only where a sum means something', () => {
    const listStatistics = (column) =>
      resolveLayer(createStripContext([{ ...column, rows: `${NOON} 1 5` }]), {})
        .metric.statistics.map(({ value }) => value)
        .join();
    assert.equal(listStatistics(YIELD), 'mean,minimum,maximum');
    assert.equal(listStatistics({ name: 'Air temperature', unit: '°C' }), 'mean,minimum,maximum');
    assert.equal(listStatistics(RAIN), 'total,mean,minimum,maximum');
    assert.equal(
      listStatistics({ name: 'Drain outflow', unit: 'l' }),
      'mean,minimum,maximum,total',
    );
  });

  it('sums rainfall per gauge and then averages the gauges', async () => {
    const { summary, values } = await loadFiles([
      { ...RAIN, rows: `${NOON} 4, 05-01T13:00 6` },
      { ...RAIN, rows: `${NOON} 20 5, ${NOON} 30 8, ${NOON} 99 500` },
    ]);
    assert.deepEqual(summary.rainfall, { fieldTotal: 20, gaugeCount: 3 });
    assert.deepEqual([...values], [20, 10, 10]);
  });

  it('keeps a gauge whose GPS position drifts as one gauge', async () => {
    const { summary } = await loadFiles([
      { ...RAIN, rows: `${NOON} 1 9, 05-01T13:00 2 11, 05-01T14:00 4 8` },
    ]);
    assert.deepEqual(summary.rainfall, { fieldTotal: 7, gaugeCount: 1 });
  });

  it('adds the rainfall of days that came in separate files', async () => {
    const files = [
      { ...RAIN, rows: `${NOON} 4` },
      { ...RAIN, rows: '06-01T12:00 6' },
    ];
    assert.deepEqual(await loadValues(files, { span: 'whole' }), [10, 10, 10]);
  });

  it('shows a sensor device in its nearest cell, with its latest value as an overlay', async () => {
    const device = { id: 'import0', name: 'Gate probe', position: getStripPosition(40) };
    const { values, overlay } = await loadFiles(
      [{ rows: `${NOON} 20, 05-01T13:00 30` }],
      {},
      { sensorDevices: [{ ...device, deviceId: device.id }] },
    );
    assert.deepEqual([...values], [NaN, NaN, 25]);
    assert.deepEqual(overlay.points, [
      { ...device, value: 30, timeMs: Date.parse('2026-05-01T13:00Z') },
    ]);
  });
});

describe('a Machine layer', () => {
  const edgeRows = `${NOON} 2 4, ${NOON} 2 5, ${NOON} 2 6, ${NOON} 8 32, ${NOON} 99 36`;

  it('gives edge ground to the nearest cell and weights its mean by area', async () => {
    const { values, summary } = await loadFiles([{ ...YIELD, rows: edgeRows }]);
    assert.deepEqual([...values], [2, NaN, 8]);
    assert.equal(summary.field.mean.toFixed(3), ((2 * 10 + 8 * 14) / 24).toFixed(3));
    assert.equal(summary.cells.outsideCount, 1);
  });

  it('keeps the plain calculation for a standard CSV and for version 1 data', async () => {
    for (const origin of [{ isStandardFormat: true }, { isVersion1: true }]) {
      const { values, summary } = await loadFiles([{ ...YIELD, ...origin, rows: edgeRows }]);
      assert.deepEqual([...values, summary.field.mean], [2, NaN, NaN, 3.5]);
    }
  });

  it('joins the days and brands of one harvest, and keeps the next cut apart', async () => {
    const files = [
      { ...YIELD, rows: '06-01T12:00 1 5, 07-05T12:00 9 25' },
      { kind: 'machine', name: 'Ertrag pro Flaeche', unit: 'kg/ha', rows: '06-03T12:00 2000 15' },
    ];
    assert.deepEqual(await loadValues(files), [NaN, NaN, 9]);
    assert.deepEqual(await loadValues(files, { dayKey: '2026-06-01' }), [1, 2, NaN]);
    assert.deepEqual(await loadValues(files, { dayKey: '2026-06-01', span: 'day' }), [1, NaN, NaN]);
    const localization = {
      translate: (key, values) => values?.metric,
      language: 'hu',
      unitSystem: 'metric',
    };
    const { label, unit, metric } = await loadFiles(files, {}, { localization });
    assert.deepEqual([label, unit], ['Hozam', 't/ha']);
    assert.deepEqual(
      listPeriodChoices(metric).map(({ period }) => period.id ?? period.firstDayKey),
      ['harvest_2026-07-05', 'harvest_2026-06-01', '2026-06-03', '2026-06-01'],
    );
  });

  it('keeps jobs of different types apart, and applications that are a week apart', async () => {
    const speed = { kind: 'machine', name: 'Speed', unit: 'km/h' };
    const files = [
      { ...speed, operationType: 'harvest', rows: '07-01T08:00 5 5' },
      { ...speed, operationType: 'application', rows: '07-01T15:00 12 5, 07-08T15:00 14 5' },
    ];
    const choices = listPeriodChoices((await loadFiles(files)).metric);
    const values = await Promise.all(choices.map(({ selection }) => loadValues(files, selection)));
    assert.deepEqual(
      values.map(([value]) => Math.round(value)),
      [14, 5, 12],
    );
  });

  it('opens a season of daily logs on its last day', async () => {
    const { selection } = await loadFiles([{ ...YIELD, rows: formatDailyRows(120) }]);
    assert.deepEqual([selection.span, selection.dayKey], ['day', '2026-04-30']);
  });

  it('shows the majority of a text column, with the largest area first', async () => {
    const rows = `${NOON} 0 4, ${NOON} 0 5, ${NOON} 1 6, ${NOON} 1 15, ${NOON} 1 25`;
    const context = createStripContext([
      { kind: 'machine', name: 'Variety', unit: '', categories: ['Early', 'Late'], rows },
    ]);
    const layer = await loadLayer(context, {});
    assert.deepEqual(
      [layer.scaleType, layer.scale.labels, [...layer.classIndexes]],
      ['categorical', ['Late', 'Early'], [1, 0, 0]],
    );
    assert.deepEqual(
      measureClasses(layer, context.grid).map(({ areaHa }, classIndex) => [
        layer.scale.labels[classIndex],
        areaHa.toFixed(3),
      ]),
      [
        ['Late', '0.024'],
        ['Early', '0.010'],
      ],
    );
  });
});

describe("a cell's history", () => {
  it("has daily means, or totals for rainfall, beside the field's", async () => {
    const rows = `${NOON} 2 5, 05-01T13:00 4 5, ${NOON} 12 25, 05-03T12:00 7 25`;
    const loadHistory = async (column) => {
      const context = createStripContext([{ ...column, rows }]);
      const { getCellHistory } = await loadCellHistories(
        context,
        resolveLayer(context, { span: 'whole' }),
      );
      return getCellHistory(0).map(Object.values);
    };
    assert.deepEqual(await loadHistory({}), [
      ['2026-05-01', 3, 6],
      ['2026-05-03', null, 7],
    ]);
    assert.deepEqual(await loadHistory(RAIN), [
      ['2026-05-01', 6, 9],
      ['2026-05-03', null, 7],
    ]);
  });

  it('always contains the selected day', async () => {
    const { metric } = await loadFiles([{ rows: formatDailyRows(150) }]);
    for (const dayKey of metric.dayKeys) {
      const { firstDayKey, lastDayKey } = selectHistoryPeriod(metric, dayKey, STRIP_FIELD.timeZone);
      assert.ok(firstDayKey <= dayKey && dayKey <= lastDayKey, dayKey);
      assert.equal(metric.dayKeys.indexOf(lastDayKey) - metric.dayKeys.indexOf(firstDayKey), 63);
    }
  });
});
