import {
  DomainError,
  createRecordIdentity,
  createRecordVersion,
  createTombstone,
  getMarkerKind,
  getPhotoPath,
  recordContentSchemas,
} from '@barazda/core';
import { createRecordQueue } from '../sync/createRecordQueue';

/** Refuses what the server would, while the user still has the form open. */
function validateRecord(collectionName, record) {
  try {
    const geometry = JSON.stringify(record.geometry);
    recordContentSchemas[collectionName].validateSync({ ...record, geometry }, { strict: true });
  } catch (error) {
    const reason = /^\w+$/.test(error.message) ? error.message : 'recordInvalid';
    throw new DomainError(reason, `Invalid ${error.path}: ${error.message}`);
  }
}

/** Writes to one field's markers and entries. Each resolves to the record once it is queued. */
export function createRecordActions(session, field) {
  const { user, services } = session;

  function createIdentity(collectionName) {
    const id = services.createUuid();
    return createRecordIdentity(collectionName, { id, fieldId: field.id, user, nowMs: Date.now() });
  }

  async function enqueueRecord(collectionName, record, options) {
    const item = await session.getService(createRecordQueue).enqueueRecord({
      collectionName,
      record,
      // Keeps the item readable after the field has become inaccessible.
      field: { name: field.name, timeZone: field.timeZone },
      ...options,
    });
    return item.record;
  }

  async function saveRecord(collectionName, previous, content, photoBase64) {
    const record = createRecordVersion(collectionName, previous, content, Date.now());
    validateRecord(collectionName, record);
    return enqueueRecord(collectionName, record, { isEdit: 'updatedAt' in previous, photoBase64 });
  }

  function deleteRecord(collectionName, record) {
    const tombstone = createTombstone(collectionName, record, Date.now());
    return enqueueRecord(collectionName, tombstone, { isEdit: true });
  }

  return {
    saveMarker({ name, note, geometry }, existing) {
      const content = {
        name: name.trim(),
        note: note?.trim(),
        geometry,
        kind: getMarkerKind(geometry),
      };
      return saveRecord('markers', existing ?? createIdentity('markers'), content);
    },

    /** `photoBase64` is a new photo, null to remove the photo, or undefined to keep it. */
    saveEntry({ photoBase64, text, ...draft }, existing) {
      const previous = existing ?? createIdentity('events');
      const hasPhoto = photoBase64 === undefined ? previous.photoUrl : photoBase64;
      const photoUrl = hasPhoto ? getPhotoPath(previous.id) : null;
      return saveRecord(
        'events',
        previous,
        { ...draft, text: text?.trim(), photoUrl },
        photoBase64,
      );
    },

    deleteMarker: (marker) => deleteRecord('markers', marker),
    deleteEntry: (event) => deleteRecord('events', event),

    canModify: ({ source = 'user', createdBy }) =>
      source === 'user' && (createdBy === user.uid || field.ownerId === user.uid),
  };
}
