import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { cross, max, mean, pairs, range, sum } from 'd3-array';
import {
  WALK_FRAME,
  WALK_SCENARIOS,
  WALK_SHAPES,
  parsePoints,
  simulateWalk,
} from '../../../test/fakes/simulateWalk.js';
import { computeDistanceM, createPolygon } from '../geometry/index.js';
import {
  convertTrackToBoundary,
  findBoundaryGaps,
  findPolygonCrossings,
  selectUncorrectedGaps,
  validateBoundary,
} from './index.js';
import { computeSignedArea, listRingEdges, measureDistance } from './rings.js';

/** Positions 5 m apart along each of `lines`. Nothing is recorded between two lines. */
function createTrack(...lines) {
  return lines.map(parsePoints).flatMap((points) =>
    pairs(points)
      .flatMap(([from, to]) =>
        range(0, 0.9999, 5 / measureDistance(from, to)).map((fraction) =>
          from.map((value, axis) => value + fraction * (to[axis] - value)),
        ),
      )
      .concat([points.at(-1)])
      .map(WALK_FRAME.toPosition),
  );
}

const RECTANGLE = '0,0 300,0 300,200 0,200';

describe('walks with 2 m of drift save with the true area', () => {
  for (const [shapeName, correlationS] of cross(Object.keys(WALK_SHAPES), [0, 30])) {
    it(`${shapeName}, correlated over ${correlationS} s`, () => {
      const corners = parsePoints(WALK_SHAPES[shapeName]);
      const perimeterM = sum(listRingEdges(corners), (edge) => measureDistance(...edge));
      // The area error per metre of perimeter is comparable between shapes.
      const offsetsM = cross(WALK_SCENARIOS, range(10)).map(([scenario], seed) => {
        const positions = simulateWalk({ corners, seed, correlationS, ...scenario });
        const boundary = convertTrackToBoundary(positions);
        const { areaHa, error } = validateBoundary(boundary, 10);
        assert.equal(error, null, `seed ${seed}`);
        assert.deepEqual(findBoundaryGaps(boundary, positions), []);
        return (areaHa * 10_000 - computeSignedArea(corners)) / perimeterM;
      });
      assert.ok(Math.abs(mean(offsetsM)) < (correlationS ? 0.25 : 0.06));
      assert.ok(max(offsetsM, Math.abs) < (correlationS ? 2 : 0.5));
    });
  }
});

describe('a 6 ha rectangle keeps its area', () => {
  for (const [name, lines] of Object.entries({
    'after passing the start': [`${RECTANGLE} 0,-1 20,-1`],
    'over three identical laps': [`${RECTANGLE} ${RECTANGLE} ${RECTANGLE} 0,0`],
    'when the second lap goes the other way': [`${RECTANGLE} 0,0 1,200 300,199 300,1 0,1`],
    'with a turning loop outside a corner': ['0,0 320,0 320,-20 300,-20 300,200 0,200 0,0'],
    'with a loop inside an edge': ['0,0 160,0 160,20 140,20 140,-1 300,0 300,200 0,200 0,0'],
    'with a path from the car and back': [`-80,-60 ${RECTANGLE} 0,0 -80,-58`],
    'when the recording continues into the field': [`${RECTANGLE} 0,0 100,30 120,120`],
    'when a corner is walked again': ['0,0 300,0 300,100', '200,1 299,1 300,200 0,200 0,0'],
    'when only the second lap records a corner': [
      '0,0 150,0',
      `300,150 300,200 0,200 ${RECTANGLE} 0,0`,
    ],
  })) {
    it(name, () => {
      const positions = createTrack(...lines);
      const boundary = convertTrackToBoundary(positions);
      const { areaHa, error } = validateBoundary(boundary, 25);
      assert.equal(error, null);
      assert.ok(Math.abs(areaHa - 6) < 0.04, `areaHa ${areaHa}`);
      assert.ok(boundary.coordinates[0].length <= 9);
      assert.deepEqual(findBoundaryGaps(boundary, positions), []);
    });
  }
});

it('a figure of eight is refused, and its crossing is located', () => {
  const boundary = convertTrackToBoundary(createTrack('0,0 300,200 300,0 0,100 0,0'));
  assert.equal(validateBoundary(boundary, 25).error.reason, 'polygonSelfIntersects');
  const crossings = findPolygonCrossings(boundary).map(WALK_FRAME.toLocal);
  assert.deepEqual(crossings.flat().map(Math.round), [100, 67]);
});

it('a track that encloses nothing has no boundary', () => {
  assert.equal(convertTrackToBoundary(createTrack('0,0 300,0 0,0')), null);
  assert.equal(convertTrackToBoundary(Array(5).fill([20.2, 47.1])), null);
});

it('a cut corner and an unwalked side are gaps until each is corrected', () => {
  const getLengthsM = (gaps) => gaps.map((gap) => Math.round(computeDistanceM(...gap)));
  const positions = createTrack('0,0 150,0', '300,150 300,200 0,200');
  const boundary = convertTrackToBoundary(positions);
  const gaps = findBoundaryGaps(boundary, positions);
  assert.deepEqual(getLengthsM(selectUncorrectedGaps(gaps, boundary)), [212, 200]);
  const corrected = createPolygon([parsePoints(RECTANGLE).map(WALK_FRAME.toPosition)]);
  assert.deepEqual(getLengthsM(selectUncorrectedGaps(gaps, corrected)), [200]);
});

it('a walk that stops 35 m before its start in a notch leaves the notch out', () => {
  const positions = createTrack('94,100 94,200 0,200 0,0 200,0 200,200 106,200 106,40 94,40 94,65');
  const { areaHa } = validateBoundary(convertTrackToBoundary(positions), 10);
  assert.equal(areaHa.toFixed(3), '3.808');
});
