import { invitationSchema } from '@barazda/core';
import { createCallable } from '../middleware/createCallable.js';
import { createHttpsError } from '../middleware/createHttpsError.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { activateInvitations } from '../services/members/activateInvitations.js';
import { createInvitation } from '../services/members/createInvitation.js';
import { deleteMembership, deleteOwnMembership } from '../services/members/deleteMembership.js';

const schema = invitationSchema.shape({ fieldId: documentIdSchema });

/** Anyone can register any address, so an unverified one identifies neither side of an invitation. */
function requireVerifiedEmail(caller) {
  if (caller.isEmailVerified) return;
  const message = 'The e-mail address of the caller is not verified.';
  throw createHttpsError('permission-denied', 'emailNotVerified', message);
}

export const inviteMember = createCallable({ schema }, async ({ data, caller }) => {
  requireVerifiedEmail(caller);
  await createInvitation(caller, data);
});

export const removeMember = createCallable({ schema }, ({ data, caller }) =>
  data.email === caller.email
    ? deleteOwnMembership(caller, data.fieldId)
    : deleteMembership(caller, data),
);

export const acceptInvites = createCallable({}, async ({ caller }) => {
  requireVerifiedEmail(caller);
  return { acceptedCount: await activateInvitations(caller) };
});
