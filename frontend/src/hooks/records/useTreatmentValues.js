import { useFormikContext } from 'formik';
import { useCallback } from 'react';

/** Returns the Formik values under `treatment`, and a function that changes several without validating. */
export function useTreatmentValues() {
  const { values, setFieldValue } = useFormikContext();
  // Key by key: `setValues` starts from the last render, and would undo a change made since.
  const changeValues = useCallback(
    (changes) => {
      for (const [key, value] of Object.entries(changes))
        setFieldValue(`treatment.${key}`, value, false);
    },
    [setFieldValue],
  );
  return [values.treatment, changeValues];
}
