import {
  NO_DATA_ZONE_NUMBER,
  RATE_UNITS,
  computeProductTotal,
  listPrescriptionZones,
  validateRate,
} from '@barazda/core';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import DetailRow from '../../components/DetailRow';
import ErrorBanner from '../../components/ErrorBanner';
import NumberField from '../../components/NumberField';
import { usePrescriptionExport } from '../../hooks/analysis/usePrescriptionExport';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../hooks/usePreferences';
import ZoneRow from './ZoneRow';

const BUTTON_VARIANTS = { shapefile: 'primary', geojson: 'secondary' };

const getRateName = ({ zoneNumber }) => `rate${zoneNumber}`;

function RateField({ zone, unitLabel }) {
  const { t } = useTranslation();
  const { zoneNumber } = zone;
  const labelKey = zoneNumber === NO_DATA_ZONE_NUMBER ? 'defaultRate' : 'zoneRate';
  return (
    <NumberField
      name={getRateName(zone)}
      aria-label={t(`analysis.prescription.${labelKey}`, { zoneNumber })}
      placeholder={unitLabel}
      validate={validateRate}
    />
  );
}

/** Needs a Formik context with a `rateUnit`; it adds one text value per zone. */
export default function PrescriptionCard({ field, grid, zoning }) {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const { formatValue } = useFormatters();
  const { values, setFieldValue, setTouched, resetForm } = useFormikContext();
  const exporting = usePrescriptionExport({ field, grid, zoning });
  const zones = listPrescriptionZones(zoning);
  const translateUnit = (unit) => unit.replace('seeds', t('analysis.prescription.seeds'));

  const isValid = zones.every((zone) => !validateRate(values[getRateName(zone)]));
  const application = {
    rateUnit: values.rateUnit,
    rates: Object.fromEntries(zones.map((zone) => [zone.zoneNumber, values[getRateName(zone)]])),
  };
  const total = computeProductTotal(zoning, application);

  const exportPrescription = (format) => {
    setTouched(Object.fromEntries(zones.map((zone) => [getRateName(zone), true])));
    if (!isValid) return;
    exporting.mutate({ format, ...application }, { onSuccess: () => resetForm({ values }) });
  };

  return (
    <Card title={t('analysis.prescription.title')}>
      <ChoicePicker
        label={t('analysis.prescription.rateUnit')}
        options={RATE_UNITS[unitSystem].map((value) => ({ value, label: translateUnit(value) }))}
        value={values.rateUnit}
        onChange={(rateUnit) => setFieldValue('rateUnit', rateUnit)}
      />
      <AppText variant="label">
        {t('analysis.prescription.rates', { unit: translateUnit(values.rateUnit) })}
      </AppText>
      {zones.map((zone) => (
        <ZoneRow key={zone.zoneNumber} zone={zone}>
          <RateField zone={zone} unitLabel={translateUnit(values.rateUnit)} />
        </ZoneRow>
      ))}
      {zoning.noDataAreaHa > 0 ? (
        <AppText variant="caption">{t('analysis.prescription.defaultRateHint')}</AppText>
      ) : null}
      <DetailRow
        label={t('analysis.prescription.total')}
        value={formatValue(isValid ? total.amount : NaN, translateUnit(total.unit))}
      />
      <ErrorBanner error={exporting.error} />
      {Object.entries(BUTTON_VARIANTS).map(([format, variant]) => (
        <Button
          key={format}
          label={t(`analysis.prescription.export.${format}`)}
          icon="share-outline"
          variant={variant}
          isLoading={exporting.isPending && exporting.variables.format === format}
          onPress={() => exportPrescription(format)}
        />
      ))}
      <AppText variant="caption">{t('analysis.prescription.terminalHint')}</AppText>
    </Card>
  );
}
