import { greatest, rollup, sort, sum } from 'd3-array';
import { getCellGround } from '../../grid/index.js';
import { WHOLE_FIELD } from './locateReadings.js';

/**
 * The most frequent category in each cell, as an index into the returned `categories`, which are
 * ordered by area. Readings without a position fill the cells that have none of their own.
 * Without `weights`, each reading counts once.
 */
export function findMajorityCategories({ values, cellIndexes, weights, categories }, grid) {
  const countsByCell = new Map();
  for (let index = 0; index < values.length;) {
    const cellIndex = cellIndexes[index];
    const value = values[index];
    if (!countsByCell.has(cellIndex)) countsByCell.set(cellIndex, new Map());
    const counts = countsByCell.get(cellIndex);
    let count = counts.get(value) ?? 0;
    // Consecutive readings mostly share their cell and category.
    do count += weights ? weights[index] : 1;
    while (++index < values.length && cellIndexes[index] === cellIndex && values[index] === value);
    counts.set(value, count);
  }
  const { areasHa } = getCellGround(grid);
  const winners = areasHa.map((_, cellIndex) => {
    const counts = countsByCell.get(cellIndex) ?? countsByCell.get(WHOLE_FIELD);
    return counts ? greatest(counts, ([, count]) => count)[0] : NaN;
  });
  const areasByWinner = rollup(
    winners.keys(),
    (indexes) => sum(indexes, (cellIndex) => areasHa[cellIndex]),
    (cellIndex) => winners[cellIndex],
  );
  areasByWinner.delete(NaN);
  const order = sort(areasByWinner.keys(), (winner) => -areasByWinner.get(winner));
  const ranks = new Map(order.map((winner, rank) => [winner, rank]));
  return {
    majority: winners.map((winner) => ranks.get(winner) ?? NaN),
    categories: order.map((winner) => categories[winner]),
  };
}
