import { sort } from 'd3-array';
import { object, string } from 'yup';
import { containsDay } from '../../time/index.js';
import { CLEANING_RULES } from './reasons.js';

/** A member's choice of rules for the harvest that includes `dayKey`. */
export const cleaningSettingsSchema = object({
  dayKey: string()
    .required('recordInvalid')
    .matches(/^\d{4}-\d\d-\d\d$/, 'recordInvalid'),
  disabledRules: string().matches(/^[A-Za-z,]{0,200}$/, 'recordInvalid'),
});

/** The known rules in the comma-separated `text`, in their usual order. */
export const parseDisabledRules = (text) =>
  CLEANING_RULES.filter((rule) => text?.split(',').includes(rule));

/** The `cleaningSettings` records of the harvest in `period`. The first, the newest, applies. */
export function listCleaningSettings(records, period) {
  const matches = records.filter(
    ({ dayKey }) => period.operationType === 'harvest' && containsDay(period, dayKey),
  );
  return sort(
    matches,
    ({ updatedAt }) => -updatedAt,
    ({ id }) => id,
  );
}
