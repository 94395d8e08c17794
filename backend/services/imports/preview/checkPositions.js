import { computeBounds, containsPosition } from '@barazda/core';

const MAX_SAMPLE_SIZE = 1000;
// A few points always lie on the headland or the road; more than this share suggests a mistake.
const MAX_ORDINARY_OUTSIDE_SHARE = 0.2;

/** Returns distinct positions spread evenly over the readings that have one. */
function samplePositions(series) {
  const countPositions = ({ longitudes }) =>
    longitudes.reduce((sum, lon) => sum + !Number.isNaN(lon), 0);
  const positionCount = series.reduce((sum, item) => sum + countPositions(item), 0);
  const step = Math.max(1, positionCount / MAX_SAMPLE_SIZE);
  const positions = new Map();
  let ordinal = 0;
  let nextOrdinal = 0;
  series.forEach(({ longitudes, latitudes }, seriesIndex) => {
    // The series of a wide file share their rows, so each starts at a different one.
    nextOrdinal = ordinal + Math.floor((step * seriesIndex) / series.length);
    longitudes.forEach((longitude, index) => {
      if (Number.isNaN(longitude) || ordinal++ < nextOrdinal) return;
      nextOrdinal += step;
      positions.set(`${longitude} ${latitudes[index]}`, [longitude, latitudes[index]]);
    });
  });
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
export async function checkPositions({ series, boundary, loadOtherFields }) {
  const positions = samplePositions(series);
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
