import assert from 'node:assert/strict';
import { test } from 'node:test';
import initSqlJs from 'sql.js';
import wkx from 'wkx';
import { getValuesByMetric, parseContent } from '../../../../test/fixtures/data/index.js';

const formatSquare = (west) =>
  `POLYGON((${west} 47,${west + 0.002} 47,${west + 0.002} 47.002,${west} 47.002,${west} 47))`;
const LAYERS = {
  fields: ['POLYGON', 'name', [[formatSquare(20), 'North']]],
  soil: [
    'POLYGON',
    'clay',
    [
      [formatSquare(20), 12],
      [formatSquare(20.002), 35],
    ],
  ],
  samples: [
    'POINT',
    'pH',
    [
      ['POINT(20.001 47.001)', 5.5],
      ['POINT(20.003 47.001)', 7],
    ],
  ],
};

async function parseLayers(names) {
  const database = new (await initSqlJs()).Database();
  database.run(`
    CREATE TABLE gpkg_spatial_ref_sys (srs_id, organization, organization_coordsys_id, definition);
    CREATE TABLE gpkg_geometry_columns (table_name, column_name, geometry_type_name, srs_id);
    INSERT INTO gpkg_spatial_ref_sys VALUES (1, 'EPSG', 4326, '')`);
  for (const name of names) {
    const [geometryType, columnName, rows] = LAYERS[name];
    database.run(`CREATE TABLE ${name} (fid INTEGER PRIMARY KEY, geom, ${columnName})`);
    database.run("INSERT INTO gpkg_geometry_columns VALUES (?, 'geom', ?, 1)", [
      name,
      geometryType,
    ]);
    for (const [wkt, value] of rows) {
      const blob = Buffer.concat([
        Buffer.from('GP\0\u0001\0\0\0\0'),
        wkx.Geometry.parse(wkt).toWkb(),
      ]);
      database.run(`INSERT INTO ${name} VALUES (NULL, ?, ?)`, [blob, value]);
    }
  }
  return parseContent(Buffer.from(database.export()), { mapping: { fixedDayKey: '2026-04-01' } });
}

test('a GeoPackage gives the values of its polygons or points, and none of its parcels', async () => {
  const [soil, samples] = await Promise.all([
    parseLayers(['fields', 'soil']),
    parseLayers(['samples']),
  ]);
  assert.deepEqual(
    [soil, samples].map((result) => [result.datasets[0].geometryType, getValuesByMetric(result)]),
    [
      ['polygons', { clay: [12, 35] }],
      ['points', { pH: [5.5, 7] }],
    ],
  );
  await assert.rejects(parseLayers(['fields']), { reason: 'noPointLayer' });
});
