import assert from 'node:assert/strict';
import { before, beforeEach, describe, it } from 'node:test';
import { doc, getDocFromServer } from 'firebase/firestore';
import {
  addTestMember,
  assertCallableError,
  createAnonymousClient,
  createTestEmail,
  createTestField,
  createTestUser,
  getAdminAuth,
  getAdminDatabase,
} from '../support/index.js';

describe('membership callables', () => {
  let owner;
  let fieldId;
  before(async () => {
    owner = await createTestUser();
  });
  beforeEach(async () => {
    ({ fieldId } = await createTestField(owner));
  });

  const inviteEmail = (email) => owner.call('inviteMember', { fieldId, email });
  const removeEmail = (email) => owner.call('removeMember', { fieldId, email });
  const countAccepted = async (user) => (await user.call('acceptInvites')).acceptedCount;
  const readField = (user) => getDocFromServer(doc(user.firestore, 'fields', fieldId));
  const assertNoAccess = (user) => assert.rejects(readField(user), { code: 'permission-denied' });

  async function readMembership(email) {
    const memberships = getAdminDatabase().collection('memberships');
    const { docs } = await memberships.where('fieldId', '==', fieldId).get();
    return docs
      .map((snapshot) => snapshot.data())
      .find(({ invitedEmail }) => invitedEmail === email);
  }

  it('activates invitations made before registration, in any letter case, once', async () => {
    const email = createTestEmail();
    const otherField = await createTestField(owner);
    await inviteEmail(` ${email.toUpperCase()} `);
    await owner.call('inviteMember', { fieldId: otherField.fieldId, email });

    const user = await createTestUser({ email });
    await assertNoAccess(user);
    assert.equal(await countAccepted(user), 2);
    assert.equal(await countAccepted(user), 0);
    assert.deepEqual((await readField(user)).get('memberIds'), [owner.uid, user.uid]);
    const { userId, role, status } = await readMembership(email);
    assert.deepEqual([userId, role, status], [user.uid, 'member', 'active']);
  });

  it('gives an unverified account with the invited address nothing', async () => {
    const user = await createTestUser({ isEmailVerified: false });
    await inviteEmail(user.email);
    await assertCallableError(user.call('acceptInvites'), 'permission-denied', 'emailNotVerified');
    await assertNoAccess(user);
    assert.equal((await readMembership(user.email)).status, 'invited');
  });

  it('lets an owner invite only once their own address is verified', async () => {
    const user = await createTestUser({ isEmailVerified: false });
    const request = { fieldId: (await createTestField(user)).fieldId, email: createTestEmail() };
    await assertCallableError(
      user.call('inviteMember', request),
      'permission-denied',
      'emailNotVerified',
    );
    await getAdminAuth().updateUser(user.uid, { emailVerified: true });
    await user.call('inviteMember', request);
  });

  it('invites to several fields at once: all of them or none, and each only once', async () => {
    const email = createTestEmail();
    const ownField = await createTestField(owner);
    const foreignField = await createTestField(await createTestUser());
    const inviteAlsoTo = (field) =>
      owner.call('inviteMember', { fieldId, otherFieldIds: [field.fieldId], email });
    await assertCallableError(inviteAlsoTo(foreignField), 'permission-denied', 'forbidden');
    await inviteEmail(email);
    assert.deepEqual(await inviteAlsoTo(ownField), { invitedCount: 1 });
    await assertCallableError(inviteAlsoTo(ownField), 'invalid-argument', 'alreadyInvited');
  });

  it('lets a member leave, but not remove another member', async () => {
    const member = await addTestMember(owner, fieldId);
    const otherMember = await addTestMember(owner, fieldId);
    const removeAsMember = (email) => member.call('removeMember', { fieldId, email });
    await assertCallableError(removeAsMember(otherMember.email), 'permission-denied', 'forbidden');
    await removeAsMember(member.email.toUpperCase());
    await assertNoAccess(member);
    await assertCallableError(removeAsMember(member.email), 'permission-denied', 'forbidden');
    assert.equal(await readMembership(member.email), undefined);
    assert.deepEqual((await readField(owner)).get('memberIds'), [owner.uid, otherMember.uid]);
  });

  it('does not reveal whether an address has an account', async () => {
    const observeInvitation = async (email) => ({
      response: await inviteEmail(email),
      membership: { ...(await readMembership(email)), invitedEmail: null, updatedAt: null },
    });
    const { email } = await createTestUser();
    assert.deepEqual(await observeInvitation(email), await observeInvitation(createTestEmail()));
  });

  it('explains a self, duplicate or malformed invitation', async () => {
    const member = await addTestMember(owner, fieldId);
    const invitedEmail = createTestEmail();
    await inviteEmail(invitedEmail);
    const emailsByReason = {
      cannotInviteSelf: owner.email.toUpperCase(),
      alreadyMember: member.email,
      alreadyInvited: invitedEmail,
      emailInvalid: 'user.example.com',
    };
    for (const [reason, email] of Object.entries(emailsByReason)) {
      await assertCallableError(inviteEmail(email), 'invalid-argument', reason);
    }
  });

  it('removes a member, who stays out until invited again', async () => {
    const member = await addTestMember(owner, fieldId);
    await removeEmail(member.email);
    assert.equal(await countAccepted(member), 0);
    await assertNoAccess(member);
    await inviteEmail(member.email);
    assert.equal(await countAccepted(member), 1);
  });

  it('activates neither a cancelled invitation nor one to a deleted field', async () => {
    const user = await createTestUser();
    await inviteEmail(user.email);
    await removeEmail(user.email);
    assert.equal(await countAccepted(user), 0);

    await inviteEmail(user.email);
    await getAdminDatabase().doc(`fields/${fieldId}`).update({ deleted: true });
    assert.equal(await countAccepted(user), 0);
  });

  it('does not remove the owner', async () => {
    await assertCallableError(removeEmail(owner.email), 'invalid-argument', 'cannotRemoveOwner');
    assert.deepEqual((await readField(owner)).get('memberIds'), [owner.uid]);
  });

  it('refuses members, non-members and signed-out callers', async () => {
    const member = await addTestMember(owner, fieldId);
    const nonMember = await createTestUser();
    const requests = {
      inviteMember: { fieldId, email: nonMember.email },
      removeMember: { fieldId, email: owner.email },
    };
    for (const [name, request] of Object.entries(requests)) {
      await assertCallableError(member.call(name, request), 'permission-denied', 'forbidden');
      await assertCallableError(nonMember.call(name, request), 'permission-denied', 'forbidden');
      await assertCallableError(createAnonymousClient().call(name, request), 'unauthenticated');
    }
    await assertCallableError(createAnonymousClient().call('acceptInvites'), 'unauthenticated');
    assert.deepEqual([await countAccepted(owner), await countAccepted(nonMember)], [0, 0]);
    assert.deepEqual((await readField(owner)).get('memberIds'), [owner.uid, member.uid]);
  });
});
