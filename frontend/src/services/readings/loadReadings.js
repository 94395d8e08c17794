import {
  createDayPeriod,
  findMetricChunks,
  indexCellHistories,
  loadMetricReadings,
  locateReadings,
  summarizeReadings,
} from '@barazda/core';
import { createChunkLoader } from './createChunkStore';

const PREFETCH_DAY_OFFSETS = [-1, 1, -2, 2];
/** Larger neighbours, such as last year's harvest, are downloaded only when they are opened. */
const MAX_PREFETCH_CHUNKS_PER_DAY = 2;

async function loadLocatedReadings(session, request) {
  return locateReadings(
    await loadMetricReadings({
      ...request,
      loadChunk: createChunkLoader(session, request.field.id),
    }),
    request.field.boundary,
    request.grid,
  );
}

/** Resolves to `{ metric, period, cells, field, rainfall }`, in the metric's own unit. */
export async function loadReadingSummary(session, request) {
  const { field, grid, metric, period } = request;
  const summary = summarizeReadings(await loadLocatedReadings(session, request), {
    role: metric.role,
    cellCount: grid.cellCount,
    timeZone: field.timeZone,
  });
  return { ...summary, metric, period };
}

export async function loadCellHistories(session, request) {
  const getCellHistory = indexCellHistories(await loadLocatedReadings(session, request), {
    role: request.metric.role,
    timeZone: request.field.timeZone,
  });
  return { getCellHistory };
}

/** Loads the days next to `dayKey`, so that a slider step does not wait for the network. */
export function prefetchAdjacentDays(session, { field, metric, dayKey }) {
  const dayIndex = metric.dayKeys.indexOf(dayKey);
  const chunks = PREFETCH_DAY_OFFSETS.map((offset) => metric.dayKeys[dayIndex + offset])
    .filter(Boolean)
    .map((key) => findMetricChunks(metric, createDayPeriod(key, key, field.timeZone)))
    .filter((dayChunks) => dayChunks.length <= MAX_PREFETCH_CHUNKS_PER_DAY)
    .flat();
  // A failure is reported if the user opens that day.
  Promise.all(chunks.map(createChunkLoader(session, field.id))).catch(() => {});
}
