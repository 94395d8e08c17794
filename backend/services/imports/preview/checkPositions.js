import { computeBounds, containsPosition } from '@barazda/core';
import { sum } from 'd3-array';

const MAX_SAMPLE_SIZE = 1000;
// A few points always lie on the headland or the road; more than this share suggests a mistake.
const MAX_ORDINARY_OUTSIDE_SHARE = 0.2;

/** Returns distinct positions spread evenly over the rows that have one. */
function samplePositions(datasets) {
  const locatedDatasets = datasets.filter(({ bounds }) => bounds);
  const step = Math.ceil(sum(locatedDatasets, ({ rowCount }) => rowCount) / MAX_SAMPLE_SIZE);
  const positions = new Map();
  for (const { longitudes, latitudes } of locatedDatasets) {
    for (let index = 0; index < longitudes.length; index++) {
      if (Number.isNaN(longitudes[index])) continue;
      const position = [longitudes[index], latitudes[index]];
      positions.set(position.join(), position);
      index += step - 1;
    }
  }
  return [...positions.values()];
}

function computeInsideShare(boundary, positions) {
  const [west, south, east, north] = computeBounds(boundary);
  const insidePositions = positions
    .filter(([lon, lat]) => lon >= west && lon <= east && lat >= south && lat <= north)
    .filter((position) => containsPosition(boundary, position));
  return insidePositions.length / positions.length;
}

function findBestField(fields, positions) {
  const [best] = fields
    .map(({ id, name, boundary }) => ({
      id,
      name,
      insideShare: computeInsideShare(boundary, positions),
    }))
    .sort((a, b) => b.insideShare - a.insideShare);
  return best?.insideShare > MAX_ORDINARY_OUTSIDE_SHARE ? best : null;
}

/**
 * Compares a sample of the readings' positions with the field. Returns null when they have none.
 * `loadOtherFields` is called only when many points are outside.
 */
export async function checkPositions({ datasets, boundary, loadOtherFields }) {
  const positions = samplePositions(datasets);
  if (positions.length === 0) return null;
  const insideShare = computeInsideShare(boundary, positions);
  const outsideShare = 1 - insideShare;
  const isSuspect = outsideShare > MAX_ORDINARY_OUTSIDE_SHARE;
  const swappedPositions = positions.map(([lon, lat]) => [lat, lon]);
  const looksSwapped = isSuspect && computeInsideShare(boundary, swappedPositions) > insideShare;
  const otherField =
    isSuspect && !looksSwapped ? findBestField(await loadOtherFields(), positions) : null;
  return { positions, outsideShare, isSuspect, looksSwapped, otherField };
}
