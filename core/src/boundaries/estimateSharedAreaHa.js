import { extent } from 'd3-array';
import { computeAreaHa, createLocalFrame } from '../geometry/index.js';
import { estimateWindingArea, orientPolygon } from './rings.js';

/** The area of the part of `polygon` that is inside `boundary`. It is exact if that is all or none. */
export function estimateSharedAreaHa(polygon, boundary, scanlineCount = 2000) {
  const { toLocal } = createLocalFrame(polygon.coordinates[0][0]);
  const [polygonRings, boundaryRings] = [polygon, boundary].map((shape) =>
    orientPolygon(shape).coordinates.map((ring) => ring.map(toLocal)),
  );
  const [minY, maxY] = extent(polygonRings[0], ([, y]) => y);
  const scanlines = { minY, maxY, spacing: (maxY - minY) / scanlineCount };
  const sharedFraction =
    estimateWindingArea([...polygonRings, ...boundaryRings], { ...scanlines, windingCount: 2 }) /
    estimateWindingArea(polygonRings, { ...scanlines, windingCount: 1 });
  return computeAreaHa(polygon) * sharedFraction;
}
