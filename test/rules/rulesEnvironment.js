import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { LOOPBACK_HOST, getPorts } from '../../dev/stack/config.js';

setLogLevel('silent');

// A project of its own: no function is triggered there, and other tests' data is out of reach.
const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
  firestore: {
    host: LOOPBACK_HOST,
    port: getPorts().firestore,
    rules: readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8'),
  },
});
after(() => environment.cleanup());

function createCaller(uid, context) {
  return { uid, email: `${uid}@example.com`, displayName: uid, firestore: context.firestore() };
}

export function createSignedInCaller(uid, isEmailVerified = true) {
  const claims = { email: `${uid}@example.com`, email_verified: isEmailVerified };
  return createCaller(uid, environment.authenticatedContext(uid, claims));
}

export const callers = {
  owner: createSignedInCaller('owner'),
  member: createSignedInCaller('member'),
  otherMember: createSignedInCaller('otherMember'),
  viewer: createSignedInCaller('viewer'),
  nonMember: createSignedInCaller('nonMember'),
  unverifiedInvitee: createSignedInCaller('unverifiedInvitee', false),
  signedOut: createCaller('signedOut', environment.unauthenticatedContext()),
};

/** Merges `{ path: data }` into the database, bypassing the rules as Cloud Functions do. */
export function seedDocuments(documentsByPath) {
  return environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(documentsByPath)) {
      batch.set(doc(firestore, path), data, { merge: true });
    }
    return batch.commit();
  });
}

export async function seedField(overrides) {
  const fieldId = randomUUID();
  const field = {
    ownerId: 'owner',
    memberIds: ['owner', 'member', 'otherMember', 'viewer'],
    viewerIds: ['viewer'],
    deleted: false,
  };
  await seedDocuments({ [`fields/${fieldId}`]: { ...field, ...overrides } });
  return fieldId;
}

/** Resolves to false if the rules refuse `operation`; any other failure rejects. */
export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Runs `createOperation(caller)` for every caller and returns the uids that the rules allowed. */
export async function listAllowedCallers(createOperation) {
  const allowedUids = [];
  for (const caller of Object.values(callers)) {
    if (await isAllowed(createOperation(caller))) allowedUids.push(caller.uid);
  }
  return allowedUids;
}
