import { DomainError, clipShape, createShape, isCoarsePixel, rasterizeShapes } from '@barazda/core';
import { assertReadingCount } from '../../limits.js';
import { scaleValue } from './channels.js';

/** A cell of type 1 is a byte that names a treatment zone; one of type 2 has an int32 per layer. */
const ZONE_GRID_TYPE = '1';
const VALUE_BYTES = 4;
const CORNER_COUNT = 4;

/** How many of each cell's corners lie in `polygons`. A cell that holds a vertex counts 1. */
function countInsideCorners({ width, height, origin, steps }, polygons) {
  const counts = new Uint8Array(width * height);
  const cornerOrigin = origin.map((degrees, axis) => degrees - steps[axis] / 2);
  const farCorner = [width, height].map(
    (count, axis) => origin[axis] + (count + 0.5) * steps[axis],
  );
  const shapes = polygons.map((polygon) =>
    clipShape(createShape(polygon), [...cornerOrigin, ...farCorner]),
  );
  for (const [cornerRow, runs] of rasterizeShapes(shapes, cornerOrigin, steps)) {
    for (const row of [cornerRow - 1, cornerRow].filter((item) => item >= 0 && item < height)) {
      for (const [start, end] of runs) {
        for (let column = Math.max(0, start - 1); column < Math.min(width, end); column++)
          counts[row * width + column] += Number(column >= start) + Number(column + 1 < end);
      }
    }
  }
  for (const position of polygons.flatMap(({ coordinates }) => coordinates.flat())) {
    const [column, row] = origin.map((degrees, axis) =>
      Math.floor((position[axis] - degrees) / steps[axis]),
    );
    if (column >= 0 && column < width) counts[row * width + column] = 1;
  }
  return counts;
}

function readZoneLayers(bytes, cellCount, { zones, layers, outOfFieldCode }) {
  return layers.map((layer) => {
    const ratesByCode = new Float64Array(256).fill(NaN);
    for (const { code, ratesByLayer } of zones)
      if (code !== outOfFieldCode) ratesByCode[code] = ratesByLayer.get(layer.key) ?? NaN;
    return {
      ...layer,
      values: new Float64Array(cellCount).map((_, cell) => ratesByCode[bytes[cell]]),
    };
  });
}

function readValueLayers(bytes, cellCount, layers) {
  const readValue = (cell, index) => {
    const rawValue = bytes.readInt32LE((cell * layers.length + index) * VALUE_BYTES);
    return rawValue < 0 ? NaN : scaleValue(rawValue, layers[index]);
  };
  return layers.map((layer, index) => ({
    ...layer,
    values: new Float64Array(cellCount).map((_, cell) => readValue(cell, index)),
  }));
}

/**
 * A grid is a box, and its writer fills the cells beyond and on the field's edge with a filler.
 * Routing judges the zeros of a grid that `isCoarse`, by how much of each lies on the field.
 */
function clearFiller({ key, values }, cornerCounts, { zones, outOfFieldCode }, isCoarse) {
  const filler = zones.find(({ code }) => code === outOfFieldCode)?.ratesByLayer.get(key);
  cornerCounts.forEach((count, cell) => {
    const isFiller = values[cell] === 0 ? !isCoarse : values[cell] === filler;
    if (count === 0 || (count < CORNER_COUNT && isFiller)) values[cell] = NaN;
  });
}

/**
 * Reads the GRD `element` and its binary `entry` as `{ geometry, layers }` for
 * `createRasterDataset`. `plan` has the task's `zones`, their `layers` and its `fieldPolygons`.
 */
export function readGrid(element, entry, plan) {
  const [south, west, latStep, lonStep, width, height] = [...'ABCDEF'].map((name) =>
    Number(element[name]),
  );
  const cellCount = width * height;
  const hasZoneCodes = element.I === ZONE_GRID_TYPE;
  const { layers } = hasZoneCodes
    ? plan
    : (plan.zones.find(({ code }) => code === Number(element.J)) ?? plan);
  const isValid =
    [latStep, lonStep, width, height].every((value) => value > 0) &&
    [width, height].every(Number.isInteger) &&
    Math.max(-south, south + height * latStep) <= 90 &&
    Math.max(-west, west + width * lonStep) <= 180 &&
    Math.floor(entry.size / cellCount) === (hasZoneCodes ? 1 : VALUE_BYTES * layers.length);
  if (!isValid) {
    throw new DomainError(
      'invalidIsoxml',
      `${entry.path} (${entry.size} bytes) is no grid of ${width} × ${height} cells and ${layers.length} layers at ${south}, ${west}.`,
    );
  }
  assertReadingCount(cellCount * layers.length);

  const gridLayers = hasZoneCodes
    ? readZoneLayers(entry.bytes, cellCount, plan)
    : readValueLayers(entry.bytes, cellCount, layers);
  const layout = { width, height, origin: [west, south] };
  const cornerCounts = countInsideCorners(
    { ...layout, steps: [lonStep, latStep] },
    plan.fieldPolygons,
  );
  // Row 0 is the southernmost.
  const pixelSteps = [
    [lonStep, 0],
    [0, latStep],
  ];
  if (cornerCounts.some(Boolean))
    for (const layer of gridLayers)
      clearFiller(layer, cornerCounts, plan, isCoarsePixel(pixelSteps, south));
  return { geometry: { ...layout, pixelSteps }, layers: gridLayers };
}
