import { EYE_HEIGHT_M, createPoseFilter } from '@barazda/core';
import { createStore } from '../../utils/createStore';
import { createLocationTracker } from '../location/createLocationTracker';

const HEIGHT_TRANSITION_MS = 1200;
const FIRST_SAMPLE_TIMEOUT_MS = 3000;
// Android reports a poor compass until its first accuracy event, so a brief report means nothing.
const POOR_COMPASS_DELAY_MS = 2000;

function areClose(first, second, tolerance) {
  return first.every((value, index) => Math.abs(value - second[index]) < tolerance);
}

/** Whether two poses would draw the same picture, to a twentieth of a pixel. */
function arePosesEqual(first, second) {
  return (
    first.heightM === second.heightM &&
    areClose(first.rotation, second.rotation, 1e-4) &&
    areClose(first.position, second.position, 1e-8)
  );
}

/** Turns the sensors into at most one camera pose per display frame, for one AR view. */
export function createPoseTracker(session) {
  const { orientation } = session.services;
  const locationTracker = session.getService(createLocationTracker);
  const filter = createPoseFilter();
  const poseStore = createStore(null);
  /** 'working', 'poor' or 'unavailable'. */
  const compassStore = createStore('working');
  let heightTransition = { fromM: EYE_HEIGHT_M, toM: EYE_HEIGHT_M, startMs: -Infinity };
  let raisedHeightM = null;
  let frameId = null;

  // Geometric interpolation, because the picture changes with the ratio of the heights.
  function computeHeightM(timeMs) {
    const { fromM, toM, startMs } = heightTransition;
    const progress = (timeMs - startMs) / HEIGHT_TRANSITION_MS;
    return progress >= 1 ? toM : fromM * (toM / fromM) ** (1 - (1 - progress) ** 2);
  }

  function publishPose() {
    frameId = null;
    const timeMs = performance.now();
    const filteredPose = filter.getPose(timeMs);
    if (!filteredPose) return;
    const pose = { ...filteredPose, raisedHeightM, heightM: computeHeightM(timeMs) };
    const previousPose = poseStore.getState();
    if (!previousPose || !arePosesEqual(pose, previousPose)) poseStore.setState(pose);
    if (!pose.isSettled || pose.heightM !== heightTransition.toM) requestFrame();
  }

  function requestFrame() {
    frameId ??= requestAnimationFrame(publishPose);
  }

  function watchFixes() {
    function addFix() {
      const { fix } = locationTracker.getState();
      if (fix) filter.addFix(fix, performance.now());
      requestFrame();
    }
    addFix();
    return locationTracker.subscribe(addFix);
  }

  function watchOrientation() {
    compassStore.setState('working');
    const timeoutId = setTimeout(compassStore.setState, FIRST_SAMPLE_TIMEOUT_MS, 'unavailable');
    const stopWatch = orientation.watchOrientation((sample) => {
      clearTimeout(timeoutId);
      if (compassStore.getState() === 'unavailable') compassStore.setState('working');
      filter.addOrientationSample(sample, performance.now());
      requestFrame();
    });
    return () => {
      clearTimeout(timeoutId);
      stopWatch();
    };
  }

  function watchCompassQuality() {
    let timeoutId = null;
    const stopWatch = orientation.watchCompassQuality(({ isPoor }) => {
      if (isPoor) {
        timeoutId ??= setTimeout(() => {
          if (poseStore.getState()) compassStore.setState('poor');
          timeoutId = null;
        }, POOR_COMPASS_DELAY_MS);
        return;
      }
      clearTimeout(timeoutId);
      timeoutId = null;
      if (compassStore.getState() === 'poor') compassStore.setState('working');
    });
    return () => {
      clearTimeout(timeoutId);
      stopWatch();
    };
  }

  return {
    poseStore,
    compassStore,
    requestOrientationPermission: orientation.requestPermission,

    /** Returns the function that stops the sensors. */
    startSensors() {
      const stopFunctions = [watchFixes(), watchOrientation(), watchCompassQuality()];
      return () => {
        stopFunctions.forEach((stopWatch) => stopWatch());
        cancelAnimationFrame(frameId);
        frameId = null;
      };
    },

    /** null returns to eye level. */
    setRaisedHeight(heightM) {
      raisedHeightM = heightM;
      const startMs = performance.now();
      heightTransition = { fromM: computeHeightM(startMs), toM: heightM ?? EYE_HEIGHT_M, startMs };
      requestFrame();
    },

    correctHeading(degrees) {
      filter.correctHeading(degrees);
      requestFrame();
    },

    async recenter() {
      filter.addFix(await locationTracker.requestFix(), performance.now());
      filter.recenter();
      requestFrame();
    },
  };
}
