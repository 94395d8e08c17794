import { DOCUMENT_FORMAT, getDefaultDeviceName, listSensorDevices } from '@barazda/core';
import { FieldValue } from 'firebase-admin/firestore';
import { createHttpsError } from '../../middleware/createHttpsError.js';
import { requireFieldRole } from '../../middleware/requireFieldRole.js';
import { runAccountTransaction } from '../../middleware/runAccountTransaction.js';
import { collections } from '../../models/collections.js';
import { canEditRecord } from './readDataFile.js';
import { loadFieldImports } from './storage/index.js';

/** The field's device that the file proves to be the one it calls `nameInFile`, if any. */
export function findKnownDevice({ devices, sameFileImports }, nameInFile) {
  const hasSameFile = ({ importIds }) => sameFileImports.some(({ id }) => importIds.includes(id));
  const namesakes = devices.filter(({ namesInFiles }) => namesInFiles.includes(nameInFile));
  const matches =
    namesakes.length === 1 ? namesakes : (nameInFile ? namesakes : devices).filter(hasSameFile);
  return matches.length === 1 ? matches[0] : null;
}

/** Creates or changes the record of a device. A key that is undefined keeps its value. */
export function setDeviceRecord(transaction, { fieldId, deviceId, ...values }) {
  const changes = Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  );
  transaction.set(
    collections.sensorDevices().doc(`${fieldId}_${deviceId}`),
    DOCUMENT_FORMAT.addVersion({
      fieldId,
      deviceId,
      ...changes,
      updatedAt: FieldValue.serverTimestamp(),
    }),
    { merge: true },
  );
}

/**
 * Maps each name under which a sensor file has fixed devices (null if it names none) to
 * `{ deviceId, changes }`. `changes` are for the device's record, or null.
 */
export function assignSensorDevices({ caller, field, request, importId, datasets, ...context }) {
  const { devices, content, file } = context;
  const fixedDatasets =
    request.kind === 'sensor' ? datasets.filter(({ isStationary }) => isStationary) : [];
  const names = [...new Set(fixedDatasets.map(({ deviceName }) => deviceName))];
  const isOnlyDevice = names.length === 1;

  function assignDevice(nameInFile, index) {
    const choice = request.sensorDevices?.find((item) => item.nameInFile === nameInFile);
    const defaultId =
      (isOnlyDevice ? request.deviceId : null) ?? findKnownDevice(context, nameInFile)?.id;
    const deviceId =
      (choice ? choice.deviceId : defaultId) ?? (isOnlyDevice ? importId : `${importId}-${index}`);
    const hasCoordinates = fixedDatasets.some(
      ({ deviceName, bounds }) => deviceName === nameInFile && bounds,
    );
    const position = choice?.position ?? (hasCoordinates ? null : file.mapping.fixedPosition);
    const device = devices.find(({ id }) => id === deviceId);
    if (!device) {
      const name = choice?.name || nameInFile || getDefaultDeviceName(content.fileName);
      return { deviceId, changes: { name, position, createdBy: caller.uid } };
    }
    const isMoved = position && !context.editedImport && canEditRecord(caller, field, device);
    // A position that only an older import holds would be lost with that import.
    const keptPosition = device.isPlaced || hasCoordinates ? null : device.position;
    const changes = {
      name: device.name,
      position: isMoved ? position : keptPosition,
      createdBy: device.createdBy,
    };
    return { deviceId, changes: changes.position ? changes : null };
  }
  return new Map(names.map((name, index) => [name, assignDevice(name, index)]));
}

/** Renames or moves a device, for whoever added it and for the field's owner. */
export function saveSensorDevice({ caller, fieldId, deviceId, name, position }) {
  return runAccountTransaction(caller, async (transaction) => {
    const field = await requireFieldRole(caller, fieldId, 'member', transaction);
    const { imports, deviceRecords } = await loadFieldImports(fieldId);
    const device = listSensorDevices(imports, deviceRecords).find(({ id }) => id === deviceId);
    if (!device || !canEditRecord(caller, field, device)) {
      throw createHttpsError(
        'permission-denied',
        'forbidden',
        `The caller cannot change device ${deviceId}.`,
      );
    }
    setDeviceRecord(transaction, {
      fieldId,
      deviceId,
      name: name || undefined,
      position,
      createdBy: device.createdBy,
    });
  });
}
