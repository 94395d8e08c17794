import { DomainError, MAX_IMPORT_READINGS } from '@barazda/core';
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
// The user can bring a file under the reading limit by leaving columns out.
const MAX_LOGGED_VALUES = 5 * MAX_IMPORT_READINGS;

const TIME_BYTE_COUNT = 6;
const VALUE_BYTE_COUNT = 5;
// prettier-ignore
const POSITION_BYTE_COUNTS = {
  PositionNorth: 4, PositionEast: 4, PositionUp: 4, PositionStatus: 1, PDOP: 2, HDOP: 2,
  NumberOfSatellites: 1, GpsUtcTime: 4, GpsUtcDate: 2,
};

/** Counts the records before the library allocates objects for each of them. */
function assertTimeLogSizes(timeLogs) {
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
  assertRowCount(recordCount);
  if (valueCount > MAX_LOGGED_VALUES) assertReadingCount(valueCount);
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
    unit: info.unit ?? '',
    key: [info.DDIString, info.unit, name, isRepeated && info.deviceElementId].join(),
  };
}

function scaleValue(rawValue, { offset = 0, scale = 1 }) {
  if (!(Math.abs(rawValue) < UNAVAILABLE_MAGNITUDE)) return null;
  return Number(((rawValue + offset) * scale).toPrecision(12));
}

/** Returns the time logs of every task as one row source. No value is carried forward. */
export async function readTimeLogs(entries) {
  const manager = await readIsoxmlArchive(entries);
  const timeLogs = (manager.rootElement.attributes.Task ?? [])
    .flatMap((task) => task.attributes.TimeLog ?? [])
    .filter((timeLog) => timeLog.binaryData?.length && timeLog.timeLogHeader);
  if (timeLogs.length === 0) {
    throw new DomainError('noTimeLogs', 'The ISOXML task data has no time logs.');
  }
  assertTimeLogSizes(timeLogs);

  const headings = [...FIXED_HEADINGS];
  const rows = [];
  for (const timeLog of timeLogs) {
    const { valuesInfo, timeLogs: records } = parseTimeLog(timeLog);
    const loggedKeys = new Set();
    for (const { values } of records) for (const key in values) loggedKeys.add(key);
    const loggedInfo = valuesInfo.filter((info) => loggedKeys.has(info.valueKey));
    const columnIndexes = loggedInfo.map((info) => {
      const heading = createHeading(info, loggedInfo, manager);
      const index = headings.findIndex(({ key }) => key === heading.key);
      return index < 0 ? headings.push(heading) - 1 : index;
    });
    assertColumnCount(headings.length);

    for (const { time, position, values } of records) {
      // The time is the terminal's local time, which the library encodes as UTC.
      const cells = [
        time.toISOString().slice(0, -1),
        position?.PositionNorth,
        position?.PositionEast,
      ];
      cells.push(scaleValue(position?.PositionUp, { scale: 0.001 }));
      loggedInfo.forEach((info, index) => {
        cells[columnIndexes[index]] = scaleValue(values[info.valueKey], info);
      });
      rows.push(cells);
    }
    // A truncated record becomes a rejected row, so that it is counted.
    if (timeLog.parsingErrors.length > 0) rows.push([`${timeLog.attributes.Filename}.bin`]);
  }
  return [createRowSource(null, rows, headings)];
}
