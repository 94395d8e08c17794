const SEMI_MAJOR_AXIS_M = 6378137;
const ECCENTRICITY_SQUARED = 0.00669437999014;

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps an angle to [-180, 180]. */
export function wrapDegrees(degrees) {
  return degrees >= -180 && degrees <= 180 ? degrees : degrees - 360 * Math.round(degrees / 360);
}

/** Lengths of one degree of longitude and latitude on the WGS 84 ellipsoid. */
export function computeDegreeLengths(latitude) {
  const radians = latitude * RADIANS_PER_DEGREE;
  const denominator = 1 - ECCENTRICITY_SQUARED * Math.sin(radians) ** 2;
  const primeVerticalRadiusM = SEMI_MAJOR_AXIS_M / Math.sqrt(denominator);
  const meridianRadiusM = (primeVerticalRadiusM * (1 - ECCENTRICITY_SQUARED)) / denominator;
  return {
    metersPerDegreeLon: primeVerticalRadiusM * Math.cos(radians) * RADIANS_PER_DEGREE,
    metersPerDegreeLat: meridianRadiusM * RADIANS_PER_DEGREE,
  };
}

/**
 * A north-up plane in metres, linear in longitude and latitude. At 47° its east-west scale error
 * is 0.017% per kilometre north or south of `origin`, so it suits one field, not a region.
 */
export function createLocalFrame(origin) {
  const [originLon, originLat] = origin;
  const { metersPerDegreeLon, metersPerDegreeLat } = computeDegreeLengths(originLat);
  return {
    origin,
    metersPerDegreeLon,
    metersPerDegreeLat,
    toLocal: (position) => [
      wrapDegrees(position[0] - originLon) * metersPerDegreeLon,
      (position[1] - originLat) * metersPerDegreeLat,
    ],
    toPosition: (point) => [
      originLon + point[0] / metersPerDegreeLon,
      originLat + point[1] / metersPerDegreeLat,
    ],
  };
}
