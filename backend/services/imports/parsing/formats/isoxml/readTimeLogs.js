import { DomainError } from '@barazda/core';
import { group } from 'd3-array';
import { listChildren, readTaskData } from '../../../../files/index.js';
import { assertColumnCount, assertMachineRowCount } from '../../limits.js';
import { describeTask } from './describeTask.js';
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
const SAMPLE_ROW_COUNT = 300;
const SAMPLE_STEP = 10;

/** Of the elements that log one DDI, a single topmost one that is in use speaks for the machine. */
function createHeading(channel, sameDdiChannels, nonZeroChannels) {
  const others = sameDdiChannels.filter((other) => other !== channel);
  const { ddi, name, unit, elementId, depth, device } = channel;
  const isAtOrAbove = (other) =>
    other.depth < depth || (other.depth === depth && other.device === device);
  const isUsed = nonZeroChannels.has(channel);
  const isPartial = others.some((other) =>
    nonZeroChannels.has(other) === isUsed ? isAtOrAbove(other) : !isUsed,
  );
  return {
    key: [ddi, unit, name, isPartial, others.length > 0 && elementId].join(),
    name: others.length > 0 ? `${name} (${channel.elementName || elementId})` : name,
    unit,
    role: 'measurement',
    ...(channel.isStandard && { ddi }),
    ...(isPartial && { isPartial }),
  };
}

/** Adds the task's channels to `headings`, where tasks share those that they have in common. */
function createTaskPart(task, logs, headings, firstLine) {
  const channels = [...new Set(logs.flatMap((log) => log.channels))].filter(Boolean);
  const channelsByDdi = group(channels, ({ ddi }) => ddi);
  const nonZeroChannels = new Set(logs.flatMap((log) => log.nonZeroChannels));
  const cellIndexesByChannel = new Map(
    channels.map((channel) => {
      const heading = createHeading(channel, channelsByDdi.get(channel.ddi), nonZeroChannels);
      const index = headings.findIndex(({ key }) => key === heading.key);
      return [channel, index < 0 ? headings.push(heading) - 1 : index];
    }),
  );
  assertColumnCount(headings.length);

  function forEachRow(visitRow) {
    const cells = new Float64Array(headings.length).fill(NaN);
    let line = firstLine;
    const visitRecord = () => visitRow(cells, line++);
    for (const log of logs) {
      if (!decodeTimeLog(log, cells, cellIndexesByChannel, visitRecord)) return;
      if (log.isTruncated && visitRecord() === false) return;
    }
  }

  const hasElevation = logs.some(({ positionFields }) => positionFields.length > 2);
  const fixedIndexes = [...FIXED_HEADINGS.keys()].slice(0, hasElevation ? undefined : -1);
  return {
    ...describeTask(task, channels),
    isTask: true,
    columnIndexes: [...fixedIndexes, ...cellIndexesByChannel.values()],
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
      const wallTime = new Date(cells[0]).toISOString().slice(0, 19);
      return (
        rows.push({ rowIndex: line - 1, cells: [wallTime, ...cells.subarray(1)] }) < rowsPerPart
      );
    });
    return rows;
  });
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
          header: parseFile(name)[0],
          entry: unit.findSibling(`${name}.bin`),
        }))
        .filter(({ header, entry }) => header && entry?.size > 0),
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
    const logs = task.timeLogs.map((timeLog) => {
      const log = scanTimeLog(timeLog, task.elementsById);
      rowCount += log.recordCount;
      if (log.isTruncated) rejectionsByLine.set(++rowCount, 'truncatedRecord');
      return log;
    });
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
