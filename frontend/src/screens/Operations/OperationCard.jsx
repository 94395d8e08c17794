import { useTranslation } from 'react-i18next';
import { useOperationFormatters } from '../../hooks/operations/useOperationFormatters';
import { joinParts } from '../Records/eventPresentation';
import SummaryCard from './SummaryCard';

export default function OperationCard({ operation, onPress }) {
  const { t } = useTranslation();
  const { title, formatAmount, formatRate, formatMoisture, formatArea } =
    useOperationFormatters(operation);
  const { amount, rate, areaHa, moisturePct, isEstimate, weighed, hasWeighingMismatch } = operation;
  return (
    <SummaryCard
      testID="operation-card"
      caption={joinParts([
        title,
        isEstimate && t('operations.estimate'),
        weighed && t('operations.weighed'),
      ])}
      text={joinParts([
        formatAmount(amount),
        formatRate(rate),
        moisturePct
          ? t('operations.withMoisture', { moisture: formatMoisture(moisturePct) })
          : formatArea(areaHa),
      ])}
      hasWarning={hasWeighingMismatch}
      onPress={onPress}
    />
  );
}
