import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import {
  DomainError,
  computeBounds,
  computeDistanceM,
  fieldDetailsSchema,
  formatBoundariesAsGeoJson,
  formatBoundariesAsKml,
  validateBoundary,
} from '@barazda/core';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { createArchiveReader, packArchive } from '../files/archive.js';
import { parseBoundaryFile } from './parseBoundaryFile.js';

const unpackArchive = (bytes) => createArchiveReader()(bytes);
const readFixture = (name) =>
  readFileSync(new URL(`../../../test/fixtures/boundaries/${name}`, import.meta.url));

const GEOJSON = readFixture('farm.geojson');
const KML = readFixture('farm.kml');
const TASK_DATA = readFixture('TASKDATA.XML');
const SHAPEFILE = readFixture('farm_eov_windows1250.zip');

const parseContent = (content, fileName = 'farm.dat') =>
  parseBoundaryFile({ bytes: Buffer.from(content), fileName });
const parseObject = (value) => parseContent(JSON.stringify(value));

/** `changes` maps an extension to a function from its bytes to new bytes, or to null to omit it. */
function editShapefile(changes, extraEntries = []) {
  const entries = unpackArchive(SHAPEFILE)
    .filter(({ path }) => changes[path.slice(-3)] !== null)
    .map(({ path, bytes }) => ({ path, bytes: changes[path.slice(-3)]?.(bytes) ?? bytes }));
  return packArchive([...entries, ...extraEntries]);
}

/** `coordinates` are a flat list in thousandths of a degree from 20°E 47°N. */
function createRing(...coordinates) {
  const ring = Array.from({ length: coordinates.length / 2 }, (_, index) => [
    20 + coordinates[2 * index] / 1000,
    47 + coordinates[2 * index + 1] / 1000,
  ]);
  return [...ring, ring[0]];
}

describe('the same farm in every format', () => {
  const contents = {
    GeoJSON: GEOJSON,
    'GeoJSON with quoted coordinates': JSON.stringify(JSON.parse(GEOJSON), (key, value) =>
      typeof value === 'number' ? String(value) : value,
    ),
    'GeoJSON with a byte order mark': `\uFEFF${GEOJSON}`,
    'GeoJSON in Windows-1250': iconv.encode(String(GEOJSON), 'windows-1250'),
    'KML with altitudes, line breaks and spaces after commas': KML,
    'KML in Windows-1250': iconv.encode(
      String(KML).replace('UTF-8', 'windows-1250'),
      'windows-1250',
    ),
    'KML with a namespace prefix': String(KML)
      .replace(/<(\/?)(?=\w)/g, '<$1ns2:')
      .replace('xmlns=', 'xmlns:ns2='),
    KMZ: packArchive([{ path: 'doc.kml', bytes: KML }]),
    'an EOV shapefile in undeclared Windows-1250': SHAPEFILE,
    'a shapefile with a .cpg': editShapefile({}, [
      { path: 'tablak.cpg', bytes: Buffer.from('88592\r\n') },
    ]),
    'a shapefile beside its KML copy': editShapefile({}, [{ path: 'tablak.kml', bytes: KML }]),
    'a shapefile in upper case': packArchive(
      unpackArchive(SHAPEFILE).map(({ path, bytes }) => ({
        path: `a/${path.toUpperCase()}`,
        bytes,
      })),
    ),
    'zipped ISOXML': packArchive([{ path: 'TASKDATA/TASKDATA.XML', bytes: TASK_DATA }]),
    'a bare TASKDATA.XML': TASK_DATA,
  };
  for (const [format, content] of Object.entries(contents)) {
    it(format, async () => {
      const { fields } = await parseContent(content);
      assert.deepEqual(
        fields.map(({ name, areaHa, boundary, error }) => [
          name,
          areaHa.toFixed(2),
          boundary.coordinates.length,
          error?.reason,
        ]),
        [
          ['Felső-dűlő', '11.82', 2, undefined],
          ['Kettős tábla (1)', '5.06', 1, undefined],
          ['Kettős tábla (2)', '3.80', 1, undefined],
          ['Kiskert', '0.05', 1, 'areaTooSmall'],
        ],
      );
      assert.ok(computeDistanceM(computeBounds(fields[0].boundary), [20.2, 47.1]) < 0.05);
      assert.equal(fields[0].boundary.coordinates[0][0].length, 2);
    });
  }
});

describe('parcels', () => {
  it('proposes the name and crop attributes', async () => {
    const { attributeNames, nameAttribute, cropAttribute } = await parseContent(SHAPEFILE);
    assert.deepEqual(attributeNames, ['TABLANEV', 'HRSZ', 'NOVENY']);
    assert.deepEqual([nameAttribute, cropAttribute], ['TABLANEV', 'NOVENY']);
    assert.equal((await parseContent(TASK_DATA)).fields[0].attributes.crop, 'Őszi búza');
  });

  it('follows the encoding that a KML file declares', async () => {
    const name = 'Příčný šťavel';
    const text = String(KML).replace('UTF-8', 'windows-1250').replace('Felső-dűlő', name);
    assert.equal((await parseContent(iconv.encode(text, 'windows-1250'))).fields[0].name, name);
  });

  it('counts the features that have no polygon', async () => {
    assert.equal((await parseContent(KML)).skippedCount, 1);
  });

  it('omits a record that the .dbf flags as deleted', async () => {
    const flagFirstRecord = (dbf) => dbf.fill('*', dbf.readUInt16LE(8), dbf.readUInt16LE(8) + 1);
    const { fields } = await parseContent(editShapefile({ dbf: flagFirstRecord }));
    assert.equal(fields[0].name, 'Kettős tábla (1)');
  });

  it('reads a closed line, names it after the file and chooses a cell size that fits', async () => {
    const { fields } = await parseObject({
      type: 'LineString',
      coordinates: createRing(0, 0, 60, 0, 60, 40, 0, 40),
    });
    assert.deepEqual([fields[0].name, fields[0].cellSizeM], ['farm', 50]);
  });

  it('moves a hole to the part that contains it', async () => {
    const coordinates = [
      [createRing(0, 0, 9, 0, 0, 9)],
      [createRing(9, 1, 9, 9, 1, 9), createRing(2, 2, 2, 3, 3, 2)],
    ];
    const { fields } = await parseObject({ type: 'MultiPolygon', coordinates });
    assert.deepEqual(
      fields.map(({ boundary }) => boundary.coordinates.length),
      [2, 1],
    );
  });

  for (const formatBoundaries of [formatBoundariesAsGeoJson, formatBoundariesAsKml]) {
    it(`${formatBoundaries.name} preserves names, areas, crops and cell sizes`, async () => {
      const names = ['Árok & <"Fűzes"> ]]>', '007', 'Ő'.repeat(60)];
      const { fields: parcels } = await parseContent(SHAPEFILE);
      const fields = names.map((name, index) => ({
        ...parcels[index],
        name,
        crop: 'Búza',
        cellSizeM: 10,
      }));
      const summary = await parseContent(formatBoundaries(fields));
      assert.deepEqual(
        summary.fields.map((parcel) => [
          parcel.name,
          parcel.areaHa.toFixed(4),
          parcel.attributes[summary.cropAttribute],
          parcel.cellSizeM,
        ]),
        fields.map(({ name, areaHa }) => [name, areaHa.toFixed(4), 'Búza', 10]),
      );
    });
  }
});

describe('refusals', () => {
  const truncateBytes = (bytes) => bytes.subarray(0, bytes.length - 90);
  const refusals = [
    ['an empty file', '', 'emptyFile'],
    ['a table', 'timestamp,value\n2024-05-01,1', 'unsupportedBoundaryFormat'],
    ['a bare .shp', 'x', 'boundaryShapefileNotZipped', 'farm.shp'],
    ['truncated GeoJSON', truncateBytes(GEOJSON), 'invalidGeoJsonFile'],
    ['truncated KML', truncateBytes(KML), 'invalidKmlFile'],
    ['a truncated .shp', editShapefile({ shp: truncateBytes }), 'invalidShapefile'],
    ['a truncated .dbf', editShapefile({ dbf: truncateBytes }), 'invalidShapefile'],
    [
      'projected coordinates without a .prj',
      editShapefile({ prj: null }),
      'missingCoordinateSystem',
    ],
    [
      'an unknown crs',
      String(GEOJSON).replace('{', '{"crs":{"properties":{"name":"Local"}},'),
      'unknownCoordinateSystem',
    ],
    ['points only', '{"type":"Point","coordinates":[20,47]}', 'noParcels'],
    [
      '5,001 parcels',
      JSON.stringify({
        type: 'MultiPolygon',
        coordinates: Array(5001).fill([createRing(0, 0, 9, 0, 0, 9)]),
      }),
      'tooManyParcels',
    ],
  ];
  for (const [description, content, reason, fileName] of refusals) {
    it(`${description}: ${reason}`, () =>
      assert.rejects(parseContent(content, fileName), { reason }));
  }

  it('a KML coordinate that is not a number, instead of dropping the vertex', () =>
    assert.rejects(parseContent(String(KML).replace('20.205,47.103', '20,205,47,103')), {
      reason: 'invalidKmlFile',
    }));
});

describe('fuzzing', () => {
  /** Any input gives a DomainError, or parcels that either have an error or can be saved. */
  async function assertSafeResult(content) {
    const { fields } = await parseContent(content).catch((error) => {
      assert.ok(error instanceof DomainError, error);
      return { fields: [] };
    });
    for (const parcel of fields) {
      assert.ok([parcel.areaHa, ...parcel.boundary.coordinates.flat(2)].every(Number.isFinite));
      if (parcel.error) continue;
      assert.equal(validateBoundary(parcel.boundary, parcel.cellSizeM).error, null);
      assert.ok(fieldDetailsSchema.isValidSync(parcel));
    }
  }

  const createContents = {
    GeoJSON: (mutate) => mutate(GEOJSON),
    KML: (mutate) => mutate(KML),
    ISOXML: (mutate) => mutate(TASK_DATA),
    '.shp': (mutate) => editShapefile({ shp: mutate }),
    '.dbf': (mutate) => editShapefile({ dbf: mutate }),
    '.prj': (mutate) => editShapefile({ prj: mutate }),
  };
  const byteEdits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  for (const [format, createContent] of Object.entries(createContents)) {
    it(`corrupted ${format}`, () => {
      const property = fc.asyncProperty(byteEdits, (edits) =>
        assertSafeResult(
          createContent((original) => {
            const bytes = Buffer.from(original);
            edits.forEach(([offset, value]) => bytes.writeUInt8(value, offset % bytes.length));
            return bytes;
          }),
        ),
      );
      return fc.assert(property, { seed: 7, numRuns: 120 });
    });
  }

  it('arbitrary JSON in each GeoJSON member', () => {
    const orAnyJson = (arbitrary) =>
      fc.oneof({ arbitrary, weight: 8 }, fc.jsonValue({ maxDepth: 3 }));
    const createList = (item, minLength = 0) =>
      orAnyJson(fc.array(item, { minLength, maxLength: 4 }));
    const position = orAnyJson(
      fc.tuple(fc.nat(9), fc.nat(9)).map((point) => createRing(...point)[0]),
    );
    const rings = createList(createList(position, 3));
    const geometry = fc.oneof(
      fc.record({ type: fc.constantFrom('Polygon', 'MultiLineString'), coordinates: rings }),
      fc.record({ type: fc.constant('MultiPolygon'), coordinates: createList(rings) }),
    );
    const feature = fc.record({
      geometry: orAnyJson(geometry),
      properties: orAnyJson(fc.record({ name: fc.jsonValue() })),
    });
    const property = fc.asyncProperty(createList(orAnyJson(feature)), (features) =>
      assertSafeResult(JSON.stringify({ type: 'FeatureCollection', features })),
    );
    return fc.assert(property, { seed: 7, numRuns: 500 });
  });
});
