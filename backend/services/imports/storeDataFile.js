import { storeWholeUpload } from '../uploads/index.js';
import { addMissingSeasons, listFileCrops } from './fileSeasons.js';
import { computeFileHash, computeImportId } from './importIdentity.js';
import { applyFixedPosition } from './parsing/parseDataFile.js';
import { canEditRecord } from './readDataFile.js';
import { assignSensorDevices, setDeviceRecord } from './sensorDevices.js';
import { storeImport } from './storage/index.js';

function describeImport({ caller, field, request, content, file, editedImport }, result) {
  const { createdBy = caller.uid, createdByName = caller.displayName } = editedImport ?? {};
  return {
    fieldId: field.id,
    kind: request.kind,
    fileName: content.fileName,
    uploadName: content.uploadName,
    filePath: file.unit.path,
    fileHash: computeFileHash(file),
    byteCount: content.bytes.length,
    contentHash: content.contentHash,
    rowsOk: result.rowsOk,
    rowsRejected: result.rowsRejected,
    rejectedRows: result.rejectedRows.map((row) => ({ ...row, value: row.value ?? null })),
    rejectionCounts: result.rejectionCounts,
    headerHash: file.headerHash,
    mapping: JSON.stringify(file.mapping),
    createdBy,
    createdByName,
    ...(editedImport && {
      editedImportId: editedImport.id,
      editedBy: caller.uid,
      precedenceMs: editedImport.precedenceMs ?? editedImport.completedAt,
    }),
    ...(createdBy !== caller.uid && {
      uploaderMapping: editedImport.uploaderMapping ?? editedImport.mapping,
    }),
  };
}

const addTiles = async ({ renderTiles, ...dataset }, { boundary }) =>
  renderTiles ? { ...dataset, tiles: await renderTiles(boundary) } : dataset;

/**
 * Stores the `result` of `extractDatasets` as one import of one field. `context` is `{ caller, field,
 * request }` with the result of `readDataFile`. Its `routing`, `{ key, supersededImportIds }`, says
 * that the datasets are the pieces of the file that a batch gave to the field.
 */
export async function storeDataFile(context, result) {
  const { caller, field, request, content, file, devices } = context;
  const { editedImport, sameFileImports = [], isWholeFile, routing } = context;
  const { mapping } = file;
  const importId = computeImportId(
    { fieldId: field.id, kind: request.kind, mapping },
    content.contentHash + (editedImport?.id ?? routing?.key ?? ''),
  );
  const knownImports = isWholeFile ? [] : sameFileImports;
  const assignments = assignSensorDevices({
    ...context,
    sameFileImports: knownImports,
    importId,
    datasets: result.datasets,
  });
  const deviceIds = Array.from(assignments.values(), (assignment) => assignment.deviceId);
  const deviceId =
    (deviceIds.length === 1 ? deviceIds[0] : request.deviceId) ??
    knownImports[0]?.deviceId ??
    importId;
  const position = mapping.fixedPosition ?? devices.find(({ id }) => id === deviceId)?.position;
  const datasets = result.datasets.map(({ storedKeys, ...properties }) => {
    const dataset = { ...properties, ...storedKeys };
    const assignment = dataset.isStationary && assignments.get(dataset.deviceName);
    return assignment
      ? { ...dataset, deviceId: assignment.deviceId }
      : applyFixedPosition(dataset, position);
  });

  const hasSameDevice = (record) =>
    record.deviceId === deviceId ||
    record.manifest.datasets.some((dataset) => deviceIds.includes(dataset.deviceId));
  const listOlderIds = (isEditable) =>
    sameFileImports
      .filter(
        (record) =>
          (!isWholeFile || hasSameDevice(record)) &&
          canEditRecord(caller, field, record) === isEditable,
      )
      .map(({ id }) => id);
  const properties = {
    ...describeImport(context, result),
    uploadId: content.uploadId ?? (await storeWholeUpload({ caller, ...content })),
    deviceId,
    isRouted: Boolean(routing ?? editedImport?.isRouted),
    supersededImportIds: [
      ...listOlderIds(false),
      ...((routing ?? editedImport)?.supersededImportIds ?? []),
    ],
  };
  const crops = editedImport ? [] : listFileCrops(datasets, field.timeZone, request.locale);
  const { isDuplicate } = await storeImport({
    caller,
    importId,
    properties,
    datasets: await Promise.all(datasets.map((dataset) => addTiles(dataset, field))),
    timeZone: field.timeZone,
    replacedImportIds: listOlderIds(true),
    addWrites(transaction, currentField) {
      addMissingSeasons(transaction, { field: currentField, crops, uploadId: properties.uploadId });
      for (const { changes, ...assignment } of assignments.values()) {
        if (changes) setDeviceRecord(transaction, { fieldId: field.id, ...assignment, ...changes });
      }
    },
  });
  return { importId, isDuplicate };
}
