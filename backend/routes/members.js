import { INVITATION_ROLES, MAX_INVITATION_FIELD_COUNT, emailSchema } from '@barazda/core';
import { array, boolean, lazy, object, string } from 'yup';
import { createCallable } from '../middleware/createCallable.js';
import { createHttpsError } from '../middleware/createHttpsError.js';
import { documentIdSchema } from '../middleware/documentIdSchema.js';
import { QUOTAS } from '../services/account/quotas.js';
import { activateInvitations } from '../services/members/activateInvitations.js';
import { inviteToAllFields, inviteToFields } from '../services/members/createInvitations.js';
import {
  deleteMembership,
  deleteMembershipsExcept,
  deleteOwnMembership,
} from '../services/members/deleteMembership.js';
import { loadTeam } from '../services/members/loadTeam.js';

const invitationSchema = lazy((data) =>
  object({
    email: emailSchema,
    role: string()
      .transform((role) => role ?? undefined)
      .oneOf(INVITATION_ROLES),
    hasAllFields: boolean().strict(),
    ...(!data.hasAllFields && { fieldId: documentIdSchema }),
    otherFieldIds: array(documentIdSchema)
      .max(MAX_INVITATION_FIELD_COUNT - 1)
      .ensure(),
  }),
);

const removalSchema = lazy((data) =>
  object({
    email: emailSchema,
    ...(!data.keptFieldIds && { fieldId: documentIdSchema }),
    keptFieldIds: array(documentIdSchema).max(QUOTAS.fields.stored.limit),
  }),
);

/** Anyone can register any address, so an unverified one identifies neither side of an invitation. */
function requireVerifiedEmail(caller) {
  if (caller.isEmailVerified) return;
  const message = 'The e-mail address of the caller is not verified.';
  throw createHttpsError('permission-denied', 'emailNotVerified', message);
}

export const inviteMember = createCallable(
  { schema: invitationSchema },
  async ({ data, caller }) => {
    requireVerifiedEmail(caller);
    const invitedCount = await (data.hasAllFields
      ? inviteToAllFields(caller, data)
      : inviteToFields(caller, [...new Set([data.fieldId, ...data.otherFieldIds])], data));
    return { invitedCount };
  },
);

export const removeMember = createCallable({ schema: removalSchema }, ({ data, caller }) => {
  if (data.keptFieldIds) return deleteMembershipsExcept(caller, data);
  return data.email === caller.email
    ? deleteOwnMembership(caller, data.fieldId)
    : deleteMembership(caller, data);
});

export const acceptInvites = createCallable({}, async ({ caller }) => {
  requireVerifiedEmail(caller);
  return { acceptedCount: await activateInvitations(caller) };
});

export const listTeam = createCallable({}, async ({ caller }) => ({
  people: await loadTeam(caller.uid),
}));
