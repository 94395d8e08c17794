import { createHash } from 'node:crypto';
import {
  BUSHEL_UNIT,
  MAX_CATEGORY_COUNT,
  addDerivedYield,
  computeDistanceM,
  createDataset,
  describeColumns,
  getQuantity,
} from '@barazda/core';
import { group as groupItems } from 'd3-array';
import { getLabel } from './createLabelReader.js';

export const MACHINE_OPERATION_TYPES = ['harvest', 'sowing', 'application'];

const ROW_ARRAY_NAMES = ['times', 'longitudes', 'latitudes'];
const MAX_DEVICE_EXTENT_M = 20;

export const hasValues = ({ values }) => values.some((value) => !Number.isNaN(value));
export const hasTooManyCategories = ({ categories }) => categories?.length > MAX_CATEGORY_COUNT;

const getBytes = (array) => Buffer.from(array.buffer, array.byteOffset, array.byteLength);

/** Samples without positions differ by their labels alone. */
const listRowKeys = (group) =>
  [
    ...ROW_ARRAY_NAMES.map((name) => group[name]),
    ...group.columns.filter(({ categories }) => categories).map(({ values }) => values),
  ].map(getBytes);

/** The metrics of a long file share their rows where they were logged together. */
function joinGroups(groups) {
  const joinedGroups = [];
  for (const group of groups) {
    const keys = listRowKeys(group);
    const match = joinedGroups.find((other) =>
      listRowKeys(other).every((key, index) => key.equals(keys[index])),
    );
    if (match) match.columns.push(group.columns[0]);
    else joinedGroups.push(group);
  }
  return joinedGroups;
}

/** A label that the file states for all rows is a better name than the one code in its column. */
function addLabelColumns(columns, labels, rowCount) {
  const isVaried = (quantityId) =>
    columns.some((column) => column.quantityId === quantityId && column.categories.length > 1);
  const labelColumns = Object.entries(labels)
    .filter(([quantityId, label]) => getLabel(label) && !isVaried(quantityId))
    .map(([quantityId, label]) => ({
      name: getQuantity(quantityId).names.en,
      unit: '',
      quantityId,
      categories: [getLabel(label)],
      values: new Uint8Array(rowCount),
    }));
  const isReplaced = (column) =>
    labelColumns.some(({ quantityId }) => quantityId === column.quantityId);
  return [...columns.filter((column) => !isReplaced(column)), ...labelColumns];
}

/** A column of nothing but missing-value codes stays, to mask an older import's values. */
function selectColumns({ columns, times, shapes }, labels, { bushelWeightLb }) {
  const filledColumns = columns
    .filter(
      (column) => (column.hasMissingCodes || hasValues(column)) && !hasTooManyCategories(column),
    )
    .map(({ hasMissingCodes, ...column }) =>
      column.unit === BUSHEL_UNIT && bushelWeightLb ? { ...column, bushelWeightLb } : column,
    );
  return filledColumns.some(({ categories }) => !categories || shapes)
    ? addLabelColumns(filledColumns, labels, times.length)
    : [];
}

/** A job that is exported again, continued or not, starts with the same row of the same machine. */
function computeTaskKey({ times, longitudes, latitudes, operationType }, { machine, product }) {
  const identity = [times[0], longitudes[0], latitudes[0], operationType, machine, product];
  return createHash('sha256').update(JSON.stringify(identity)).digest('hex').slice(0, 20);
}

/** Rows that were joined to a field, or one sampling of one spot, which no logger would write. */
const isSampleDataset = ({ sampleLines, columns, times }) =>
  Boolean(sampleLines) ||
  (columns.some(({ quantityId }) => quantityId === 'sampleId') &&
    times.every((timeMs) => timeMs === times[0]));

/** Whether all of a device's datasets were measured over time at one spot. */
function isOneFixedDevice(datasets, mapping) {
  const corners = datasets.filter(({ bounds }) => bounds).map(({ bounds }) => bounds.slice(0, 2));
  return (
    (!mapping.fixedDayKey || mapping.columns.some(({ role }) => role === 'time')) &&
    datasets.every((dataset) => dataset.isStationary && !isSampleDataset(dataset)) &&
    [0, datasets.length].includes(corners.length) &&
    corners.every((corner) => computeDistanceM(corner, corners[0]) <= MAX_DEVICE_EXTENT_M)
  );
}

/** Turns the row groups of one `part` of a table into datasets. */
export function buildDatasets(groups, { part, mapping, isStandardFormat }) {
  const { labels = {}, properties, isTask } = part;
  return [...groupItems(groups, ({ deviceName }) => deviceName).values()].flatMap(
    (deviceGroups) => {
      const filledGroups = joinGroups(deviceGroups)
        .map((group) => ({ ...group, columns: selectColumns(group, labels, mapping) }))
        .filter(({ columns }) => columns.length > 0);
      const describedColumns = describeColumns(filledGroups.flatMap(({ columns }) => columns));
      const datasets = filledGroups.map((group) =>
        createDataset({
          ...properties,
          ...group,
          isStandardFormat,
          columns: describedColumns.splice(0, group.columns.length),
        }),
      );
      const isStationary = !isTask && isOneFixedDevice(datasets, mapping);
      return datasets.map((dataset) => {
        const isJob =
          isTask || (properties && MACHINE_OPERATION_TYPES.includes(dataset.operationType));
        return {
          ...addDerivedYield(dataset),
          isStationary,
          taskKey: isJob && !mapping.fixedDayKey ? computeTaskKey(dataset, labels) : null,
        };
      });
    },
  );
}
