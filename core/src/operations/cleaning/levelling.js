import { extent, group, median, sum } from 'd3-array';
import { HOUR_MS } from '../../time/index.js';

const MIN_SHARED_STRIP_COUNT = 20;
/** Below the first, the ground itself may differ; above the second, the crop does. */
const [MIN_LEVEL_RATIO, MAX_LEVEL_RATIO] = [1.02, 1.5];
const LEVELLING_ROUND_COUNT = 30;
const MIN_NIGHT_MS = 8 * HOUR_MS;
const MIN_INTERLEAVED_SHARE = 0.2;

/**
 * Two files that name no machine, are a night apart and meet on one line are probably one combine
 * in two crops or varieties. Their difference is then real.
 */
function mayBeOneMachine({ machine, other, count }, machines, stripsByMachine) {
  if (machines[machine].isNamed || machines[other].isNamed) return false;
  const stripLists = [machine, other].map((index) => stripsByMachine.get(index));
  const [first, second] = stripLists.map((strips) => extent(strips, ({ timeMs }) => timeMs));
  return (
    Math.max(first[0] - second[1], second[0] - first[1]) > MIN_NIGHT_MS &&
    stripLists.every(({ length }) => count < MIN_INTERLEAVED_SHARE * length)
  );
}

/** `[{ machine, other, count, logRatio }]`: how much more `other` reads where the two cut side by side. */
function compareMachines(strips, excludedStrips, machineCount, usual) {
  const isUsable = (strip) => strip.value > usual.rate / 4 && !excludedStrips.has(strip);
  const logRatiosByPair = new Map();
  for (const strip of strips.filter(isUsable)) {
    for (const side of strip.sides) {
      const other = side.find((neighbor) => isUsable(neighbor.strip))?.strip;
      if (!other || other.machine === strip.machine || other.variety !== strip.variety) continue;
      const key = strip.machine * machineCount + other.machine;
      if (!logRatiosByPair.has(key)) logRatiosByPair.set(key, []);
      logRatiosByPair.get(key).push(Math.log(other.value / strip.value));
    }
  }
  return Array.from(logRatiosByPair, ([key, logRatios]) => ({
    machine: Math.floor(key / machineCount),
    other: key % machineCount,
    count: logRatios.length,
    logRatio: median(logRatios),
  })).filter(
    ({ count, logRatio }) =>
      count >= MIN_SHARED_STRIP_COUNT && Math.abs(logRatio) < Math.log(MAX_LEVEL_RATIO),
  );
}

/** The factor for each machine that makes their yields agree, and leaves the field's mean alone. */
export function computeLevellingFactors(strips, excludedStrips, machines, usual) {
  const stripsByMachine = group(strips, ({ machine }) => machine);
  const comparisons = compareMachines(strips, excludedStrips, machines.length, usual).filter(
    (comparison) => !mayBeOneMachine(comparison, machines, stripsByMachine),
  );
  const logFactors = machines.map(() => 0);
  if (comparisons.every(({ logRatio }) => Math.abs(logRatio) < Math.log(MIN_LEVEL_RATIO)))
    return logFactors.map(Math.exp);

  // Gauss-Seidel iteration of the weighted least squares.
  const comparisonsByMachine = logFactors.map((_, index) =>
    comparisons.filter(({ machine }) => machine === index),
  );
  for (let round = 0; round < LEVELLING_ROUND_COUNT; round++) {
    comparisonsByMachine.forEach((own, machine) => {
      const total = sum(
        own,
        ({ other, count, logRatio }) => count * (logFactors[other] + logRatio),
      );
      logFactors[machine] = total / sum(own, ({ count }) => count) || 0;
    });
  }
  const isCompared = (machine) => comparisonsByMachine[machine].length > 0;
  const comparedStrips = strips.filter(({ machine }) => isCompared(machine));
  const meanFactor =
    sum(comparedStrips, ({ machine }) => Math.exp(logFactors[machine])) / comparedStrips.length;
  return logFactors.map((logFactor, machine) =>
    isCompared(machine) ? Math.exp(logFactor) / meanFactor : 1,
  );
}
