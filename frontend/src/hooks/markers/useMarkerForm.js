import {
  DomainError,
  isAccurateFix,
  markerDetailsSchema,
  validatePolygonShape,
} from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useMemo } from 'react';
import { useDrawing } from '../map/useDrawing';
import { useLocation } from '../location/useLocation';
import { useRecordActions } from '../records/useRecordActions';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFormatters } from '../useFormatters';

function validateMarkerGeometry(kind, geometry) {
  if (geometry) return kind === 'polygon' ? validatePolygonShape(geometry) : null;
  const reason = kind === 'polygon' ? 'tooFewVertices' : 'markerPointRequired';
  return new DomainError(reason, `The ${kind} marker has no geometry.`);
}

/** The drawing and Formik form of a new marker, or of an existing `marker`. */
export function useMarkerForm({ field, marker, initialGeometry, initialName, onLocated, onSaved }) {
  const { formatDistance } = useFormatters();
  const { saveMarker } = useRecordActions(field);
  const { requestFix } = useLocation({ isEnabled: false });
  const startGeometry = marker?.geometry ?? initialGeometry;
  const drawing = useDrawing({
    kind: startGeometry?.type === 'Polygon' ? 'polygon' : 'point',
    initialGeometry: startGeometry,
  });
  const { kind, geometry } = drawing;
  const geometryError = useMemo(() => validateMarkerGeometry(kind, geometry), [kind, geometry]);

  const saving = useMutation({
    mutationFn: (values) =>
      saveMarker({ ...values, geometry: drawing.isDirty ? geometry : startGeometry }, marker),
  });
  const formik = useFormik({
    initialValues: { name: marker?.name ?? initialName ?? '', note: marker?.note ?? '' },
    validationSchema: markerDetailsSchema,
    onSubmit(values) {
      if (!geometryError) saving.mutate(values, { onSuccess: leaveEditor });
    },
  });
  const allowLeave = useDiscardGuard(formik.dirty || drawing.isDirty);

  function leaveEditor() {
    allowLeave();
    onSaved();
  }

  const positioning = useMutation({
    async mutationFn() {
      const fix = await requestFix({ isPrecise: true });
      if (!isAccurateFix(fix)) {
        throw new DomainError('markerFixInaccurate', `accuracyM ${fix.accuracyM} is too large.`, {
          accuracy: formatDistance(fix.accuracyM),
        });
      }
      drawing.addPosition(fix.position);
      onLocated(fix.position);
    },
  });

  return {
    formik,
    drawing,
    // An unfinished drawing is not an error until the user tries to save it.
    geometryError: geometry || formik.submitCount > 0 ? geometryError : null,
    saveError: saving.error,
    isSaving: saving.isPending || saving.isSuccess,
    // The mutation's variable dates its error, which a later edit of the drawing makes obsolete.
    addCurrentPosition: () => positioning.mutate(drawing.rings),
    positionError: positioning.variables === drawing.rings ? positioning.error : null,
    isLocating: positioning.isPending,
  };
}
