import { computeReadingSummary, createDayPeriod, findMetricChunks } from '@barazda/core';
import { LRUCache } from 'lru-cache';
import { getErrorReason } from '../../utils/errorReason';
import { loadOperationSummary, readOutdatedSummary } from './operationSummaries';

/** A summary takes about 50 bytes per cell. */
const MAX_CACHED_CELL_COUNT = 200_000;
const PREFETCH_DAY_OFFSETS = [-1, 1, -2, 2];
const MAX_PREFETCH_CHUNKS_PER_DAY = 3;

const isReducedOnServer = ({ wholePeriod }) => wholePeriod?.isOperation || wholePeriod?.isMap;

/** The summary of the imports whose rows are on the device, or null if there is none. */
async function summarizeStoredRows(context, choice) {
  const { metric, period } = choice;
  const listChunks = (columns) => findMetricChunks({ ...metric, columns }, period);
  const outcomes = await Promise.allSettled(
    metric.columns.map((column) => Promise.all(listChunks([column]).map(context.loadChunk))),
  );
  const columns = metric.columns.filter((_, index) => outcomes[index].status === 'fulfilled');
  if (listChunks(columns).length === 0) return null;
  const summary = await computeReadingSummary(context, {
    ...choice,
    metric: { ...metric, columns },
  });
  return { ...summary, isOutdated: columns.length < metric.columns.length };
}

/** Loads the summaries of imported layers: an operation's or map's from the server, others from rows. */
export function createSummaryStore(session) {
  const summaries = new LRUCache({ maxSize: MAX_CACHED_CELL_COUNT });

  async function loadAvailableSummary(context, choice) {
    const isStored = isReducedOnServer(choice);
    try {
      return await (isStored
        ? loadOperationSummary(session, context, choice)
        : computeReadingSummary(context, choice));
    } catch (error) {
      if (!isStored && getErrorReason(error) !== 'offline') throw error;
      const summary =
        (isStored && (await readOutdatedSummary(session, context, choice))) ||
        (await summarizeStoredRows(context, choice));
      if (!summary) throw error;
      return summary;
    }
  }

  return {
    /** Without a connection, resolves to what the device has stored, marked `isOutdated`. */
    loadSummary(context, choice) {
      const { version } = choice;
      if (summaries.has(version)) return summaries.get(version);
      const promise = loadAvailableSummary(context, choice);
      const removeEntry = () => summaries.delete(version);
      summaries.set(version, promise, { size: context.grid.cellCount });
      promise.then(({ isOutdated }) => isOutdated && removeEntry(), removeEntry);
      return promise;
    },
    dispose: () => summaries.clear(),
  };
}

/** Loads the rows of the days next to the chosen one, so that a slider step does not wait. */
export function prefetchAdjacentDays({ field, loadChunk }, { metric, selection, wholePeriod }) {
  if (!metric.columns || isReducedOnServer({ wholePeriod })) return;
  const dayIndex = metric.dayKeys.indexOf(selection.dayKey);
  const chunks = PREFETCH_DAY_OFFSETS.map((offset) => metric.dayKeys[dayIndex + offset])
    .filter(Boolean)
    .map((dayKey) => findMetricChunks(metric, createDayPeriod(dayKey, dayKey, field.timeZone)))
    .filter((dayChunks) => dayChunks.length <= MAX_PREFETCH_CHUNKS_PER_DAY);
  // A failure is reported if the user opens that day.
  Promise.allSettled(chunks.flat().map(loadChunk));
}
