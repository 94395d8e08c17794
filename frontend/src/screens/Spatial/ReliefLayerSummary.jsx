import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { COLORS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

function getHeadlineKey(metricKey, { maximum }) {
  if (maximum === undefined) return 'tooSparse';
  return metricKey === 'hollowDepth' && maximum === 0 ? 'noHollows' : metricKey;
}

/** How steep the field is, or where water can stand, and which heights say so. */
export default function ReliefLayerSummary({ layerState }) {
  const { t } = useTranslation();
  const { formatArea, formatQuantity } = useFormatters();
  const { metric, relief } = layerState.layer;
  const digitCount = metric.key === 'slope' ? 1 : 0;
  return (
    <View testID="relief-summary">
      <AppText variant="label" color={COLORS.text}>
        {t(`relief.summary.${getHeadlineKey(metric.key, relief)}`, {
          mean: formatQuantity(relief.mean, metric.unit, digitCount),
          maximum: formatQuantity(relief.maximum, metric.unit, digitCount),
          area: formatArea(relief.nonZeroAreaHa),
        })}
      </AppText>
      <AppText variant="caption">
        {t(`relief.basis.${metric.elevationSelection.source === 'maps' ? 'model' : 'log'}`)}
      </AppText>
    </View>
  );
}
