import { MAX_INVITATION_FIELD_COUNT, splitIntoBatches } from '@barazda/core';
import { cross } from 'd3-array';
import { createCache } from '../cache/createCache';

const CACHE_KEY = 'team';
const TIMEOUT_MS = 30_000;
const DUPLICATE_REASONS = ['alreadyInvited', 'alreadyMember'];

export const readStoredTeam = (session) => session.getService(createCache).read(CACHE_KEY);

export async function fetchTeam(session) {
  const { people } = await session.callFunction('listTeam', {}, { timeoutMs: TIMEOUT_MS });
  session.getService(createCache).write(CACHE_KEY, people);
  return people;
}

function listRequestScopes({ hasAllFields, fieldIds }) {
  if (hasAllFields) return [{ hasAllFields }];
  return splitIntoBatches(fieldIds, MAX_INVITATION_FIELD_COUNT).map(
    ([fieldId, ...otherFieldIds]) => ({ fieldId, otherFieldIds }),
  );
}

/** Gives each of `emails` the `role` on `fieldIds` or on all fields. A repeat changes nothing. */
export async function invitePeople(session, { emails, role, ...access }, onProgress) {
  const requests = cross(emails, listRequestScopes(access), (email, scope) => ({
    ...scope,
    email,
    role,
  }));
  for (const [index, request] of requests.entries()) {
    onProgress(index / requests.length);
    try {
      await session.callFunction('inviteMember', request, { timeoutMs: TIMEOUT_MS });
    } catch (error) {
      if (!DUPLICATE_REASONS.includes(error.reason)) throw error;
    }
  }
}

/** Ends the person's access to future fields, and to every field but `keptFieldIds`. */
export function restrictPerson(session, email, keptFieldIds = []) {
  return session.callFunction('removeMember', { email, keptFieldIds }, { timeoutMs: TIMEOUT_MS });
}
