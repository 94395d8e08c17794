import { DomainError, getDayKey } from '@barazda/core';
import { findTimeZone } from '../../../fields/findTimeZone.js';
import { readPrescriptions } from '../formats/isoxml/readPrescriptions.js';

/** The `tableName` of a mapping that reads the prescriptions of task data, and not its logs. */
export const PRESCRIPTION_TABLE_NAME = 'prescriptions';

/** `openDataFile` for the prescriptions of an 'isoxml' unit. */
export async function openPrescriptionFile({ unit, requested, timeZone: defaultZone }) {
  // A task that has not been started is a plan for now, so its date needs no answer.
  const dayKey = requested.fixedDayKey ?? getDayKey(Date.now(), defaultZone);
  const prescriptions = readPrescriptions(unit, { timeZone: defaultZone, dayKey });
  if (prescriptions.length === 0)
    throw new DomainError('noTimeLogs', 'The ISOXML task data has no time logs or prescriptions.');
  const timeZone = await findTimeZone(prescriptions[0].bounds.slice(0, 2));
  const isUndated = prescriptions.some((dataset) => dataset.isUndated);
  const question = { reason: 'missingDate', key: 'fixedDayKey', candidates: [], isAnswered: true };
  return {
    unit,
    table: { columns: [], parts: [] },
    mapping: {
      tableName: PRESCRIPTION_TABLE_NAME,
      columns: [],
      metrics: [],
      timeZone,
      fixedPosition: null,
      fixedDayKey: isUndated ? dayKey : null,
    },
    questions: isUndated ? [question] : [],
    ambiguities: [],
    headerHash: PRESCRIPTION_TABLE_NAME,
    readMaps: async () =>
      timeZone === defaultZone ? prescriptions : readPrescriptions(unit, { timeZone, dayKey }),
  };
}
