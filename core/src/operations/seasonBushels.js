import { BUSHEL_UNIT } from '../quantities/index.js';
import { findSeason } from '../seasons/index.js';
import { getDayKey } from '../time/index.js';

/** The pounds in a bushel of the crop that was harvested on `field` at `timeMs`, if it is known. */
export function findSeasonBushelWeightLb(field, timeMs) {
  const dayKey = getDayKey(timeMs, field.timeZone);
  return findSeason(field, { dayKey, operationType: 'harvest' }).season?.bushelWeightLb;
}

/** `imports`, with the season's weight on each yield that was stored in bushels of an unknown crop. */
export function applySeasonBushelWeights(imports, field) {
  return imports.map((record) => {
    const { manifest } = record;
    const yields = manifest?.datasets
      .flatMap(({ columns }) => columns)
      .filter(({ quantityId }) => quantityId === 'yield');
    if (!yields?.length || yields.some(({ isPrimary }) => isPrimary)) return record;

    const bushelName = yields.find(({ unit }) => unit === BUSHEL_UNIT)?.name;
    const datasets = manifest.datasets.map((dataset) => {
      const bushelWeightLb =
        !dataset.isStandardFormat && findSeasonBushelWeightLb(field, dataset.blocks[0].firstMs);
      const convertColumn = (column) =>
        column.name === bushelName ? { ...column, bushelWeightLb, isPrimary: true } : column;
      return bushelWeightLb ? { ...dataset, columns: dataset.columns.map(convertColumn) } : dataset;
    });
    return { ...record, manifest: { ...manifest, datasets } };
  });
}
