import { MAX_INVITATION_FIELD_COUNT, invitationSchema } from '@barazda/core';
import { array } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { createHttpsError } from '../middleware/createHttpsError.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { activateInvitations } from '../services/members/activateInvitations.js';
import { createInvitations } from '../services/members/createInvitations.js';
import { deleteMembership, deleteOwnMembership } from '../services/members/deleteMembership.js';

const schema = invitationSchema.shape({ fieldId: documentIdSchema });

/** Anyone can register any address, so an unverified one identifies neither side of an invitation. */
function requireVerifiedEmail(caller) {
  if (caller.isEmailVerified) return;
  const message = 'The e-mail address of the caller is not verified.';
  throw createHttpsError('permission-denied', 'emailNotVerified', message);
}

export const inviteMember = createCallable(
  {
    schema: schema.shape({
      otherFieldIds: array(documentIdSchema)
        .max(MAX_INVITATION_FIELD_COUNT - 1)
        .ensure(),
    }),
  },
  async ({ data: { fieldId, otherFieldIds, email }, caller }) => {
    requireVerifiedEmail(caller);
    const fieldIds = [...new Set([fieldId, ...otherFieldIds])];
    return { invitedCount: await createInvitations(caller, fieldIds, email) };
  },
);

export const removeMember = createCallable({ schema }, ({ data, caller }) =>
  data.email === caller.email
    ? deleteOwnMembership(caller, data.fieldId)
    : deleteMembership(caller, data),
);

export const acceptInvites = createCallable({}, async ({ caller }) => {
  requireVerifiedEmail(caller);
  return { acceptedCount: await activateInvitations(caller) };
});
