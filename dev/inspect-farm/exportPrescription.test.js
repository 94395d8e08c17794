import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  PRESCRIPTION_FORMATS,
  buildGrid,
  createLocalFrame,
  createPolygon,
  getCell,
  getCellGround,
  getPrescriptionFileName,
} from '@barazda/core';
import { range } from 'd3-array';
import { unzipSync } from 'fflate';
import { ISOXMLManager } from 'isoxml';
import { encodePrescriptions, parsePrescriptionRequest } from './exportPrescription.js';
import { inspectFarm } from './inspectFarm.js';

const { toPosition } = createLocalFrame([20.2, 47.1]);
const createRing = (xs, ys) => xs.map((x, index) => toPosition([x, ys[index]]));
const boundary = createPolygon([
  createRing([0, 310, 290, 140, 15], [0, 20, 240, 190, 260]),
  createRing([90, 160, 110], [60, 75, 130]),
]);
const field = { name: 'Őrhalom <"A" & B>', boundary };
const grid = buildGrid(boundary, 25);
const cells = range(grid.cellCount).map((cellIndex) => getCell(grid, cellIndex));
const zoneIndexes = Uint8Array.from(cells, ({ column }) => Math.min(2, column >> 2));
const boundaryFile = { fileName: 'field.geojson', bytes: Buffer.from(JSON.stringify(boundary)) };

const createItem = (rates, rateUnit, id = 'first') => ({
  field,
  grid,
  prescription: {
    id,
    product: 'Pétisó',
    rates,
    rateUnit,
    zoneMap: { zoneIndexes },
    untreatedMarkers: [],
  },
});

/** Imports an export, and checks that every cell has its zone's item of `expectedRates`. */
async function assertImportedRates(bytes, fileName, expectedRates, expectedUnit) {
  const { fields, ambiguities } = await inspectFarm({
    files: [{ bytes, fileName }],
    boundaryFile,
    cellSizeM: 25,
    dayKey: '2027-03-01',
  });
  const [{ quantity, unit, values }, ...otherLayers] = fields[0].layers;
  assert.deepEqual(
    [quantity, unit, otherLayers, ambiguities],
    ['targetRate', expectedUnit, [], []],
  );
  getCellGround(grid).squareFlags.forEach((isSquare, cellIndex) => {
    const expected = expectedRates[zoneIndexes[cellIndex]];
    // Edge cells have slanted borders, which an ISOBUS grid can only approximate.
    const tolerance = (isSquare ? 1e-4 : 0.01) * Math.max(...expectedRates);
    assert.ok(
      Math.abs((values[cellIndex] ?? NaN) - expected) <= tolerance,
      `${values[cellIndex]} is not ${expected}`,
    );
  });
}

for (const exportFormat of PRESCRIPTION_FORMATS) {
  test(`importing a ${exportFormat} export gives the same rates`, async () => {
    for (const [rates, rateUnit, ...expected] of [
      [[200, 150.5, 0], 'kg/ha', [200, 150.5, 0], 'kg/ha'],
      [[10, 20, 15], 'gal/ac', [93.54, 187.08, 140.31], 'l/ha'],
      [[65_000, 72_500, 80_000], 'seeds/ha', [65_000, 72_500, 80_000], 'seeds/ha'],
    ]) {
      const bytes = await encodePrescriptions([createItem(rates, rateUnit)], exportFormat);
      await assertImportedRates(
        bytes,
        exportFormat === 'geojson' ? 'a.geojson' : 'a.zip',
        ...expected,
      );
    }
  });
}

test("each ZIP has its terminal's directories", async () => {
  const item = createItem([1, 2, 3], 'kg/ha');
  const name = getPrescriptionFileName(field, item.prescription);
  const listPaths = (directory) =>
    ['shp', 'shx', 'dbf', 'prj'].map((extension) => `${directory}${name}.${extension}`);
  for (const [exportFormat, expectedPaths] of Object.entries({
    isoxml3: ['TASKDATA/GRD00001.BIN', 'TASKDATA/TASKDATA.XML'],
    deere: listPaths('Rx/'),
    trimble: ['AgData/Prescriptions/', 'AgGPS/Prescriptions/'].flatMap(listPaths),
    mueller: listPaths('SHP/'),
    shapefile: listPaths(''),
  })) {
    assert.deepEqual(
      Object.keys(unzipSync(await encodePrescriptions([item], exportFormat))),
      expectedPaths,
    );
  }
});

for (const version of [3, 4]) {
  test(`another reader finds the field, DDIs and raw values of ISOXML version ${version}`, async () => {
    const cases = [
      [150, 'kg/ha', '0006', 15_000],
      [2.5, 't/ha', '0006', 250_000],
      [100, 'lb/ac', '0006', 11_209],
      [200, 'l/ha', '0001', 2_000_000],
      [10, 'gal/ac', '0001', 935_396],
      [75_000, 'seeds/ha', '000B', 7500],
      [32_000, 'seeds/ac', '000B', 7907],
    ];
    const items = cases.map(([rate, rateUnit]) => createItem([rate, 0, 0], rateUnit, rateUnit));
    const manager = new ISOXMLManager();
    await manager.parseISOXMLFile(
      await encodePrescriptions(items, `isoxml${version}`),
      'application/zip',
    );
    const { VersionMajor, Partfield, Task } = manager.rootElement.attributes;
    // The package expects ".bin", but terminals write and read upper case.
    assert.deepEqual(
      manager.getWarnings().filter((warning) => !warning.startsWith('Letter case')),
      [],
    );
    assert.equal(VersionMajor, String(version));
    assert.deepEqual(
      Partfield.map(({ attributes }) => attributes.PartfieldDesignator),
      [field.name],
    );
    assert.deepEqual(
      Partfield[0].toGeoJSON().coordinates[0].map((ring) => ring.length),
      [6, 4],
    );
    assert.equal(
      new Set(Task.map(({ attributes }) => attributes.TaskDesignator)).size,
      cases.length,
    );
    assert.deepEqual(
      Task.map(({ attributes: { TreatmentZone, Grid } }) => [
        TreatmentZone[1].attributes.ProcessDataVariable[0].attributes.ProcessDataDDI,
        new Int32Array(Grid[0].binaryData.slice().buffer).find(Boolean),
      ]),
      cases.map((item) => item.slice(2)),
    );
  });
}

test('--prescription gives each range its own rate, also when a range has no ground', async () => {
  const rows = cells.map(
    ({ centroid }, index) => `2026-09-01T10:00:00Z,pH,${zoneIndexes[index] ? 7 : 5},,${centroid}`,
  );
  const bytes = Buffer.from(['timestamp,metric,value,unit,lon,lat', ...rows].join('\n'));
  const request = {
    layer: 'pH',
    thresholds: [4, 6],
    rates: [5000, 3000, 0],
    unit: 'kg/ha',
    exportFormat: 'isoxml4',
  };
  const { exportBytes } = await inspectFarm({
    files: [{ bytes, fileName: 'soil.csv' }],
    boundaryFile,
    cellSizeM: 25,
    prescription: parsePrescriptionRequest(JSON.stringify(request)),
  });
  await assertImportedRates(exportBytes, 'a.zip', [3000, 0, 0], 'kg/ha');
  assert.throws(
    () => parsePrescriptionRequest(JSON.stringify({ ...request, rates: [1] })),
    /rates/,
  );
});
