import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

// A browser may lack or refuse the wake lock; the screen then dims as usual.
function ignoreRefusal() {}

export const keepAwake = {
  /** Keeps the screen on until the returned function is called. */
  acquireLock() {
    lockCount += 1;
    const tag = `barazda-${lockCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
    };
  },
};
