import { OrientationLock, lockAsync, unlockAsync } from 'expo-screen-orientation';

export const screenRotation = {
  /** Lifts the app's portrait lock until the returned function is called. */
  allowRotation() {
    const unlocking = unlockAsync();
    return () => {
      unlocking.then(() => lockAsync(OrientationLock.PORTRAIT_UP));
    };
  },
};
