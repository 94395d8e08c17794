import { extent, mean, sum } from 'd3-array';
import { createHeightField } from './heightField.js';
import { createSurface } from './terrain.js';

// Lengths are in cells, vertically too.

/** Keeps the fit solvable when the known heights lie on one line. */
const RIDGE_PENALTY = 1e-6;
const SECTOR_COUNT = 90;
/** A line of sight is sampled at distances that grow by this factor, from half a cell. */
const DISTANCE_GROWTH = 1.25;
/** Ground counts as hidden only this far below a ridge, as a tangent: about 0.3°. */
const OCCLUSION_MARGIN = 0.005;

/** The least-squares plane through `points` of `{ column, row, height }`, as a function. */
function fitPlane(points) {
  const [column0, row0, height0] = ['column', 'row', 'height'].map((key) =>
    mean(points, (point) => point[key]),
  );
  const sumProducts = (multiply) =>
    sum(points, ({ column, row, height }) => multiply(column - column0, row - row0, height));
  const xx = sumProducts((x) => x * x) + RIDGE_PENALTY;
  const yy = sumProducts((x, y) => y * y) + RIDGE_PENALTY;
  const xy = sumProducts((x, y) => x * y);
  const xz = sumProducts((x, y, height) => x * (height - height0));
  const yz = sumProducts((x, y, height) => y * (height - height0));
  const columnSlope = (xz * yy - yz * xy) / (xx * yy - xy * xy);
  const rowSlope = (yz * xx - xz * xy) / (xx * yy - xy * xy);
  return (column, row) => height0 + columnSlope * (column - column0) + rowSlope * (row - row0);
}

/**
 * The true-scale relief of `heightsM` (one per cell, NaN for none), or null without any. Only the
 * departure from the field's overall slope is smoothed, so that slope continues past the boundary,
 * where the user often stands.
 */
export function createArTerrain(tree, heightsM) {
  if (!heightsM?.some(Number.isFinite)) return null;
  const { grid } = tree;
  const points = grid.runs.flatMap(({ row, startColumn, length, firstCellIndex }) =>
    Array.from({ length }, (_, offset) => ({
      column: startColumn + offset + 0.5,
      row: row + 0.5,
      height: heightsM[firstCellIndex + offset] / grid.cellSizeM,
    })),
  );
  const getPlaneHeight = fitPlane(points.filter(({ height }) => Number.isFinite(height)));
  const {
    minValue = 0,
    maxValue = 0,
    getLevel = () => 0,
  } = createHeightField(
    grid,
    Float64Array.from(points, ({ column, row, height }) => height - getPlaneHeight(column, row)),
  ) ?? {};
  const [lowest, highest] = extent(
    [0, grid.columnCount].flatMap((column) =>
      [0, grid.rowCount].map((row) => getPlaneHeight(column, row)),
    ),
  );
  const getHeight = (column, row) =>
    getPlaneHeight(column, row) - lowest + (maxValue - minValue) * getLevel(column, row);
  return { ...createSurface(tree, getHeight), maxHeight: highest - lowest + maxValue - minValue };
}

/** Returns `isHidden(block)`: whether a ridge stands between the eye and the block's centre. */
export function createOcclusionTest({ getHeight, getFace }, [eyeColumn, eyeRow, eyeHeight]) {
  // Per sector and distance step, the steepest line of sight to any ground up to there.
  const horizons = [];

  function getHorizon(sector, step) {
    const tangents = (horizons[sector] ??= [-Infinity]);
    const angle = (2 * Math.PI * sector) / SECTOR_COUNT - Math.PI;
    for (let index = tangents.length; index <= step; index++) {
      const distance = DISTANCE_GROWTH ** index / 2;
      const height = getHeight(
        eyeColumn + distance * Math.cos(angle),
        eyeRow + distance * Math.sin(angle),
      );
      tangents.push(Math.max(tangents[index - 1], (height - eyeHeight) / distance));
    }
    return tangents[step];
  }

  return function isHidden(block) {
    const { column, row, size } = block;
    const columnOffset = column + size / 2 - eyeColumn;
    const rowOffset = row + size / 2 - eyeRow;
    const distance = Math.sqrt(columnOffset * columnOffset + rowOffset * rowOffset);
    if (distance < size + 1) return false;
    const sector = Math.round(
      SECTOR_COUNT * (Math.atan2(rowOffset, columnOffset) / (2 * Math.PI) + 0.5),
    );
    const step = Math.floor(Math.log(2 * (distance - size)) / Math.log(DISTANCE_GROWTH));
    const tangent = (getFace(block).centerHeight - eyeHeight) / distance;
    return tangent + OCCLUSION_MARGIN < getHorizon(sector, step);
  };
}
