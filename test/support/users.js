import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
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
