import { getOwnerSource } from '../../services/members/memberships';
import { useFields } from '../fields/useFields';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

/** The `{ name, email }` of whoever shared `field`, once known. One read serves all their fields. */
export function useFieldOwner(field) {
  const session = useSession();
  const { id } = useFields().fields.find(({ ownerId }) => ownerId === field.ownerId) ?? field;
  return useLiveValue(getOwnerSource(session, id)).data;
}
