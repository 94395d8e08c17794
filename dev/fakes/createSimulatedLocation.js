const FIX_INTERVAL_MS = 1000;

/** Reports the store's position once a second, as a receiver does, and at once when it changes. */
export function createSimulatedLocation(store) {
  function readFix() {
    const { position, accuracyM } = store.getState();
    return position && { position, accuracyM, timeMs: Date.now() };
  }

  return {
    watchPermission: (onPermission) => store.watchValue('locationPermission', onPermission),

    async requestPermission() {
      if (store.getState().locationPermission === 'undetermined') {
        store.setState({ locationPermission: 'granted' });
      }
      return store.getState().locationPermission;
    },

    async getCurrentFix() {
      const fix = readFix();
      if (!fix) throw new Error('the simulated position is null');
      return fix;
    },

    watchPosition(onFix) {
      function reportFix() {
        const fix = readFix();
        if (fix) onFix(fix);
      }
      reportFix();
      const intervalId = setInterval(reportFix, FIX_INTERVAL_MS);
      const unsubscribe = store.subscribe(reportFix);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
  };
}
