import { useTranslation } from 'react-i18next';
import { useTeam } from '../members/useTeam';
import { useSession } from '../useSession';

/** Those whom the user can name in a plan, as `{ userId, name, fieldIds? }`: themselves and their team. */
export function useAssignees() {
  const { t } = useTranslation();
  const { user } = useSession();
  const members = useTeam().people.filter(({ userId, role }) => userId && role !== 'viewer');
  return [
    { userId: user.uid, name: t('jobs.plan.you') },
    ...members.map(({ userId, displayName, email, fieldIds }) => ({
      userId,
      name: displayName || email,
      fieldIds,
    })),
  ];
}

/** Returns a function that names a plan's `assigneeId`. Only a team's owner knows its names. */
export function useAssigneeName() {
  const { t } = useTranslation();
  const assignees = useAssignees();
  return (assigneeId) =>
    assignees.find(({ userId }) => userId === assigneeId)?.name ?? t('jobs.plan.colleague');
}
