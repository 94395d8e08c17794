import { matchCrop } from './crops.js';

const FIRST_AUTUMN_SOWING_MONTH = 8;

/** The months assumed for a crop that is unknown or not in the catalogue. */
export const UNLISTED_CROP = { sowingMonths: [3, 5], harvestMonths: [6, 10] };

/**
 * The harvest year of something done on `dayKey`, by the calendar alone. Autumn sowing belongs to
 * the next harvest, and so does any other work once the crop's usual harvest is over.
 */
export function getHarvestYear({ dayKey, operationType, cropName }) {
  const [year, month] = dayKey.split('-').map(Number);
  if (operationType === 'harvest') return year;
  if (operationType === 'sowing') return month < FIRST_AUTUMN_SOWING_MONTH ? year : year + 1;
  const { harvestMonths } = matchCrop(cropName) ?? UNLISTED_CROP;
  return month <= harvestMonths[1] ? year : year + 1;
}
