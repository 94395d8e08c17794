import { DomainError, measureShape } from '@barazda/core';
import { range } from 'd3-array';
import { placePoints } from './placeCoordinates.js';
import { reprojectPoints } from './reprojectFeatures.js';
import { resolveSystem } from './resolveSystem.js';

/** Each shape may have a swath's few vertices, and all of them together this many more. */
const MAX_EXTRA_VERTEX_COUNT = 2_000_000;
const SWATH_VERTEX_COUNT = 5;
const MAX_DEGREES = 360;

/**
 * Collects a file's shapes (see core's shapes.js) in one typed array, which a million swaths fit.
 * `addShape(shape)` takes them in the file's coordinates. `placeShapes(declaration)` resolves to:
 *
 * - `positions`: each centroid's x and y, as `placePoints` gives them.
 * - `areasHa`, taking coordinates that `declaration` cannot place for metres.
 * - `getShape(index)`, and `readShapes(coordinateSystem)`, which places them with the user's answer.
 */
export function createShapeList() {
  let coordinates = new Float64Array(1024);
  const ringOffsets = [0];
  const firstRingIndexes = [0];

  function addShape(shape) {
    const limit = MAX_EXTRA_VERTEX_COUNT + SWATH_VERTEX_COUNT * firstRingIndexes.length;
    for (const ring of shape) {
      const endOffset = ringOffsets.at(-1) + ring.length;
      if (endOffset > 2 * limit)
        throw new DomainError('fileTooComplex', `The polygons have over ${limit} vertices.`);
      if (endOffset > coordinates.length) {
        const filled = coordinates;
        coordinates = new Float64Array(Math.ceil(1.5 * endOffset));
        coordinates.set(filled);
      }
      coordinates.set(ring, ringOffsets.at(-1));
      ringOffsets.push(endOffset);
    }
    firstRingIndexes.push(ringOffsets.length - 1);
  }

  const sliceShape = (values, index) =>
    range(firstRingIndexes[index], firstRingIndexes[index + 1]).map((ringIndex) => [
      ...values.subarray(ringOffsets[ringIndex], ringOffsets[ringIndex + 1]),
    ]);

  async function placeShapes(declaration) {
    coordinates = await placePoints(coordinates.subarray(0, ringOffsets.at(-1)), declaration);
    const isProjected = Math.abs(coordinates.find(Boolean)) > MAX_DEGREES;
    const shapeCount = firstRingIndexes.length - 1;
    const getShape = (index) => sliceShape(coordinates, index);
    const positions = new Float64Array(2 * shapeCount);
    const areasHa = new Float64Array(shapeCount).map((_, index) => {
      const { area, areaHa, centroid } = measureShape(getShape(index));
      positions.set(centroid, 2 * index);
      return isProjected ? area / 10_000 : areaHa;
    });

    async function readShapes(coordinateSystem) {
      const system = coordinateSystem === 'none' ? null : await resolveSystem(coordinateSystem);
      const placed = isProjected ? reprojectPoints(coordinates, system) : coordinates;
      return range(shapeCount).map((index) => sliceShape(placed, index));
    }
    return { positions, areasHa, getShape, readShapes };
  }

  return { addShape, placeShapes };
}
