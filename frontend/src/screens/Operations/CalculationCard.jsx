import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import { COLORS, SPACING } from '../../constants/theme';
import { useOperationFormatters } from '../../hooks/operations/useOperationFormatters';

/** A smaller overlap would be shown as 0 ha. */
const MIN_OVERLAP_HA = 0.005;

const formatChange = (change, formatFigure) =>
  `${['−', '', '+'][Math.sign(change) + 1]}${formatFigure(Math.abs(change))}`;

/** From the machine's own figures to the result, one step per row. */
export default function CalculationCard({ operation, onEditCrop }) {
  const { t } = useTranslation();
  const { formatAmount, formatRate, formatMoisture, formatArea } =
    useOperationFormatters(operation);
  const {
    measured,
    weighed,
    amount,
    wetAmount,
    areaHa,
    workedAreaHa,
    moisturePct,
    standardMoisturePct,
  } = operation;
  const context = operation.operationType === 'harvest' ? 'harvest' : undefined;
  const moistures = {
    moisture: formatMoisture(moisturePct),
    standard: formatMoisture(standardMoisturePct),
  };
  const getLabel = (key) => t(`operations.steps.${key}`, { context, ...moistures });

  const hasOverlap = workedAreaHa - areaHa >= MIN_OVERLAP_HA;

  const sections = [
    [
      measured && [getLabel(measured.origin), formatAmount(measured.wetAmount)],
      measured &&
        weighed && [
          getLabel('weighingDifference'),
          formatChange(wetAmount - measured.wetAmount, formatAmount),
        ],
      !measured && [t('operations.weighing.mass'), formatAmount(wetAmount)],
      standardMoisturePct && [
        getLabel(amount < wetAmount ? 'shrink' : 'noShrink'),
        formatChange(amount - wetAmount, formatAmount),
      ],
      [
        moisturePct && !standardMoisturePct
          ? getLabel('wetAmount')
          : t('operations.amount', { context }),
        formatAmount(amount),
      ],
    ],
    [
      hasOverlap && [getLabel('workedArea'), formatArea(workedAreaHa)],
      hasOverlap && [getLabel('overlap'), formatChange(areaHa - workedAreaHa, formatArea)],
      [getLabel(measured ? 'area' : 'fieldArea'), formatArea(areaHa)],
    ],
    [
      [getLabel('rate'), formatRate(operation.rate)],
      measured &&
        measured.origin !== 'estimate' && [getLabel('machineRate'), formatRate(measured.rate)],
    ],
  ];
  return (
    <Card testID="operation-calculation" title={t('operations.steps.title')}>
      {sections.map((rows, index) => (
        <View key={index} style={[styles.section, index > 0 && styles.divided]}>
          {rows.filter(Boolean).map(([label, value]) => (
            <DetailRow key={label} label={label} value={value} />
          ))}
        </View>
      ))}
      {onEditCrop && moisturePct ? (
        <Button
          variant="text"
          isCompact
          label={getLabel(operation.cropName ? 'editCrop' : 'setCrop')}
          onPress={onEditCrop}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  divided: { paddingTop: SPACING.medium, borderTopWidth: 1, borderTopColor: COLORS.inputBorder },
});
