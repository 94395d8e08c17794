import {
  DOSE_UNITS,
  computeProductAmounts,
  findEppoCode,
  findSeason,
  getDayKey,
} from '@barazda/core';
import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import DetailRow from '../../components/DetailRow';
import FormTextField from '../../components/FormTextField';
import NumberField from '../../components/NumberField';
import CropField from '../../components/seasons/CropField';
import { SPACING } from '../../constants/theme';
import { useTreatmentValues } from '../../hooks/records/useTreatmentValues';
import { useFormatters } from '../../hooks/useFormatters';
import ProductField from './ProductField';
import { parseTreatmentFormValues } from '../../hooks/records/treatmentFormValues';

/**
 * The spray diary part of the entry form, bound to the Formik values under `treatment`. `children`
 * are the inputs for the place and its area.
 */
export default function TreatmentFields({ field, children }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const [values, changeValues] = useTreatmentValues();
  const { unitSystem, isCropAutomatic } = values;
  const { values: entryValues, validateForm } = useFormikContext();
  const dayKey = getDayKey(entryValues.occurredAt, field.timeZone);
  const crop = findSeason(field, { dayKey }).season?.crop ?? '';

  useEffect(() => {
    if (isCropAutomatic) changeValues({ crop, eppoCode: findEppoCode(crop) ?? '' });
  }, [changeValues, isCropAutomatic, crop]);

  useEffect(() => {
    validateForm();
  }, [validateForm, values]);

  function changeCrop(name) {
    // A code that came with the previous crop goes with it; one that the user typed stays.
    const typedCode = values.eppoCode === findEppoCode(values.crop) ? '' : values.eppoCode;
    changeValues({ crop: name, eppoCode: findEppoCode(name) ?? typedCode, isCropAutomatic: false });
  }

  const doseUnits = new Set([...DOSE_UNITS[unitSystem], ...DOSE_UNITS.metric, values.doseUnit]);
  const amounts = computeProductAmounts(parseTreatmentFormValues(values));
  const principalStage = /^(\d)\d$/.exec(values.growthStage)?.[1];

  return (
    <Card title={t('treatment.title')}>
      <AppText variant="caption">{t('treatment.introduction')}</AppText>
      <ProductField fieldId={field.id} />
      <FormTextField
        name="treatment.authorisationNumber"
        label={t('treatment.authorisationNumber')}
        autoCorrect={false}
      />
      <View style={styles.row}>
        <NumberField
          name="treatment.dose"
          label={t('treatment.dose')}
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
      {children}
      {amounts?.total > 0 ? (
        <DetailRow
          label={t('treatment.totalAmount')}
          value={formatQuantity(amounts.total, amounts.unit)}
        />
      ) : null}
      <CropField name="treatment.crop" onChangeText={changeCrop} />
      <View style={styles.row}>
        <FormTextField
          name="treatment.eppoCode"
          label={t('treatment.eppoCode')}
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.column}
        />
        <FormTextField
          name="treatment.growthStage"
          label={t('treatment.growthStage')}
          hint={t(
            principalStage
              ? `treatment.principalStages.${principalStage}`
              : 'treatment.growthStageHint',
          )}
          inputMode="numeric"
          style={styles.column}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.medium },
  column: { flex: 1 },
});
