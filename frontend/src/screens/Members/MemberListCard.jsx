import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import { COLORS } from '../../constants/theme';
import { useMemberships } from '../../hooks/members/useMemberships';
import RoleBadges, { ROLE_APPEARANCES } from './RoleBadges';

export default function MemberListCard({ field }) {
  const { t } = useTranslation();
  const { memberships, status, error, removingId, confirmAndRemove } = useMemberships(field.id);

  function renderMembership(membership) {
    const { id, role, displayName, invitedEmail: email } = membership;
    const hasName = displayName && displayName !== email;
    const removeButton = (
      <IconButton
        icon="close-circle-outline"
        color={COLORS.error}
        label={t(`members.remove.${membership.status}.action`, { email })}
        isDisabled={removingId === id}
        onPress={() => confirmAndRemove(membership)}
      />
    );
    return (
      <ListRow
        key={id}
        {...ROLE_APPEARANCES[role]}
        title={hasName ? displayName : email}
        subtitle={hasName ? email : null}
        trailing={role === 'owner' ? null : removeButton}
      >
        <RoleBadges role={role} isInvited={membership.status === 'invited'} />
      </ListRow>
    );
  }

  return (
    <Card title={t('members.listTitle', { name: field.name })}>
      <ErrorBanner error={error} />
      {status === 'loading' ? <LoadingState /> : memberships.map(renderMembership)}
    </Card>
  );
}
