import {
  forEachPrefetched,
  parsePrescription,
  parseSeasonId,
  writePrescriptionFiles,
} from '@barazda/core';
import { loadFieldRecords } from '../exports/loadFieldRecords';
import { getFieldGrid } from '../fields/fieldList';

/** Exports `job.prescription` of `job.field`, which needs no connection. */
export const writePrescription = ({ writer, field, prescription, exportFormat }) =>
  writePrescriptionFiles(
    writer,
    [{ field, grid: getFieldGrid(field), prescription }],
    exportFormat,
  );

/** Exports the prescriptions of `job.harvestYear` on `job.fields`, since a stick holds one TASKDATA. */
export async function writeYearPrescriptions(job) {
  const { writer, fields, harvestYear, exportFormat, onProgress } = job;
  const items = [];
  const loadRecords = (field) => loadFieldRecords(job, field, ['prescriptions']);
  await forEachPrefetched(fields, loadRecords, ({ prescriptions }, field, index) => {
    for (const record of prescriptions) {
      if (parseSeasonId(record.seasonId)?.harvestYear !== harvestYear) continue;
      const grid = getFieldGrid(field);
      const prescription = parsePrescription(record, grid);
      if (prescription) items.push({ field, grid, prescription });
    }
    onProgress((index + 1) / fields.length);
  });
  await writePrescriptionFiles(writer, items, exportFormat);
}
