import { useTranslation } from 'react-i18next';
import { getMembershipsSource } from '../../services/members/memberships';
import { useOwnFields, useStoredTeam, useTeam } from '../members/useTeam';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

/** Those whom the user can name in a plan, as `{ userId, name, fieldIds? }`: themselves and their team. */
export function useAssignees() {
  const { t } = useTranslation();
  const { user } = useSession();
  const members = useTeam().people.filter(({ userId, role }) => userId && role !== 'viewer');
  return [
    { userId: user.uid, name: t('jobs.plan.you') },
    ...members.map(({ userId, displayName, fieldIds }) => ({
      userId,
      name: displayName,
      fieldIds,
    })),
  ];
}

/**
 * The name of a plan's assignee, which only the field's owner can look up. It reads one field's
 * memberships at most, since `listTeam` reads those of every field.
 */
export function useAssigneeName({ assigneeId, fieldId }) {
  const { t } = useTranslation();
  const session = useSession();
  const findName = (people) => people?.find(({ userId }) => userId === assigneeId)?.displayName;
  const storedName = findName(useStoredTeam());
  const isOwner = useOwnFields().some(({ id }) => id === fieldId);
  const isColleague = Boolean(assigneeId) && assigneeId !== session.user.uid;
  const { data: memberships } = useLiveValue(
    isColleague && isOwner && !storedName ? getMembershipsSource(session, fieldId) : null,
  );
  if (!isColleague) return t(assigneeId ? 'jobs.plan.you' : 'jobs.plan.anyone');
  return storedName || findName(memberships) || t('jobs.plan.colleague');
}
