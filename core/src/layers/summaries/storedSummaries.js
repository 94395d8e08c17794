import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { min, sort } from 'd3-array';
import { getMetricVersion } from '../../datasets/index.js';
import { overlapsPeriod } from '../../datasets/metricSlices.js';
import { memoizeByObject } from '../../memoizeByObject.js';
import { defineFormat } from '../../schemas/formats.js';

/** Raise this with any change to what `computeReadingSummary` returns for the same rows. */
export const ALGORITHM_VERSION = 6;
const SUMMARY_FORMAT = defineFormat('cellValues');
/** Below Firestore's 1 MiB per document, with room for category names that are not ASCII. */
const MAX_PAYLOAD_LENGTH = 900000;
/** Only the largest grids need fewer digits than the first. */
const DIGIT_COUNTS = [12, 7, 5, 3];

/** 32 hexadecimal digits that identify a JSON value. */
export const hashValue = (value) =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(value)))).slice(0, 32);

export const hashGrid = memoizeByObject((grid) =>
  hashValue([grid.boundary.coordinates, grid.cellSizeM]),
);

/** Identifies the summary of a layer choice by its data, grid, settings and algorithm version. */
export function hashSummaryInputs({ field, grid }, { metric, period, selection }) {
  return hashValue([
    [ALGORITHM_VERSION, SUMMARY_FORMAT.version],
    [field.id, field.timeZone, hashGrid(grid)],
    [metric.id, metric.unit, getMetricVersion(metric, period)],
    metric.columns
      .filter(({ dataset }) => overlapsPeriod(dataset, period))
      .map(({ dataset, columnIndex }) => dataset.columns[columnIndex].bushelWeightLb),
    [period.startMs, period.endMs, sort(period.datasetIds ?? []), selection.disabledRules],
  ]);
}

/** The JSON payload of a summary, with the cell statistics that `metric` offers. */
export function encodeSummary({ cells, ...summary }, metric) {
  const { counts = [], latestTimes = [], fieldWideCount, outsideCount } = cells;
  const baseTimeMs = min(latestTimes) ?? 0;
  const content = {
    summary,
    fieldWideCount,
    outsideCount,
    counts: Array.from(counts),
    baseTimeMs,
    latestSeconds: Array.from(latestTimes, (timeMs) => Math.floor((timeMs - baseTimeMs) / 1000)),
  };
  let payload;
  for (const digitCount of DIGIT_COUNTS) {
    const statistics = metric.statistics.map(({ value: name }) => [
      name,
      Array.from(cells[name], (value) => Number(value.toPrecision(digitCount))),
    ]);
    payload = JSON.stringify(SUMMARY_FORMAT.addVersion({ ...content, statistics }));
    if (payload.length <= MAX_PAYLOAD_LENGTH) break;
  }
  return payload;
}

export function decodeSummary(payload) {
  const content = SUMMARY_FORMAT.migrateValue(JSON.parse(payload));
  const { summary, fieldWideCount, outsideCount, counts, baseTimeMs, latestSeconds } = content;
  const decodeColumn = (values) => new Float64Array(values.map((value) => value ?? NaN));
  const cells = {
    ...Object.fromEntries(content.statistics.map(([name, values]) => [name, decodeColumn(values)])),
    counts: new Uint32Array(counts),
    latestTimes: decodeColumn(latestSeconds).map((seconds) => baseTimeMs + 1000 * seconds),
    fieldWideCount,
    outsideCount,
  };
  return { ...summary, cells };
}
