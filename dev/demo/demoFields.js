import { formatReadingsCsv } from './formatReadingsCsv.js';
import { convertToPosition, createFarmPolygon, SAND_RIDGE_POINT } from './landscape.js';
import { formatDemoHarvest, simulateRainGauge, simulateSoilScans } from './simulateReadings.js';

const createPoint = (point) => ({ type: 'Point', coordinates: convertToPosition(point) });

const defineUpload = (kind, fileName, simulate) => (options) => ({
  kind,
  fileName,
  formatCsv: (field) => formatReadingsCsv(simulate(field, options)),
});
const defineHarvest = (options) => ({
  kind: 'machine',
  fileName: 'combine-yield.csv',
  formatCsv: (field) => formatDemoHarvest(field, options),
});
const defineSoilScans = defineUpload('sensor', 'soil-scans.csv', simulateSoilScans);
const defineRainGauge = defineUpload('sensor', 'rain-gauge.csv', simulateRainGauge);

/** The products and their authorisation numbers are fictitious. */
const HERBICIDE = {
  product: 'Demo herbicide 480 SC',
  authorisationNumber: 'DEMO-1042',
  dose: 0.3,
  doseUnit: 'l/ha',
};
const INSECTICIDE = {
  product: 'Demo insecticide 50 CS',
  authorisationNumber: 'DEMO-2218',
  dose: 0.15,
  doseUnit: 'l/ha',
};

export const DEMO_FIELDS = [
  {
    name: 'Nagy-dűlő',
    crop: 'Kukorica',
    cellSizeM: 25,
    boundary: createFarmPolygon(
      '110,25 700,25 790,130 795,620 720,715 610,785 330,785 285,680 190,610 35,575 30,150',
    ),
    isShared: true,
    uploads: [
      defineHarvest({
        daysAgo: 11,
        meanYieldTPerHa: 9.4,
        meanMoisturePct: 17,
        varieties: ['Demo 350', 'Demo 410'],
        combines: [
          { name: 'Combine 1', gain: 1.05, delayS: 12 },
          { name: 'Combine 2', gain: 0.96, delayS: 9 },
        ],
      }),
      defineSoilScans({ scanDaysAgo: [29, 22, 15, 8, 4, 1] }),
      defineRainGauge({ dayCount: 30 }),
    ],
    markers: [
      {
        name: 'Wet hollow',
        note: 'Water stands here after heavy rain. Drive around it in spring.',
        geometry: createFarmPolygon('315,325 370,290 445,305 460,360 410,400 335,385'),
      },
      {
        name: 'Drain inlet',
        note: 'Concrete ring, easy to miss in a tall crop.',
        geometry: createPoint([520, 275]),
        author: 'member',
      },
      { name: 'Sand ridge', geometry: createPoint(SAND_RIDGE_POINT) },
      { name: 'Field entrance', geometry: createPoint([150, 45]) },
    ],
    entries: [
      {
        daysAgo: 24,
        category: 'observation',
        text: 'Wild boar damage along the north edge, about 20 rows deep.',
        point: [480, 750],
        author: 'member',
      },
      {
        daysAgo: 17,
        category: 'observation',
        text: 'Short plants and small cobs on the sand. Try a lower seed rate here next year.',
        markerName: 'Sand ridge',
      },
      {
        daysAgo: 11,
        category: 'harvest',
        text: 'Harvest finished in two days. All of the grain went to the dryer.',
      },
      {
        daysAgo: 6,
        category: 'other',
        text: 'Cleared stalks and silt from the inlet.',
        markerName: 'Drain inlet',
        author: 'member',
      },
      {
        daysAgo: 3,
        category: 'treatment',
        text: 'Spot spray on the stubble against Johnson grass.',
        markerName: 'Wet hollow',
        treatment: { ...HERBICIDE, growthStage: '99' },
      },
      {
        daysAgo: 1,
        category: 'observation',
        text: 'Deep ruts from the grain cart. Needs subsoiling.',
        point: [430, 250],
        author: 'member',
      },
    ],
  },
  {
    name: 'Tanya mögötti',
    crop: 'Napraforgó',
    cellSizeM: 10,
    boundary: createFarmPolygon(
      '850,30 1390,30 1440,190 1380,410 1170,470 850,440',
      '1030,190 1130,180 1150,260 1095,300 1025,275',
    ),
    isShared: true,
    uploads: [
      defineHarvest({
        daysAgo: 27,
        meanYieldTPerHa: 3.1,
        meanMoisturePct: 8.5,
        varieties: ['Demo HO'],
      }),
    ],
    markers: [
      { name: 'Old well', note: 'Covered with planks.', geometry: createPoint([1175, 235]) },
    ],
    entries: [
      {
        daysAgo: 27,
        category: 'harvest',
        text: 'Dry enough to store without drying.',
        harvest: { massTonnes: 71.4, moisturePct: 8.6 },
      },
      { daysAgo: 20, category: 'other', text: 'Stalks chopped and disced in.', author: 'member' },
    ],
  },
  {
    name: 'Kút-lapos',
    crop: 'Őszi búza',
    cellSizeM: 25,
    boundary: createFarmPolygon('30,-35 790,-35 790,-330 600,-420 380,-450 210,-540 30,-560'),
    uploads: [defineSoilScans({ scanDaysAgo: [16, 9, 2] })],
    entries: [
      { daysAgo: 9, category: 'observation', text: 'Even emergence, 410 plants per square metre.' },
      {
        daysAgo: 5,
        category: 'treatment',
        text: 'Weed control, 200 l/ha of water.',
        treatment: { ...HERBICIDE, growthStage: '13' },
      },
    ],
  },
  {
    name: 'Akácos alja',
    crop: 'Őszi káposztarepce',
    cellSizeM: 25,
    boundary: createFarmPolygon('850,480 1170,510 1400,450 1480,620 1330,785 850,785'),
    entries: [
      {
        daysAgo: 4,
        category: 'observation',
        text: 'Flea beetles above the threshold in the yellow traps.',
        point: [1010, 700],
      },
      { daysAgo: 2, category: 'treatment', treatment: { ...INSECTICIDE, growthStage: '16' } },
    ],
  },
  {
    name: 'Szikes-sarok',
    crop: 'Lucerna',
    cellSizeM: 10,
    boundary: createFarmPolygon('850,-35 1240,-35 1150,-170 990,-270 850,-300'),
  },
];

/** Tomorrow's job for the member, on every shared field. */
export const DEMO_PLAN = {
  daysAgo: -1,
  category: 'treatment',
  treatment: { ...HERBICIDE, jobType: 'spraying', waterLPerHa: 200, preHarvestDays: 35 },
};
