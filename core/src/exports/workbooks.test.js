import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { strFromU8, unzipSync } from 'fflate';

import { readSheetRecords } from '../../../test/support/readSheetRecords.js';
import { containsPosition, createPolygon } from '../geometry/index.js';
import { computeProductAmounts } from '../jobs/index.js';
import { locateEntries } from '../records/index.js';
import { DOSE_UNITS } from '../schemas/index.js';
import { createRecordsWorkbook, createSprayDiary } from './index.js';

const METRIC = { translate: (key) => key.split('.').at(-1), unitSystem: 'metric' };
const IMPERIAL = { ...METRIC, unitSystem: 'imperial' };
const field = {
  name: 'Nagy-dűlő',
  timeZone: 'Europe/Budapest',
  boundary: createPolygon([
    [
      [20, 47],
      [20.002, 47],
      [20.002, 47.002],
      [20, 47.002],
    ],
  ]),
};
const createEvent = (time, properties) => ({
  source: 'user',
  category: 'treatment',
  occurredAt: Date.parse(time),
  createdByName: 'Owner',
  ...properties,
});

describe('createSprayDiary', () => {
  it('lists treatments oldest first, with typed cells and local times', async () => {
    const treatment = {
      product: 'Herbicide',
      authorisationNumber: '0042',
      dose: 250,
      doseUnit: 'ml/ha',
      crop: 'Őszi búza',
      eppoCode: 'TRZAW',
      growthStage: '09',
    };
    const events = [
      createEvent('2026-06-01T04:00Z', {
        treatment: { ...treatment, areaHa: 2.5 },
        markerId: 'marker',
        position: [20.001, 47.001],
        syncStatus: 'pending',
      }),
      createEvent('2026-04-01T10:00Z', { category: 'observation' }),
      createEvent('2026-03-01T11:00Z', { text: 'Only a note' }),
    ];
    const geometry = { type: 'Point', coordinates: [20.0005, 47.0015] };
    const markers = [{ id: 'marker', name: 'Wet corner', geometry, deleted: true }];
    const [firstRow, ...otherRows] = await readSheetRecords(
      createSprayDiary([{ field, events: locateEntries(events, markers) }], METRIC),
    );

    assert.deepEqual(
      [firstRow.time, firstRow.note, firstRow.dose, firstRow.latitude],
      ['2026-03-01T12:00:00', 'Only a note', null, 47.001],
    );
    const listFilledCells = (row) =>
      Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));
    assert.deepEqual(otherRows.map(listFilledCells), [
      {
        ...treatment,
        time: '2026-06-01T06:00:00',
        field: 'Nagy-dűlő',
        marker: 'Wet corner',
        treatedAreaHa: 2.5,
        amountPerHectare: 0.25,
        totalAmount: 0.625,
        amountUnit: 'l',
        latitude: 47.0015,
        longitude: 20.0005,
        useType: 'surfaceUse',
        operator: 'Owner',
        missing: 'blockId, parcelId, weather',
        author: 'Owner',
        syncStatus: 'notSynced',
      },
    ]);
  });

  it('places the treatments of an L-shaped field and of an L-shaped marker inside them', async () => {
    const corners = [
      [0, 0],
      [9, 0],
      [9, 1],
      [1, 1],
      [1, 9],
      [0, 9],
    ];
    const shape = createPolygon([corners.map(([x, y]) => [20 + x / 1000, 47 + y / 1000])]);
    const events = locateEntries(
      [
        createEvent('2026-06-01T04:00Z'),
        createEvent('2026-06-02T04:00Z', { markerId: 'marker', position: [20.003, 47.003] }),
      ],
      [{ id: 'marker', name: 'Headland', geometry: shape }],
    );
    const rows = await readSheetRecords(
      createSprayDiary([{ field: { ...field, boundary: shape }, events }], METRIC),
    );
    assert.deepEqual(
      rows.map((row) => containsPosition(shape, [row.longitude, row.latitude])),
      [true, true],
    );
  });

  it('keeps text that looks like a formula or markup as text', async () => {
    const texts = ['=1+1', '+36 30 123', '-5', '@SUM(A1)', '<f>1</f> & "quoted"', 'first\nsecond'];
    const events = texts.map((text) => createEvent('2026-06-01T04:00Z', { text }));
    const workbook = Buffer.concat([...createSprayDiary([{ field, events }], METRIC)]);

    assert.deepEqual(
      (await readSheetRecords(workbook)).map((row) => row.note),
      texts,
    );
    assert.doesNotMatch(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml']), /<f[ >]/);
  });

  it('escapes the characters that XML cannot hold', () => {
    const events = [createEvent('2026-06-01T04:00Z', { text: 'a\u000Bb _x0041_ 🌽' })];
    const archive = unzipSync(Buffer.concat([...createSprayDiary([{ field, events }], METRIC)]));
    assert.ok(
      strFromU8(archive['xl/worksheets/sheet1.xml']).includes('>a_x000B_b _x005F_x0041_ 🌽<'),
    );
  });
});

describe('createRecordsWorkbook', () => {
  it('has a sheet each for events, markers and weather, in the chosen units', async () => {
    const events = [
      createEvent('2026-05-01T10:00Z', {
        source: 'sensor',
        category: 'import',
        importSummary: { fileName: 'probe.csv', rowsOk: 48, rowsRejected: 0 },
      }),
      createEvent('2026-05-02T10:00Z', {
        source: 'weather',
        weatherSummary: { dayKey: '2026-05-02', minTempC: 10, maxTempC: null, precipMm: 0 },
      }),
    ];
    const markers = [
      {
        name: 'Well',
        kind: 'point',
        geometry: { type: 'Point', coordinates: [20.001, 47.0005] },
        createdAt: 0,
      },
    ];
    const workbook = [...createRecordsWorkbook([{ field, events, markers }], IMPERIAL)];
    const [[event], [marker], [day]] = await Promise.all(
      ['events', 'markers', 'weather'].map((name) => readSheetRecords(workbook, name)),
    );

    assert.deepEqual([event.uploadedFile, event.rowsOk, event.rowsRejected], ['probe.csv', 48, 0]);
    assert.deepEqual(
      [marker.marker, marker.latitude, marker['area (ac)']],
      ['Well', 47.0005, null],
    );
    assert.deepEqual(
      [day['minTempC (°F)'], day['maxTempC (°F)'], day['precipMm (in)']],
      [50, null, 0],
    );
  });
});

describe('computeProductAmounts', () => {
  it('converts every dose unit to litres or kilograms per hectare', () => {
    const amounts = Object.values(DOSE_UNITS)
      .flat()
      .map((doseUnit) => {
        const { perHectare, unit } = computeProductAmounts({ dose: 1, doseUnit });
        return `${doseUnit} = ${Number(perHectare.toPrecision(4))} ${unit}`;
      });
    assert.deepEqual(amounts, [
      'l/ha = 1 l',
      'kg/ha = 1 kg',
      'ml/ha = 0.001 l',
      'g/ha = 0.001 kg',
      't/ha = 1000 kg',
      'fl oz/ac = 0.07308 l',
      'pt/ac = 1.169 l',
      'gal/ac = 9.354 l',
      'oz/ac = 0.07005 kg',
      'lb/ac = 1.121 kg',
    ]);
  });
});
