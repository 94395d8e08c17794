import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** The count and total area of `fields`, with the `actions` that concern the whole farm. */
export default function FarmSummaryCard({ fields, actions, onUpload, children }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  return (
    <View style={styles.card}>
      <View style={styles.totals}>
        <View accessible>
          <AppText variant="heading" color={COLORS.lime}>
            {formatArea(sum(fields, (field) => field.areaHa))}
          </AppText>
          <AppText variant="label" color={COLORS.onPrimary}>
            {t('fields.totalCount', { count: fields.length })}
          </AppText>
        </View>
        {onUpload ? (
          <Button
            isCompact
            variant="lime"
            icon="cloud-upload-outline"
            label={t('batches.action')}
            onPress={onUpload}
          />
        ) : null}
      </View>
      <View style={styles.actions}>
        {actions.map(({ icon, label, onPress }) => (
          <Touchable key={icon} aria-label={label} onPress={onPress} style={styles.action}>
            <Icon name={icon} color={COLORS.lime} />
            <AppText variant="caption" color={COLORS.onPrimary} style={styles.actionLabel}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, backgroundColor: COLORS.header },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.medium,
  },
  actions: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: COLORS.primaryDark },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    padding: SPACING.small,
  },
  actionLabel: { textAlign: 'center', fontWeight: '600' },
});
