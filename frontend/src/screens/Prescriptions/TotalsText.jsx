import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';

/** A smaller share of the total is the rounding of the rates. */
const MIN_DIFFERENCE_SHARE = 0.001;

function formatDifference(t, formatQuantity, totals, rateUnit) {
  const { amount, amountUnit, excessAmount, flatRate } = totals;
  const direction = excessAmount < 0 ? 'less' : 'more';
  const outcome = Math.abs(excessAmount) <= MIN_DIFFERENCE_SHARE * amount ? 'same' : direction;
  return t(`prescriptions.flatDifference.${outcome}`, {
    amount: formatQuantity(Math.abs(excessAmount), amountUnit),
    rate: formatQuantity(flatRate, rateUnit),
  });
}

/**
 * The product needed, and its difference from a flat rate. It keeps its height without `totals`, so
 * that a form's footer does not grow over the input that completes them.
 */
export default function TotalsText({ totals, rateUnit, variant = 'strong' }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const amount = totals ? formatQuantity(totals.amount, totals.amountUnit) : '–';
  return (
    <View accessible testID="prescription-totals">
      <AppText variant={variant}>{t('prescriptions.total', { amount })}</AppText>
      <AppText variant="secondary">
        {totals
          ? formatDifference(t, formatQuantity, totals, rateUnit)
          : t('prescriptions.totalHint')}
      </AppText>
    </View>
  );
}
