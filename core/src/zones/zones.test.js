import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sum } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import fc from 'fast-check';
import { createRectangleGrid, mapCells } from '../../../test/support/rectangleGrid.js';
import {
  ZONE_METHODS,
  buildGrid,
  computeZoneAreasHa,
  createCategoricalScale,
  createLayer,
  createLayerContext,
  createZones,
  findCellRegions,
  getGridPosition,
  getQuantity,
  getZoneMapSelection,
  loadLayer,
  measureZones,
  paintZoneCells,
  parseZoneMap,
  serializeZoneMap,
} from '../index.js';

/** 50 ha in 40 columns and 20 rows. */
const grid = createRectangleGrid(40, 20, 25);
const LOCALIZATION = { translate: String, formatValue: (value) => String(value) };

const createTestLayer = (getValue, quantityId) =>
  createLayer({ values: mapCells(grid, getValue), quantity: getQuantity(quantityId) });
const computeZones = (layers, settings) =>
  createZones(
    grid,
    layers,
    { method: 'naturalBreaks', zoneCount: 3, minAreaHa: 0.5, ...settings },
    LOCALIZATION,
  );
const listAreasHa = (zoneMap, zoneGrid = grid) =>
  computeZoneAreasHa(zoneGrid, zoneMap).map((areaHa) => Number(areaHa.toFixed(2)));
const createNoise = (deviation) => randomNormal.source(randomLcg(1))(0, deviation);

test('three distinct rates give three zones, also with mixed cells between them', async () => {
  const getRate = ({ column }) => [100, 150][Math.floor(column / 4)] ?? 200;
  const getMixedRate = (cell) =>
    cell.column === 8 && cell.row < 3 ? 190 + cell.row : getRate(cell);
  for (const method of ['naturalBreaks', 'equalArea']) {
    for (const zoneCount of [3, 5]) {
      assert.deepEqual(
        listAreasHa(await computeZones([createTestLayer(getRate)], { method, zoneCount })),
        [5, 5, 40],
      );
    }
    const areasHa = listAreasHa(await computeZones([createTestLayer(getMixedRate)], { method }));
    assert.deepEqual(areasHa.map(Math.round), [5, 5, 40]);
  }
});

test('equal area divides a skewed layer evenly', async () => {
  const layer = createTestLayer(({ column }) => column ** 3);
  assert.deepEqual(
    listAreasHa(await computeZones([layer], { method: 'equalArea', zoneCount: 4 })),
    [12.5, 12.5, 12.5, 12.5],
  );
});

test('a value equal to a threshold is not below it, and an empty range is no zone', async () => {
  const layer = createTestLayer(({ column }) => 4.7 + column / 10, 'ph');
  const zoneMap = await computeZones([layer], {
    method: 'thresholds',
    thresholds: [6.3, 5.5, 5.5, 3, undefined],
  });
  assert.deepEqual(listAreasHa(zoneMap), [10, 10, 30]);
  assert.deepEqual(
    zoneMap.zones.map(({ description }) => description),
    ['3 – 5.5', '5.5 – 6.3', '≥ 6.3'],
  );
  assert.deepEqual(
    measureZones(grid, zoneMap, [layer]).map(({ means }) => means[0].toFixed(2)),
    ['5.05', '5.85', '7.45'],
  );
  assert.equal(zoneMap.isHigherStronger, false);
});

test('a categorical layer gives its classes', async () => {
  const layer = createLayer({
    values: mapCells(grid, ({ column }) => Number(column < 10)),
    scaleType: 'categorical',
    scale: createCategoricalScale(['Altigo', 'Cellule']),
  });
  const zoneMap = await computeZones([layer]);
  assert.deepEqual(
    zoneMap.zones.map(({ description }) => description),
    ['Altigo', 'Cellule'],
  );
  assert.deepEqual(listAreasHa(zoneMap), [37.5, 12.5]);
});

test('clusters recover three soils from noisy layers, ordered by yield and repeatably', async () => {
  const getSoil = ({ row, column }) => (column < 10 ? 0 : 1 + Number(row < 10));
  const getNoise = createNoise(0.2);
  const layers = [
    createTestLayer((cell) => 40 * ([1, 0, 1][getSoil(cell)] + getNoise()), 'conductivity'),
    createTestLayer((cell) => [5, 6, 6.3][getSoil(cell)] + getNoise(), 'yield'),
  ];
  const { zoneIndexes, zones, isHigherStronger } = await computeZones(layers);
  const matchCount = sum(
    mapCells(grid, getSoil),
    (soil, cellIndex) => soil === zoneIndexes[cellIndex],
  );
  assert.ok(matchCount >= 0.99 * grid.cellCount, `${matchCount} cells match`);
  assert.deepEqual([zones.map(({ level }) => level), isHigherStronger], [[-1, 0, 1], true]);
  assert.deepEqual((await computeZones(layers)).zoneIndexes, zoneIndexes);
});

test('a narrow gap joins its neighbours, and ground far from any value is a zone of its own', async () => {
  const layer = createTestLayer(({ column }) =>
    column === 3 || column >= 20 ? NaN : Number(column >= 10),
  );
  const zoneMap = await computeZones([layer]);
  assert.deepEqual(listAreasHa(zoneMap), [12.5, 15, 22.5]);
  assert.equal(zoneMap.zones[2].description, 'common.noData');
  assert.equal(await computeZones([createTestLayer(() => NaN)]), null);
});

test('a patch of the minimum size is kept, and a smaller one is reported as merged', async () => {
  const layer = createTestLayer(({ row, column }) =>
    Number(row < 4 || row > 7 || column < 4 || column > 7),
  );
  assert.deepEqual(listAreasHa(await computeZones([layer], { minAreaHa: 1 })), [1, 49]);
  const zoneMap = await computeZones([layer], { minAreaHa: 2 });
  assert.deepEqual([listAreasHa(zoneMap), zoneMap.mergedZoneCount], [[50], 1]);
});

test('every cell has a zone, and no patch is under the minimum size', async () => {
  const settingsArbitrary = fc.record({
    method: fc.constantFrom(...ZONE_METHODS),
    zoneCount: fc.integer({ min: 2, max: 6 }),
    minAreaHa: fc.constantFrom(0.25, 1),
    thresholds: fc.constant([-0.5, 0.5]),
  });
  const property = fc.asyncProperty(
    settingsArbitrary,
    fc.array(fc.nat(), { minLength: 1, maxLength: 2 }),
    async (settings, seeds) => {
      const layers = seeds
        .map(randomLcg)
        .map((random) =>
          createTestLayer(({ column }) =>
            random() < 0.1 ? NaN : Math.sin(column / 5) + 2 * random() - 1,
          ),
        );
      const zoneMap = await computeZones(layers, settings);
      assert.equal(Math.round(sum(listAreasHa(zoneMap))), 50);
      for (const { cells } of findCellRegions(grid, zoneMap.zoneIndexes)) {
        assert.ok(cells.length / 16 >= settings.minAreaHa, `A patch has ${cells.length} cells`);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a stroke paints the cells along it, also from outside the field, and a tap paints one', () => {
  const countPaintedCells = (start, end, radiusM) =>
    sum(
      paintZoneCells(grid, new Uint8Array(grid.cellCount), {
        zoneIndex: 1,
        startPosition: getGridPosition(grid, ...start),
        endPosition: getGridPosition(grid, ...end),
        radiusM,
      }),
    );
  assert.equal(countPaintedCells([5.5, -3], [5.5, 45], 1), 40);
  assert.equal(countPaintedCells([5.5, -3], [5.5, 45], 30), 120);
  assert.equal(countPaintedCells([5.9, 5.9], [5.9, 5.9], 1), 1);
});

const storedRecord = JSON.parse(
  readFileSync(new URL('../../../test/fixtures/stored/zoneMap.json', import.meta.url)),
);

test('a stored zone map keeps its ground after an edit of the cell size or boundary', () => {
  const listStoredAreasHa = (otherGrid) =>
    listAreasHa(parseZoneMap(storedRecord, otherGrid), otherGrid);
  assert.deepEqual(listStoredAreasHa(grid), [10, 40]);
  assert.deepEqual(listStoredAreasHa(buildGrid(grid.boundary, 10)), [10, 40]);
  assert.deepEqual(listStoredAreasHa(createRectangleGrid(30, 20, 50)).map(Math.round), [20, 130]);
});

test('a zone map survives serialization, and a damaged one is not read', () => {
  const zoneMap = parseZoneMap(storedRecord, grid);
  const record = { ...storedRecord, ...serializeZoneMap(zoneMap) };
  assert.deepEqual(parseZoneMap(record, grid).zoneIndexes, zoneMap.zoneIndexes);
  for (const changes of [
    { cells: '{' },
    { definition: '{"schemaVersion":2}' },
    { definition: '{"schemaVersion":1,"inputs":[],"zones":[]}' },
    { definition: record.definition.replace(/"inputs":\[/, '$&null,') },
  ]) {
    assert.equal(parseZoneMap({ ...record, ...changes }, grid), null);
  }
});

test('a saved zone map is a layer under Maps', async () => {
  const zoneMap = parseZoneMap(storedRecord, grid);
  const context = createLayerContext({ field: { timeZone: 'UTC' }, grid, zoneMaps: [zoneMap] });
  const layer = await loadLayer(context, getZoneMapSelection(zoneMap));
  assert.deepEqual([layer.label, layer.classIndexes], ['Lime', zoneMap.zoneIndexes]);
  assert.deepEqual(
    layer.scale.colors,
    zoneMap.zones.map(({ color }) => color),
  );
});
