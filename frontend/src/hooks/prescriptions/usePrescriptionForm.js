import {
  MAX_RATE_VARIATION_PCT,
  RATE_UNITS,
  computeAmount,
  computePrescriptionTotals,
  findSeason,
  getDayKey,
  getSeasonId,
  measureTreatedGround,
  prescriptionDetailsSchema,
  serializePrescription,
  spreadRate,
  validateRate,
} from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { useRecordActions } from '../records/useRecordActions';
import { useDiscardGuard } from '../useDiscardGuard';
import { usePreferences } from '../usePreferences';

const DEFAULT_VARIATION_PCT = 20;
const NO_MARKERS = [];

export const getRateName = (zoneIndex) => `rate${zoneIndex}`;

const createRateValues = (zones, rates) =>
  Object.fromEntries(zones.map((_, zoneIndex) => [getRateName(zoneIndex), rates?.[zoneIndex]]));

function createInitialValues({ field, zoneMap, prescription }, unitSystem) {
  const today = findSeason(field, { dayKey: getDayKey(Date.now(), field.timeZone) });
  return {
    product: prescription?.product ?? '',
    seasonId:
      prescription?.seasonId ?? today.season?.id ?? getSeasonId(field.id, today.harvestYear),
    rateUnit: prescription?.rateUnit ?? RATE_UNITS[unitSystem][0],
    mode: 'zoneRates',
    ...createRateValues(zoneMap.zones, prescription?.rates),
    meanRate: undefined,
    totalAmount: undefined,
    direction: 'higher',
    variationPct: DEFAULT_VARIATION_PCT,
    flatRate: prescription?.flatRate,
  };
}

/** The `rates` and `flatRate` that the form's `values` stand for, and the `errors` of its numbers. */
function resolveRates(values, zones, zoneAreasHa) {
  const { mode, rateUnit, flatRate, variationPct, direction } = values;
  const reasons = { flatRate: flatRate !== undefined && validateRate(flatRate, rateUnit) };
  const createResult = (result) => ({
    ...result,
    errors: Object.fromEntries(Object.entries(reasons).filter(([, reason]) => reason)),
  });
  if (mode === 'zoneRates') {
    const rates = zones.map((_, zoneIndex) => values[getRateName(zoneIndex)]);
    rates.forEach((rate, index) => (reasons[getRateName(index)] = validateRate(rate, rateUnit)));
    return createResult({ rates, flatRate });
  }
  const meanRate =
    mode === 'meanRate'
      ? values.meanRate
      : values.totalAmount / computeAmount(1, rateUnit, sum(zoneAreasHa));
  const sign = direction === 'higher' ? 1 : -1;
  const rates = spreadRate({ zones, zoneAreasHa, meanRate, variationPct: sign * variationPct });
  if (!(values[mode] > 0)) reasons[mode] = 'spreadAmountRequired';
  else if (!(variationPct >= 0 && variationPct <= MAX_RATE_VARIATION_PCT))
    reasons.variationPct = 'rateVariationInvalid';
  else if (rates.some((rate) => validateRate(rate, rateUnit))) reasons[mode] = 'rateTooLarge';
  return createResult({ rates, flatRate: flatRate ?? Number(meanRate.toFixed(3)) });
}

/** The form of a new prescription for `zoneMap`, or of an existing `prescription`. */
export function usePrescriptionForm({ grid, onSaved, ...options }) {
  const { field, zoneMap, prescription } = options;
  const { unitSystem } = usePreferences();
  const { saveRecord } = useRecordActions(field);
  const [initialValues] = useState(() => createInitialValues(options, unitSystem));
  const savedMarkers = prescription?.untreatedMarkers ?? NO_MARKERS;
  const [untreatedMarkers, setUntreatedMarkers] = useState(savedMarkers);
  const ground = useMemo(
    () => measureTreatedGround(grid, { zoneMap, untreatedMarkers }),
    [grid, zoneMap, untreatedMarkers],
  );
  const resolveValues = (values) => resolveRates(values, zoneMap.zones, ground.zoneAreasHa);

  const saving = useMutation({
    mutationFn(values) {
      const content = { ...values, ...resolveValues(values), zoneMap, untreatedMarkers };
      return saveRecord('prescriptions', serializePrescription(content), prescription);
    },
  });
  const formik = useFormik({
    initialValues,
    validationSchema: prescriptionDetailsSchema,
    validate: (values) => resolveValues(values).errors,
    onSubmit: (values) => saving.mutate(values, { onSuccess: leaveEditor }),
  });
  const allowLeave = useDiscardGuard(formik.dirty || untreatedMarkers !== savedMarkers);

  function leaveEditor(record) {
    allowLeave();
    onSaved(record);
  }

  const { values } = formik;
  const { errors, ...resolved } = resolveValues(values);
  const rates = Object.keys(errors).length === 0 ? resolved.rates : null;
  return {
    formik,
    ground,
    rates,
    totals: rates && computePrescriptionTotals({ ...values, ...resolved }, ground.zoneAreasHa),
    savedMarkers,
    untreatedMarkers,
    setUntreatedMarkers,
    /** The spread rates become the zones' own, so that single ones can be corrected. */
    changeMode: (mode) =>
      formik.setValues({ ...values, ...(rates && createRateValues(zoneMap.zones, rates)), mode }),
    submitForm() {
      formik.submitForm();
      // Formik touches only the keys of its values, and an emptied number has none.
      formik.setTouched(Object.fromEntries(Object.keys(initialValues).map((name) => [name, true])));
    },
    saveError: saving.error,
    isSaving: saving.isPending || saving.isSuccess,
  };
}
