import { MAX_IMPORT_METRICS, MAX_SENSOR_DEVICES } from '@barazda/core';
import { max } from 'd3-array';
import { assertDeviceCount, assertMetricCount } from '../limits.js';

const ROW_ARRAY_COUNT = 3;
const INITIAL_CAPACITY = 64;
const GROWTH_FACTOR = 4;

function growArrays(group, capacity) {
  group.arrays = group.arrays.map((values) => {
    const array = new values.constructor(capacity);
    array.set(values);
    return array;
  });
}

/**
 * Collects the rows of one part of a table in groups, each of which becomes a dataset: one per
 * device that the file names and, in a long file, per metric. A zone map has `shapes`, one per line.
 */
export function createRowCollector({ maxRowCount, isSingleGroup, shapes }) {
  const groupsByColumns = new Map();
  const deviceNames = new Set();
  let group = null;

  function selectGroup({ columns, deviceName }) {
    if (!groupsByColumns.has(columns)) groupsByColumns.set(columns, new Map());
    const groupsByDevice = groupsByColumns.get(columns);
    deviceNames.add(deviceName);
    // Past a limit, the names are only counted, so that the refusal can state the figure.
    if (groupsByColumns.size > MAX_IMPORT_METRICS || deviceNames.size > MAX_SENSOR_DEVICES)
      return null;
    if (!groupsByDevice.has(deviceName)) {
      const arrays = [...Array(ROW_ARRAY_COUNT).fill({}), ...columns].map(({ categories }) =>
        categories ? new Float32Array(0) : new Float64Array(0),
      );
      groupsByDevice.set(deviceName, { columns, deviceName, rowCount: 0, arrays });
    }
    return groupsByDevice.get(deviceName);
  }

  function addRow(row) {
    if (group?.columns !== row.columns || group.deviceName !== row.deviceName)
      group = selectGroup(row);
    if (!group) return;
    const rowIndex = group.rowCount++;
    if (rowIndex === group.arrays[0].length) {
      const capacity = isSingleGroup ? maxRowCount : rowIndex * GROWTH_FACTOR || INITIAL_CAPACITY;
      growArrays(group, Math.min(capacity, maxRowCount));
    }
    if (shapes) (group.shapes ??= []).push(shapes[row.line - 1]);
    const { arrays } = group;
    arrays[0][rowIndex] = row.timeMs;
    arrays[1][rowIndex] = row.longitude;
    arrays[2][rowIndex] = row.latitude;
    for (let index = 0; index < row.values.length; index++) {
      arrays[ROW_ARRAY_COUNT + index][rowIndex] = row.values[index];
    }
  }

  function finishGroups() {
    assertMetricCount(groupsByColumns.size);
    assertDeviceCount(deviceNames.size);
    const groups = [...groupsByColumns.values()].flatMap((groupsByDevice) => [
      ...groupsByDevice.values(),
    ]);
    return groups.map(({ columns, deviceName, rowCount, arrays, shapes: groupShapes }) => {
      const [times, longitudes, latitudes, ...values] = arrays.map((array) =>
        array.subarray(0, rowCount),
      );
      return {
        deviceName,
        times,
        longitudes,
        latitudes,
        ...(groupShapes && { shapes: groupShapes, times: times.fill(max(times)) }),
        columns: columns.map((column, index) => ({ ...column, values: values[index] })),
      };
    });
  }

  return { addRow, finishGroups };
}
