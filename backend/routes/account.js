import { displayNameSchema } from '@barazda/core';
import { onSchedule } from 'firebase-functions/scheduler';
import { object } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import {
  ERASURE_TIMEOUT_SECONDS,
  eraseAccount,
  resumeErasures,
} from '../services/account/eraseAccount.js';
import { saveDisplayName } from '../services/account/saveDisplayName.js';
import { restoreDeletedField } from '../services/fields/restoreDeletedField.js';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;
const ERASURE_OPTIONS = { timeoutSeconds: ERASURE_TIMEOUT_SECONDS, memory: '1GiB' };

export const renameAccount = createCallable({ schema: displayNameSchema }, ({ data, caller }) =>
  saveDisplayName(caller, data.displayName),
);

export const restoreField = createCallable(
  { schema: object({ fieldId: documentIdSchema }) },
  ({ data, caller }) => restoreDeletedField(caller, data.fieldId),
);

export const deleteAccount = createCallable(
  { maxSignInAgeMs: MAX_SIGN_IN_AGE_MS, ...ERASURE_OPTIONS },
  ({ caller }) => eraseAccount(caller.uid),
);

export const finishAccountDeletions = onSchedule(
  { schedule: 'every 60 minutes', ...ERASURE_OPTIONS },
  resumeErasures,
);
