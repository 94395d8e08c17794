import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';

/** A smaller share of the total is the rounding of the rates. */
const MIN_DIFFERENCE_SHARE = 0.001;

/** The product needed, and its difference from a flat rate. */
export default function TotalsText({ totals, rateUnit, variant = 'strong' }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { amount, amountUnit, excessAmount, flatRate } = totals;
  const direction = excessAmount < 0 ? 'less' : 'more';
  const outcome = Math.abs(excessAmount) <= MIN_DIFFERENCE_SHARE * amount ? 'same' : direction;
  return (
    <View accessible testID="prescription-totals">
      <AppText variant={variant}>
        {t('prescriptions.total', { amount: formatQuantity(amount, amountUnit) })}
      </AppText>
      <AppText variant="secondary">
        {t(`prescriptions.flatDifference.${outcome}`, {
          amount: formatQuantity(Math.abs(excessAmount), amountUnit),
          rate: formatQuantity(flatRate, rateUnit),
        })}
      </AppText>
    </View>
  );
}
