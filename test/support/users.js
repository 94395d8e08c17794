import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { getAdminAuth } from '../../dev/stack/adminClient.js';
import { closeClients, createUserClient } from '../../dev/stack/userClients.js';

if (process.env.NODE_TEST_CONTEXT) after(closeClients);

export const createTestEmail = () => `user-${randomUUID().slice(0, 13)}@example.com`;

/** Returns `{ uid, email, password, displayName, auth, firestore, functions, call(name, data) }`. */
export function createTestUser(overrides = {}) {
  return createUserClient({
    email: createTestEmail(),
    password: 'test-password',
    displayName: 'Test user',
    isEmailVerified: true,
    ...overrides,
  });
}

/** Revokes the user's sessions. Tokens count whole seconds, so it waits for the next one. */
export async function resetTestPassword({ uid }, password) {
  await setTimeout(1010 - (Date.now() % 1000));
  await getAdminAuth().updateUser(uid, { password });
}
