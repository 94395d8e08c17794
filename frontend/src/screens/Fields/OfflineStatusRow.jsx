import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLORS, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useOfflineStatus } from '../../hooks/storage/useOfflineStatus';

/** The last row of `FarmSummaryCard`: how much of the farm works without signal. */
export default function OfflineStatusRow({ fields, onPress }) {
  const { t } = useTranslation();
  const { fieldCount, gaps, savedAt } = useOfflineStatus(fields);
  const label = savedAt
    ? t('storage.summary', { savedCount: fieldCount - gaps.length, fieldCount })
    : t('storage.title');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <Icon
        name={gaps.length > 0 ? 'cloud-download-outline' : 'checkmark-circle'}
        color={COLORS.lime}
      />
      <AppText variant="label" color={COLORS.onPrimary} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={18} color={COLORS.lime} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    borderTopWidth: 1,
    borderTopColor: COLORS.primaryDark,
  },
  label: { flex: 1 },
});
