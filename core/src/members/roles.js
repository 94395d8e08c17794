/** Each role may do whatever the ones before it may. */
const FIELD_ROLES = ['viewer', 'member', 'owner'];

export const INVITATION_ROLES = ['member', 'viewer'];

/** `memberIds` lists everyone who reads the field, and `viewerIds` those of them who only read. */
export function getFieldRole({ ownerId, memberIds, viewerIds }, uid) {
  if (ownerId === uid) return 'owner';
  if (!memberIds.includes(uid)) return null;
  return viewerIds?.includes(uid) ? 'viewer' : 'member';
}

export const hasFieldRole = (field, uid, minimumRole) =>
  FIELD_ROLES.slice(FIELD_ROLES.indexOf(minimumRole)).includes(getFieldRole(field, uid));
