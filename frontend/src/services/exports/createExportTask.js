import { DomainError } from '@barazda/core';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { isSessionActive } from '../firestore/isSessionActive';

const TIME_SLICE_MS = 25;

/** The points at which an export waits. Each rejects once `signal` aborts or the user signs out. */
export function createExportTask(session, signal) {
  const pendingRejections = new Set();
  const cancelledError = new DomainError('exportCancelled', 'The export was cancelled');
  let isEnded = false;
  let sliceStartMs = performance.now();
  let lastResponseMs = -Infinity;

  function endTask() {
    isEnded = true;
    signal?.removeEventListener('abort', endTask);
    pendingRejections.forEach((reject) => reject(cancelledError));
  }
  signal?.addEventListener('abort', endTask);

  function assertActive() {
    if (isEnded || signal?.aborted || !isSessionActive(session)) throw cancelledError;
  }

  async function yieldControl() {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    assertActive();
  }

  /** Requests share a slow connection, so `timeoutMs` counts from the last answer to any of them. */
  function waitForResponse(promise, timeoutMs) {
    let timer;
    let rejectWait;
    return new Promise((resolve, reject) => {
      function checkTimeout() {
        const remainingMs = lastResponseMs + timeoutMs - performance.now();
        if (remainingMs > 0) timer = setTimeout(checkTimeout, remainingMs);
        else reject(new DomainError('exportTimeout', `No response arrived in ${timeoutMs} ms`));
      }
      promise.then((response) => {
        lastResponseMs = performance.now();
        resolve(response);
      }, reject);
      assertActive();
      rejectWait = reject;
      pendingRejections.add(reject);
      timer = setTimeout(checkTimeout, timeoutMs);
    }).finally(() => {
      clearTimeout(timer);
      pendingRejections.delete(rejectWait);
    });
  }

  function waitForDelay(delayMs) {
    return new Promise((resolve, reject) => {
      assertActive();
      pendingRejections.add(reject);
      setTimeout(() => resolve(pendingRejections.delete(reject)), delayMs);
    });
  }

  return { yieldControl, waitForResponse, waitForDelay, endTask };
}
