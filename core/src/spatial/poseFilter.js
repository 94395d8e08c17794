import { vec2 } from 'gl-matrix';
import { computeDistanceM, wrapDegrees } from '../geometry/index.js';
import { isAccurateFix } from '../location/index.js';
import {
  computeDeclinationDegrees,
  computeDeviceRotation,
  offsetHeading,
} from './deviceRotation.js';
import { createOrientationFilter } from './orientationFilter.js';

const POSITION_TIME_CONSTANT_MS = 450;
const MAX_SMOOTHED_JUMP_M = 50;
const SETTLED_DISTANCE_M = 0.005;

/** Fuses fixes and orientation samples into a smooth `{ position, rotation }` about true north. */
export function createPoseFilter() {
  const orientationFilter = createOrientationFilter();
  let acceptedFix = null;
  let position = null;
  let positionTimeMs = 0;
  let declinationDegrees = 0;
  let correctionDegrees = 0;

  function advancePosition(timeMs) {
    const elapsedMs = Math.max(0, timeMs - positionTimeMs);
    position = vec2.lerp(
      [],
      acceptedFix.position,
      position,
      Math.exp(-elapsedMs / POSITION_TIME_CONSTANT_MS),
    );
    positionTimeMs = timeMs;
  }

  return {
    /** A poor fix never displaces an accurate one. */
    addFix(fix, timeMs) {
      if (acceptedFix) {
        if (isAccurateFix(acceptedFix) && !isAccurateFix(fix)) return;
        advancePosition(timeMs);
      }
      if (!position || computeDistanceM(position, fix.position) > MAX_SMOOTHED_JUMP_M) {
        position = fix.position;
        declinationDegrees = computeDeclinationDegrees(fix.position, fix.timeMs);
      }
      acceptedFix = fix;
    },

    addOrientationSample(sample, timeMs) {
      orientationFilter.addSample(computeDeviceRotation(sample), timeMs);
    },

    /** Adds to the user's manual heading correction. */
    correctHeading(degrees) {
      correctionDegrees = wrapDegrees(correctionDegrees + degrees);
    },

    /** Jumps to the latest measurements and drops the manual correction. */
    recenter() {
      position = acceptedFix?.position ?? null;
      correctionDegrees = 0;
      orientationFilter.resetSmoothing();
    },

    /** Returns null until there is both a fix and an orientation sample. */
    getPose(timeMs) {
      const orientation = orientationFilter.getOutput(timeMs);
      if (!orientation || !acceptedFix) return null;
      advancePosition(timeMs);
      return {
        fix: acceptedFix,
        position,
        rotation: offsetHeading(orientation.rotation, declinationDegrees + correctionDegrees),
        correctionDegrees,
        isSettled:
          orientation.isSettled &&
          computeDistanceM(position, acceptedFix.position) < SETTLED_DISTANCE_M,
      };
    },
  };
}
