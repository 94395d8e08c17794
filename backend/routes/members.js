import { invitationSchema } from '@barazda/core';
import { createCallable } from '../middleware/createCallable.js';
import { createHttpsError } from '../middleware/createHttpsError.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { requireFieldRole } from '../middleware/requireFieldRole.js';
import { activateInvitations } from '../services/members/activateInvitations.js';
import { createInvitation } from '../services/members/createInvitation.js';
import { deleteMembership } from '../services/members/deleteMembership.js';

const schema = invitationSchema.shape({ fieldId: documentIdSchema });

export const inviteMember = createCallable({ schema }, async ({ data, caller }) => {
  await requireFieldRole(caller, data.fieldId, 'owner');
  await createInvitation({ owner: caller, fieldId: data.fieldId, email: data.email });
});

export const removeMember = createCallable({ schema }, async ({ data, caller }) => {
  await requireFieldRole(caller, data.fieldId, 'owner');
  await deleteMembership({ owner: caller, fieldId: data.fieldId, email: data.email });
});

export const acceptInvites = createCallable({}, async ({ caller }) => {
  // Without verification, anyone could register the invited address.
  if (!caller.isEmailVerified) {
    throw createHttpsError(
      'permission-denied',
      'emailNotVerified',
      'The email_verified claim of the caller is not true.',
    );
  }
  return { acceptedCount: await activateInvitations(caller) };
});
