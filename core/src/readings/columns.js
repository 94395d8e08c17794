/** Coordinates are stored in steps of 1e-8 degrees, about 1 mm. */
export const COORDINATE_SCALE = 1e8;

const KEY_AXIS_RANGE = 2 ** 26;

/** A number that differs for any two stored positions less than 0.67 degrees apart. */
export function getPositionKey(longitude, latitude) {
  if (Number.isNaN(longitude)) return -1;
  const x = Math.round((longitude + 180) * COORDINATE_SCALE) % KEY_AXIS_RANGE;
  const y = Math.round((latitude + 90) * COORDINATE_SCALE) % KEY_AXIS_RANGE;
  return x * KEY_AXIS_RANGE + y;
}
