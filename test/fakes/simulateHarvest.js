import {
  computeCentroid,
  createDataset,
  createLocalFrame,
  createPolygon,
  findFieldCellIndex,
  getBoundaryTest,
  getGridPosition,
  measureCells,
} from '@barazda/core';
import { deviation, extent, mean, range, sort } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

const DEFAULTS = {
  seed: 1,
  startMs: Date.UTC(2026, 6, 14, 7),
  /** Radians from east. */
  direction: 1.24,
  widthM: 9,
  speedMps: 1.6,
  intervalS: 1,
  /** `gain` is the error of the monitor's calibration. */
  combines: [{ name: 'Combine 1', gain: 1, delayS: 12 }],
  /** How many passes a combine cuts before the next one's land begins. */
  passesPerLand: 4,
  partWidthShare: 0.12,
  /** If false, a part-width pass lies a full width from the last, as under a drifting receiver. */
  isOverlapVisible: true,
  gpsErrorM: 0.7,
  sensorError: 0.06,
  spikeShare: 0.004,
  getMoisturePct: () => 14,
};
/** The threshing system mixes the grain of these seconds around the delay. */
const MIXING_WEIGHTS = [1, 2, 3, 2, 1].map((weight) => weight / 9);
const TURN_SPEED_MPS = 2.2;

/** Parallel passes in `[along, across]` coordinates. A pass is split where it leaves the field. */
function planPasses({ widthM, partWidthShare, isOverlapVisible }, vertices, isInside, random) {
  const [minAlong, maxAlong] = extent(vertices, ([along]) => along);
  const [minAcross, maxAcross] = extent(vertices, ([, across]) => across);
  const lines = [];
  for (let edge = minAcross; edge < maxAcross;) {
    const isPartWidth = lines.length > 0 && random() < partWidthShare;
    const cutWidthM = isPartWidth ? widthM * (0.3 + 0.4 * random()) : widthM;
    const groundWidthM = isOverlapVisible ? cutWidthM : widthM;
    edge += groundWidthM;
    const cropAcross = edge - groundWidthM / 2;
    const spans = [];
    for (const along of range(minAlong, maxAlong).filter((value) =>
      isInside([value, cropAcross]),
    )) {
      if (along - spans.at(-1)?.[1] < 1.5) spans.at(-1)[1] = along;
      else spans.push([along, along]);
    }
    lines.push(spans.map((span) => ({ span, across: edge - widthM / 2, cropAcross, cutWidthM })));
  }
  return lines.filter((line) => line.length > 0);
}

/** One state per second of a combine that cuts `lines` back and forth. */
function driveCombine({ speedMps, widthM }, lines, getYieldAt, random) {
  const states = [];
  const driveEmpty = (from, to, bulgeM) => {
    const lengthM = Math.hypot(to[0] - from[0], to[1] - from[1]) + 1.6 * Math.abs(bulgeM);
    const count = Math.ceil(lengthM / TURN_SPEED_MPS);
    for (const share of range(1, count).map((step) => step / count)) {
      const point = [0, 1].map((axis) => from[axis] + share * (to[axis] - from[axis]));
      point[0] += bulgeM * Math.sin(Math.PI * share);
      states.push({ point, speed: TURN_SPEED_MPS, cutKg: 0, isWorking: false });
    }
  };
  lines.forEach((line, lineIndex) => {
    const sign = lineIndex % 2 === 0 ? 1 : -1;
    (sign > 0 ? line : [...line].reverse()).forEach(
      ({ span, across, cropAcross, cutWidthM }, index) => {
        const [start, end] = sign > 0 ? span : [span[1], span[0]];
        if (states.length > 0)
          driveEmpty(states.at(-1).point, [start, across], index === 0 ? -sign * widthM : 0);
        let brakingS = 0;
        for (
          let along = start, speed = 0.7 * speedMps;
          sign * (end - along) > 0;
          along += sign * speed
        ) {
          brakingS = random() < 0.003 ? 8 : brakingS - 1;
          const targetSpeed =
            speedMps * (brakingS > 0 ? 0.15 : 1 + 0.12 * Math.sin(states.length / 40));
          speed += 0.4 * (targetSpeed - speed);
          const cutKg = (getYieldAt([along, cropAcross]) * speed * cutWidthM) / 10;
          states.push({ point: [along, across], speed, cutKg, isWorking: true });
        }
      },
    );
  });
  const { point } = states.at(-1);
  driveEmpty(point, [point[0], point[1] - 55], 0);
  return states;
}

/**
 * The log of combines that harvest `boundary`, whose true yield is `getYield(position)` in t/ha. It
 * has flow delay, turns, braking, part-width passes logged at full width, spikes and GPS drift.
 * Returns `rows` in order of time and the true `massTonnes`.
 */
export function simulateHarvest({ boundary, getYield, ...overrides }) {
  const options = { ...DEFAULTS, ...overrides };
  const { direction, widthM, intervalS, combines, gpsErrorM } = options;
  const random = randomLcg(options.seed * 7919);
  const getError = randomNormal.source(random)();
  const frame = createLocalFrame(computeCentroid(boundary));
  const rotatePoint = ([x, y], angle) => [
    x * Math.cos(angle) - y * Math.sin(angle),
    x * Math.sin(angle) + y * Math.cos(angle),
  ];
  const convertToPosition = (point) => frame.toPosition(rotatePoint(point, direction));
  const vertices = boundary.coordinates[0].map((position) =>
    rotatePoint(frame.toLocal(position), -direction),
  );
  const isInside = (point) => getBoundaryTest(boundary)(...convertToPosition(point));
  const lines = planPasses(options, vertices, isInside, random);

  let massTonnes = 0;
  const rows = combines.flatMap(({ name, gain, delayS }, combineIndex) => {
    const isOwnLine = (_, index) =>
      Math.floor(index / options.passesPerLand) % combines.length === combineIndex;
    const states = driveCombine(
      options,
      lines.filter(isOwnLine),
      (point) => getYield(convertToPosition(point)),
      random,
    );
    for (const { cutKg } of states) massTonnes += cutKg / 1000;
    const getFlow = (second) =>
      delayS === 0
        ? states[second].cutKg
        : MIXING_WEIGHTS.reduce(
            (flow, weight, index) =>
              flow + weight * (states[second - delayS + index - 2]?.cutKg ?? 0),
            0,
          );
    let drift = [0, 0];
    return range(0, states.length, intervalS).map((second) => {
      const { point, speed, isWorking } = states[second];
      drift = drift.map((value) => 0.98 * value + 0.2 * gpsErrorM * getError());
      const position = convertToPosition(
        point.map((value, axis) => value + drift[axis] + 0.15 * gpsErrorM * getError()),
      );
      const spike = random() < options.spikeShare ? [0, 0, 3][Math.floor(3 * random())] : 1;
      const flowKgPerS = getFlow(second) * gain * spike * (1 + options.sensorError * getError());
      return {
        timeMs: options.startMs + 1000 * second,
        longitude: position[0],
        latitude: position[1],
        'Yield (t/ha)': (10 * flowKgPerS) / (speed * widthM),
        'Flow (kg/s)': flowKgPerS,
        'Distance (m)': speed * intervalS,
        'Width (m)': widthM,
        'Speed (km/h)': 3.6 * speed,
        'Moisture (%)': flowKgPerS > 0 ? options.getMoisturePct(position) : 0,
        'Header status': Number(isWorking),
        Machine: name,
      };
    });
  });
  return { rows: sort(rows, ({ timeMs }) => timeMs), massTonnes };
}

const listHeaders = ([{ timeMs, longitude, latitude, ...values }]) => Object.keys(values);

/** `rows` as the dataset that importing their `headers` gives. */
export function convertRowsToDataset(rows, headers = listHeaders(rows), properties = {}) {
  const readValues = (key) => Float64Array.from(rows, (row) => row[key]);
  const columns = headers.map((header) => {
    const [, name, unit = ''] = /^(.+?)(?: \((.+)\))?$/.exec(header);
    if (typeof rows[0][header] !== 'string') return { name, unit, values: readValues(header) };
    const categories = [...new Set(rows.map((row) => row[header]))];
    return {
      name,
      unit,
      categories,
      values: Float64Array.from(rows, (row) => categories.indexOf(row[header])),
    };
  });
  const [times, longitudes, latitudes] = ['timeMs', 'longitude', 'latitude'].map(readValues);
  return createDataset({ times, longitudes, latitudes, columns, ...properties });
}

export function formatRowsCsv(rows, headers = listHeaders(rows)) {
  const formatValue = (value) => (typeof value === 'number' ? Number(value.toFixed(3)) : value);
  const formatRow = (row) =>
    [
      new Date(row.timeMs).toISOString(),
      row.longitude.toFixed(7),
      row.latitude.toFixed(7),
      ...headers.map((header) => formatValue(row[header])),
    ].join();
  return [['Time', 'Longitude', 'Latitude', ...headers].join(), ...rows.map(formatRow)].join('\n');
}

/** An irregular field with a smooth yield of about 8 t/ha, and a patch where the crop died. */
export function createHarvestScene({ seed, radiusM = 260, center = [20.2, 47.1] }) {
  const random = randomLcg(seed * 104729);
  const getNoise = createNoise2D(random);
  const frame = createLocalFrame(center);
  const corners = range(9).map((index) => {
    const [angle, distanceM] = [
      ((index + 0.6 * random()) * 2 * Math.PI) / 9,
      radiusM * (0.75 + 0.5 * random()),
    ];
    return frame.toPosition([
      1.25 * distanceM * Math.cos(angle),
      0.85 * distanceM * Math.sin(angle),
    ]);
  });
  const patchPoint = range(2).map(() => radiusM * 0.5 * (random() - 0.5));
  const getYield = (position) => {
    const [x, y] = frame.toLocal(position);
    if (Math.hypot(x - patchPoint[0], y - patchPoint[1]) < 45) return 0;
    return 8 + 1.8 * getNoise(x / 260, y / 260) + 0.6 * getNoise(x / 90 + 30, y / 90);
  };
  return {
    seed,
    boundary: createPolygon([corners]),
    direction: Math.PI * random(),
    getYield,
    deadPatchPosition: frame.toPosition(patchPoint),
  };
}

function computeCellMeans(grid, samples) {
  const [totals, counts] = range(2).map(() => new Float64Array(grid.cellCount));
  for (const [position, value] of samples) {
    const cellIndex = findFieldCellIndex(grid, ...position);
    totals[cellIndex] += value;
    counts[cellIndex]++;
  }
  return totals.map((total, cellIndex) => total / counts[cellIndex]);
}

/** The usual filter: cell means of the yields above 0 and within 3 standard deviations of the mean. */
export function computeFilteredCellMeans(grid, rows) {
  const samples = rows
    .map((row) => [[row.longitude, row.latitude], row['Yield (t/ha)']])
    .filter(([, value]) => value > 0);
  const [center, spread] = [mean, deviation].map((reduce) => reduce(samples, ([, value]) => value));
  return computeCellMeans(
    grid,
    samples.filter(([, value]) => Math.abs(value - center) <= 3 * spread),
  );
}

/** Returns `measureError(values)`: the root mean square error in t/ha, once scaled to the true mean. */
export function createErrorMeasure(grid, getYield) {
  const samples = range(0.05, grid.rowCount, 0.1).flatMap((row) =>
    range(0.05, grid.columnCount, 0.1).map((column) => getGridPosition(grid, row, column)),
  );
  const trueValues = computeCellMeans(
    grid,
    samples.map((position) => [position, getYield(position)]),
  );
  return (values) => {
    const cellIndexes = range(grid.cellCount).filter((index) =>
      Number.isFinite(values[index] + trueValues[index]),
    );
    const getMean = (cellValues) => measureCells(grid, cellValues, cellIndexes).mean;
    const scale = getMean(trueValues) / getMean(values);
    return Math.sqrt(
      mean(cellIndexes, (index) => (scale * values[index] - trueValues[index]) ** 2),
    );
  };
}
