import { createLocalFrame, createPolygon } from '@barazda/core';
import { createTestUser } from './users.js';

export const TEST_CENTER = [20.2, 47.1];

/** Returns a north-aligned GeoJSON Polygon. */
export function createRectangle({ center = TEST_CENTER, widthM, heightM }) {
  const frame = createLocalFrame(center);
  const corners = [
    [-widthM / 2, -heightM / 2],
    [widthM / 2, -heightM / 2],
    [widthM / 2, heightM / 2],
    [-widthM / 2, heightM / 2],
  ];
  return createPolygon([corners.map((corner) => frame.toPosition(corner))]);
}

/** Saves a field (by default 12 ha, 192 cells) and returns the request merged with the response. */
export async function createTestField(owner, overrides = {}) {
  const request = {
    name: 'Test field',
    boundary: createRectangle({ widthM: 400, heightM: 300 }),
    cellSizeM: 25,
    ...overrides,
  };
  return { ...request, ...(await owner.call('saveField', request)) };
}

export async function addTestMember(owner, fieldId, { role, ...overrides } = {}) {
  const member = await createTestUser({ displayName: 'Test member', ...overrides });
  await owner.call('inviteMember', { fieldId, email: member.email, role });
  await member.call('acceptInvites');
  return member;
}

export function importTestCsv(user, fieldId, text, kind = 'sensor', overrides = {}) {
  return user.call('importCsv', {
    fieldId,
    kind,
    fileName: `${kind}.csv`,
    contentBase64: Buffer.from(text).toString('base64'),
    ...overrides,
  });
}
