import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import { SPACING } from '../../constants/theme';

export const ROLE_APPEARANCES = {
  owner: { icon: 'key', tone: 'success' },
  member: { icon: 'person', tone: 'info' },
  viewer: { icon: 'eye', tone: 'neutral' },
};

export default function RoleBadges({ role, isInvited }) {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      <Badge tone={ROLE_APPEARANCES[role].tone} label={t(`members.roles.${role}`)} />
      {isInvited ? <Badge tone="warning" label={t('members.roles.invited')} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.tiny, marginTop: SPACING.tiny },
});
