import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  buildGrid,
  createPolygon,
  createReadingFiles,
  locateReadings,
  mergeReadingChunks,
  summarizeReadings,
  createDayPeriod,
} from '@barazda/core';

import { parseDataFile } from './parsing/parseDataFile.js';

const timeZone = 'Europe/Budapest';
const boundary = createPolygon([
  [
    [20, 47],
    [20.004, 47],
    [20.004, 47.003],
    [20, 47.003],
  ],
]);
const grid = buildGrid(boundary, 25);
// The middle day has 25 hours.
const DAY_KEYS = ['2026-10-24', '2026-10-25', '2026-10-26'];
const START_MS = Date.parse('2026-10-23T22:00Z');
const READING_COUNT = 800;

function createSeries({ getValue, hasPosition = () => true, ...properties }) {
  const createColumn = (getItem) =>
    Float64Array.from({ length: READING_COUNT }, (_, index) => getItem(index));
  const createCoordinates = (origin, step) =>
    createColumn((index) =>
      hasPosition(index) ? Number((origin + ((index * step) % 0.003)).toFixed(8)) : NaN,
    );
  return {
    source: 'sensor',
    role: 'other',
    // Two devices report at the same times.
    times: createColumn((index) => START_MS + Math.floor(index / 2) * 600_000),
    deviceIndexes: createColumn((index) => index % 2),
    values: createColumn(getValue),
    longitudes: createCoordinates(20, 0.00071237),
    latitudes: createCoordinates(47, 0.00031111),
    ...properties,
  };
}

const SERIES_LIST = [
  createSeries({
    source: 'machine',
    metric: 'Hozam, kukorica "száraz"',
    unit: 't/ha',
    getValue: (index) => 7 + Math.sin(index),
  }),
  createSeries({
    metric: 'Talajhőmérséklet',
    unit: '°C',
    getValue: (index) => -1.125 - (index % 7),
    hasPosition: (index) => index % 50 > 0,
  }),
  createSeries({ metric: 'NDVI', unit: '', getValue: (index) => index * 1e-9 }),
  createSeries({ metric: 'pH', unit: '-', getValue: (index) => 6 + (index % 3) }),
  createSeries({
    metric: 'Rainfall',
    unit: 'mm',
    role: 'rainfall',
    getValue: (index) => (index % 4) / 10,
    hasPosition: () => false,
  }),
];

function computeCells(chunks, { unit, role }, dayKey) {
  const readings = mergeReadingChunks(chunks, createDayPeriod(dayKey, dayKey, timeZone), unit);
  const { cells } = summarizeReadings(locateReadings(readings, boundary, grid), {
    role,
    cellCount: grid.cellCount,
    timeZone,
  });
  // The order of summation differs, so the last digits may.
  return ['mean', 'total', 'minimum', 'maximum', 'counts'].map((key) =>
    Array.from(cells[key], (value) => value.toPrecision(10)),
  );
}

function splitByDevice(series) {
  return [0, 1].map((deviceId) => {
    const selectColumn = (key) => [
      key,
      series[key].filter((_, index) => series.deviceIndexes[index] === deviceId),
    ];
    const readings = Object.fromEntries(
      ['times', 'values', 'longitudes', 'latitudes'].map(selectColumn),
    );
    return { importId: deviceId, deviceId, unit: series.unit, readings };
  });
}

async function importFiles(files, format) {
  const chunks = [];
  for (const [deviceId, { content }] of files.entries()) {
    const parsed = await parseDataFile({
      bytes: Buffer.from(content),
      fileName: `readings.${format}`,
      timeZone,
    });
    assert.deepEqual([parsed.rejectedRows, parsed.ambiguities], [[], []]);
    chunks.push(
      ...parsed.series.map((readings) => ({
        importId: deviceId,
        deviceId,
        unit: readings.unit,
        readings,
      })),
    );
  }
  return chunks;
}

describe('exported readings', () => {
  const exportCases = [
    ['all metrics', SERIES_LIST],
    ...SERIES_LIST.map((series) => [series.metric, [series]]),
  ];
  for (const format of ['csv', 'xlsx']) {
    for (const [title, seriesList] of exportCases) {
      it(`re-import from ${format} to the same cell values: ${title}`, async () => {
        const chunks = await importFiles(
          await createReadingFiles(seriesList, { timeZone, format }),
          format,
        );
        for (const series of seriesList) {
          const metricChunks = chunks.filter(({ readings }) => readings.metric === series.metric);
          for (const dayKey of DAY_KEYS) {
            assert.deepEqual(
              computeCells(metricChunks, { ...series, unit: metricChunks[0].unit }, dayKey),
              computeCells(splitByDevice(series), series, dayKey),
            );
          }
        }
      });
    }
  }
});
