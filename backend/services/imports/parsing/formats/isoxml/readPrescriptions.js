import {
  createDataset,
  createRasterDataset,
  createShape,
  getNoonMs,
  getQuantity,
  measureShape,
  subtractPolygons,
} from '@barazda/core';
import { min } from 'd3-array';
import { extractPolygons } from '../../../../boundaries/extractPolygons.js';
import {
  readBoundaryGeometry,
  readPolygonGeometry,
} from '../../../../boundaries/readPartfieldFeatures.js';
import { listChildren, readTaskData } from '../../../../files/index.js';
import { assertMachineRowCount } from '../../limits.js';
import { describeDdi, scaleValue } from './channels.js';
import { readGrid } from './readGrid.js';

const CHILD_TAGS_BY_TAG = {
  root: ['TSK', 'PFD', 'PDT', 'VPN'],
  TSK: ['GRD', 'TZN', 'TIM', 'PAN'],
  TZN: ['PDV', 'PLN'],
  PFD: ['PLN'],
  PLN: ['LSG'],
  LSG: ['PNT'],
};

/** A layer is one DDI of one product. Two tanks of one product differ by their order in the zone. */
function readZone(element, elementsById) {
  const layers = listChildren(element, 'PDV').map((variable, index, variables) => {
    const { A: hexDdi, B: rawValue, C: productId, E: presentationId } = variable;
    const channel = describeDdi(parseInt(hexDdi, 16), undefined, elementsById.get(presentationId));
    const rank = variables
      .slice(0, index)
      .filter(({ A, C }) => A === hexDdi && C === productId).length;
    return {
      ...channel,
      key: `${channel.ddi} ${productId} ${rank}`,
      productId,
      rate: scaleValue(Number(rawValue), channel),
    };
  });
  return {
    code: Number(element.A),
    layers,
    ratesByLayer: new Map(layers.map(({ key, rate }) => [key, rate])),
    polygons: extractPolygons(readPolygonGeometry(listChildren(element, 'PLN'))),
  };
}

function readPlan(task, elementsById) {
  const zones = listChildren(task, 'TZN').map((zone) => readZone(zone, elementsById));
  const layersByKey = new Map(
    zones.flatMap(({ layers }) => layers).map((layer) => [layer.key, layer]),
  );
  return {
    zones,
    layers: [...layersByKey.values()],
    defaultCode: Number(task.H),
    // Some writers name their one default zone for every purpose.
    outOfFieldCode: task.J === task.H ? NaN : Number(task.J),
    fieldPolygons: extractPolygons(readBoundaryGeometry(elementsById.get(task.E))),
  };
}

/** The zones that have polygons, and the default zone on the rest of the field. */
function readZoneMap({ zones, layers, defaultCode, outOfFieldCode, fieldPolygons }) {
  const zonePolygons = zones.flatMap(({ polygons }) => polygons);
  if (zonePolygons.length === 0) return { layers: [] };
  const rows = zones
    .filter(({ code }) => code !== outOfFieldCode)
    .map(({ code, polygons, ratesByLayer }) => {
      const rest = code === defaultCode ? subtractPolygons(fieldPolygons, zonePolygons) : [];
      const shape = [...polygons, ...rest].flatMap(createShape);
      return { shape, ratesByLayer, ...measureShape(shape) };
    })
    .filter(({ areaHa }) => areaHa > 0);
  const createColumn = (getValue) => Float64Array.from(rows, getValue);
  return {
    geometry: {
      geometryType: 'polygons',
      shapes: rows.map(({ shape }) => shape),
      longitudes: createColumn(({ centroid }) => centroid[0]),
      latitudes: createColumn(({ centroid }) => centroid[1]),
    },
    layers: layers.map((layer) => ({
      ...layer,
      values: createColumn(({ ratesByLayer }) => ratesByLayer.get(layer.key) ?? NaN),
    })),
  };
}

/** A grid's layer often names no product, while the default zone or the task does. */
function findProductName(layer, task, { layers }, elementsById) {
  const candidateLists = [
    [layer.productId],
    layers.filter(({ ddi }) => ddi === layer.ddi).map(({ productId }) => productId),
    listChildren(task, 'PAN').map(({ A: productId }) => productId),
  ];
  return candidateLists
    .map((ids) => [...new Set(ids.map((id) => elementsById.get(id)?.B))].filter(Boolean))
    .find(({ length }) => length === 1)?.[0];
}

function readTaskPrescriptions(task, elementsById, unit, { timeZone, dayKey }) {
  const plan = readPlan(task, elementsById);
  const [grid] = listChildren(task, 'GRD');
  // A terminal returns its tasks without the grids that it has deleted.
  const gridEntry = grid && unit.findSibling(`${grid.G}.bin`);
  const { geometry, layers } = gridEntry ? readGrid(grid, gridEntry, plan) : readZoneMap(plan);
  const startDayKey = min(listChildren(task, 'TIM'), ({ A: start }) =>
    Date.parse(start) > 0 ? /^\d{4}-\d\d-\d\d/.exec(start)?.[0] : undefined,
  );
  const timeMs = getNoonMs(startDayKey ?? dayKey, timeZone);
  const partfield = elementsById.get(task.E);

  return layers
    .filter(({ values }) => values.some(Boolean))
    .map((layer) => {
      const { name, unit: layerUnit, ddi, values } = layer;
      const productName = findProductName(layer, task, plan, elementsById);
      const isRate = getQuantity('targetRate').units.includes(layerUnit);
      const properties = {
        ...geometry,
        operationType: 'prescription',
        name: task.B ?? task.A ?? null,
        fieldReference: partfield ? { id: partfield.A, name: partfield.C ?? '' } : null,
        ...(productName && { productName }),
        ...(!startDayKey && { isUndated: true }),
        columns: [
          { name, unit: layerUnit, ddi, values, ...(isRate && { quantityId: 'targetRate' }) },
        ],
      };
      return gridEntry
        ? createRasterDataset({ ...properties, timeMs })
        : createDataset({ ...properties, times: values.map(() => timeMs) });
    });
}

/**
 * One dataset for each task and product of an ISOXML `unit` that has a grid or zones with polygons.
 * A task that was never started `isUndated`, and takes `dating.dayKey`.
 *
 * @param {{ timeZone: string, dayKey: string }} dating
 */
export function readPrescriptions(unit, dating) {
  const { children, elementsById } = readTaskData(unit, CHILD_TAGS_BY_TAG);
  const datasets = [];
  let rowCount = 0;
  for (const task of listChildren({ children }, 'TSK')) {
    if (listChildren(task, 'TZN').length === 0) continue;
    for (const dataset of readTaskPrescriptions(task, elementsById, unit, dating)) {
      assertMachineRowCount((rowCount += dataset.rowCount));
      datasets.push(dataset);
    }
  }
  return datasets;
}
