import { DomainError, MAX_IMPORT_READINGS, MAX_IMPORT_ROWS } from '@barazda/core';
import { readIsoxmlArchive } from '../../../files/index.js';
import { assertColumnCount, assertReadingCount, assertRowCount } from '../limits.js';
import { createRowSource } from './rowSource.js';

const FIXED_HEADINGS = [
  { name: 'Time', unit: '' },
  { name: 'Latitude', unit: '' },
  { name: 'Longitude', unit: '' },
  { name: 'Elevation', unit: 'm' },
];
// ISO 11783 marks a signed 32-bit value as unavailable with one of its extremes.
const UNAVAILABLE_MAGNITUDE = 2 ** 31 - 1;
// The user can bring an archive under the limits by choosing one task and leaving columns out.
const MAX_LOGGED_RECORDS = 4 * MAX_IMPORT_ROWS;
const MAX_LOGGED_VALUES = 4 * MAX_IMPORT_READINGS;

const TIME_BYTE_COUNT = 6;
const VALUE_BYTE_COUNT = 5;
// prettier-ignore
const POSITION_BYTE_COUNTS = {
  PositionNorth: 4, PositionEast: 4, PositionUp: 4, PositionStatus: 1, PDOP: 2, HDOP: 2,
  NumberOfSatellites: 1, GpsUtcTime: 4, GpsUtcDate: 2,
};

/** Refuses an oversized archive before the library allocates objects for each record. */
function countRecords(timeLogs) {
  let recordCount = 0;
  let valueCount = 0;
  for (const { binaryData, timeLogHeader } of timeLogs) {
    const position = timeLogHeader.attributes.Position?.[0]?.attributes ?? {};
    const prefixByteCount = Object.entries(POSITION_BYTE_COUNTS)
      .filter(([key]) => position[key] === null || position[key] === '')
      .reduce((sum, [, byteCount]) => sum + byteCount, TIME_BYTE_COUNT);
    for (let offset = prefixByteCount; offset < binaryData.length; recordCount++) {
      valueCount += binaryData[offset];
      offset += 1 + binaryData[offset] * VALUE_BYTE_COUNT + prefixByteCount;
    }
  }
  if (recordCount > MAX_LOGGED_RECORDS) assertRowCount(recordCount);
  if (valueCount > MAX_LOGGED_VALUES) assertReadingCount(valueCount);
  return recordCount;
}

function parseTimeLog(timeLog) {
  try {
    return timeLog.parseBinaryFile();
  } catch (error) {
    throw new DomainError('invalidIsoxml', `An ISOXML time log is unreadable: ${error.message}.`);
  }
}

function createHeading(info, valuesInfo, manager) {
  const processData = manager
    .getEntityByXmlId(info.deviceElementId)
    ?.getDataProcess?.(info.DDIString);
  const designator = processData?.attributes.DeviceProcessDataDesignator?.trim();
  const name = designator || info.DDEntityName || `DDI ${info.DDIString}`;
  const isRepeated = valuesInfo.some(
    (other) => other !== info && other.DDIString === info.DDIString,
  );
  return {
    name: isRepeated ? `${name} (${info.deviceElementDesignator || info.deviceElementId})` : name,
    unit: info.unit === 'n.a.' ? '' : info.unit,
    key: [info.DDIString, info.unit, name, isRepeated && info.deviceElementId].join(),
  };
}

function scaleValue(rawValue, { offset = 0, scale = 1 }) {
  if (!(Math.abs(rawValue) < UNAVAILABLE_MAGNITUDE)) return null;
  return Number(((rawValue + offset) * scale).toPrecision(12));
}

/** No value is carried forward: a record gives only the readings that it logged. */
function getCells({ record, valueColumns, fileName }) {
  if (!record) return [fileName];
  const { time, position = {}, values } = record;
  const cells = [
    // The time is the terminal's local time, which the library encodes as UTC.
    time.toISOString().slice(0, -1),
    position.PositionNorth,
    position.PositionEast,
    scaleValue(position.PositionUp, { scale: 0.001 }),
  ];
  for (const { info, index } of valueColumns)
    cells[index] = scaleValue(values[info.valueKey], info);
  return cells;
}

function createTimeLogSource(name, timeLogs, manager) {
  const headings = [...FIXED_HEADINGS];
  const allRecords = [];
  for (const timeLog of timeLogs) {
    const { valuesInfo, timeLogs: records } = parseTimeLog(timeLog);
    const loggedKeys = new Set();
    for (const { values } of records) for (const key in values) loggedKeys.add(key);
    const loggedInfo = valuesInfo.filter((info) => loggedKeys.has(info.valueKey));
    const valueColumns = loggedInfo.map((info) => {
      const heading = createHeading(info, loggedInfo, manager);
      const index = headings.findIndex(({ key }) => key === heading.key);
      return { info, index: index < 0 ? headings.push(heading) - 1 : index };
    });
    assertColumnCount(headings.length);

    for (const record of records) allRecords.push({ record, valueColumns });
    // A truncated record becomes a rejected row, so that it is counted.
    if (timeLog.parsingErrors.length > 0)
      allRecords.push({ fileName: timeLog.attributes.Filename });
  }
  return createRowSource({ name, headings, records: allRecords, getCells });
}

/** Returns all tasks as one row source or, when they exceed the row limit together, one each. */
export async function readTimeLogs(entries) {
  const manager = await readIsoxmlArchive(entries);
  const tasks = (manager.rootElement.attributes.Task ?? []).map(({ attributes }, index) => ({
    name: `${index + 1}. ${attributes.TaskDesignator ?? ''}`.trim(),
    timeLogs: (attributes.TimeLog ?? []).filter(
      (log) => log.binaryData?.length && log.timeLogHeader,
    ),
  }));
  const allTimeLogs = tasks.flatMap(({ timeLogs }) => timeLogs);
  if (allTimeLogs.length === 0) {
    throw new DomainError('noTimeLogs', 'The ISOXML task data has no time logs.');
  }
  return countRecords(allTimeLogs) <= MAX_IMPORT_ROWS
    ? [createTimeLogSource(null, allTimeLogs, manager)]
    : tasks.map(({ name, timeLogs }) => createTimeLogSource(name, timeLogs, manager));
}
