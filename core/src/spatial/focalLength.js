// No platform reports the field of view. A 26 mm-equivalent 4:3 camera spans 67° on its long side.
const FOCAL_LENGTH_PER_LONG_SIDE = 0.751;
const SENSOR_ASPECT_RATIO = 4 / 3;

/** Estimates the focal length of a camera picture that is centre-cropped to fill the viewport. */
export function estimateFocalLengthPx({ width, height }, isLandscape) {
  const longSidePx = isLandscape
    ? Math.max(width, height * SENSOR_ASPECT_RATIO)
    : Math.max(height, width * SENSOR_ASPECT_RATIO);
  return FOCAL_LENGTH_PER_LONG_SIDE * longSidePx;
}
