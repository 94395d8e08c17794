// A position without an accuracy estimate must never pass an accuracy check.
const UNKNOWN_ACCURACY_M = 9999;

/** Converts a position from expo-location or the browser, which share a shape. */
export function convertToFix({ coords, timestamp }) {
  const hasAccuracy = Number.isFinite(coords.accuracy) && coords.accuracy >= 0;
  return {
    position: [coords.longitude, coords.latitude],
    accuracyM: hasAccuracy ? coords.accuracy : UNKNOWN_ACCURACY_M,
    timeMs: timestamp,
  };
}
