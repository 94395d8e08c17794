import { RATE_UNITS, getAmountUnit } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import NumberField from '../../components/NumberField';
import SegmentedControl from '../../components/SegmentedControl';
import { getRateName } from '../../hooks/prescriptions/prescriptionFormValues';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../hooks/usePreferences';
import RateList from './RateList';

const MODES = ['zoneRates', 'meanRate', 'totalAmount'];

function SpreadFields({ formik: { values, setFieldValue }, isHigherStronger }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const { mode, rateUnit, direction } = values;
  const unit = formatUnit(mode === 'meanRate' ? rateUnit : getAmountUnit(rateUnit));
  const context = isHigherStronger ? 'strength' : undefined;
  return (
    <>
      <NumberField
        key={mode}
        name={mode}
        label={t(`prescriptions.editor.${mode}`, { unit })}
        unit={unit}
      />
      <ChoicePicker
        label={t('prescriptions.editor.direction')}
        options={['higher', 'lower'].map((value) => ({
          value,
          label: t(`prescriptions.editor.directions.${value}`, { context }),
        }))}
        value={direction}
        onChange={(value) => setFieldValue('direction', value)}
      />
      <NumberField name="variationPct" label={t('prescriptions.editor.variation')} unit="%" />
    </>
  );
}

export default function RatesCard({ form, zoneMap }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const { unitSystem } = usePreferences();
  const { formik, ground, rates, changeMode } = form;
  const { mode, rateUnit } = formik.values;
  const unit = formatUnit(rateUnit);
  // A prescription keeps its unit when it is opened in the other unit system.
  const rateUnits = [...new Set([...RATE_UNITS[unitSystem], formik.initialValues.rateUnit])];
  const isSpread = mode !== 'zoneRates';
  const renderInput = (zoneIndex) => (
    <NumberField
      name={getRateName(zoneIndex)}
      aria-label={t('prescriptions.editor.zoneRate', { number: zoneIndex + 1 })}
      placeholder={unit}
    />
  );
  return (
    <Card title={t('prescriptions.editor.rates')}>
      <ChoicePicker
        label={t('prescriptions.editor.unit')}
        options={rateUnits.map((value) => ({ value, label: formatUnit(value) }))}
        value={rateUnit}
        onChange={(value) => formik.setFieldValue('rateUnit', value)}
      />
      <SegmentedControl
        label={t('prescriptions.editor.rates')}
        options={MODES.map((value) => ({ value, label: t(`prescriptions.editor.modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {isSpread ? (
        <SpreadFields formik={formik} isHigherStronger={zoneMap.isHigherStronger} />
      ) : null}
      <RateList
        zoneMap={zoneMap}
        ground={ground}
        rates={rates}
        rateUnit={rateUnit}
        renderInput={isSpread ? undefined : renderInput}
      />
      <NumberField
        name="flatRate"
        label={t('prescriptions.editor.flatRate', { unit })}
        hint={t('prescriptions.editor.flatRateHint')}
        unit={unit}
      />
    </Card>
  );
}
