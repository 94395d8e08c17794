import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accessSchema, hasFieldRole, parseEmailList } from './index.js';

test('parseEmailList reads addresses however they are separated, each once', () => {
  const text = 'A@example.com b@example.com;\n"Name, First" <c@example.com>, a@example.com,';
  assert.deepEqual(parseEmailList(text), ['a@example.com', 'b@example.com', 'c@example.com']);
});

test('accessSchema refuses a mistyped address and an empty choice of fields', () => {
  const valid = { emails: 'a@example.com', role: 'viewer', hasAllFields: true, fieldIds: [] };
  assert.equal(accessSchema.isValidSync(valid), true);
  const changesByReason = {
    emailRequired: { emails: ' , ' },
    emailInvalid: { emails: 'a@example.com b.example.com' },
    sharedFieldRequired: { hasAllFields: false },
  };
  for (const [message, changes] of Object.entries(changesByReason)) {
    assert.throws(() => accessSchema.validateSync({ ...valid, ...changes }), { message });
  }
});

test('a role includes the lesser ones, also on a field without viewerIds', () => {
  const field = { ownerId: 'o', memberIds: ['o', 'm', 'v'], viewerIds: ['v'] };
  const listHolders = (role, changes) =>
    ['o', 'm', 'v', 'x'].filter((uid) => hasFieldRole({ ...field, ...changes }, uid, role));
  assert.deepEqual(listHolders('viewer'), ['o', 'm', 'v']);
  assert.deepEqual(listHolders('member'), ['o', 'm']);
  assert.deepEqual(listHolders('owner'), ['o']);
  assert.deepEqual(listHolders('member', { viewerIds: undefined }), ['o', 'm', 'v']);
});
