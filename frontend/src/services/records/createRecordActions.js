import {
  DomainError,
  applyQueueItem,
  computeRecordChanges,
  computeSeasonChanges,
  createRecordIdentity,
  createRecordVersion,
  findSownSeason,
  getMarkerKind,
  getPhotoPath,
  listSeasonRecords,
  recordContentSchemas,
  setRecordValues,
} from '@barazda/core';
import isEqual from 'react-fast-compare';
import { createRecordQueue } from '../sync/createRecordQueue';
import { createRecordStore } from './createRecordStore';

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

/**
 * Writes to one field's records. Each resolves to the record once it is queued, after passing the
 * queue item to `onQueued`. `base` is the record as it was when its form opened: an edit holds only
 * the keys in which the content differs from it. With `failureReason`, a write is queued as failed,
 * neither validated nor sent.
 */
export function createRecordActions(session, field, { onQueued, failureReason } = {}) {
  const { user, services } = session;

  function createIdentity(collectionName) {
    const id = services.createUuid();
    return createRecordIdentity(collectionName, { id, fieldId: field.id, user, nowMs: Date.now() });
  }

  async function enqueueRecord(options) {
    const item = await session.getService(createRecordQueue).enqueueRecord({
      // Keeps the item readable after the field has become inaccessible.
      field: { name: field.name, timeZone: field.timeZone },
      failureReason,
      ...options,
    });
    onQueued?.(item);
    return applyQueueItem(item).record;
  }

  function enqueueEdit(collectionName, base, changes, photoBase64) {
    const knownRecords =
      collectionName === 'seasons'
        ? listSeasonRecords(field)
        : session.getService(createRecordStore).getSource(collectionName, field.id).getState().data;
    const known = knownRecords.find(({ id }) => id === base.id);
    return enqueueRecord({
      collectionName,
      // Without the keys that were derived for display.
      record: {
        ...createRecordVersion(collectionName, base, base, 0),
        updatedAt: base.updatedAt,
        ...(base.editLog && { editLog: base.editLog }),
      },
      changes,
      knownUpdatedAt: known?.updatedAt,
      photoBase64,
    });
  }

  async function saveRecord(collectionName, content, base, photoBase64) {
    const previous = base ?? { ...createIdentity(collectionName), jobId: content.jobId };
    const changes = computeRecordChanges(collectionName, previous, content);
    if (photoBase64) changes.photoUrl = getPhotoPath(previous.id);
    const changedContent = setRecordValues(previous, changes);
    const record = createRecordVersion(collectionName, previous, changedContent, Date.now());
    if (!failureReason) validateRecord(collectionName, record);

    if (!base) return enqueueRecord({ collectionName, record, photoBase64 });
    if (Object.keys(changes).length === 0) return base;
    return enqueueEdit(collectionName, base, changes, photoBase64);
  }

  const deleteRecord = (collectionName, record) =>
    enqueueEdit(collectionName, record, { deleted: true });

  /** Always an edit, since another device may have created `base`. Null `content` deletes it. */
  async function saveSeason(content, base) {
    const changes = computeSeasonChanges(base, content);
    validateRecord(
      'seasons',
      createRecordVersion('seasons', base, setRecordValues(base, changes), 0),
    );
    return Object.keys(changes).length > 0 ? enqueueEdit('seasons', base, changes) : base;
  }

  /** An edit that leaves the crop, variety and day alone keeps a season that was corrected since. */
  async function saveSownSeason(entry, base) {
    if (field.ownerId !== user.uid) return;
    const season = findSownSeason(field, entry);
    const isUnchanged = base && isEqual(season, findSownSeason(field, base));
    if (season && !isUnchanged) await saveSeason(season.content, season.base);
  }

  return {
    saveRecord,
    deleteRecord,

    saveMarker: (content, base) =>
      saveRecord('markers', { ...content, kind: getMarkerKind(content.geometry) }, base),
    deleteMarker: (marker) => deleteRecord('markers', marker),

    /** `photoBase64` is a new photo, null to remove the photo, or undefined to keep it. */
    async saveEntry({ photoBase64, ...content }, base) {
      // First, because saving again after an interruption would find the entry unchanged.
      await saveSownSeason(content, base);
      const photoUrl = photoBase64 === null ? null : base?.photoUrl;
      return saveRecord('events', { ...content, photoUrl }, base, photoBase64);
    },
    deleteEntry: (event) => deleteRecord('events', event),
    savePlan: (content, base) =>
      saveRecord('plans', { jobId: services.createUuid(), ...content }, base),
    saveSeason,

    canModify: ({ source = 'user', createdBy }) =>
      field.canEdit && source === 'user' && (createdBy === user.uid || field.ownerId === user.uid),
  };
}
