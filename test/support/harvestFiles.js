import { createLocalFrame } from '@barazda/core';
import { TEST_CENTER } from './fields.js';

const frame = createLocalFrame(TEST_CENTER);

/** A combine's CSV with one yield over a 200 m wide part of the test field, from `westM`. */
export function formatHarvestCsv({ dayKey, westM, yieldTonnesPerHa, rowCount = 2000 }) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const point = [westM + 2.5 + 5 * (index % 40), (298 * index) / rowCount - 149];
    const time = new Date(Date.parse(`${dayKey}T06:00Z`) + 1000 * index).toISOString();
    const coordinates = frame.toPosition(point).map((degrees) => degrees.toFixed(7));
    return [time, ...coordinates, yieldTonnesPerHa, 14, 5].join();
  });
  return ['Time,Longitude,Latitude,Yield (t/ha),Moisture (%),Speed (km/h)', ...rows].join('\n');
}
