// Farm points are [x, y] in metres, along the dirt roads of the simulated map imagery.
import { createLocalFrame, createPolygon } from '@barazda/core';
import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

const ROAD_ANGLE_RADIANS = 0.33;
/** The dev panel's initial position, and the farm point that lies there. */
const frame = createLocalFrame([20.2, 47.1]);
const ANCHOR_POINT = [453, 199];
const getNoise = createNoise2D(randomLcg(0.42));

const DEPRESSION_POINT = [385, 345];
export const SAND_RIDGE_POINT = [640, 560];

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

function computeGaussian([x, y], [centerX, centerY], radiusXM, radiusYM) {
  return Math.exp(-(((x - centerX) / radiusXM) ** 2) - ((y - centerY) / radiusYM) ** 2);
}

/**
 * Low ground is wetter, and the crop does best in between: it drowns in the depression and dries
 * out on the sand. `wetness` is about -1 to 1, and `productivity` is a factor around 1.
 */
export function getGroundProperties(point) {
  const [x, y] = point;
  const warped = [x + 30 * getNoise(x / 170, y / 170 + 9), y + 25 * getNoise(x / 170 + 5, y / 170)];
  const depression = computeGaussian(warped, DEPRESSION_POINT, 85, 60);
  const sand = computeGaussian(warped, SAND_RIDGE_POINT, 80, 170);
  const undulation = getNoise(x / 620, y / 620) + 0.25 * getNoise(x / 210, y / 210);
  const fertility = getNoise(x / 380 + 20, y / 380) + 0.35 * getNoise(x / 110 + 40, y / 110);
  return {
    elevationM: 87 + 1.3 * undulation - 2.4 * depression + 3.1 * sand,
    wetness: 1.2 * depression - sand - 0.35 * undulation + 0.12 * fertility,
    productivity: 1.03 + 0.09 * fertility - 0.05 * undulation - 0.42 * depression - 0.3 * sand,
  };
}
