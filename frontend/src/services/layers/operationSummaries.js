import { computeReadingSummary, decodeSummary, hashGrid, hashValue } from '@barazda/core';
import { createCache } from '../cache/createCache';
import { getFieldDirectory } from '../cache/storageKeys';
import { loadDocument } from '../firestore/loadFromServer';

/** The path leaves out the data's version, so that newer values replace the older file. */
function getSummaryPath(session, field, { metric, period }, firstDayKey = period.firstDayKey) {
  const name = hashValue([
    metric.id,
    metric.unit,
    period.operationType,
    period.productName,
    period.isMap ? period.id : firstDayKey,
  ]);
  return `${getFieldDirectory(session, field.id)}/cellValues/${name}.json`;
}

/** Resolves to null for a missing or corrupt file, and for one of another grid. */
async function readSummaryFile(session, path, grid) {
  try {
    const { version, gridHash, payload } = JSON.parse(
      await session.services.fileStore.readText(path),
    );
    return gridHash === hashGrid(grid) ? { version, summary: decodeSummary(payload) } : null;
  } catch {
    return null;
  }
}

async function downloadCellValues(session, fieldId, { version, selection }) {
  const document = await loadDocument(session, `cellValues/${version}`);
  if (document) return { version, payload: document.payload };
  return session.callFunction('computeCellValues', { fieldId, selection });
}

/** An operation's or map's cell values from the device's files, or else from the server. */
export async function loadOperationSummary(session, context, choice) {
  const { field, grid } = context;
  const path = getSummaryPath(session, field, choice);
  const stored = await readSummaryFile(session, path, grid);
  if (stored?.version === choice.version) return stored.summary;

  const { version, payload } = await downloadCellValues(session, field.id, choice);
  // The server has other imports, another boundary or another algorithm than this device.
  if (version !== choice.version) return computeReadingSummary(context, choice);
  const content = JSON.stringify({ version, gridHash: hashGrid(grid), payload });
  // With full storage the layer is still shown; it is only unavailable offline.
  await session.getService(createCache).writeFile(path, content);
  return decodeSummary(payload);
}

/** The values last seen of the same day or operation, which may since have gained earlier days. */
export async function readOutdatedSummary(session, { field, grid }, choice) {
  for (const firstDayKey of choice.period.dayKeys ?? [choice.period.firstDayKey]) {
    const stored = await readSummaryFile(
      session,
      getSummaryPath(session, field, choice, firstDayKey),
      grid,
    );
    if (stored) return { ...stored.summary, isOutdated: true };
  }
  return null;
}
