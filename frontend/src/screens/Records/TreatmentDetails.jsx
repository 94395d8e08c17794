import { computeProductAmounts } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DetailRow from '../../components/DetailRow';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const MAX_DOSE_FRACTION_DIGITS = 6;

export default function TreatmentDetails({ treatment }) {
  const { t } = useTranslation();
  const { formatArea, formatQuantity, formatValue } = useFormatters();
  const { product, authorisationNumber, dose, doseUnit, areaHa, crop, eppoCode, growthStage } =
    treatment;
  const amounts = computeProductAmounts(treatment);
  const texts = {
    product,
    authorisationNumber,
    dose: dose && formatValue(dose, doseUnit, MAX_DOSE_FRACTION_DIGITS),
    area: areaHa && formatArea(areaHa),
    totalAmount: amounts?.total && formatQuantity(amounts.total, amounts.unit),
    crop,
    eppoCode,
    growthStage:
      growthStage && `${growthStage} · ${t(`treatment.principalStages.${growthStage[0]}`)}`,
  };

  return (
    <View style={styles.rows}>
      {Object.entries(texts).map(([key, text]) =>
        text ? <DetailRow key={key} label={t(`treatment.${key}`)} value={text} /> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.small },
});
