import { getIn, useFormikContext } from 'formik';
import { useCallback } from 'react';

/** Returns the Formik values under `path`, and a function that changes several without validating. */
export function useTreatmentValues(path = 'treatment') {
  const { values, setFieldValue } = useFormikContext();
  // Key by key: `setValues` starts from the last render, and would undo a change made since.
  const changeValues = useCallback(
    (changes) => {
      for (const [key, value] of Object.entries(changes))
        setFieldValue(`${path}.${key}`, value, false);
    },
    [path, setFieldValue],
  );
  return [getIn(values, path), changeValues];
}
