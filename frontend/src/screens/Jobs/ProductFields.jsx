import { DOSE_UNITS, NUTRIENT_KEYS, computeProductAmounts } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import ChoicePicker from '../../components/ChoicePicker';
import FormTextField from '../../components/FormTextField';
import IconButton from '../../components/IconButton';
import NumberField from '../../components/NumberField';
import { COLORS, SPACING } from '../../constants/theme';
import { applyProductUse, changeProduct } from '../../hooks/records/productFormValues';
import { useTreatmentValues } from '../../hooks/records/useTreatmentValues';
import { matchesSearch } from '../../utils/searchText';

const MAX_SUGGESTION_COUNT = 5;

/** One product of the form. A chip of the recent `productUses` also fills in its label and dose. */
export default function ProductFields({
  index,
  jobType,
  productUses,
  autoFocus,
  getInputProps,
  onRemove,
}) {
  const { t } = useTranslation();
  const path = `treatment.products.${index}`;
  const [{ unitSystem }] = useTreatmentValues();
  const [values, changeValues] = useTreatmentValues(path);
  const number = index + 1;
  const isSeed = jobType === 'sowing';
  const singleLabel = t(isSeed ? 'treatment.variety' : 'treatment.product');
  const suggestions = productUses
    .filter(({ product }) => matchesSearch(product, values.product))
    .slice(0, MAX_SUGGESTION_COUNT);
  const doseUnits = new Set([...DOSE_UNITS[unitSystem], ...DOSE_UNITS.metric, values.doseUnit]);
  const isLiquid = computeProductAmounts({ dose: 1, doseUnit: values.doseUnit }).unit === 'l';

  return (
    <View
      role="group"
      aria-label={t('treatment.numberedProduct', { number })}
      style={[styles.product, index > 0 && styles.divided]}
    >
      <FormTextField
        {...getInputProps(`${path}.product`)}
        label={onRemove ? t('treatment.numberedProduct', { number }) : singleLabel}
        autoCorrect={false}
        autoFocus={autoFocus}
        onChangeText={(product) => changeValues(changeProduct(values, product))}
        trailing={
          onRemove ? (
            <IconButton
              icon="trash-outline"
              label={t('treatment.removeProduct', { number })}
              onPress={onRemove}
            />
          ) : null
        }
      />
      {suggestions.length > 0 ? (
        <View role="group" aria-label={t('treatment.recentProducts')} style={styles.suggestions}>
          {suggestions.map((productUse) => (
            <Chip
              key={productUse.product}
              role="button"
              icon="time-outline"
              label={productUse.product}
              onPress={() => changeValues(applyProductUse(values, productUse))}
            />
          ))}
        </View>
      ) : null}
      {jobType === 'spraying' ? (
        <FormTextField
          {...getInputProps(`${path}.authorisationNumber`)}
          label={t('treatment.authorisationNumber')}
          autoCorrect={false}
        />
      ) : null}
      <View style={styles.row}>
        <NumberField
          {...getInputProps(`${path}.dose`)}
          label={t(isSeed ? 'treatment.seedMass' : 'treatment.dose')}
          unit={values.doseUnit}
          style={styles.column}
        />
        <ChoicePicker
          isCompact
          label={t('treatment.doseUnit')}
          options={[...doseUnits].map((unit) => ({ value: unit, label: unit }))}
          value={values.doseUnit}
          onChange={(doseUnit) => changeValues({ doseUnit })}
          style={styles.column}
        />
      </View>
      {jobType === 'fertilising' ? (
        <View style={styles.row}>
          {NUTRIENT_KEYS.map((key) => (
            <NumberField
              key={key}
              {...getInputProps(`${path}.${key}`)}
              label={t(`exports.columns.${key}`)}
              style={styles.column}
            />
          ))}
        </View>
      ) : null}
      {jobType === 'fertilising' && isLiquid ? (
        <NumberField
          {...getInputProps(`${path}.densityKgPerL`)}
          label={t('exports.columns.densityKgPerL')}
          hint={t('treatment.densityHint')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  product: { gap: SPACING.medium },
  divided: { paddingTop: SPACING.medium, borderTopWidth: 1, borderColor: COLORS.inputBorder },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  row: { flexDirection: 'row', gap: SPACING.medium },
  column: { flex: 1 },
});
