import {
  areHarvestLogsCurrent,
  buildGrid,
  computeHarvestSummary,
  createLayerContext,
  decodeSummary,
  isHarvestSummaryCurrent,
  isWeighing,
} from '@barazda/core';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { collections } from '../../models/collections.js';
import { convertRecordSnapshot } from '../../models/record.js';
import { loadFieldCatalog } from '../imports/storage/index.js';
import { storeCellValues } from '../layers/storedCellValues.js';

async function loadRecords(query) {
  return (await query.get()).docs.map(convertRecordSnapshot).filter(({ deleted }) => !deleted);
}

async function loadHarvestContext(field) {
  const queryField = (collection) => collection.where('fieldId', '==', field.id);
  const [{ catalog }, harvestEntries, cleaningSettings] = await Promise.all([
    loadFieldCatalog(field),
    loadRecords(queryField(collections.events()).where('category', '==', 'harvest')),
    loadRecords(queryField(collections.cleaningSettings())),
  ]);
  return createLayerContext({
    field,
    grid: buildGrid(field.boundary, field.cellSizeM),
    catalog,
    harvestEntries,
    cleaningSettings,
    loadSummary: async (_context, { selection }) =>
      decodeSummary((await storeCellValues(field, selection)).payload),
  });
}

/** An update cannot bring an erased field back, so it needs no transaction. */
function updateExistingField(fieldId, changes) {
  return collections
    .fields()
    .doc(fieldId)
    .update(changes)
    .catch((error) => {
      if (error.code !== GrpcStatus.NOT_FOUND) throw error;
    });
}

/** The summary names the revision that it was made from, so one that arrives late reads as stale. */
async function storeHarvestSummary(context) {
  const harvestSummary = await computeHarvestSummary(context);
  await updateExistingField(context.field.id, { harvestSummary });
}

export async function refreshHarvestSummary(field) {
  if (!isHarvestSummaryCurrent(field)) await storeHarvestSummary(await loadHarvestContext(field));
}

/**
 * Marks the field's summary as stale, and renews it unless a logged harvest has changed: a trigger
 * has too little memory to reduce its rows.
 */
export async function trackHarvestChange(fieldId) {
  await updateExistingField(fieldId, { harvestRevision: FieldValue.increment(1) });
  const field = (await collections.fields().doc(fieldId).get()).data();
  if (!field?.boundary || field.deleted) return;
  const boundary = JSON.parse(field.boundary);
  const context = await loadHarvestContext({ ...field, id: fieldId, boundary });
  if (areHarvestLogsCurrent(context)) await storeHarvestSummary(context);
}

/** An import commits together with its event, and so does its deletion. */
export async function trackHarvestEvent(before, after) {
  const isMachineImport = (event) => event?.source === 'machine' && !event.deleted;
  const hasImportChanged = isMachineImport(before) !== isMachineImport(after);
  if (hasImportChanged || [before, after].some(isWeighing)) {
    await trackHarvestChange((after ?? before).fieldId);
  }
}
