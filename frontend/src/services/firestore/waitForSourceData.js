const TIMEOUT_MS = 5000;

/**
 * A callable's response can overtake the snapshot. Resolves to true once the live source has data
 * that `isCurrent`, or to false after a timeout.
 */
export function waitForSourceData(source, isCurrent) {
  return new Promise((resolve) => {
    const unsubscribe = source.subscribe(checkData);
    const timer = setTimeout(() => stopWaiting(false), TIMEOUT_MS);
    function stopWaiting(hasData) {
      clearTimeout(timer);
      unsubscribe();
      resolve(hasData);
    }
    function checkData() {
      const { data } = source.getState();
      if (data && isCurrent(data)) stopWaiting(true);
    }
    checkData();
  });
}
