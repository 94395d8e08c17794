import { RATE_TOLERANCE_PCT, compareApplication } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Legend from '../../components/field/Legend';
import { useFormatters } from '../../hooks/useFormatters';
import GridPreview from '../Analysis/GridPreview';

export default function ComparisonCard({ field, grid, plannedLayer, appliedLayer }) {
  const { t } = useTranslation();
  const { formatArea, formatValue } = useFormatters();
  const comparison = useMemo(
    () => compareApplication(grid, plannedLayer, appliedLayer),
    [grid, plannedLayer, appliedLayer],
  );
  const { plannedAmount, appliedAmount, comparedAreaHa, unloggedAreaHa, deviationLayer } =
    comparison;
  const formatAmount = (amount) => formatValue(amount, comparison.amountUnit);
  const difference = appliedAmount - plannedAmount;
  const label = t('prescriptions.comparison.map');
  return (
    <Card testID="comparison">
      {comparedAreaHa > 0 ? (
        <View accessible>
          <AppText variant="statistic">
            {formatValue(100 * comparison.accurateShare, '%', 0)}
          </AppText>
          <AppText variant="secondary">
            {t('prescriptions.comparison.accurateShare', {
              area: formatArea(comparedAreaHa),
              tolerance: RATE_TOLERANCE_PCT,
            })}
          </AppText>
        </View>
      ) : (
        <Banner tone="warning" message={t('prescriptions.comparison.noOverlap')} />
      )}
      <DetailRow
        label={t('prescriptions.comparison.planned')}
        value={formatAmount(plannedAmount)}
      />
      <DetailRow
        label={t('prescriptions.comparison.applied', {
          context: comparison.isEstimate ? 'estimate' : undefined,
        })}
        value={formatAmount(appliedAmount)}
      />
      <DetailRow
        label={t('prescriptions.comparison.difference')}
        value={(difference > 0 ? '+' : '') + formatAmount(difference)}
      />
      {unloggedAreaHa > 0 ? (
        <Banner
          message={t('prescriptions.comparison.unlogged', {
            area: formatArea(unloggedAreaHa),
            amount: formatAmount(comparison.unloggedAmount),
          })}
        />
      ) : null}
      {appliedLayer.isOutdated ? <Banner tone="warning" message={t('layers.outdated')} /> : null}
      <GridPreview field={field} grid={grid} layer={deviationLayer} label={label} />
      <Legend layer={{ ...deviationLayer, label }} />
    </Card>
  );
}
