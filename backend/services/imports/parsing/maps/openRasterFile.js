import { posix } from 'node:path';
import {
  BUSHEL_UNIT,
  DomainError,
  computeDistanceM,
  describeColumns,
  getNoonMs,
  getQuantity,
  hashValue,
} from '@barazda/core';
import { median } from 'd3-array';
import pMap from 'p-map';
import { findTimeZone } from '../../../fields/findTimeZone.js';
import { findBandRole } from '../../../files/index.js';
import { resolveSystem } from '../../../geodata/index.js';
import { createGeoreference } from '../../../rasters/index.js';
import { assertMetricCount } from '../limits.js';
import { findRoleIndexes } from '../mapping/columnValues.js';
import { openRaster, sampleBand } from './openRaster.js';
import { proposeBands } from './proposeBands.js';
import { readOrthophotoDatasets } from './readOrthophotoDatasets.js';
import { readRasterDatasets } from './readRasterDatasets.js';
import { computeNdvi } from './reflectance.js';
import { resolveRasterMapping } from './resolveRasterMapping.js';
import { splitDays } from './splitDays.js';

const OPERATION_TYPES = {
  yield: 'harvest',
  targetRate: 'prescription',
  appliedRate: 'application',
};
const INDEX_QUANTITY_IDS = ['ndvi', 'ndre'];
/** The result of `describeBands` for a picture, whose bands are no measurements. */
const ORTHOPHOTO_BANDS = { proposal: { columns: Array(3).fill({ role: 'ignore' }) }, columns: [] };

/** An index in the thousands was multiplied by 10,000. One stored in a byte has no known scale. */
function getIndexDivisor({ quantityId }, typicalValue) {
  if (!INDEX_QUANTITY_IDS.includes(quantityId) || !(Math.abs(typicalValue) > 1)) return 1;
  return Math.abs(typicalValue) > 255 ? 10_000 : null;
}

/** The columns of `readRasterDatasets` that `mapping` makes of the bands of an opened raster. */
function listColumns({ bands }, { mapping, reflectanceOffset }, table) {
  const columns = findRoleIndexes(mapping.columns, 'measurement', 'category').map((index) => {
    const { role, unit = '', ...column } = mapping.columns[index];
    const { readValues, dayKey } = bands[index];
    const divisor = getIndexDivisor(column, table.columns[index].sampleCells[0]);
    return {
      ...column,
      unit,
      dayKey,
      ...(unit === BUSHEL_UNIT && { bushelWeightLb: mapping.bushelWeightLb }),
      ...(role === 'category' && { categories: [] }),
      readValues:
        divisor > 1
          ? async (...window) => (await readValues(...window)).map((value) => value / divisor)
          : readValues,
    };
  });
  const listBands = (role) => findRoleIndexes(mapping.columns, role).map((index) => bands[index]);
  for (const red of listBands('red')) {
    const { dayKey } = red;
    const nearInfrared = listBands('nearInfrared').find((band) => band.dayKey === dayKey);
    if (!nearInfrared) continue;
    const readValues = async (...window) =>
      computeNdvi(
        await red.readValues(...window),
        await nearInfrared.readValues(...window),
        reflectanceOffset,
      );
    columns.unshift({
      name: 'NDVI',
      unit: '',
      quantityId: 'ndvi',
      isDerived: true,
      dayKey,
      readValues,
    });
  }
  if (columns.length === 0)
    throw new DomainError(
      'noBands',
      'The mapping uses no band, or only one of red and near-infrared.',
    );
  assertMetricCount(columns.length);
  return describeColumns(columns);
}

function getOperationType([{ quantityId }]) {
  return (
    OPERATION_TYPES[quantityId] ??
    (getQuantity(quantityId)?.group === 'vegetation' ? 'imagery' : 'survey')
  );
}

async function placeRaster(raster, { coordinateSystem }) {
  const [{ width, height }] = raster.levels;
  const system = await resolveSystem(raster.declaration ?? coordinateSystem ?? 'WGS 84');
  return createGeoreference({ toPoint: raster.toPoint, system, size: [width, height] });
}

async function describeBands(raster, path) {
  const samples = await pMap(raster.bands, (band) => sampleBand(raster, band), { concurrency: 1 });
  const proposal = proposeBands(raster, posix.parse(path).name);
  proposal.columns = proposal.columns.map((column, index) =>
    getIndexDivisor(column, median(samples[index])) ? column : { ...column, quantityId: null },
  );
  return {
    samples,
    proposal,
    columns: raster.bands.map(({ description }, index) => ({
      index,
      label: description || proposal.columns[index].name,
      unit: proposal.columns[index].unit,
      sampleCells: samples[index].length > 0 ? [Number(median(samples[index]).toPrecision(4))] : [],
    })),
  };
}

/** Opens the file anew for each call, since an upload's files do not fit into memory together. */
function createWindowReader({ unit, settings, table, isOrthophoto }) {
  return async (boundaries) => {
    const raster = await openRaster(unit);
    const { mapping } = settings;
    const request = {
      raster: { ...raster, georeference: await placeRaster(raster, mapping) },
      boundaries,
      timeMs: getNoonMs(mapping.fixedDayKey, mapping.timeZone),
    };
    if (isOrthophoto) return readOrthophotoDatasets({ ...request, unit });
    const columns = listColumns(raster, settings, table);
    return readRasterDatasets({ ...request, columns, operationType: getOperationType(columns) });
  };
}

/**
 * `openDataFile` for a 'geotiff' unit. `readWindows(boundaries)` resolves to a list of datasets for
 * each boundary, one per day. `diagonalM` is the size of the image.
 */
export async function openRasterFile({ unit, fileName, findSavedMapping, ...context }) {
  const raster = await openRaster(unit);
  const path = unit.path ?? fileName;
  const hasNearInfrared = raster.bands.some(
    ({ description }) => findBandRole(description) === 'nearInfrared',
  );
  const isOrthophoto = raster.isColorImage && !hasNearInfrared;
  const { samples, proposal, columns } = isOrthophoto
    ? ORTHOPHOTO_BANDS
    : await describeBands(raster, path);
  const table = { name: unit.path, parts: [], columns };
  const headerHash = hashValue(proposal.columns);
  const settings = await resolveRasterMapping({
    ...context,
    raster,
    table,
    samples,
    proposal,
    path,
    saved: await findSavedMapping?.({ headerHash, isDistinctive: false }),
    productXml: unit.productEntry?.bytes.toString(),
  });
  const { mapping, questions, ambiguities } = settings;
  const { toPosition } = await placeRaster(raster, mapping);
  const [{ width, height }] = raster.levels;
  const center = toPosition([width / 2, height / 2]);
  mapping.timeZone = await findTimeZone(center);
  const readAllDays = createWindowReader({ unit, settings, table, isOrthophoto });
  const readWindows = async (boundaries) =>
    (await readAllDays(boundaries)).map((dataset) =>
      dataset ? splitDays(dataset, mapping.timeZone) : [],
    );
  return {
    unit,
    table,
    mapping,
    questions,
    ambiguities,
    headerHash,
    isOrthophoto,
    diagonalM: 4 * computeDistanceM(center, toPosition([width / 4, height / 4])),
    readWindows,
    readMaps: async (boundary) => (await readWindows([boundary]))[0],
  };
}
