import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

/** The title of `operation`, and formatters for figures in its units. */
export function useOperationFormatters(operation) {
  const { t } = useTranslation();
  const { countTotalDigits, formatArea, formatNumber, formatQuantity, formatValue } =
    useFormatters();
  const {
    operationType,
    cropName,
    productName,
    harvestYear,
    amountUnit,
    rateUnit,
    bushelWeightLb,
  } = operation;
  const typeName = t(`operations.types.${operationType}`);
  const subject = productName ?? (operationType === 'sowing' ? cropName : null);
  // The same for the total and its parts, so that they visibly add up.
  const fractionDigitCount = countTotalDigits(operation.amount, amountUnit, bushelWeightLb);
  return {
    title:
      operationType === 'harvest'
        ? `${cropName ?? typeName} ${harvestYear}`
        : [`${typeName} ${harvestYear}`, subject].filter(Boolean).join(' · '),
    formatAmount: (amount) =>
      amountUnit === 'seeds' && operation.amount >= 1e6
        ? t('operations.millionSeeds', { number: formatNumber(amount / 1e6) })
        : formatQuantity(amount, amountUnit, fractionDigitCount, bushelWeightLb),
    formatRate: (rate) => formatQuantity(rate, rateUnit, undefined, bushelWeightLb),
    formatMoisture: (moisturePct) => formatValue(moisturePct, '%', 1),
    formatArea,
  };
}
