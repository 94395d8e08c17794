import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createDataset, createMemoryLayerContext, createPolygon, loadLayer } from '@barazda/core';

import { exportReadingFiles } from '../../../test/support/exportReadingFiles.js';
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
    getValue: (index) => (index % 4) / 10,
    hasPosition: () => false,
  }),
];

async function computeCells(files, name, dayKey) {
  const context = createMemoryLayerContext({ field: { boundary, cellSizeM: 25, timeZone }, files });
  const { source, key: metricKey } = context.catalog.find((metric) => metric.name === name);
  const { cells } = (await loadLayer(context, { source, metricKey, dayKey, span: 'day' })).summary;
  // The order of summation differs, so the last digits may.
  return ['mean', 'total', 'minimum', 'maximum', 'counts'].map((key) =>
    Array.from(cells[key], (value) => value.toPrecision(10)),
  );
}

function splitByDevice(series) {
  return [0, 1].map((id) => {
    const [times, longitudes, latitudes, values] = [
      'times',
      'longitudes',
      'latitudes',
      'values',
    ].map((key) => series[key].filter((_, index) => series.deviceIndexes[index] === id));
    const columns = [{ name: series.metric, unit: series.unit, values }];
    return {
      id: `${series.metric} ${id}`,
      kind: 'sensor',
      fileName: 'logger.csv',
      datasets: [createDataset({ times, longitudes, latitudes, columns })],
    };
  });
}

async function importFiles(files, format) {
  const importedFiles = [];
  for (const [id, { bytes }] of files.entries()) {
    const parsed = await parseDataFile({
      bytes,
      fileName: `readings.${format}`,
      timeZone,
    });
    assert.deepEqual([parsed.rejectedRows, parsed.ambiguities], [[], []]);
    // As in assignSensorDevices, each name at a fixed spot is a device.
    const datasets = parsed.datasets.map((dataset) =>
      dataset.isStationary ? { ...dataset, deviceId: dataset.deviceName } : dataset,
    );
    importedFiles.push({ id, kind: 'sensor', datasets });
  }
  return importedFiles;
}

describe('exported readings', () => {
  const exportCases = [
    ['all metrics', SERIES_LIST],
    ...SERIES_LIST.map((series) => [series.metric, [series]]),
  ];
  for (const format of ['csv', 'xlsx']) {
    for (const [title, seriesList] of exportCases) {
      it(`re-import from ${format} to the same cell values: ${title}`, async () => {
        const importedFiles = await importFiles(
          await exportReadingFiles(seriesList.flatMap(splitByDevice), { timeZone, format }),
          format,
        );
        for (const series of seriesList) {
          for (const dayKey of DAY_KEYS) {
            assert.deepEqual(
              await computeCells(importedFiles, series.metric, dayKey),
              await computeCells(splitByDevice(series), series.metric, dayKey),
            );
          }
        }
      });
    }
  }
});
