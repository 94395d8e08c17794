import { bisectLeft, cross, cumsum, extent, greatest, least, range, sum } from 'd3-array';
import { estimateWindingArea, listRingEdges, measureDistance, simplifyLine } from './rings.js';

// A pass by a point comes within the first radius. It ends beyond the second, so that drift does
// not split it.
const PASS_RADIUS_M = 15;
const DEPARTURE_RADIUS_M = 30;
const HEADING_DISTANCE_M = 25;
const MAX_HEADING_OFFSET_M = 20;
const MAX_CLOSING_DISTANCE_M = 60;
const MAX_LOOP_COUNT = 24;
const MIN_LAP_COVERAGE = 0.75;
const COVERAGE_SAMPLE_COUNT = 32;
const SCANLINE_COUNT = 256;
/** The area that drift can add per metre of perimeter, such as along a path to the field and back. */
const DRIFT_WIDTH_M = 1.5;

/** Lists the passes by `points[anchorIndex]` from that index on, each as its indexes. */
function listPasses(points, pathLengthsM, anchorIndex) {
  const passes = [];
  let hasDeparted = true;
  for (let index = anchorIndex; index < points.length;) {
    const distanceM = measureDistance(points[anchorIndex], points[index]);
    if (distanceM <= PASS_RADIUS_M) {
      if (hasDeparted) passes.push([]);
      passes.at(-1).push(index);
      hasDeparted = false;
    }
    hasDeparted ||= distanceM > DEPARTURE_RADIUS_M;
    // The track cannot be back before it has covered the distance to the radius.
    const skippedM = hasDeparted ? distanceM - PASS_RADIUS_M : 0;
    index = bisectLeft(pathLengthsM, pathLengthsM[index] + skippedM, index + 1);
  }
  return passes;
}

/** Lists `[startIndex, endIndex]` of the parts that end where they start, one per shared stretch. */
function listLoops(points) {
  const pathLengthsM = cumsum(points, (point, index) =>
    measureDistance(points[index - 1] ?? point, point),
  );
  const measureClosure = ([start, end]) => measureDistance(points[start], points[end]);
  const loops = [];
  let previousCount = 0;
  for (let index = 0; index < points.length && loops.length < MAX_LOOP_COUNT; index += 1) {
    const [firstPass, ...laterPasses] = listPasses(points, pathLengthsM, index);
    const followsGap = pathLengthsM[index] - pathLengthsM[index - 1] > DEPARTURE_RADIUS_M;
    if (followsGap || laterPasses.length > previousCount) {
      loops.push(...laterPasses.map((pass) => least(cross(firstPass, pass), measureClosure)));
    }
    previousCount = laterPasses.length;
  }
  return loops;
}

/** Whether the track leaves both ends of `loop` the same way, unlike on two sides of a strip. */
function isLoopRetraced(points, loop) {
  const [first, second] = loop.map((index) =>
    points.slice(index).find((point) => measureDistance(points[index], point) > HEADING_DISTANCE_M),
  );
  return Boolean(first && second) && measureDistance(first, second) <= MAX_HEADING_OFFSET_M;
}

/** Whether most of the track runs along `lap`, unlike for a corner that was walked twice. */
function coversTrack(lap, points) {
  const samples = range(0, 1, 1 / COVERAGE_SAMPLE_COUNT)
    .map((fraction) => points[Math.floor(fraction * points.length)])
    .filter((sample) => lap.some((point) => measureDistance(sample, point) <= PASS_RADIUS_M));
  return samples.length >= MIN_LAP_COVERAGE * COVERAGE_SAMPLE_COUNT;
}

function measureRing(ring, spacing) {
  const edges = listRingEdges(simplifyLine(ring, PASS_RADIUS_M));
  const perimeterM = sum(edges, (edge) => measureDistance(...edge));
  const areaM2 = estimateWindingArea([ring], { windingCount: 1, spacing });
  return { ring, areaM2, minAreaM2: areaM2 - DRIFT_WIDTH_M * perimeterM };
}

/**
 * Returns the `points` of a track, in metres, that go around the field once. The union of several
 * laps would instead add their drift to the area.
 */
export function selectLap(points) {
  const [minY, maxY] = extent(points, (point) => point[1]);
  const spacing = Math.max(maxY - minY, 1) / SCANLINE_COUNT;
  const selectLargest = (candidates) => greatest(candidates, (candidate) => candidate.minAreaM2);
  const loops = listLoops(points).map(([start, end]) => ({
    ...measureRing(points.slice(start, end + 1), spacing),
    isRetraced: isLoopRetraced(points, [start, end]),
    measureRemainder: () => measureRing([...points.slice(0, start), ...points.slice(end)], spacing),
  }));

  const laps = loops.filter((loop) => loop.isRetraced && coversTrack(loop.ring, points));
  // Of laps that differ only by drift, the largest would bias the area.
  if (laps.length > 0) return laps.find((lap) => lap.areaM2 >= selectLargest(laps).minAreaM2).ring;

  // A walk that starts and ends in a narrow notch passes itself at the notch's mouth.
  const isClosed = measureDistance(points[0], points.at(-1)) <= MAX_CLOSING_DISTANCE_M;
  const candidates = loops.flatMap((loop) => {
    const remainder = loop.measureRemainder();
    if (loop.isRetraced) return [loop, remainder];
    const isNotch = isClosed && remainder.minAreaM2 > 0 && remainder.areaM2 < loop.areaM2 / 2;
    return isNotch ? [] : [loop];
  });
  return selectLargest([...candidates, measureRing(points, spacing)]).ring;
}
