import { JOB_TYPES, TREATMENT_LIMITS, getDisplayConversion } from '@barazda/core';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormTextField from '../../components/FormTextField';
import NumberField from '../../components/NumberField';
import { createProductFormValues } from '../../hooks/records/productFormValues';
import { STORED_UNITS, parseTreatmentFormValues } from '../../hooks/records/treatmentFormValues';
import { useRecentProducts } from '../../hooks/records/useRecentProducts';
import { useTreatmentValues } from '../../hooks/records/useTreatmentValues';
import { useFormatters } from '../../hooks/useFormatters';
import ProductFields from './ProductFields';
import ProductTotals from './ProductTotals';
import { MixChips, SaveMixButton } from './SavedMixes';

function RateField({ name }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const [{ unitSystem }] = useTreatmentValues();
  const unit = formatUnit(getDisplayConversion(STORED_UNITS[name], unitSystem).unit);
  return (
    <NumberField
      name={`treatment.${name}`}
      label={`${t(`treatment.${name}`)} (${unit})`}
      unit={unit}
    />
  );
}

function ProductList({ fieldId, jobType }) {
  const { t } = useTranslation();
  const [values, changeValues] = useTreatmentValues();
  const [addedIndex, setAddedIndex] = useState(null);
  const { products } = values;
  const productUses = useRecentProducts(fieldId).filter(
    (use) =>
      (use.jobType ?? 'spraying') === jobType &&
      !products.some(({ product }) => product === use.product),
  );

  function addProduct() {
    setAddedIndex(products.length);
    changeValues({ products: [...products, createProductFormValues({}, values)] });
  }
  const removeProduct = (removedIndex) =>
    changeValues({ products: products.filter((product, index) => index !== removedIndex) });

  return (
    <>
      <MixChips jobType={jobType} />
      {products.map((product, index) => (
        <ProductFields
          key={index}
          index={index}
          jobType={jobType}
          productUses={productUses}
          autoFocus={index === addedIndex}
          onRemove={products.length > 1 ? () => removeProduct(index) : null}
        />
      ))}
      {products.length < TREATMENT_LIMITS.productCount ? (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label={t('treatment.addProduct')}
          onPress={addProduct}
        />
      ) : null}
    </>
  );
}

/**
 * The one treatment form, bound to the Formik values under `treatment`. An entry passes the inputs
 * for its own place, area and crop as `children`; a job passes the `areaHa` of its fields.
 */
export default function TreatmentFields({ fieldId, areaHa, children }) {
  const { t } = useTranslation();
  const { validateForm } = useFormikContext();
  const [values] = useTreatmentValues();
  const { jobType = 'spraying' } = values;
  const { category, keys } = JOB_TYPES[jobType];
  const principalStage = /^(\d)\d$/.exec(values.growthStage)?.[1];

  useEffect(() => {
    validateForm();
  }, [validateForm, values]);

  return (
    <Card title={t(`jobs.types.${jobType}`)}>
      {category === 'treatment' ? <ProductList fieldId={fieldId} jobType={jobType} /> : null}
      {jobType === 'sowing' ? (
        <>
          <ProductFields index={0} jobType={jobType} productUses={[]} />
          <RateField name="seedsPerHa" />
        </>
      ) : null}
      {jobType === 'spraying' ? (
        <>
          <RateField name="waterLPerHa" />
          <FormTextField
            name="treatment.target"
            label={t('treatment.target')}
            placeholder={t('treatment.targetPlaceholder')}
          />
          <NumberField
            name="treatment.preHarvestDays"
            label={t('treatment.preHarvestDays')}
            hint={t('treatment.preHarvestHint')}
            inputMode="numeric"
          />
        </>
      ) : null}
      {category === 'treatment' ? <SaveMixButton /> : null}
      {children}
      {keys.includes('growthStage') ? (
        <FormTextField
          name="treatment.growthStage"
          label={t('treatment.growthStage')}
          hint={t(
            principalStage
              ? `treatment.principalStages.${principalStage}`
              : 'treatment.growthStageHint',
          )}
          inputMode="numeric"
        />
      ) : null}
      <FormTextField
        name="treatment.operator"
        label={t('treatment.operator')}
        hint={t('treatment.operatorHint')}
        autoCapitalize="words"
      />
      <ProductTotals
        title={t('treatment.totalAmount')}
        treatments={[{ areaHa, ...parseTreatmentFormValues(values) }]}
      />
    </Card>
  );
}
