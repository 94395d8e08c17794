import { setImmediate as waitForImmediate } from 'node:timers/promises';

/** Lets every pending promise chain run, then advances Jest's fake timers and does so again. */
export async function advanceTime(durationMs = 0) {
  await waitForImmediate();
  if (durationMs === 0) return;
  jest.advanceTimersByTime(durationMs);
  await waitForImmediate();
}
