import {
  computePrescriptionTotals,
  measureTreatedGround,
  prescriptionDetailsSchema,
  serializePrescription,
} from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { useRecordActions } from '../records/useRecordActions';
import { useDiscardGuard } from '../useDiscardGuard';
import { usePreferences } from '../usePreferences';
import { createInitialValues, createRateValues, resolveRates } from './prescriptionFormValues';

const NO_MARKERS = [];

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
