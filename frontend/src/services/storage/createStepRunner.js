import { DomainError } from '@barazda/core';
import { getErrorReason } from '../../utils/errorReason';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

/** Longer than a callable's own timeout, so that one slow layer does not pass for a stall. */
const STEP_TIMEOUT_MS = 75_000;

/** An error that ends the whole save, since every further step would fail too. */
export const isInterruption = (error) => ['offline', 'cancelled'].includes(getErrorReason(error));

/** Returns `runStep(step)`, which rejects once `signal` aborts or the step stalls: reads can hang. */
export function createStepRunner(signal) {
  return async function runStep(step) {
    await yieldToEventLoop();
    let timer, rejectAsCancelled;
    return new Promise((resolve, reject) => {
      rejectAsCancelled = () => reject(new DomainError('cancelled', 'The save was aborted'));
      signal.addEventListener('abort', rejectAsCancelled);
      timer = setTimeout(
        () => reject(new DomainError('offline', `No response within ${STEP_TIMEOUT_MS} ms`)),
        STEP_TIMEOUT_MS,
      );
      if (signal.aborted) rejectAsCancelled();
      else step().then(resolve, reject);
    }).finally(() => {
      clearTimeout(timer);
      signal.removeEventListener('abort', rejectAsCancelled);
    });
  };
}
