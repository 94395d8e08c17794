import { DAY_MS, createLocalFrame, createPolygon } from '@barazda/core';
import { zipSync } from 'fflate';
import { listShapefileFiles } from '../fixtures/data/machineFiles.js';

const frame = createLocalFrame([20.2, 47.1]);
const WIDTH_M = 10;
const STEP_M = 2;
const TURN_MS = 20_000;

/**
 * A combine's job on a rectangle from `[westM, southM]`, in passes 10 m wide with a row each 2 m and
 * second. By default that is 4 ha and 32 t. It has worked `workedPassCount` of its passes.
 */
export function createJob(name, options) {
  const job = {
    name,
    westM: 0,
    southM: 0,
    passCount: 20,
    lengthM: 200,
    yieldTonnesPerHa: 8,
    ...options,
  };
  const { westM, southM, passCount, lengthM, workedPassCount = passCount } = job;
  const [eastM, northM] = [westM + passCount * WIDTH_M, southM + lengthM];
  const corners = [
    [westM, southM],
    [eastM, southM],
    [eastM, northM],
    [westM, northM],
  ];
  const rowsPerPass = lengthM / STEP_M;
  const startMs = Date.parse(`${job.dayKey ?? '2026-07-14'}T08:00Z`);
  const areaHa = (workedPassCount * WIDTH_M * lengthM) / 10_000;
  return {
    ...job,
    areaHa,
    massTonnes: areaHa * job.yieldTonnesPerHa,
    boundary: createPolygon([corners.map((corner) => frame.toPosition(corner))]),
    rowCount: workedPassCount * rowsPerPass,
    /** `wallTimeMs` is the terminal's clock, which has no zone. */
    getRow(index) {
      const pass = Math.floor(index / rowsPerPass);
      const distanceM = STEP_M * ((index % rowsPerPass) + 0.5);
      const point = [
        westM + WIDTH_M * (pass + 0.5),
        pass % 2 ? northM - distanceM : southM + distanceM,
      ];
      return {
        wallTimeMs: startMs + 1000 * index + TURN_MS * pass,
        position: frame.toPosition(point).map((degrees) => Number(degrees.toFixed(7))),
        yieldTonnesPerHa: job.yieldTonnesPerHa + Math.round(30 * Math.sin(index)) / 100,
      };
    },
  };
}

function createTimeLog({ rowCount, getRow }) {
  const bytes = Buffer.alloc(rowCount * 30);
  for (let index = 0, offset = 0; index < rowCount; index++) {
    const { wallTimeMs, position, yieldTonnesPerHa } = getRow(index);
    offset = bytes.writeUInt32LE(wallTimeMs % DAY_MS, offset);
    offset = bytes.writeUInt16LE(Math.floor((wallTimeMs - Date.UTC(1980, 0, 1)) / DAY_MS), offset);
    for (const degrees of position.reverse())
      offset = bytes.writeInt32LE(Math.round(degrees * 1e7), offset);
    bytes[offset++] = 3;
    [Math.round(yieldTonnesPerHa * 1e5), WIDTH_M * 1000, STEP_M * 1000].forEach(
      (value, channel) => {
        offset = bytes.writeInt32LE(value, bytes.writeUInt8(channel, offset));
      },
    );
  }
  return bytes;
}

/** An ISOXML export with a task, its totals and a wheat partfield for each of `jobs`. */
export function listIsoxmlFiles(jobs, { directory = 'TASKDATA', hasBoundaries = true } = {}) {
  const files = {};
  const elements = jobs.map((job, index) => {
    const logName = `TLG${String(index + 1).padStart(5, '0')}`;
    const channels = ['0054', '0043', '018D'].map((ddi) => `<DLV A="${ddi}" B="" C="DET1"/>`);
    files[`${directory}/${logName}.XML`] =
      `<TIM A="" D="4"><PTN A="" B=""/>${channels.join('')}</TIM>`;
    files[`${directory}/${logName}.BIN`] = createTimeLog(job);
    const points = job.boundary.coordinates[0].map(
      ([lon, lat]) => `<PNT A="2" C="${lat}" D="${lon}"/>`,
    );
    const polygon = hasBoundaries ? `<PLN A="1"><LSG A="1">${points.join('')}</LSG></PLN>` : '';
    return `<PFD A="PFD${index + 1}" C="${job.name}" D="0" G="CTP1">${polygon}</PFD>
      <TSK A="TSK${index + 1}" B="Job ${index + 1}" E="PFD${index + 1}" G="4">
        <TIM A="2026-07-14T08:00:00" D="4">
          <DLV A="005A" B="${Math.round(job.massTonnes * 1000)}" C="DET1"/>
          <DLV A="0074" B="${Math.round(job.areaHa * 10_000)}" C="DET1"/>
        </TIM><TLG A="${logName}" C="1"/>
      </TSK>`;
  });
  files[`${directory}/TASKDATA.XML`] =
    `<ISO11783_TaskData VersionMajor="4" VersionMinor="2" DataTransferOrigin="2">
    <CTP A="CTP1" B="Winter wheat"/><DVC A="DVC1" B="Combine"><DET A="DET1" B="1" C="1" E="0" F="0"/></DVC>
    ${elements.join('')}</ISO11783_TaskData>`;
  return files;
}

const formatWallTime = ({ wallTimeMs }) => new Date(wallTimeMs).toISOString().slice(0, 19);

/** One shapefile with the rows of all `jobs`, one after another. */
export function listJobShapefile(jobs, name = 'harvest') {
  const ends = jobs.reduce((list, { rowCount }) => [...list, (list.at(-1) ?? 0) + rowCount], []);
  const getRow = (index) => {
    const jobIndex = ends.findIndex((end) => index < end);
    return jobs[jobIndex].getRow(index - (ends[jobIndex - 1] ?? 0));
  };
  const { 'job.shp': shp, 'job.dbf': dbf } = listShapefileFiles(ends.at(-1), [
    ['Time', 'C', 19, (index) => formatWallTime(getRow(index))],
    ['Yld (t/ha)', 'N', 5, (index) => getRow(index).yieldTonnesPerHa.toFixed(2)],
    ['Width (m)', 'N', 2, () => WIDTH_M],
    ['Dist (m)', 'N', 1, () => STEP_M],
  ]);
  for (let index = 0; index < ends.at(-1); index++) {
    getRow(index).position.forEach((degrees, axis) =>
      shp.writeDoubleLE(degrees, 112 + 28 * index + 8 * axis),
    );
  }
  return { [`${name}.shp`]: shp, [`${name}.dbf`]: dbf };
}

/** One CSV with the rows of all `jobs`. */
export function formatJobCsv(jobs, { yieldHeader = 'Yield (t/ha)', hasTimes = true } = {}) {
  const lines = jobs.flatMap(({ rowCount, getRow }) =>
    Array.from({ length: rowCount }, (_, index) => {
      const row = getRow(index);
      return [
        formatWallTime(row),
        ...row.position,
        row.yieldTonnesPerHa.toFixed(2),
        WIDTH_M,
        STEP_M,
      ];
    }),
  );
  return [['Time', 'Longitude', 'Latitude', yieldHeader, 'Width (m)', 'Distance (m)'], ...lines]
    .map((cells) => cells.slice(hasTimes ? 0 : 1).join())
    .join('\n');
}

export function zipFiles(contentsByPath) {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [
    path,
    Buffer.from(content),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1, mtime: '2026-07-20' }));
}
