import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useOperationFormatters } from '../../hooks/operations/useOperationFormatters';
import { joinParts } from '../Records/eventPresentation';

/** An operation's result in two lines, so that the map keeps its height. */
export default function OperationCard({ operation, onPress }) {
  const { t } = useTranslation();
  const { title, formatAmount, formatRate, formatMoisture, formatArea } =
    useOperationFormatters(operation);
  const { amount, rate, areaHa, moisturePct, isEstimate, weighed, hasWeighingMismatch } = operation;
  return (
    <Touchable testID="operation-card" onPress={onPress} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="caption" color={COLORS.label} numberOfLines={1}>
          {joinParts([
            title,
            isEstimate && t('operations.estimate'),
            weighed && t('operations.weighed'),
          ])}
        </AppText>
        <AppText variant="strong">
          {joinParts([
            formatAmount(amount),
            formatRate(rate),
            moisturePct
              ? t('operations.withMoisture', { moisture: formatMoisture(moisturePct) })
              : formatArea(areaHa),
          ])}
        </AppText>
      </View>
      {hasWeighingMismatch ? (
        <Icon name="warning-outline" size={18} color={COLORS.warning} />
      ) : (
        <Icon name="chevron-forward" size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.small,
    borderRadius: RADII.input,
    backgroundColor: COLORS.tint,
  },
  texts: { flex: 1 },
});
