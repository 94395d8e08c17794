import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalFrame, createPolygon } from '@barazda/core';
import { cross, range } from 'd3-array';
import { encodeShapefile } from '../../core/src/prescriptions/encodeShapefile.js';
import { TEST_CENTER } from '../../test/support/fields.js';
import { zipFiles } from '../../test/support/stickFiles.js';
import { inspectFarm } from './inspectFarm.js';

const frame = createLocalFrame(TEST_CENTER);
const createRing = ([west, south, east, north]) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];
const createFeature = (properties, box, ...holes) => ({
  type: 'Feature',
  properties,
  geometry: createPolygon(
    [createRing(box), ...holes.map((hole) => createRing(hole).reverse())].map((ring) =>
      ring.map(frame.toPosition),
    ),
  ),
});

const formatKmlRing = (ring, index) => {
  const tag = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
  return `<${tag}><LinearRing><coordinates>${ring.join(' ')}</coordinates></LinearRing></${tag}>`;
};
const formatKml = (features, formatProperties) =>
  `<kml><Document>${features
    .map(
      ({ properties, geometry }) =>
        `<Placemark>${formatProperties(Object.entries(properties))}<Polygon>${geometry.coordinates.map(formatKmlRing).join('')}</Polygon></Placemark>`,
    )
    .join('')}</Document></kml>`;
const formatWkt = ({ coordinates }) =>
  `Polygon (${coordinates.map((ring) => `(${ring.map((position) => position.join(' '))})`)})`;
const WRITERS = {
  csv: (features) =>
    Buffer.from(
      [
        ['WKT', ...Object.keys(features[0].properties)],
        ...features.map(({ geometry, properties }) => [
          `"${formatWkt(geometry)}"`,
          ...Object.values(properties),
        ]),
      ].join('\n'),
    ),
  geojson: (features) => Buffer.from(JSON.stringify({ type: 'FeatureCollection', features })),
  zip(features) {
    const { shp, dbf } = encodeShapefile(features);
    return zipFiles({ 'export.shp': shp, 'export.dbf': dbf });
  },
  kml: (features) =>
    Buffer.from(
      formatKml(
        features,
        (entries) =>
          `<ExtendedData>${entries.map(([name, value]) => `<Data name="${name}"><value>${value}</value></Data>`).join('')}</ExtendedData>`,
      ),
    ),
  kmz: (features) =>
    zipFiles({
      'doc.kml': formatKml(
        features,
        (entries) =>
          `<description><![CDATA[<table>${entries.map(([name, value]) => `<tr><td>${name}</td><td>${value}</td></tr>`).join('')}</table>]]></description>`,
      ),
    }),
};
const createFile = (features, format = 'geojson') => ({
  fileName: `export.${format}`,
  bytes: WRITERS[format](features),
});

/** Four 50 m cells: north-west, north-east, south-west, south-east. */
const boundaryFile = createFile([createFeature({ name: 'Field' }, [0, 0, 100, 100])]);

async function inspectField(file, options = { boundaryFile }) {
  const { fields } = await inspectFarm({
    files: [file],
    cellSizeM: 50,
    dayKey: '2026-04-01',
    ...options,
  });
  const roundValue = (value) => (typeof value === 'number' ? Number(value.toFixed(1)) : value);
  const entries = fields[0].layers.map(({ columnHeader, values }) => [
    columnHeader,
    values.map(roundValue),
  ]);
  return { ...fields[0], valuesByHeader: Object.fromEntries(entries) };
}

const RATE_PROPERTIES = { ZONE: 1, UNIT: 't/ha', PRODUCT: 'Lime' };
const SOIL_FEATURES = [
  createFeature(
    { OBJECTID: 7, Shape_Area: 6500, clay: 10, texture: 'Sand' },
    [-20, 0, 70, 100],
    [0, 10, 40, 50],
  ),
  createFeature({ OBJECTID: 3, Shape_Area: 1600, clay: 35, texture: 'Clay' }, [0, 10, 40, 50]),
  createFeature({ OBJECTID: 9, Shape_Area: 9000, clay: 20, texture: 'Loam' }, [70, 0, 900, 100]),
];

test('a WKT polygon that is cut short is refused with its line', async () => {
  const text = WRITERS.csv(SOIL_FEATURES)
    .toString()
    .replace(/\)\)",9,/, '",9,');
  await assert.rejects(inspectField({ fileName: 'soil.csv', bytes: Buffer.from(text) }), {
    reason: 'invalidWkt',
    details: { line: 4 },
  });
});

for (const format of ['geojson', 'kml', 'kmz', 'csv']) {
  test(`a soil map as ${format} gives means and classes by area, and no layer of ids or areas`, async () => {
    assert.deepEqual((await inspectField(createFile(SOIL_FEATURES, format))).valuesByHeader, {
      clay: [10, 16, 26, 16],
      texture: ['Sand', 'Loam', 'Clay', 'Loam'],
    });
  });
}

test('a map of classes alone imports, and outlines a new field', async () => {
  const features = [
    createFeature({ Talajtípus: 'Réti' }, [0, 0, 60, 100]),
    createFeature({ Talajtípus: 'Szikes' }, [60, 0, 100, 100]),
  ];
  const { areaHa, valuesByHeader } = await inspectField(createFile(features), {});
  assert.equal(areaHa.toFixed(1), '1.0');
  assert.deepEqual(valuesByHeader, { Talajtípus: ['Réti', 'Szikes', 'Réti', 'Szikes'] });
});

test('a rate is a prescription in the unit of its unit column, and its zero counts', async () => {
  const features = [
    createFeature({ ...RATE_PROPERTIES, RATE: 0 }, [0, 0, 100, 100], [60, 25, 85, 75]),
    createFeature({ ...RATE_PROPERTIES, ZONE: 2, RATE: 3 }, [60, 25, 85, 75]),
  ];
  const { layers } = await inspectField(createFile(features, 'zip'));
  assert.deepEqual(
    layers.map(({ quantity, unit, values }) => [quantity, unit, values.map(Math.round)]),
    [['targetRate', 'kg/ha', [0, 750, 0, 750]]],
  );
});

test('swaths give tonnes from their own areas, without width, distance or time', async () => {
  // Passes of 5 m at 6 t/ha alternate with passes of 15 m at 10 t/ha: 9 t on 1 ha.
  const features = cross(range(10), range(0, 100, 2), (pass, south) => {
    const [west, widthM, value] = pass % 2 ? [10 * pass - 5, 15, 10] : [10 * pass, 5, 6];
    return createFeature({ 'Yield (t/ha)': value }, [west, south, west + widthM, south + 2]);
  });
  const [harvest] = (await inspectField(createFile(features))).harvests;
  assert.deepEqual(
    [harvest.wetMassTonnes.toFixed(2), harvest.workedAreaHa.toFixed(2), harvest.isEstimate],
    ['9.00', '1.00', false],
  );
});

test('as-applied swaths are an application, and the same squares of a planned rate a prescription', async () => {
  for (const [name, expected] of [
    ['Applied N dose', 'appliedRate'],
    ['N dose', 'targetRate'],
  ]) {
    const features = cross(range(0, 100, 10), range(0, 100, 5), (west, south) =>
      createFeature({ [name]: west < 50 ? 100 : 200, unit: 'l/ha' }, [
        west,
        south,
        west + 10,
        south + 5,
      ]),
    );
    const [{ quantity, unit, values }] = (await inspectField(createFile(features))).layers;
    assert.deepEqual(
      [quantity, unit, values.map(Math.round)],
      [expected, 'l/ha', [100, 200, 100, 200]],
    );
  }
});

test('a projected map without a .prj asks for its system, and is placed by the answer', async () => {
  const features = [
    [736_000, 120],
    [736_100, 180],
  ].map(([west, RATE]) => ({
    properties: { ...RATE_PROPERTIES, RATE, UNIT: 'kg/ha' },
    geometry: createPolygon([createRing([west, 195_000, west + 100, 195_200])]),
  }));
  const { ambiguities, fields } = await inspectFarm({
    files: [createFile(features, 'zip')],
    boundaryFile: createFile([createFeature({}, [-1700, -900, -800, 0])]),
    dayKey: '2026-04-01',
  });
  assert.deepEqual(ambiguities, [{ reason: 'coordinateSystem' }]);
  assert.ok(Math.abs(fields[0].layers[0].mean - 150) < 5);
});

test('parcels with incidental attributes stay boundaries', async () => {
  const propertyLists = [
    [
      { name: 'North', crop: 'Wheat', area: 1 },
      { name: 'South', crop: 'Maize', area: 1.1 },
    ],
    [
      { FIELD_NAME: 'North', yield: 7.1, soil: 'Loam' },
      { FIELD_NAME: 'South', yield: 6, soil: 'Sand' },
    ],
    [
      { hrsz: '012/3', AK: 28.5 },
      { hrsz: '012/4', AK: 31.2 },
    ],
    [
      { id: 1, Shape_Leng: 400 },
      { id: 2, Shape_Leng: 410 },
    ],
  ];
  for (const properties of propertyLists) {
    const features = properties.map((item, index) =>
      createFeature(item, [0, 100 * index, 100, 100 * index + 100]),
    );
    await assert.rejects(inspectFarm({ files: [createFile(features)] }), /only boundaries/);
  }
});

const createStrips = (propertyLists, gapM = 0) =>
  propertyLists.map((properties, index, { length }) =>
    createFeature(properties, [
      (100 * index) / length,
      0,
      (100 * (index + 1)) / length - gapM,
      100,
    ]),
  );

test('classes, zones and lab results are a map under any attribute names', async () => {
  for (const [features, expected] of [
    [createStrips([{ name: 'Sandy loam' }, { name: 'Clay' }]), { name: ['Sandy loam', 'Clay'] }],
    [createStrips([...'AABB'].map((type) => ({ type }))), { type: ['A', 'B'] }],
    [createStrips([{ MZ: 'low' }, { MZ: 'high' }]), { MZ: ['low', 'high'] }],
    [
      createStrips([1, 2].map((N) => ({ name: `Zone ${N}`, N }))),
      { N: [1, 2], name: ['Zone 1', 'Zone 2'] },
    ],
    [
      createStrips(
        [
          { name: 'A', OM: 2 },
          { name: 'B', OM: 3 },
        ],
        5,
      ),
      { OM: [2, 3] },
    ],
    [createStrips([{ pH: 6.2 }]), { pH: [6.2, 6.2] }],
  ]) {
    const { layers } = await inspectField(createFile(features));
    const northernValues = layers.map(({ columnHeader, values }) => [
      columnHeader,
      values.slice(0, 2),
    ]);
    assert.deepEqual(Object.fromEntries(northernValues), expected);
  }
});

test('a seed count is a prescription in seeds, even if its field is named like a boundary', async () => {
  const file = createFile(createStrips([{ seed_rate: 70_000 }, { seed_rate: 80_000 }]));
  const [{ quantity, unit, mean }] = (
    await inspectField({ ...file, fileName: 'HatarDulo.geojson' })
  ).layers;
  assert.deepEqual([quantity, unit, mean.toPrecision(4)], ['targetRate', 'seeds/ha', '7.500e+4']);
});

test('a boundary with a missing coordinate is refused for that', async () => {
  for (const position of [
    ['NA', 'NA'],
    [null, null],
  ]) {
    const feature = createFeature({}, [0, 0, 100, 100]);
    feature.geometry.coordinates[0][2] = position;
    await assert.rejects(
      inspectField(createFile(SOIL_FEATURES), { boundaryFile: createFile([feature]) }),
      {
        reason: 'nonNumericCoordinates',
      },
    );
  }
});

test("a KMZ's document that only links to its layer is not a refused file", async () => {
  const bytes = zipFiles({
    'doc.kml': '<kml><NetworkLink><Link><href>layers/soil.kml</href></Link></NetworkLink></kml>',
    'layers/soil.kml': WRITERS.kml(SOIL_FEATURES),
  });
  const { refusedFiles, fields } = await inspectFarm({
    files: [{ fileName: 'soil.kmz', bytes }],
    boundaryFile,
  });
  assert.deepEqual([refusedFiles, fields[0].layers.length], [[], 2]);
});
