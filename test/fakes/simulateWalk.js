import { createLocalFrame, shouldRecordFix } from '@barazda/core';
import { bisectRight, cumsum, pairs } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

export const WALK_FRAME = createLocalFrame([20.2, 47.1]);

export const WALK_SHAPES = {
  rectangle: '0,0 300,0 300,200 0,200',
  L: '0,0 300,0 300,100 100,100 100,300 0,300',
  U: '0,0 300,0 300,250 240,250 240,60 60,60 60,250 0,250',
  notch: '0,0 200,0 200,200 106,200 106,40 94,40 94,200 0,200',
  strip: '0,0 380,0 380,12 0,12',
};
export const WALK_SCENARIOS = [
  { stopS: 60 },
  { stopS: 180 },
  { backtrackM: 12 },
  { lapCount: 1.4 },
  { lapCount: 2 },
];

export const parsePoints = (text) => text.split(' ').map((point) => point.split(',').map(Number));

/**
 * Returns the positions that the app records, at one fix a second, on a walk around `corners` (in
 * metres). `seed` also selects the start, the direction and the rotation of the field. Drift is a
 * Gauss-Markov process with a deviation of `driftM` per axis and a time constant of `correlationS`.
 */
export function simulateWalk({
  corners,
  seed,
  driftM = 2,
  correlationS = 0,
  speedMs = 1.4,
  lapCount = 1,
  stopS = 0,
  backtrackM = 0,
}) {
  // Consecutive seeds give a linear congruential generator nearly equal first values.
  const random = randomLcg((seed * Math.SQRT2) % 1);
  const sampleDrift = randomNormal.source(random)(0, driftM);
  const edges = pairs([...corners, corners[0]]);
  const offsetsM = [
    0,
    ...cumsum(edges, ([from, to]) => Math.hypot(to[0] - from[0], to[1] - from[1])),
  ];
  const perimeterM = offsetsM.at(-1);
  const startM = random() < 0.5 ? offsetsM[seed % edges.length] : random() * perimeterM;
  const direction = random() < 0.5 ? 1 : -1;
  const rotation = random() * 2 * Math.PI;
  const persistence = Math.exp(-1 / correlationS);
  const positions = [];
  let drift = [sampleDrift(), sampleDrift()];

  function recordFix(walkedM) {
    const offsetM = (((startM + direction * walkedM) % perimeterM) + perimeterM) % perimeterM;
    const index = bisectRight(offsetsM, offsetM) - 1;
    const fraction = (offsetM - offsetsM[index]) / (offsetsM[index + 1] - offsetsM[index]);
    const [from, to] = edges[index];
    const [x, y] = from.map((value, axis) => value + fraction * (to[axis] - value));
    drift = drift.map(
      (value) => persistence * value + Math.sqrt(1 - persistence ** 2) * sampleDrift(),
    );
    const position = WALK_FRAME.toPosition([
      x * Math.cos(rotation) - y * Math.sin(rotation) + drift[0],
      x * Math.sin(rotation) + y * Math.cos(rotation) + drift[1],
    ]);
    if (shouldRecordFix(positions, { position, accuracyM: 4 })) positions.push(position);
  }

  const endM = lapCount * perimeterM;
  const pauseM = random() * endM;
  for (let walkedM = 0; walkedM < pauseM; walkedM += speedMs) recordFix(walkedM);
  for (let second = 0; second < stopS; second += 1) recordFix(pauseM);
  for (let walkedM = pauseM - backtrackM; walkedM <= endM; walkedM += speedMs) recordFix(walkedM);
  return positions;
}
