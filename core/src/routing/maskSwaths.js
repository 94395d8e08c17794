import { createLocalFrame } from '../geometry/index.js';
import { measureRows } from '../operations/measureRows.js';
import { listRateColumns } from '../operations/operationColumns.js';
import { rasterizeShapes } from '../polygons/index.js';
import { dilateMask, erodeMask } from './pixelMask.js';

/** In metres: skips up to 24 m wide are filled, and spurs up to 2 m wide removed. */
const [CLOSING_RADIUS, OPENING_RADIUS] = [12, 1];
/** Counter-clockwise, in lengths along a swath and widths across it. */
const CORNERS = [
  [-0.5, -0.5],
  [0.5, -0.5],
  [0.5, 0.5],
  [-0.5, 0.5],
];

export const isSwathSelection = ({ dataset }) =>
  dataset.hasSwathAreas && listRateColumns(dataset).length > 0;

/**
 * The ground of rows that were polygons, as a `mask` of 1 m pixels in `frame`. Their centres alone
 * would give a field that is smaller than the harvested area, and so too high a yield.
 */
export function maskSwaths(selections) {
  const frame = createLocalFrame(selections[0].dataset.bounds);
  const shapes = selections.flatMap(({ dataset, rowIndexes }) => {
    const { xs, ys, widths, distances, points, pointIndexes } = measureRows(
      dataset,
      listRateColumns(dataset)[0],
      frame,
    );
    return Array.from(rowIndexes, (row) => {
      const direction = points.directions[pointIndexes[row]];
      const [cosine, sine] = [Math.cos(direction), Math.sin(direction)];
      const ring = CORNERS.flatMap(([along, across]) => [
        xs[row] + along * distances[row] * cosine - across * widths[row] * sine,
        ys[row] + along * distances[row] * sine + across * widths[row] * cosine,
      ]);
      return [ring];
    });
  });
  const dilatedMask = dilateMask(rasterizeShapes(shapes, [0, 0], [1, 1]), CLOSING_RADIUS);
  const coreMask = erodeMask(dilatedMask, CLOSING_RADIUS + OPENING_RADIUS);
  return { mask: dilateMask(coreMask, OPENING_RADIUS), frame };
}
