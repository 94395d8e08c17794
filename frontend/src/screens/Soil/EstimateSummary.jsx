import { getDisplayConversion, measureCells } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { COLORS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** What an estimated map rests on, and how far to trust it. */
export function EstimateBasis({ layerState: { layer, layerInputs } }) {
  const { t } = useTranslation();
  const { formatNumber, formatValue } = useFormatters();
  const { metric, estimate } = layer;
  const { basis, typicalError, depth } = estimate;
  const count = estimate.samples.length;
  const { convert } = getDisplayConversion(
    metric.unit,
    layerInputs.context.localization.unitSystem,
  );
  // A difference takes no offset, such as that of °F.
  const error = convert(typicalError) - convert(0);
  const errorText = formatValue(
    Number(error.toPrecision(error < 1 ? 1 : 2)),
    metric.quantityId === 'ph' ? 'pH' : layer.unit,
  );
  const sentences = [
    t(`soil.estimate.basis.${count > 0 ? basis : 'none'}`, { count, number: formatNumber(count) }),
    error > 0 && basis !== 'tooFewPoints' && t('soil.estimate.error', { error: errorText }),
    metric.statistics.length > 1 && depth && t('soil.estimate.depth', { depth }),
  ];
  return (
    <AppText variant="caption" color={basis === 'noPattern' ? COLORS.warning : undefined}>
      {sentences.filter(Boolean).join(' ')}
    </AppText>
  );
}

export default function EstimateSummary({ layerState }) {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  const { layer, layerInputs } = layerState;
  // Without the residue of the sum, a uniform map's mean rounds as its legend does.
  const mean = Number(measureCells(layerInputs.context.grid, layer.values).mean.toPrecision(10));
  return (
    <View testID="estimate-summary">
      <AppText variant="label" color={COLORS.text}>
        {`${t('readings.fieldMean')}: ${formatValue(mean, layer.unit)}`}
      </AppText>
      <EstimateBasis layerState={layerState} />
    </View>
  );
}
