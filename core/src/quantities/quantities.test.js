import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inferOperationType } from '../datasets/createDataset.js';
import { PALETTES } from '../layers/colorScale.js';
import { QUANTITIES, markPrimaryColumns, matchQuantities } from './index.js';

const createColumns = (...headers) =>
  matchQuantities(
    headers.map((header) => ({ name: header.split('|')[0], unit: header.split('|')[1] })),
  );

test('every quantity has both names and a palette', () => {
  for (const { id, names, palette } of QUANTITIES)
    assert.ok(names.en && names.hu && palette in PALETTES, id);
});

test('a rate in kg/ha is a sowing if its header names seed', () => {
  const names = ['Seed rate', 'Saatmenge', 'Vetési norma', 'Streumenge'];
  assert.deepEqual(
    names.map((name) => inferOperationType(createColumns(`${name}|kg/ha`))),
    ['sowing', 'sowing', 'sowing', 'application'],
  );
});

test('headers are recognised in English, Hungarian, German and vendors’ abbreviations', () => {
  const headersByQuantity = {
    yield: [
      'VRYIELDVOL|bu/ac',
      'Yld Mass(Dry)|t/ha',
      'Termésátlag|t/ha',
      'Ertrag pro Flaeche|dt/ha',
      'WetMass|lb/ac',
    ],
    massFlow: ['Ertrag pro Zeit|t/h', 'Crop Flw(M)|lb/s'],
    mass: ['Wet mass|kg'],
    grainMoisture: ['Yield moisture|%', 'Kornfeuchte|%', 'Kornfeuchtigkeit|%', 'Szemnedvesség|%'],
    appliedRate: [
      'AppliedRate|gal/ac',
      'Rt Apd Ms|kg/ha',
      'Application rate|l/ha',
      'Istmenge|l/ha',
      'Aufwandmenge|l/ha',
      'Saatstärke|seeds/m²',
      'Lémennyiség|l/ha',
      'Vetési norma|kg/ha',
      'Istwert Ausbringmenge|kg/ha',
      'Kijuttatott mennyiség|l/ha',
    ],
    targetRate: [
      'Target application rate|l/ha',
      'Prescribed seed rate|kg/ha',
      'Tervezett lémennyiség|l/ha',
      'Tgt_Rate|kg/ha',
      'Target seeding rate|seeds/ha',
      'Sollwert Ausbringmenge|kg/ha',
    ],
    width: [
      'Boom width|m',
      'Schneidwerksbreite|cm',
      'Vágásszélesség|m',
      'Vágóasztal szélessége|m',
      'SWATHWIDTH|ft',
      'Swth Wdth|m',
      'Aktuelle Arbeitsbreite|m',
      'Munkaszélesség|m',
    ],
    soilMoisture: ['soil_moisture|%', 'VWC_10cm|m3/m3', 'Talajnedvesség|%', 'Bodenfeuchte|%'],
    ph: ['pH|', 'pH (KCl)|-'],
    phosphate: ['P₂O₅|mg/kg'],
    rainfall: ['Rain_Tot|mm', 'precipMm|mm', 'CSAPADÉK|mm', 'Eső|', 'r|mm', 'Niederschlag|in'],
    windSpeed: ['Wind speed|km/h'],
    elevation: ['Elevation|ft', 'GPS altitude|m', 'Tengerszint feletti magasság|m', 'Höhe|m'],
    null: [
      'Grain depth|mm',
      'Drainage|mm',
      'Rain|mm/h',
      'Rain rate|mm',
      'Accumulated rain|mm',
      'Rain 24h|mm',
      'Halmozott csapadék|mm',
      'Vágási magasság|cm',
      'Sun elevation|°',
      'Moisture|%',
      'Distance|mm',
      'Flow|l/h',
      'K|',
      'Yield goal|t/ha',
    ],
  };
  for (const [expected, headers] of Object.entries(headersByQuantity)) {
    for (const header of headers)
      assert.equal(String(createColumns(header)[0].quantityId), expected, header);
  }
});

test('a DDI outranks the header, and a yield records its moisture basis', () => {
  const columns = [
    ...matchQuantities([84, 181, 90].map((ddi) => ({ name: 'Gesamtertrag', unit: 't/ha', ddi }))),
    ...createColumns('Yld Vol(Wet)|bu/ac', 'Yield|bu/ac', 'Száraz hozam|t/ha'),
  ];
  assert.deepEqual(
    columns.map((column) => column.moistureBasis),
    ['wet', 'standard', undefined, 'wet', 'standard', 'standard'],
  );
});

test('one column stands for a quantity, but never one depth or extreme of several', () => {
  const listPrimaryNames = (...headers) =>
    markPrimaryColumns(createColumns(...headers)).flatMap(({ name, isPrimary }) =>
      isPrimary ? name : [],
    );
  assert.deepEqual(listPrimaryNames('Wet yield|t/ha', 'Dry yield|t/ha', 'Moisture|%'), [
    'Dry yield',
    'Moisture',
  ]);
  assert.deepEqual(listPrimaryNames('Soil moisture 10 cm|%', 'AirT_Max|°C', 'Rain_mm|mm'), [
    'Rain_mm',
  ]);
  assert.deepEqual(listPrimaryNames('Yield|', 'VRYIELDVOL|bu/ac'), []);
});
