import { getDayKey, getHarvestYear, getSeasonId } from '@barazda/core';
import { getDemoTimeMs } from './demoTime.js';

const ROTATION = ['Őszi búza', 'Kukorica', 'Napraforgó', 'Őszi árpa', 'Őszi káposztarepce'];
const PAST_YEAR_COUNT = 3;

/**
 * Gives a field `crop` in the year of its harvest entry, or else in the current one, and the crops
 * that precede it. A harvested field also gets its next crop. A crop outside ROTATION is perennial.
 */
export async function seedRotation(owner, { fieldId, crop, entries }) {
  const harvest = entries.find(({ category }) => category === 'harvest');
  const harvestYear = getHarvestYear({
    dayKey: getDayKey(getDemoTimeMs(harvest?.daysAgo ?? 0, 12), 'UTC'),
    operationType: harvest?.category,
    cropName: crop,
  });
  const cropIndex = ROTATION.indexOf(crop);
  for (let offset = -PAST_YEAR_COUNT; offset <= (harvest ? 1 : 0); offset++) {
    await owner.call('saveSeason', {
      recordId: getSeasonId(fieldId, harvestYear + offset),
      changes: { crop: cropIndex < 0 ? crop : ROTATION.at((cropIndex + offset) % ROTATION.length) },
    });
  }
}
