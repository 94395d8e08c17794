import { memoizeByObject } from '../memoizeByObject.js';
import { removeAccents } from '../removeAccents.js';
import { doBoundsIntersect } from './mapViewport.js';

// `settlements` holds parallel arrays in descending order of population:
// `{ names, longitudes, latitudes, regionIndexes, regions }`.

export const MIN_SETTLEMENT_QUERY_LENGTH = 2;
const LABEL_CHARACTER_WIDTH_PX = 7;
const LABEL_GAP_PX = 18;
const LABEL_ROW_HEIGHT_PX = 34;
const VIEW_AREA_PER_CANDIDATE_PX2 = 5000;

function normalizeNames(text) {
  return removeAccents(text.toLowerCase())
    .replace(/['’]/g, '')
    .replace(/đ/g, 'd')
    .replace(/ł/g, 'l')
    .replace(/[- ]+/g, ' ');
}

// One call for all names: Hermes delegates each normalize() to the operating system.
const getSearchKeys = memoizeByObject(({ names }) => normalizeNames(names.join('\n')).split('\n'));

function getSettlement({ names, longitudes, latitudes, regionIndexes, regions }, index) {
  return {
    id: index,
    name: names[index],
    region: regions[regionIndexes[index]],
    position: [longitudes[index], latitudes[index]],
  };
}

/**
 * Matches names without case or accents: whole names, then prefixes, then the words in any order.
 * Within each group, settlements inside `preferredBounds` come first.
 */
export function searchSettlements(settlements, query, { preferredBounds, maxResultCount }) {
  const queryKey = normalizeNames(query).trim();
  if (queryKey.length < MIN_SETTLEMENT_QUERY_LENGTH) return [];
  const words = queryKey.split(' ');
  const matchesByRank = [[], [], [], [], [], []];
  getSearchKeys(settlements).forEach((key, index) => {
    if (!words.every((word) => key.includes(word))) return;
    const matchRank = [key === queryKey, key.startsWith(queryKey), true].indexOf(true);
    const position = [settlements.longitudes[index], settlements.latitudes[index]];
    const isPreferred = doBoundsIntersect(preferredBounds, [...position, ...position]);
    matchesByRank[2 * matchRank + (isPreferred ? 0 : 1)].push(index);
  });
  return matchesByRank
    .flat()
    .slice(0, maxResultCount)
    .map((index) => getSettlement(settlements, index));
}

/** Returns the largest settlements in `viewport` whose labels do not overlap, with `x` and `y`. */
export function selectSettlementLabels(settlements, viewport) {
  const { longitudes, latitudes } = settlements;
  const [west, south, east, north] = viewport.getBounds();
  const labels = [];
  let remainingCandidateCount = (viewport.width * viewport.height) / VIEW_AREA_PER_CANDIDATE_PX2;
  for (let index = 0; index < longitudes.length && remainingCandidateCount > 0; index += 1) {
    if (longitudes[index] < west || longitudes[index] > east) continue;
    if (latitudes[index] < south || latitudes[index] > north) continue;
    remainingCandidateCount -= 1;
    const settlement = getSettlement(settlements, index);
    const [x, y] = viewport.project(settlement.position);
    const halfWidthPx = (settlement.name.length * LABEL_CHARACTER_WIDTH_PX + LABEL_GAP_PX) / 2;
    const isOverlapping = labels.some(
      (label) =>
        Math.abs(label.y - y) < LABEL_ROW_HEIGHT_PX &&
        Math.abs(label.x - x) < label.halfWidthPx + halfWidthPx,
    );
    if (!isOverlapping) labels.push({ ...settlement, x, y, halfWidthPx });
  }
  return labels;
}
