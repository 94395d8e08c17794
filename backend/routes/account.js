import { createCallable } from '../middleware/createCallable.js';
import { createHttpsError } from '../middleware/createHttpsError.js';
import { eraseAccount } from '../services/account/eraseAccount.js';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;

export const deleteAccount = createCallable(
  { timeoutSeconds: 540, memory: '1GiB' },
  async ({ caller }) => {
    if (Date.now() - caller.authTimeMs > MAX_SIGN_IN_AGE_MS) {
      throw createHttpsError(
        'unauthenticated',
        'recentSignInRequired',
        `auth_time is more than ${MAX_SIGN_IN_AGE_MS} ms ago.`,
      );
    }
    await eraseAccount(caller.uid);
  },
);
