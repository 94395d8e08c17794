import { number, object, string } from 'yup';
import { MIN_HARVEST_YEAR, parseSeasonId } from './seasonRecords.js';

export const MAX_SEASON_TEXT_LENGTH = 60;

const textSchema = string().trim().max(MAX_SEASON_TEXT_LENGTH, 'seasonTextTooLong');
const createRangeSchema = (min, max, reason) =>
  number().typeError(reason).min(min, reason).max(max, reason);

function isSowingDay(dayKey, { parent }) {
  if (dayKey === undefined) return true;
  const date = new Date(dayKey);
  const year = date.getUTCFullYear();
  const isInRange = year >= MIN_HARVEST_YEAR - 1 && year <= parseSeasonId(parent.id).harvestYear;
  return isInRange && date.toISOString().slice(0, 10) === dayKey;
}

/** A season's record, with its `id`. It can lack a crop between two edits of one queue item. */
export const seasonRecordSchema = object({
  crop: textSchema,
  variety: textSchema,
  sownOn: string().test('isSowingDay', 'sowingDayInvalid', isSowingDay),
  standardMoisturePct: createRangeSchema(1, 90, 'standardMoistureInvalid'),
  bushelWeightLb: createRangeSchema(10, 100, 'bushelWeightInvalid'),
});

export const seasonFormSchema = seasonRecordSchema.shape({
  crop: textSchema.required('seasonCropRequired'),
});
