import { descending, flatRollup, sort, sum } from 'd3-array';

/** The largest area that one value may count for, so that no zone is left without values. */
function computeAreaCapHa(valueAreasHa, zoneCount) {
  let remainingHa = sum(valueAreasHa);
  let remainingCount = zoneCount;
  for (const areaHa of sort(valueAreasHa, descending)) {
    if (remainingCount === 1 || areaHa <= remainingHa / remainingCount) break;
    remainingHa -= areaHa;
    remainingCount--;
  }
  return remainingHa / remainingCount;
}

/**
 * The lowest value of each zone but the first. Equal values share a zone, and the other zones divide
 * the rest equally. `values` has more than `zoneCount` distinct values in `cellIndexes`.
 */
export function computeEqualAreaBreaks(values, areasHa, cellIndexes, zoneCount) {
  const entries = flatRollup(
    cellIndexes,
    (valueCellIndexes) => sum(valueCellIndexes, (cellIndex) => areasHa[cellIndex]),
    (cellIndex) => values[cellIndex],
  ).sort((first, second) => first[0] - second[0]);
  const zoneAreaHa = computeAreaCapHa(
    entries.map((entry) => entry[1]),
    zoneCount,
  );
  const breaks = [];
  let startHa = 0;
  for (const [value, valueAreaHa] of entries) {
    const areaHa = Math.min(valueAreaHa, zoneAreaHa);
    if (startHa + areaHa / 2 >= (breaks.length + 1) * zoneAreaHa) breaks.push(value);
    startHa += areaHa;
  }
  return breaks;
}
