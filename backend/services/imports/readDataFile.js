import { DomainError, computeCentroid, isMapImport, listSensorDevices } from '@barazda/core';
import { createHttpsError } from '../../middleware/createHttpsError.js';
import { getUnitName, listFileUnits } from '../files/index.js';
import { loadRequestFile } from '../uploads/index.js';
import { findSameFileImports } from './importIdentity.js';
import { openDataFile } from './parsing/openDataFile.js';
import {
  restrictTableToField,
  restrictTableToImport,
  restrictTableToSamples,
} from './restrictTable.js';
import { createSampleTargets } from './soil/sampleTargets.js';
import { findCallerMapping, loadFieldImports } from './storage/index.js';

export const canEditRecord = (caller, field, { createdBy }) =>
  [createdBy, field.ownerId].includes(caller.uid);

function requireEditedImport({ caller, field, imports, importId }) {
  const record = imports.find(({ id }) => id === importId);
  if (!record)
    throw new DomainError('importReplaced', `Field ${field.id} has no import ${importId}.`);
  if (!canEditRecord(caller, field, record)) {
    throw createHttpsError(
      'permission-denied',
      'forbidden',
      `The caller cannot change import ${importId}.`,
    );
  }
  if (!record.uploadId)
    throw new DomainError('uploadExpired', `Import ${importId} has no stored file.`);
  return record;
}

/** Another sheet has other columns, and another encoding other column names. */
function mergeMappings({ columns, ...stored }, changes) {
  const isChanged = (key) => changes?.[key] && changes[key] !== stored[key];
  if (isChanged('tableName')) return changes;
  return { ...stored, ...(!isChanged('encoding') && { columns }), ...changes };
}

/** The options that read an import's file again. Only its uploader sees rows of other fields. */
function getRereadOptions({ caller, field, editedImport, mapping: changes }) {
  const stored = JSON.parse(editedImport.mapping);
  const isUploader = editedImport.createdBy === caller.uid;
  // A map is cut to the field whenever it is read.
  const isRouted = editedImport.isRouted && !isMapImport(editedImport);
  if (isUploader && !isRouted) return { mapping: mergeMappings(stored, changes) };
  const uploaderMapping = JSON.parse(editedImport.uploaderMapping ?? editedImport.mapping);
  const sampleLines = editedImport.manifest.datasets.flatMap((item) => item.sampleLines ?? []);
  const isJoined = sampleLines.length > 0;
  return {
    mapping: mergeMappings(stored, { ...changes, tableName: stored.tableName }),
    sampleTargets: {
      ...createSampleTargets({ caller, field, editedImport }),
      isRestricted: isJoined,
    },
    async restrictTable(wholeTable) {
      if (isJoined)
        return restrictTableToSamples(wholeTable, uploaderMapping, field.boundary, sampleLines);
      const table = isUploader
        ? wholeTable
        : await restrictTableToField(wholeTable, uploaderMapping, field.boundary);
      return isRouted ? restrictTableToImport(table, editedImport, field) : table;
    },
  };
}

/**
 * The mapping last used for this header by the chosen device. Failing that, and only if the header
 * identifies a format, the last one on the field or by the caller.
 */
async function findSavedMapping({ caller, imports, device }, { headerHash, isDistinctive }) {
  const sameFormatImports = imports.filter((record) => record.headerHash === headerHash);
  const record = sameFormatImports.find(({ id }) => device?.importIds.includes(id));
  const mapping =
    record?.mapping ??
    (isDistinctive &&
      (sameFormatImports[0]?.mapping ?? (await findCallerMapping(caller, headerHash))));
  return mapping ? JSON.parse(mapping) : null;
}

/**
 * The step that preview and import share: loads the request's file and the field's imports, and
 * opens the file. `sameFileImports` already hold its values.
 */
export async function readDataFile({ caller, field, request, keepsUnknownUnits }) {
  const { imports, deviceRecords } = await loadFieldImports(field.id);
  const { importId, mapping, sensorDevices } = request;
  const editedImport = importId ? requireEditedImport({ caller, field, imports, importId }) : null;
  const upload = await loadRequestFile(
    editedImport?.createdBy ?? caller.uid,
    editedImport ?? request,
  );

  const devices = listSensorDevices(imports, deviceRecords);
  const deviceId = request.deviceId ?? sensorDevices?.find((choice) => choice.deviceId)?.deviceId;
  const device = devices.find(({ id }) => id === deviceId);
  const { filePath } = editedImport ?? request;
  const unit = filePath ? listFileUnits(upload).find(({ path }) => path === filePath) : undefined;
  const file = await openDataFile({
    unit,
    bytes: upload.bytes,
    fileName: getUnitName(unit ?? {}, upload.fileName),
    timeZone: field.timeZone,
    referencePosition: computeCentroid(field.boundary),
    keepsUnknownUnits,
    sampleTargets: createSampleTargets({ caller, field, editedImport }),
    ...(editedImport
      ? getRereadOptions({ caller, field, editedImport, mapping })
      : {
          mapping,
          findSavedMapping: (format) => findSavedMapping({ caller, imports, device }, format),
        }),
  });
  const uploadName = upload.fileName;
  const content = { ...upload, uploadName, fileName: getUnitName(file.unit, uploadName) };
  const sameFileImports = editedImport
    ? [editedImport]
    : findSameFileImports(imports, content, file.mapping);
  return { content, file, imports, devices, editedImport, sameFileImports };
}
