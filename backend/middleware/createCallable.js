import { DomainError } from '@barazda/core';
import { onCall } from 'firebase-functions/https';
import { ValidationError } from 'yup';
import { authenticateCaller } from './authenticateCaller.js';
import { createHttpsError } from './createHttpsError.js';
import { runAccountTransaction } from './runAccountTransaction.js';

const REASON_PATTERN = /^[a-z][A-Za-z0-9]*$/;

function convertError(error) {
  if (error instanceof DomainError) {
    return createHttpsError('invalid-argument', error.reason, error.message, error.details);
  }
  if (ValidationError.isError(error)) {
    // Yup's default messages are sentences that can quote a 10 MB value, so they are not returned.
    const reason = REASON_PATTERN.test(error.message) ? error.message : 'invalidRequest';
    const path = error.path || 'data';
    return createHttpsError('invalid-argument', reason, `Invalid ${path}: ${reason}.`, { path });
  }
  return error;
}

/**
 * Defines a callable that requires a signed-in caller and validates the request against `schema`.
 * A DomainError or Yup error, from `handleRequest` too, becomes `invalid-argument` with its reason.
 * `requestQuota`, a key of QUOTAS, is charged for every valid request, whatever its outcome.
 */
export function createCallable(
  { schema, maxSignInAgeMs, requestQuota, ...onCallOptions },
  handleRequest,
) {
  return onCall(onCallOptions, async (request) => {
    const caller = await authenticateCaller(request.auth, maxSignInAgeMs);
    try {
      const payload = request.data ?? {};
      const data = schema ? await schema.validate(payload) : payload;
      if (requestQuota) {
        await runAccountTransaction(caller, (transaction, chargeQuota) =>
          chargeQuota({ [requestQuota]: 1 }),
        );
      }
      return (await handleRequest({ data, caller })) ?? {};
    } catch (error) {
      throw convertError(error);
    }
  });
}
