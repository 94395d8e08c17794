import {
  buildMetricCatalog,
  createDataset,
  createMemoryImports,
  parseImportRecord,
} from '@barazda/core';
import { collections } from '../../../models/collections.js';

export async function findImport(importId) {
  return (await collections.imports().doc(importId).get()).data() ?? null;
}

/** Ordering by `completedAt` leaves out unfinished imports, which lack it. */
function queryCompletedImports() {
  return collections.imports().where('deleted', '==', false).orderBy('completedAt', 'desc');
}

async function findLatestMapping(headerHash, key, value) {
  const snapshot = await queryCompletedImports()
    .where('headerHash', '==', headerHash)
    .where(key, '==', value)
    .select('mapping')
    .limit(1)
    .get();
  return snapshot.empty ? null : JSON.parse(snapshot.docs[0].get('mapping'));
}

/** The mapping last used for this header on the field or, failing that, by the caller elsewhere. */
export async function findSavedMapping({ caller, fieldId, headerHash }) {
  const fieldMapping = await findLatestMapping(headerHash, 'fieldId', fieldId);
  if (fieldMapping) return fieldMapping;
  const callerMapping = await findLatestMapping(headerHash, 'createdBy', caller.uid);
  // A probe's position on one field says nothing about a probe on another.
  return callerMapping && { ...callerMapping, fixedPosition: null };
}

/** The field's imports that share a metric and a calendar day with `series`, newest first. */
export async function findOverlappingImports({ field, series }) {
  const snapshot = await queryCompletedImports()
    .where('fieldId', '==', field.id)
    .select('fileName', 'deviceId', 'manifest', 'kind')
    .get();
  const datasets = series.map(({ metric, unit, values, ...rows }) =>
    createDataset({ ...rows, columns: [{ name: metric, unit, values }] }),
  );
  const listMetricDays = (imports) =>
    buildMetricCatalog(imports, field.timeZone).flatMap(({ key, dayKeys }) =>
      dayKeys.map((dayKey) => key + dayKey),
    );
  const metricDays = new Set(
    listMetricDays(createMemoryImports([{ id: '', datasets }], field.timeZone).imports),
  );
  return snapshot.docs
    .filter((document) =>
      listMetricDays([parseImportRecord(document.data())]).some((item) => metricDays.has(item)),
    )
    .map((document) => ({
      importId: document.id,
      fileName: document.get('fileName'),
      deviceId: document.get('deviceId'),
    }));
}
