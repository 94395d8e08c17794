import { JOB_TYPES, NUTRIENT_KEYS, TREATMENT_LIMITS, getDisplayConversion } from '@barazda/core';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormTextField from '../../components/FormTextField';
import NumberField from '../../components/NumberField';
import { createProductFormValues } from '../../hooks/records/productFormValues';
import { STORED_UNITS, parseTreatmentFormValues } from '../../hooks/records/treatmentFormValues';
import { useInputSequence } from '../../hooks/records/useInputSequence';
import { useRecentProducts } from '../../hooks/records/useRecentProducts';
import { useTreatmentValues } from '../../hooks/records/useTreatmentValues';
import { useFormatters } from '../../hooks/useFormatters';
import ProductFields from './ProductFields';
import ProductTotals from './ProductTotals';
import { MixChips, SaveMixButton } from './SavedMixes';

const PRODUCT_INPUT_KEYS = [
  'product',
  'authorisationNumber',
  'dose',
  ...NUTRIENT_KEYS,
  'densityKgPerL',
];
const DETAIL_INPUT_KEYS = [
  'seedsPerHa',
  'waterLPerHa',
  'target',
  'preHarvestDays',
  'growthStage',
  'operator',
];

/** The names of the inputs of every job type, from top to bottom. */
const listInputNames = ({ products }) =>
  [
    ...products.flatMap((_, index) => PRODUCT_INPUT_KEYS.map((key) => `products.${index}.${key}`)),
    ...DETAIL_INPUT_KEYS,
  ].map((key) => `treatment.${key}`);

function RateField({ name, getInputProps }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const [{ unitSystem }] = useTreatmentValues();
  const unit = formatUnit(getDisplayConversion(STORED_UNITS[name], unitSystem).unit);
  return (
    <NumberField
      {...getInputProps(`treatment.${name}`)}
      label={`${t(`treatment.${name}`)} (${unit})`}
      unit={unit}
    />
  );
}

function ProductList({ fieldId, jobType, getInputProps }) {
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
          getInputProps={getInputProps}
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
  const getInputProps = useInputSequence(listInputNames(values));
  const principalStage = /^(\d)\d$/.exec(values.growthStage)?.[1];

  useEffect(() => {
    validateForm();
  }, [validateForm, values]);

  return (
    <Card title={t(`jobs.types.${jobType}`)}>
      {category === 'treatment' ? (
        <ProductList fieldId={fieldId} jobType={jobType} getInputProps={getInputProps} />
      ) : null}
      {jobType === 'sowing' ? (
        <>
          <ProductFields
            index={0}
            jobType={jobType}
            productUses={[]}
            getInputProps={getInputProps}
          />
          <RateField name="seedsPerHa" getInputProps={getInputProps} />
        </>
      ) : null}
      {jobType === 'spraying' ? (
        <>
          <RateField name="waterLPerHa" getInputProps={getInputProps} />
          <FormTextField
            {...getInputProps('treatment.target')}
            label={t('treatment.target')}
            placeholder={t('treatment.targetPlaceholder')}
          />
          <NumberField
            {...getInputProps('treatment.preHarvestDays')}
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
          {...getInputProps('treatment.growthStage')}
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
        {...getInputProps('treatment.operator')}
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
