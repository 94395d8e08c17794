import { useMutation } from '@tanstack/react-query';
import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';
import {
  getMembershipsSource,
  leaveField,
  removeMembership,
} from '../../services/members/memberships';
import { useConfirmedDeletion } from '../fields/useConfirmedDeletion';
import { useDialog } from '../useDialog';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

/** The owner, then members, then invitations. */
const sortMemberships = (memberships) =>
  sort(
    memberships,
    ({ role }) => role !== 'owner',
    ({ status }) => status !== 'active',
    ({ invitedEmail }) => invitedEmail,
  );

export function useMemberships(fieldId) {
  const { t } = useTranslation();
  const session = useSession();
  const { confirm } = useDialog();
  const { data = [], status, error } = useLiveValue(getMembershipsSource(session, fieldId));
  const removal = useMutation({
    mutationFn: (membership) => removeMembership(session, membership),
  });

  async function confirmAndRemove(membership) {
    const keyPrefix = `members.remove.${membership.status}`;
    const isConfirmed = await confirm({
      title: t(`${keyPrefix}.title`),
      message: t(`${keyPrefix}.message`, { email: membership.invitedEmail }),
      confirmLabel: t(`${keyPrefix}.confirm`),
      cancelLabel: t('members.remove.keep'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(membership);
  }

  return {
    memberships: sortMemberships(data),
    status,
    error: error ?? removal.error,
    removingId: removal.isPending ? removal.variables.id : null,
    confirmAndRemove,
  };
}

/** Returns a function that asks, then ends the user's own membership of a field. */
export function useLeaveField() {
  const session = useSession();
  return useConfirmedDeletion('members.leave', ({ id }) => leaveField(session, id));
}
