import { computeAreaHa } from '@barazda/core';
import { convertToPosition, createFarmPolygon, SAND_RIDGE_POINT } from './landscape.js';

export const TIME_ZONE = 'Europe/Budapest';

const createPoint = (point) => ({ type: 'Point', coordinates: convertToPosition(point) });

/**
 * A field's crop is ROTATION[(harvestYear + rotationOffset) % 5]. Its last `logCount` harvests have
 * a combine's log, and the others only a weighing.
 */
export function defineField(name, rotationOffset, rings, options) {
  const boundary = createFarmPolygon(...[rings].flat());
  const areaHa = computeAreaHa(boundary);
  return { name, rotationOffset, boundary, areaHa, cellSizeM: 25, logCount: 1, ...options };
}

/** It has every kind of data, and the dev panel's initial position is in it. */
export const MAIN_FIELD = defineField(
  'Nagy-dűlő',
  0,
  '110,25 700,25 790,130 795,620 720,715 610,785 330,785 285,680 190,610 35,575 30,150',
  { logCount: 4 },
);

/** Its sampling plan waits for the lab table in dev/samples/. */
export const SAMPLED_FIELD = defineField(
  'Kút-lapos',
  4,
  '30,-35 790,-35 790,-330 600,-420 380,-450 210,-540 30,-560',
);

/** A contractor harvests it, whose stick is in dev/samples/. */
export const CONTRACTED_FIELD = defineField(
  'Szikes-sarok',
  4,
  '850,-35 1240,-35 1150,-170 990,-270 850,-300',
  { cellSizeM: 10, logCount: 0 },
);

export const DEMO_FIELDS = [
  MAIN_FIELD,
  SAMPLED_FIELD,
  CONTRACTED_FIELD,
  defineField(
    'Tanya mögötti',
    1,
    [
      '850,30 1390,30 1440,190 1380,410 1170,470 850,440',
      '1030,190 1130,180 1150,260 1095,300 1025,275',
    ],
    { cellSizeM: 10, logCount: 3 },
  ),
  defineField('Akácos alja', 2, '850,480 1170,510 1400,450 1480,620 1330,785 850,785'),
  defineField('Csárda-dűlő', 3, '30,850 430,850 450,1120 380,1290 160,1330 30,1210'),
  defineField('Homokhát', 0, '470,850 790,850 790,1330 600,1360 425,1300 490,1120'),
  defineField('Nádas-part', 1, '850,850 1310,850 1330,1010 1230,1180 1010,1240 850,1200'),
  defineField('Juhász-rét', 3, '30,-600 220,-580 390,-490 440,-485 440,-790 30,-790'),
  defineField('Malom-tag', 2, '480,-478 610,-460 790,-375 790,-790 480,-790'),
  defineField('Határ-tábla', 0, '850,-340 1005,-308 1170,-205 1210,-470 1150,-720 850,-790'),
  defineField(
    'Kun-halom',
    4,
    '1290,-35 1590,-35 1610,-420 1480,-660 1195,-712 1252,-470 1210,-160',
  ),
];

export const MAIN_FIELD_MARKERS = [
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
];

/** Each is written on its `day` of every year, so it must suit any crop. */
export const MAIN_FIELD_NOTES = [
  { day: '01-21', markerName: 'Wet hollow', text: 'Meltwater has frozen over in the hollow.' },
  {
    day: '03-16',
    markerName: 'Wet hollow',
    text: 'Water has stood here for ten days.',
    author: 'member',
  },
  { day: '06-09', markerName: 'Sand ridge', text: 'Short plants that wilt by noon.' },
  {
    day: '08-19',
    point: [480, 750],
    text: 'Wild boar tracks along the north edge.',
    author: 'member',
  },
  { day: '10-20', point: [430, 250], text: 'Deep ruts from the grain cart.', author: 'member' },
  {
    day: '12-04',
    markerName: 'Drain inlet',
    text: 'The inlet is half full of silt.',
    author: 'member',
  },
];
