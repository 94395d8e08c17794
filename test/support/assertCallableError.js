import assert from 'node:assert/strict';

/** Asserts that a call fails with `code`, such as 'permission-denied', and returns the error. */
export async function assertCallableError(promise, code, reason) {
  const error = await promise.then(
    () => assert.fail(`Expected the call to fail with ${code}.`),
    (rejection) => rejection,
  );
  assert.equal(error.code, `functions/${code}`, `Got ${error.code}: ${error.message}`);
  if (reason !== undefined) assert.equal(error.details?.reason, reason);
  return error;
}
