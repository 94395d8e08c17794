import { computeDeviceRotation, computeHeadingDegrees } from '@barazda/core';

const MAX_COMPASS_ERROR_DEGREES = 35;

function addWindowListener(eventName, listener) {
  window.addEventListener(eventName, listener);
  return () => window.removeEventListener(eventName, listener);
}

/** Returns angles relative to magnetic north, or null if the event has no compass reference. */
function convertToSample({ absolute, alpha, beta, gamma, webkitCompassHeading }) {
  if (alpha === null) return null;
  const sample = { platform: 'web', alpha, beta, gamma };
  if (!absolute) {
    // Safari's alpha starts from an arbitrary direction, and its compass is reported beside it.
    if (!(webkitCompassHeading >= 0)) return null;
    sample.alpha += computeHeadingDegrees(computeDeviceRotation(sample)) - webkitCompassHeading;
  }
  return { ...sample, screenAngleDegrees: window.screen.orientation?.angle ?? 0 };
}

export const orientation = {
  // Safari withholds events until asked during a tap. null where there is nothing to ask for.
  requestPermission: window.DeviceOrientationEvent?.requestPermission
    ? () => window.DeviceOrientationEvent.requestPermission().catch(() => 'denied')
    : null,

  watchOrientation(onSample) {
    const eventName =
      'ondeviceorientationabsolute' in window ? 'deviceorientationabsolute' : 'deviceorientation';
    return addWindowListener(eventName, (event) => {
      const sample = convertToSample(event);
      if (sample) onSample(sample);
    });
  },

  // Only Safari reports compass accuracy; a negative value means uncalibrated.
  watchCompassQuality: (onQuality) =>
    addWindowListener('deviceorientation', ({ webkitCompassAccuracy: errorDegrees }) => {
      onQuality({ isPoor: errorDegrees < 0 || errorDegrees > MAX_COMPASS_ERROR_DEGREES });
    }),
};
