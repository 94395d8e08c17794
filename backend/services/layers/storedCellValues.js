import {
  DOCUMENT_FORMAT,
  DomainError,
  buildGrid,
  computeReadingSummary,
  createLayerContext,
  encodeSummary,
  hashSummaryInputs,
  resolveLayer,
} from '@barazda/core';
import { collections } from '../../models/collections.js';
import { writeUnlessFieldDeleted } from '../../models/writeUnlessFieldDeleted.js';
import { convertRecordSnapshot } from '../../models/record.js';
import { loadFieldCatalog } from '../imports/storage/index.js';

async function loadLayerContext(field) {
  const grid = buildGrid(field.boundary, field.cellSizeM);
  return createLayerContext({ field, grid, ...(await loadFieldCatalog(field)) });
}

/** Deletes the field's cell values whose data, grid, rules or algorithm is no longer the current one. */
export async function removeStaleCellValues(field) {
  const { docs } = await collections
    .cellValues()
    .where('fieldId', '==', field.id)
    .select('selection')
    .get();
  if (docs.length === 0) return;
  const settings = await collections.cleaningSettings().where('fieldId', '==', field.id).get();
  const context = {
    ...(await loadLayerContext(field)),
    cleaningSettings: settings.docs.map(convertRecordSnapshot).filter(({ deleted }) => !deleted),
  };
  const isStale = (document) => {
    const choice = resolveLayer(context, document.get('selection'));
    return !choice?.metric.columns || hashSummaryInputs(context, choice) !== document.id;
  };
  await Promise.all(docs.filter(isStale).map((document) => document.ref.delete()));
}

/** Resolves to the `{ version, payload }` of a layer's cell values, reducing its rows if need be. */
export async function storeCellValues(field, requestedSelection) {
  const context = await loadLayerContext(field);
  const choice = resolveLayer(context, requestedSelection);
  // A derived layer has no columns, and is computed on the device.
  if (!choice?.metric.columns) {
    throw new DomainError(
      'invalidRequest',
      `Field ${field.id} has no ${requestedSelection.source} data.`,
    );
  }
  const { selection, metric } = choice;
  const version = hashSummaryInputs(context, choice);
  const reference = collections.cellValues().doc(version);
  const storedPayload = (await reference.get()).get('payload');
  if (storedPayload) return { version, payload: storedPayload };

  const payload = encodeSummary(await computeReadingSummary(context, choice), metric);
  // In this order, values for rules that the caller's queue has yet to send are not removed at once.
  await removeStaleCellValues(field);
  await writeUnlessFieldDeleted(field.id, (transaction) =>
    transaction.set(
      reference,
      DOCUMENT_FORMAT.addVersion({ fieldId: field.id, selection, payload }),
    ),
  );
  return { version, payload };
}
