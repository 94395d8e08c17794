import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@barazda/core';
import { range } from 'd3-array';
import {
  getTimestamps,
  getValuesByMetric,
  parseContent,
} from '../../../../test/fixtures/data/index.js';
import {
  createArchive,
  createTimeLog,
  listTaskDataFiles,
} from '../../../../test/fixtures/data/machineFiles.js';

const [DEVICE, FUNCTION, BIN, SECTION, UNIT] = [1, 2, 3, 4, 5];
const [RATE, WIDTH, AREA, MASS, STATE, SECTION_STATES] = [
  '0007',
  '0043',
  '0074',
  '0051',
  '008D',
  '00A1',
];

/** An element is `[number, type, parent's number, designator?, fixed width in mm?]`. */
function formatDevice(id, elements) {
  const children = elements.map(
    ([number, type, parent, designator = '', widthMm]) =>
      `<DET A="DET${number}" B="${number}" C="${type}" D="${designator}" E="${number}" F="${parent}"><DOR A="${1000 + number}"/></DET>` +
      (widthMm ? `<DPT A="${1000 + number}" B="${WIDTH}" C="${widthMm}"/>` : ''),
  );
  return `<DVC A="DVC${id}" B="M${id}">${children.join('')}</DVC>`;
}

const createLog = (rows) => createTimeLog(rows.length, (index) => rows[index]);

function parseTask(deviceXml, channels, rows, xml) {
  const task = {
    channels: channels.map(([ddi, number]) => `${ddi} DET${number}`),
    log: createLog(rows),
    xml,
  };
  return parseContent(createArchive(listTaskDataFiles([task], deviceXml)));
}

const listValues = ({ datasets: [{ columns }] }, id) =>
  columns.filter(({ quantityId }) => quantityId === id).map(({ values }) => [...values]);

const SPREADER = formatDevice(1, [
  [1, DEVICE, 0],
  [2, FUNCTION, 1],
  [3, SECTION, 2, '', 2000],
  [4, SECTION, 2, '', 6000],
]);

test('the sections that are on give the width, and weight the rate', async () => {
  const result = await parseTask(
    SPREADER,
    [
      [WIDTH, 2],
      [SECTION_STATES, 2],
      [RATE, 3],
      [RATE, 4],
    ],
    [
      [8000, 0b0101, 10_000, 20_000],
      [null, 0b0001, null, null],
      [null, 0b0101, null, 30_000],
    ],
  );
  assert.deepEqual(listValues(result, 'width'), [[8, 2, 8]]);
  assert.deepEqual(listValues(result, 'appliedRate'), [[175, 100, 250]]);
  assert.equal(result.series.length, 3);
});

test('a boom’s own rate and varying width outrank its sections', async () => {
  const result = await parseTask(
    SPREADER,
    [
      [WIDTH, 2],
      [SECTION_STATES, 2],
      [RATE, 2],
      [RATE, 3],
    ],
    [
      [8000, 0b0001, 12_000, 10_000],
      [7000, 0b0001, 13_000, 10_000],
    ],
  );
  assert.deepEqual(
    [listValues(result, 'width'), listValues(result, 'appliedRate')],
    [[[8, 7]], [[120, 130]]],
  );
});

test('240 channels of 24 rows become 10 columns, and two booms one width', async () => {
  const rows = range(24);
  const planter = formatDevice(1, [
    [1, DEVICE, 0],
    [2, FUNCTION, 1, 'Seed boom'],
    [3, FUNCTION, 1, 'Liquid boom', 18_000],
    ...rows.flatMap((row) => [
      [10 + row, SECTION, 2, '', 750],
      [50 + row, UNIT, 10 + row],
    ]),
  ]);
  const ddis = ['000C', ...range(9).map((index) => `E00${index}`)];
  const result = await parseTask(
    planter,
    ddis.flatMap((ddi) => rows.map((row) => [ddi, 50 + row])),
    [ddis.flatMap(() => rows.map((row) => (row < 12 ? 7000 : 8000)))],
  );
  assert.deepEqual(
    [listValues(result, 'appliedRate'), listValues(result, 'width')],
    [[[75_000]], [[18]]],
  );
  assert.equal(
    Object.keys(getValuesByMetric(result)).filter((name) => name.startsWith('DDI')).length,
    9,
  );
});

test('the halves of a boom add up, and the terminal’s own width is ignored', async () => {
  const devices =
    formatDevice(1, [[1, DEVICE, 0]]) +
    formatDevice(2, [
      [2, DEVICE, 0],
      [3, FUNCTION, 2, 'Left disc'],
      [4, FUNCTION, 2, 'Right disc'],
    ]);
  const result = await parseTask(
    devices,
    [
      [WIDTH, 1],
      [WIDTH, 3],
      [WIDTH, 4],
      [STATE, 3],
      [STATE, 4],
      [RATE, 3],
      [RATE, 4],
    ],
    [
      [40_000, 12_000, 6000, 1, 1, 10_000, 40_000],
      [null, null, null, null, 0, null, null],
    ],
  );
  assert.deepEqual(
    [listValues(result, 'width'), listValues(result, 'appliedRate')],
    [[[18, 12]], [[200, 100]]],
  );
});

test('two bins keep their own rates; their masses add up and their areas do not', async () => {
  const counters = [
    [AREA, 50_000, 2],
    [AREA, 40_000, 3],
    [MASS, 900, 2],
    [MASS, 400, 3],
  ].map(([ddi, value, number]) => `<DLV A="${ddi}" B="${value}" C="DET${number}"/>`);
  const result = await parseTask(
    formatDevice(1, [
      [1, DEVICE, 0],
      [2, BIN, 1, 'Tank 1'],
      [3, BIN, 1, 'Tank 2'],
    ]),
    [
      [RATE, 2],
      [RATE, 3],
    ],
    [[18_000, 10_000]],
    `<TIM A="2026-07-10T12:00:00" D="4">${counters.join('')}</TIM>`,
  );
  assert.deepEqual(listValues(result, 'appliedRate'), [[180], [100]]);
  assert.deepEqual(result.datasets[0].totals, { area: 5, mass: 1300 });
});

test('two machines that take turns share a column, and a damaged log fails alone', async () => {
  const tasks = [1, 2, 2].map((number) => ({
    channels: [`${RATE} DET${number}`],
    log: createLog([[10_000 * number]]),
  }));
  const files = listTaskDataFiles(
    tasks,
    formatDevice(1, [[1, DEVICE, 0]]) + formatDevice(2, [[2, DEVICE, 0]]),
  );
  files['TASKDATA/TASKDATA.XML'] = files['TASKDATA/TASKDATA.XML'].replace(/<\/TSK><TSK[^>]*>/g, '');
  files['TASKDATA/TLG00003.xml'] = '<TIM A="" D="4"><PTN';
  const result = await parseContent(createArchive(files));
  assert.deepEqual(
    [listValues(result, 'appliedRate'), result.rejectionCounts],
    [[[100, 200]], { truncatedRecord: 1 }],
  );
});

test('logs that divide one machine’s channels among them give each record once', async () => {
  const tasks = [
    { channels: [`${RATE} DET3`], log: createLog([[10_000], [20_000], [10_000]]) },
    { channels: [`${RATE} DET4`], log: createLog([[30_000], [20_000], [10_000]]) },
    { channels: [`${STATE} DET1`], log: createLog([[1], [1], [0]]) },
  ];
  const files = listTaskDataFiles(tasks, SPREADER);
  files['TASKDATA/TASKDATA.XML'] = files['TASKDATA/TASKDATA.XML'].replace(/<\/TSK><TSK[^>]*>/g, '');
  const result = await parseContent(createArchive(files));
  assert.deepEqual(
    [result.rowsOk, listValues(result, 'appliedRate'), listValues(result, 'workState')],
    [3, [[(2 * 100 + 6 * 300) / 8, 200, 100]], [[1, 1, 0]]],
  );
});

/** Each record is `[terminal time, GPS time or null]`, in hours from midnight of 10 July 2026. */
async function readClockTimes(records) {
  const encodeTime = (hours) => {
    const timeMs = Date.UTC(2026, 6, 10) + Math.round(hours * HOUR_MS) - Date.UTC(1980, 0, 1);
    const bytes = Buffer.alloc(6, 0xff);
    if (hours !== null)
      bytes.writeUInt16LE(Math.floor(timeMs / DAY_MS), bytes.writeUInt32LE(timeMs % DAY_MS));
    return bytes;
  };
  const log = Buffer.concat(
    records.flatMap((times) => [...times.map(encodeTime), Buffer.from([1, 0, 9, 0, 0, 0])]),
  );
  const files = listTaskDataFiles([{ channels: [], log }]);
  files['TASKDATA/TLG00001.xml'] =
    `<TIM A="" D="4"><PTN H="" I=""/><DLV A="${RATE}" B="" C="DET1"/></TIM>`;
  return getTimestamps(await parseContent(createArchive(files))).map((text) => text.slice(8, 16));
}

for (const [description, records, expected] of [
  [
    'corrects a wrong clock, also before the first fix',
    [
      [27, null],
      [28, 9],
    ],
    ['10T08:00', '10T09:00'],
  ],
  [
    'follows a clock that is set during the task',
    [
      [100.1, 8],
      [11, 9],
    ],
    ['10T08:00', '10T09:00'],
  ],
  [
    'is not followed while it stands still',
    [
      [10, 8],
      [11, 8],
    ],
    ['10T08:00', '10T09:00'],
  ],
  ['is corrected for a week rollover', [[10, 8 - 1024 * 7 * 24]], ['10T08:00']],
  ['is ignored when it is the terminal’s time a day earlier', [[12, -12]], ['10T10:00']],
]) {
  test(`GPS time ${description}`, async () =>
    assert.deepEqual(await readClockTimes(records), expected));
}
