import { ascending, group, max, min, sort } from 'd3-array';
import { convertDayNumberToKey, expandDayRuns, getDayNumber } from '../readings/dayNumbers.js';
import { MAX_LABEL_LENGTH } from '../schemas/mappingSchema.js';
import { getDayRange } from '../time/index.js';
import { isMapDataset } from './createDataset.js';

/** A boundary edit can move a field to another zone, where a stored day spans two days. */
export function listDayNumbers(dataset, dayRuns, timeZone) {
  const dayNumbers = expandDayRuns(dayRuns);
  if (dataset.timeZone === timeZone) return dayNumbers;
  const firstDay = getDayNumber(dataset.firstMs, timeZone);
  const lastDay = getDayNumber(dataset.lastMs, timeZone);
  return dayNumbers
    .flatMap((dayNumber) => {
      const { startMs, endMs } = getDayRange(convertDayNumberToKey(dayNumber), dataset.timeZone);
      return [getDayNumber(startMs, timeZone), getDayNumber(endMs - 1, timeZone)];
    })
    .filter((dayNumber) => dayNumber >= firstDay && dayNumber <= lastDay);
}

export const convertDayNumbersToKeys = (dayNumbers) =>
  sort(new Set(dayNumbers)).map(convertDayNumberToKey);

/** An import that was read again with other settings keeps the rank of the one it replaced. */
const getPrecedenceMs = (record) => record.precedenceMs ?? record.completedAt;

/** The datasets of the finished imports that no other import supersedes, newest import first. */
export function listDatasets(imports) {
  const finishedImports = imports.filter((record) => record.manifest);
  const supersededIds = new Set(
    finishedImports.flatMap((record) => record.supersededImportIds ?? []),
  );
  return sort(
    finishedImports.filter(({ id }) => !supersededIds.has(id)),
    (a, b) => getPrecedenceMs(b) - getPrecedenceMs(a) || ascending(a.id, b.id),
  ).flatMap(({ id, kind, fileName, deviceId, createdBy, completedAt, manifest }) =>
    manifest.datasets.map((dataset, index) => ({
      deviceId,
      hasPositions: Boolean(dataset.bounds),
      ...dataset,
      id: `${id}/${index}`,
      importId: id,
      source: isMapDataset(dataset) ? 'maps' : kind,
      fileName,
      createdBy,
      completedAt,
      timeZone: manifest.timeZone,
      firstMs: dataset.blocks[0].firstMs,
      lastMs: dataset.blocks.at(-1).lastMs,
    })),
  );
}

export const isMapImport = ({ manifest }) => manifest?.datasets.some(isMapDataset) ?? false;

export const isSensorDeviceDataset = ({ source, isStationary }) =>
  source === 'sensor' && isStationary;

export const getDefaultDeviceName = (fileName) =>
  fileName.replace(/(.)\.\w+$/, '$1').slice(0, MAX_LABEL_LENGTH);

/**
 * The fixed probes and gauges that have data, by name. `records` are the field's `sensorDevices`
 * documents; a device of a version 1 import has none until it is edited. `isPlaced` says that
 * `position` was chosen for the device, and so overrides the positions stored with its rows.
 */
export function listSensorDevices(imports, records) {
  const datasets = listDatasets(imports).filter(isSensorDeviceDataset);
  const devices = Array.from(
    group(datasets, (dataset) => dataset.deviceId),
    ([id, deviceDatasets]) => {
      const record = records.find((item) => item.deviceId === id);
      const bounds = deviceDatasets.find((dataset) => dataset.bounds)?.bounds;
      const filePosition = bounds
        ? [(bounds[0] + bounds[2]) / 2, (bounds[1] + bounds[3]) / 2]
        : null;
      const firstDataset = deviceDatasets.at(-1);
      return {
        id,
        name:
          record?.name ?? firstDataset.deviceName ?? getDefaultDeviceName(firstDataset.fileName),
        position: record?.position ?? filePosition,
        isPlaced: Boolean(record?.position),
        filePosition,
        createdBy: record?.createdBy ?? firstDataset.createdBy,
        namesInFiles: [...new Set(deviceDatasets.map(({ deviceName }) => deviceName))].filter(
          Boolean,
        ),
        importIds: [...new Set(deviceDatasets.map(({ importId }) => importId))],
        firstMs: min(deviceDatasets, ({ firstMs }) => firstMs),
        lastMs: max(deviceDatasets, ({ lastMs }) => lastMs),
      };
    },
  );
  return sort(devices, ({ name }) => name.toLowerCase());
}
