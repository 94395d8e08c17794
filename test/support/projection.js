import {
  buildBlockTree,
  buildGrid,
  computeDeviceRotation,
  createLocalFrame,
  createPolygon,
  getCell,
  PATH_UNITS_PER_PIXEL,
} from '@barazda/core';

export const VIEWPORT = { width: 390, height: 420 };
export const FIELD_FRAME = createLocalFrame([20.2, 47.1]);

/** A concave field with a hole, about 460 × 400 m, none of whose sides follows the grid. */
export function createProjectionField(cellSizeM) {
  const rings = [
    [
      [-230, -170],
      [190, -200],
      [230, 30],
      [60, 50],
      [70, 200],
      [-210, 180],
    ],
    [
      [-140, 40],
      [-70, 45],
      [-75, 110],
      [-150, 100],
    ],
  ];
  const boundary = createPolygon(rings.map((ring) => ring.map(FIELD_FRAME.toPosition)));
  const grid = buildGrid(boundary, cellSizeM);
  return { boundary, grid, tree: buildBlockTree(grid, boundary) };
}

export function mapCells(grid, computeValue) {
  return Float64Array.from({ length: grid.cellCount }, (_, cellIndex) =>
    computeValue(getCell(grid, cellIndex)),
  );
}

/** Classes that tell a cell from all others within 15 rows and columns. */
export function createDistinctClasses(grid) {
  return mapCells(grid, ({ row, column }) => (row % 15) * 15 + (column % 15));
}

export function createCamera({
  headingDegrees = 0,
  pitchDegrees = 0,
  rollDegrees = 0,
  ...overrides
}) {
  const angles = {
    alpha: -headingDegrees,
    beta: 90 + pitchDegrees,
    gamma: 0,
    screenAngleDegrees: rollDegrees,
  };
  return {
    cameraPosition: FIELD_FRAME.origin,
    cameraHeightM: 1.6,
    rotation: computeDeviceRotation({ platform: 'web', ...angles }),
    viewport: VIEWPORT,
    focalLengthPx: 390,
    ...overrides,
  };
}

/** Parses the projection pipeline's path data into lists of [x, y] pixels. */
export function parsePath(path) {
  return path
    .split('M')
    .slice(1)
    .map((subpath) => {
      let point = [0, 0];
      return subpath
        .replace('z', '')
        .split('l')
        .map((pair) => {
          const offsets = pair.split(' ').map((text) => Number(text) / PATH_UNITS_PER_PIXEL);
          point = [point[0] + offsets[0], point[1] + offsets[1]];
          return point;
        });
    });
}

function computeWindingNumber(rings, { x, y }) {
  let windingNumber = 0;
  for (const ring of rings) {
    ring.forEach(([endX, endY], index) => {
      const [startX, startY] = ring.at(index - 1);
      const crossesRow = startY <= y !== endY <= y;
      if (crossesRow && x < startX + ((y - startY) / (endY - startY)) * (endX - startX)) {
        windingNumber += Math.sign(endY - startY);
      }
    });
  }
  return windingNumber;
}

/** Returns a function that gives the class an SVG renderer would show at a pixel, if any. */
export function createClassReader(fills) {
  const shapes = fills.map(({ classIndex, path }) => ({ classIndex, rings: parsePath(path) }));
  return (pixel) =>
    shapes.findLast(({ rings }) => computeWindingNumber(rings, pixel) !== 0)?.classIndex;
}

export function listSamplePixels(spacingPx) {
  const pixels = [];
  for (let y = 0.37; y < VIEWPORT.height; y += spacingPx) {
    for (let x = 0.61; x < VIEWPORT.width; x += spacingPx) pixels.push({ x, y });
  }
  return pixels;
}

/** The value of `readValue` if it is the same all around `pixel`, otherwise null. */
export function readUniformValue(readValue, { x, y }, radiusPx) {
  const values = [
    [0, 0],
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([right, down]) => readValue({ x: x + right * radiusPx, y: y + down * radiusPx }));
  return new Set(values).size === 1 ? values[0] : null;
}
