import { listDatasets } from '@barazda/core';
import pMap from 'p-map';
import { computeFileHash } from '../importIdentity.js';
import { findFileImport, loadFieldImports } from '../storage/index.js';
import { matchPieces } from './matchPieces.js';

const CONCURRENT_QUERY_COUNT = 16;
/** Their answers can give a file the positions that it lacks so far. */
const POSITION_QUESTIONS = ['coordinateSystem', 'headerlessColumns'];

/** Why the user must see a file before it is imported, or null. */
function findHoldStatus({ error, draft, datasets, pieces }) {
  if (error) return 'failed';
  if (datasets.length === 0) return 'boundaries';
  if (draft.ambiguities.some(({ reason }) => POSITION_QUESTIONS.includes(reason)))
    return 'question';
  // Only the user knows where a logger stands, and which of the field's devices it is.
  const needsPreview = (dataset) =>
    (dataset.isStationary || !dataset.bounds) &&
    !dataset.taskKey &&
    !(dataset.deviceName && dataset.bounds && pieces.some(({ field }) => field.id));
  if (!draft.sampleJoin && (datasets.some(needsPreview) || pieces.length === 0))
    return 'needsField';
  return draft.ambiguities.length > 0 ? 'question' : null;
}

async function loadEarlierDatasets({ id: fieldId }) {
  const { imports } = fieldId ? await loadFieldImports(fieldId) : { imports: [] };
  return listDatasets(imports).map((dataset) => {
    const { uploadId, fileHash, contentHash, isRouted } = imports.find(
      ({ id }) => id === dataset.importId,
    );
    return { ...dataset, uploadId, fileHash, contentHash, isRouted };
  });
}

/** Gives each routed file its `status`, and returns the matched `pieces` of those that are 'ready'. */
export async function classifyFiles(routedFiles, knownFields) {
  async function classifyFile(file) {
    const status = findHoldStatus(file) ?? 'ready';
    const fileHash = file.result && computeFileHash({ ...file, ...file.draft });
    const record =
      status === 'needsField' && fileHash && (await findFileImport(fileHash, knownFields));
    return { ...file, fileHash, ...(record ? { status: 'existing', record } : { status }) };
  }
  const files = await pMap(routedFiles, classifyFile, { concurrency: CONCURRENT_QUERY_COUNT });
  const pieces = await matchPieces(
    files.filter(({ status }) => ['ready', 'question'].includes(status)),
    loadEarlierDatasets,
  );
  // A question about data that is imported already needs no answer.
  for (const file of files.filter(({ status }) => status === 'question')) {
    const isOpen = (piece) => piece.file === file && piece.status !== 'existing';
    const hasOtherSheets = file.draft.ambiguities.some(({ reason }) => reason === 'severalTables');
    if (!hasOtherSheets && file.pieces.length > 0 && !pieces.some(isOpen)) file.status = 'ready';
  }
  return { files, pieces: pieces.filter(({ file }) => file.status === 'ready') };
}
