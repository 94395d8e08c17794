import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import FormTextField from '../../components/FormTextField';
import { SPACING } from '../../constants/theme';
import { useRecentProducts } from '../../hooks/records/useRecentProducts';
import { useTreatmentValues } from '../../hooks/records/useTreatmentValues';
import { matchesSearch } from '../../utils/searchText';
import { applyProductUse, changeProduct } from '../../hooks/records/treatmentFormValues';

const MAX_SUGGESTION_COUNT = 5;

/** The product name, with recent products that also fill in their number and last dose. */
export default function ProductField({ fieldId }) {
  const { t } = useTranslation();
  const [values, changeValues] = useTreatmentValues();
  const suggestions = useRecentProducts(fieldId)
    .filter(({ product }) => product !== values.product && matchesSearch(product, values.product))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <View style={styles.container}>
      <FormTextField
        name="treatment.product"
        label={t('treatment.product')}
        autoCorrect={false}
        onChangeText={(product) => changeValues(changeProduct(values, product))}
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
