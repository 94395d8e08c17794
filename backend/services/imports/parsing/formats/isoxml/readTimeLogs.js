import { DomainError } from '@barazda/core';
import { listChildren, readTaskData } from '../../../../files/index.js';
import { assertColumnCount, assertMachineRowCount } from '../../limits.js';
import { describeTask } from './describeTask.js';
import { createClockCorrector, selectTaskOffsetMs } from './gpsClock.js';
import { joinParallelLogs } from './joinParallelLogs.js';
import { findQuantity, planTaskColumns } from './planTaskColumns.js';
import { decodeTimeLog, scanTimeLog } from './timeLog.js';

const FIXED_HEADINGS = [
  { name: 'Time', unit: '', role: 'timestamp', isWallTimeMs: true },
  { name: 'Latitude', unit: '', role: 'latitude' },
  { name: 'Longitude', unit: '', role: 'longitude' },
  { name: 'Elevation', unit: 'm', role: 'measurement' },
];
/** Geometry, which is most of a file, is left out. */
const CHILD_TAGS_BY_TAG = {
  root: ['TSK', 'PFD', 'CTP', 'PDT', 'DVC', 'TIM'],
  TSK: ['TLG', 'TIM', 'PAN'],
  TIM: ['PTN', 'DLV'],
  CTP: ['CVT'],
  DVC: ['DET', 'DPD', 'DPT', 'DVP'],
  DET: ['DOR'],
};
/** A season of many machines stays within the column limit, with room for known quantities. */
const MAX_DIAGNOSTIC_COLUMN_COUNT = 350;
const SAMPLE_ROW_COUNT = 300;
const SAMPLE_STEP = 10;

/** Adds the task's columns to `headings`, where tasks share those that they have in common. */
function createTaskPart(task, logs, headings, firstLine) {
  const { graph, channels, ...plan } = planTaskColumns(logs);
  const findCellIndex = ({ heading }) => headings.findIndex(({ key }) => key === heading.key);
  for (const { heading } of plan.columns) {
    const hasRoom = headings.length < MAX_DIAGNOSTIC_COLUMN_COUNT || findQuantity(heading);
    if (hasRoom && findCellIndex({ heading }) < 0) headings.push(heading);
  }
  const columns = plan.columns.filter((column) => findCellIndex(column) >= 0);
  const cellIndexes = columns.map(findCellIndex);
  assertColumnCount(headings.length);
  const clockOffsetMs = selectTaskOffsetMs(logs.map((log) => log.clockOffsetMs));
  const isUtc = clockOffsetMs !== undefined;

  function forEachRow(visitRow) {
    const cells = new Float64Array(headings.length).fill(NaN);
    const values = graph.createValues();
    const correctClock = isUtc ? createClockCorrector(clockOffsetMs) : null;
    let line = firstLine;
    for (const [logIndex, log] of logs.entries()) {
      const slots = columns.map(({ slotsByLog }) => slotsByLog[logIndex]);
      const visitRecord = () => {
        for (let index = 0; index < slots.length; index++)
          cells[cellIndexes[index]] = values[slots[index]];
        return visitRow(cells, line++);
      };
      if (!decodeTimeLog(log, { cells, graph, values, correctClock }, visitRecord)) return;
      if (log.isTruncated && visitRecord() === false) return;
    }
  }

  const hasElevation = logs.some(({ positionFields }) => positionFields.length > 2);
  const fixedIndexes = [...FIXED_HEADINGS.keys()].slice(0, hasElevation ? undefined : -1);
  return {
    ...describeTask(task, channels),
    ...(isUtc && { timeZone: 'UTC' }),
    isTask: true,
    columnIndexes: [...fixedIndexes, ...cellIndexes],
    forEachRow,
  };
}

function readSample(parts) {
  const rowsPerPart = Math.ceil(SAMPLE_ROW_COUNT / parts.length);
  return parts.flatMap(({ forEachRow }) => {
    const rows = [];
    let rowIndex = 0;
    forEachRow((cells, line) => {
      if (rowIndex++ % SAMPLE_STEP > 0) return true;
      const wallTime = new Date(cells[0]).toJSON()?.slice(0, 19);
      return (
        rows.push({ rowIndex: line - 1, cells: [wallTime, ...cells.subarray(1)] }) < rowsPerPart
      );
    });
    return rows;
  });
}

/** A terminal that loses power leaves one log's header cut short, which must not cost the others. */
function readLogHeader(parseFile, name) {
  try {
    return parseFile(name)[0];
  } catch (error) {
    if (error.reason === 'invalidIsoxml') return undefined;
    throw error;
  }
}

function listLoggedTasks(unit) {
  const { children, elementsById, parseFile } = readTaskData(unit, CHILD_TAGS_BY_TAG);
  const tasks = listChildren({ children }, 'TSK');
  const logNames = tasks.flatMap((task) => listChildren(task, 'TLG')).map(({ A: name }) => name);
  if (logNames.length > 0 && !logNames.some((name) => unit.findSibling(`${name}.bin`))) {
    throw new DomainError(
      'missingTimeLogs',
      'The time logs that TASKDATA.XML names are not beside it.',
    );
  }
  return tasks
    .map((element) => ({
      element,
      elementsById,
      timeLogs: listChildren(element, 'TLG')
        .map(({ A: name }) => ({
          header: readLogHeader(parseFile, name),
          entry: unit.findSibling(`${name}.bin`),
        }))
        .filter(({ entry }) => entry?.size > 0),
    }))
    .filter(({ timeLogs }) => timeLogs.length > 0);
}

/** Returns one row source with a part for each task that has time logs. */
export function readTimeLogs(unit) {
  const headings = [...FIXED_HEADINGS];
  const rejectionsByLine = new Map();
  let rowCount = 0;
  const tasks = listLoggedTasks(unit);
  if (tasks.length === 0) {
    throw new DomainError('noTimeLogs', 'The ISOXML task data has no time logs.');
  }
  const parts = tasks.map((task) => {
    const startRowCount = rowCount;
    const logs = joinParallelLogs(task.timeLogs.map((log) => scanTimeLog(log, task.elementsById)));
    for (const log of logs) {
      rowCount += log.recordCount;
      if (log.isTruncated) rejectionsByLine.set(++rowCount, 'truncatedRecord');
    }
    return {
      ...createTaskPart(task, logs, headings, startRowCount + 1),
      rowCount: rowCount - startRowCount,
    };
  });
  assertMachineRowCount(rowCount);
  return {
    name: unit.path,
    headings: headings.map(({ key, ...heading }) => ({ ...heading, isNumeric: true })),
    rowCount,
    rejectionsByLine,
    readSample: () => readSample(parts),
    parts,
  };
}
