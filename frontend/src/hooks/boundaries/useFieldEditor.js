import {
  DEFAULT_CELL_SIZE_M,
  createPolygon,
  fieldDetailsSchema,
  validateBoundary,
} from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { useDrawing } from '../map/useDrawing';
import { useFieldActions } from '../fields/useFieldActions';
import { useServices } from '../useServices';
import { useStoredTrack } from './useStoredTrack';

/** The drawing, form, live validation and saving of a new field or of `field`. */
export function useFieldEditor({ field, onSaved }) {
  const { createUuid } = useServices();
  const { saveField } = useFieldActions();
  const { clearTrackUsedBy } = useStoredTrack();
  const [idempotencyKey] = useState(() => createUuid());
  const drawing = useDrawing({ initialGeometry: field?.boundary });

  const saving = useMutation({
    mutationFn: saveField,
    onSuccess: (result, { boundary }) => clearTrackUsedBy(boundary),
  });

  const form = useFormik({
    initialValues: {
      name: field?.name ?? '',
      crop: field?.crop ?? '',
      cellSizeM: field?.cellSizeM ?? DEFAULT_CELL_SIZE_M,
    },
    validationSchema: fieldDetailsSchema,
    async onSubmit(values) {
      if (validation.error || saving.isPending) return;
      const identity = field ? { fieldId: field.id } : { idempotencyKey };
      const request = {
        ...identity,
        ...fieldDetailsSchema.cast(values),
        boundary: drawing.geometry,
      };
      // A callback that is passed here does not run if the user has left the editor meanwhile.
      saving.mutate(request, { onSuccess: onSaved });
    },
  });

  const { cellSizeM } = form.values;
  const validation = useMemo(
    () => validateBoundary(drawing.geometry ?? createPolygon([]), cellSizeM),
    [drawing.geometry, cellSizeM],
  );

  // A refusal is reported until the boundary or the cell size changes.
  const [submittedValidation, setSubmittedValidation] = useState(null);
  const saveError = submittedValidation === validation ? (validation.error ?? saving.error) : null;

  return {
    drawing,
    form,
    validation,
    saveError,
    isDirty: form.dirty || drawing.isDirty,
    isSaving: saving.isPending,
    submitField() {
      setSubmittedValidation(validation);
      form.handleSubmit();
    },
  };
}
