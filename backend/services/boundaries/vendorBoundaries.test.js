import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeBounds, computeDistanceM } from '@barazda/core';
import initSqlJs from 'sql.js';
import wkx from 'wkx';
import { resolveSystem } from '../geodata/index.js';
import { parseBoundaryFile } from './parseBoundaryFile.js';

const parseContent = (content, options) =>
  parseBoundaryFile({ bytes: Buffer.from(content), fileName: 'farm', ...options });

const createSquare = (x, y, size) => [
  [x, y],
  [x + size, y],
  [x + size, y + size],
  [x, y + size],
  [x, y],
];
const createGeometry = (...args) => ({ type: 'Polygon', coordinates: [createSquare(...args)] });
/** Four hectares from 21° E, 47° N in UTM zone 34. */
const UTM_GEOMETRY = createGeometry(500_000, 5_205_164.11, 200);

function assertUtmParcel({ boundary, areaHa }) {
  assert.ok(computeDistanceM(computeBounds(boundary), [21, 47]) < 0.5);
  assert.equal(areaHa.toFixed(2), '4.00');
}

test('an ISOXML hole belongs to the ring around it, whichever polygon holds it', async () => {
  const formatRing = (type, ring) =>
    `<LSG A="${type}">${ring.map(([east, north]) => `<PNT A="2" C="${north}" D="${east}"/>`).join('')}</LSG>`;
  const { fields } = await parseContent(`<ISO11783_TaskData><PFD A="PFD7" C="Pond">
    <PLN A="1">${formatRing(2, createSquare(20.011, 47.001, 0.001))}</PLN>
    <PLN A="1">${formatRing(1, createSquare(20, 47, 0.003))}${formatRing(1, createSquare(20.01, 47, 0.003))}</PLN>
    </PFD></ISO11783_TaskData>`);
  assert.deepEqual(
    fields.map(({ name, attributes }) => [name, attributes.id]),
    [
      ['Pond (1)', 'PFD7'],
      ['Pond (2)', 'PFD7'],
    ],
  );
  assert.equal((fields[1].areaHa / fields[0].areaHa).toFixed(4), (8 / 9).toFixed(4));
});

test('a file without a usable system offers candidates, and takes the answer', async () => {
  for (const crs of [
    undefined,
    { properties: { name: 'Farm grid' } },
    { properties: { name: 'EPSG:4326' } },
  ]) {
    const content = JSON.stringify({ ...UTM_GEOMETRY, crs });
    const { details } = await parseContent(content, { referencePosition: [20.5, 47.2] }).catch(
      (error) => error,
    );
    assert.deepEqual(
      details.candidates.map(({ value }) => value),
      ['EPSG:32634'],
    );
    assertUtmParcel((await parseContent(content, { coordinateSystem: 'EPSG:32634' })).fields[0]);
  }
});

test('an empty farm is offered the grids whose country the parcels fall in', async () => {
  const { details } = await parseContent(
    JSON.stringify(createGeometry(620_000, 6_790_000, 300)),
  ).catch((error) => error);
  assert.equal(details.candidates[0].result, 'Lambert-93');
});

test('an unnamed datum needs no shift on GRS 80 only', async () => {
  const formatWkt = (spheroid) =>
    `GEOGCS["Custom",DATUM["D_unknown",SPHEROID[${spheroid}]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]`;
  const { regions } = await resolveSystem(formatWkt('"GRS80",6378137,298.257222101'));
  assert.deepEqual(regions[0].convertPoint([21, 47]), [21, 47]);
  await assert.rejects(resolveSystem(formatWkt('"GRS67",6378160,298.247167427')), {
    reason: 'unknownDatum',
  });
});

test('the polygon layers of a GeoPackage are read in their own system', async () => {
  const database = new (await initSqlJs()).Database();
  database.run(`
    CREATE TABLE gpkg_spatial_ref_sys (srs_id, organization, organization_coordsys_id, definition);
    CREATE TABLE gpkg_geometry_columns (table_name, column_name, geometry_type_name, srs_id);
    CREATE TABLE "our fields" (shape, name);
    CREATE VIEW copy AS SELECT * FROM "our fields";
    INSERT INTO gpkg_spatial_ref_sys VALUES (1, 'epsg', 32634, '');
    INSERT INTO gpkg_geometry_columns VALUES ('our fields', 'shape', 'POLYGON', 1), ('copy', 'shape', 'POLYGON', 1)`);
  const headerWithEnvelope = Buffer.concat([Buffer.from('GP\0\u0003'), Buffer.alloc(36)]);
  const blob = Buffer.concat([headerWithEnvelope, wkx.Geometry.parseGeoJSON(UTM_GEOMETRY).toWkb()]);
  database.run('INSERT INTO "our fields" VALUES (?, ?), (NULL, NULL)', [blob, 'Kőhalom']);
  const bytes = database.export();
  const { fields, skippedCount } = await parseContent(bytes);
  assert.deepEqual([fields.map(({ name }) => name), skippedCount], [['Kőhalom'], 1]);
  assertUtmParcel(fields[0]);
  await assert.rejects(parseContent(bytes.subarray(0, 500)), { reason: 'invalidGeoPackage' });
});

for (const [texts, expected] of [
  [['0.84', '3,38', '7.6'], 'place'],
  [['8446', '33780', '76000'], 'place'],
  [['1 ha', '3,4 ha', '19 acres'], 'place'],
  [['1.1', '1.2', '2.1'], 'field'],
]) {
  test(`beside a "field" of ${texts.join(' | ')}, the name is "${expected}"`, async () => {
    const features = texts.map((field, index) => ({
      geometry: createGeometry(20 + index / 100, 47, (index + 1) / 1000),
      properties: { field, place: ['Hill', 'Mill', 'Well'][index] },
    }));
    assert.equal((await parseContent(JSON.stringify({ features }))).nameAttribute, expected);
  });
}

for (const [description, reason, content] of [
  [
    'a KML of 60,000 parcels',
    'tooManyParcels',
    `<kml>${'<Placemark><Polygon/></Placemark>'.repeat(60_000)}</kml>`,
  ],
  ['a KML of a million elements', 'fileTooComplex', `<kml>${'<a/>'.repeat(1e6)}</kml>`],
  ['deeply nested KML', 'fileTooComplex', `<kml>${'<Folder>'.repeat(1e5)}`],
  ['deeply nested GeoJSON', 'fileTooComplex', '{"geometries":['.repeat(1e5) + ']}'.repeat(1e5)],
]) {
  test(`refuses ${description} with ${reason}`, () =>
    assert.rejects(parseContent(content), { reason }));
}
