import { computeDeclinationDegrees } from '@barazda/core';

const SAMPLE_INTERVAL_MS = 33;

/** Reports the store's true heading as a browser would: relative to magnetic north. */
export function createSimulatedOrientation(store) {
  function readSample() {
    const { position, headingDegrees, pitchDegrees, noiseDegrees } = store.getState();
    const declinationDegrees = position ? computeDeclinationDegrees(position, Date.now()) : 0;
    const addNoise = (degrees) => degrees + (Math.random() * 2 - 1) * noiseDegrees;
    return {
      platform: 'web',
      alpha: addNoise(declinationDegrees - headingDegrees),
      beta: addNoise(90 + pitchDegrees),
      gamma: 0,
    };
  }

  return {
    watchOrientation(onSample) {
      const intervalId = setInterval(() => {
        if (store.getState().headingDegrees !== null) onSample(readSample());
      }, SAMPLE_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },

    watchCompassQuality: (onQuality) =>
      store.watchValue('isCompassPoor', (isPoor) => onQuality({ isPoor })),
  };
}
