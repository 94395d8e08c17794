import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import StatisticRow from '../../components/StatisticRow';
import { useOperationFormatters } from '../../hooks/operations/useOperationFormatters';
import { useFormatPeriod } from '../../hooks/readings/useFormatPeriod';

const allowBreakBeforeUnit = ({ label, value }) => ({
  label,
  value: value.replace(/\u00A0(?=\D)/, ' '),
});

/** The answer, and whatever makes it less certain. */
export default function ResultCard({ operation, isOutdated, canEdit, onNavigate }) {
  const { t } = useTranslation();
  const formatPeriod = useFormatPeriod();
  const { title, formatAmount, formatRate, formatArea } = useOperationFormatters(operation);
  const { amount, rate, areaHa, isEstimate, measured, weighed } = operation;
  const context = operation.operationType === 'harvest' ? 'harvest' : undefined;
  return (
    <Card testID="operation-result">
      <View>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="secondary">{formatPeriod(operation)}</AppText>
      </View>
      <StatisticRow
        items={[
          { label: t('operations.amount', { context }), value: formatAmount(amount) },
          { label: t('operations.rate', { context }), value: formatRate(rate) },
          { label: t('operations.area'), value: formatArea(areaHa) },
        ].map(allowBreakBeforeUnit)}
      />
      {isOutdated ? <Banner tone="warning" message={t('layers.outdated')} /> : null}
      {isEstimate ? (
        <Banner tone="warning" message={t('operations.estimateNotice', { context })} />
      ) : null}
      {operation.hasWeighingMismatch ? (
        <Banner
          tone="warning"
          message={t('operations.weighing.mismatch', {
            weighed: formatAmount(weighed.wetAmount),
            measured: formatAmount(measured.wetAmount),
          })}
        />
      ) : null}
      {operation.repeatedFileNames?.length > 0 ? (
        <Banner
          message={t('operations.repeatedFiles', {
            fileNames: operation.repeatedFileNames.join(', '),
          })}
        />
      ) : null}
      {operation.hasVersion1Data ? (
        <Banner
          message={t('operations.olderUpload.message')}
          actionLabel={t('operations.olderUpload.action')}
          onAction={canEdit && (() => onNavigate('Uploads', { kind: 'machine' }))}
        />
      ) : null}
    </Card>
  );
}
