import { computeHeadingDegrees } from '@barazda/core';
import { usePose, usePoseTracker } from './usePoseTracker';

const HEADING_STEP_DEGREES = 2;

function selectHeading(pose) {
  if (!pose) return null;
  return (
    Math.round(computeHeadingDegrees(pose.rotation) / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES
  );
}

/** The direction that the user faces, clockwise from true north, or null without a compass. */
export function useHeading(isEnabled) {
  return usePose(usePoseTracker(isEnabled), selectHeading);
}
