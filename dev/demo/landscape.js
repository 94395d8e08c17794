// Farm points are [x, y] in metres, along the dirt roads of the simulated map imagery.
import { createLocalFrame, createPolygon } from '@barazda/core';
import { sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

const ROAD_ANGLE_RADIANS = 0.33;
/** The dev panel's initial position, and the farm point that lies there. */
const frame = createLocalFrame([20.2, 47.1]);
const ANCHOR_POINT = [453, 199];
const getNoise = createNoise2D(randomLcg(0.42));

export const HOLLOW_POINT = [385, 345];
export const SAND_RIDGE_POINT = [640, 560];
export const LOAM_POINT = [200, 250];
const HOLLOW_POINTS = [HOLLOW_POINT, [250, -300], [1290, 270], [1060, 1010]];
const SAND_RIDGE_POINTS = [SAND_RIDGE_POINT, [660, 1060], [1380, -480]];
/** From -1, a drought, to 1, a wet spring. Any four years in a row have one drought. */
const YEAR_WETNESS_CYCLE = [-1, 0.4, 0.7, 1];

function rotatePoint([x, y], angle) {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

export function convertToPosition([x, y]) {
  const offset = [x - ANCHOR_POINT[0], y - ANCHOR_POINT[1]];
  const position = frame.toPosition(rotatePoint(offset, -ROAD_ANGLE_RADIANS));
  return position.map((degrees) => Number(degrees.toFixed(7)));
}

export function convertToPoint(position) {
  const [x, y] = rotatePoint(frame.toLocal(position), ROAD_ANGLE_RADIANS);
  return [x + ANCHOR_POINT[0], y + ANCHOR_POINT[1]];
}

/** Each ring is written like an SVG points attribute: 'x,y x,y …'. Later rings are holes. */
export function createFarmPolygon(...rings) {
  const parseRing = (ring) => ring.split(' ').map((pair) => pair.split(',').map(Number));
  return createPolygon(rings.map((ring) => parseRing(ring).map(convertToPosition)));
}

function sumGaussians([x, y], centers, radiusXM, radiusYM) {
  return sum(centers, ([centerX, centerY]) =>
    Math.exp(-(((x - centerX) / radiusXM) ** 2) - ((y - centerY) / radiusYM) ** 2),
  );
}

/**
 * The ground from which every simulated layer follows, so that their patterns agree. `hollow` and
 * `sand` run from 0 to 1, and `fertility` and `wetness` from about -1 to 1.
 */
export function getGroundProperties(position) {
  const [x, y] = convertToPoint(position);
  const warped = [x + 30 * getNoise(x / 170, y / 170 + 9), y + 25 * getNoise(x / 170 + 5, y / 170)];
  const hollow = sumGaussians(warped, HOLLOW_POINTS, 85, 60);
  const sand = sumGaussians(warped, SAND_RIDGE_POINTS, 80, 170);
  const undulation = getNoise(x / 1400, y / 1400);
  const fertility = getNoise(x / 380 + 20, y / 380) + 0.35 * getNoise(x / 110 + 40, y / 110);
  return {
    hollow,
    sand,
    fertility,
    elevationM: 87 + 0.5 * undulation - 0.9 * hollow + 2.6 * sand,
    wetness: 1.2 * hollow - sand - 0.2 * undulation + 0.12 * fertility,
  };
}

/** A factor around 1. The crop drowns in a hollow except in a drought, and always wilts on sand. */
export function getProductivity(position, harvestYear) {
  const { hollow, sand, fertility } = getGroundProperties(position);
  const [x, y] = convertToPoint(position);
  const yearWetness = YEAR_WETNESS_CYCLE[harvestYear % YEAR_WETNESS_CYCLE.length];
  const yearNoise = getNoise(x / 200 + 7 * (harvestYear % 100), y / 200);
  const loss = (0.18 + 0.34 * yearWetness) * hollow + (0.38 - 0.08 * yearWetness) * sand;
  return (0.97 + 0.08 * yearWetness) * (1.03 + 0.09 * fertility + 0.03 * yearNoise - loss);
}
