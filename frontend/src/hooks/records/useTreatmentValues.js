import { useFormikContext } from 'formik';
import { useCallback } from 'react';

/** Returns the Formik values under `treatment`, and a function that changes several at once. */
export function useTreatmentValues() {
  const { values, setValues } = useFormikContext();
  const changeValues = useCallback(
    (changes) =>
      setValues((current) => ({ ...current, treatment: { ...current.treatment, ...changes } })),
    [setValues],
  );
  return [values.treatment, changeValues];
}
