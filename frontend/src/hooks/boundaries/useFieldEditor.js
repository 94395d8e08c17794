import {
  DEFAULT_CELL_SIZE_M,
  convertTrackToBoundary,
  createPolygon,
  fieldDetailsSchema,
  validateBoundary,
} from '@barazda/core';
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';
import { useDrawing } from '../map/useDrawing';
import { useServices } from '../useServices';
import { useEditorDraft } from './useEditorDraft';
import { useFieldSaving } from './useFieldSaving';

const selectKeys = (values, isSelected) =>
  Object.fromEntries(Object.entries(values).filter(([key]) => isSelected(key)));

/**
 * The drawing, form, live validation and saving of a new field or of `field`, optionally from a
 * walk's `draft`. Both are read on mount, so another device's edit does not count as a change.
 */
export function useFieldEditor({ field, draft, onSaved, onDraftKept }) {
  const { createUuid } = useServices();
  const [initial] = useState(() => ({
    draft,
    walkedBoundary: draft && convertTrackToBoundary(draft.positions),
    baseBoundary: draft?.baseBoundary ?? field?.boundary,
    // A draft's id outlives a restart, so a retry after one creates no second field.
    idempotencyKey: draft?.id ?? createUuid(),
    details: {
      name: field?.name ?? '',
      crop: field?.crop ?? '',
      blockId: field?.blockId ?? '',
      parcelId: field?.parcelId ?? '',
      cellSizeM: field?.cellSizeM ?? DEFAULT_CELL_SIZE_M,
    },
  }));
  const drawing = useDrawing({
    initialGeometry: draft?.editedBoundary ?? initial.walkedBoundary ?? field?.boundary,
  });

  const form = useFormik({
    initialValues: { ...initial.details, ...initial.draft?.details },
    validationSchema: fieldDetailsSchema,
    async onSubmit(details) {
      if (validation.error || saving.isPending || !(await walk.confirmGaps())) return;
      const values = { ...fieldDetailsSchema.cast(details), boundary: drawing.geometry };
      const hasNewBoundary = drawing.isDirty || Boolean(initial.draft);
      // An attempt without a response may have been stored, so its keys are sent again.
      const changedKeys = Object.keys({
        ...(saving.isError && saving.variables.changes),
        ...changedDetails,
      });
      const changes = selectKeys(
        values,
        (key) => changedKeys.includes(key) || (key === 'boundary' && hasNewBoundary),
      );
      // Callbacks that are passed here do not run if the user has left the editor meanwhile.
      saving.mutate(
        { values, changes },
        {
          onSuccess: (result) => result && onSaved(),
          onError: ({ reason }) => reason === 'offline' && walk.isKept && onDraftKept(),
        },
      );
    },
  });

  const changedDetails = useMemo(
    () => selectKeys(form.values, (key) => form.values[key] !== initial.details[key]),
    [form.values, initial],
  );
  const walk = useEditorDraft({ ...initial, drawing, details: changedDetails });
  const saving = useFieldSaving({ ...initial, fieldId: field?.id, onSaved: walk.removeDraft });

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
    walk,
    validation,
    saveError,
    changedDetails,
    isDirty: !walk.isKept && (form.dirty || drawing.isDirty),
    isSaving: saving.isPending,
    submitField() {
      setSubmittedValidation(validation);
      form.handleSubmit();
    },
  };
}
