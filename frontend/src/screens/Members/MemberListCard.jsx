import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import { COLORS, SPACING } from '../../constants/theme';
import { useMemberships } from '../../hooks/members/useMemberships';

const APPEARANCES = {
  owner: { icon: 'key', tone: 'success' },
  member: { icon: 'person', tone: 'info' },
  invited: { icon: 'mail', tone: 'warning' },
};

export default function MemberListCard({ field }) {
  const { t } = useTranslation();
  const { memberships, status, error, removingId, confirmAndRemove } = useMemberships(field.id);

  function renderMembership(membership) {
    const { id, role, displayName, invitedEmail: email } = membership;
    const kind = membership.status === 'invited' ? 'invited' : role;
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
        {...APPEARANCES[kind]}
        title={hasName ? displayName : email}
        subtitle={hasName ? email : null}
        trailing={role === 'owner' ? null : removeButton}
      >
        <Badge
          tone={APPEARANCES[kind].tone}
          label={t(`members.roles.${kind}`)}
          style={styles.badge}
        />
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

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', marginTop: SPACING.tiny } });
