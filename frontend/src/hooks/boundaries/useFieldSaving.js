import { computeAreaHa, findFieldOverlap, validateBoundary } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { saveField } from '../../services/fields/fieldActions';
import { useFields } from '../fields/useFields';
import { useDialog } from '../useDialog';
import { useFormatters } from '../useFormatters';
import { useSession } from '../useSession';

/**
 * A mutation of `{ values, changes }`: a new field is created from `values`, and an existing one
 * receives only `changes`. It resolves to null if the user cancels a question.
 */
export function useFieldSaving({ fieldId, baseBoundary, idempotencyKey, onSaved }) {
  const { t } = useTranslation();
  const session = useSession();
  const { fields } = useFields();
  const { confirm } = useDialog();
  const { formatArea } = useFormatters();

  async function updateField(target, { boundary, ...details }) {
    const request = { fieldId: target.id, idempotencyKey, ...details };
    if (!boundary) return saveField(session, request);
    try {
      return await saveField(session, { ...request, boundary, baseBoundary: target.boundary });
    } catch (error) {
      if (error.reason !== 'boundaryChanged') throw error;
      const answer = await confirm({
        title: t('fieldEditor.stale.title'),
        message: t('fieldEditor.stale.message', {
          storedArea: formatArea(error.details.areaHa),
          area: formatArea(computeAreaHa(boundary)),
        }),
        confirmLabel: t('fieldEditor.stale.replace'),
        alternativeLabel: t('fieldEditor.stale.keep'),
      });
      if (!answer) return null;
      return saveField(session, answer === true ? { ...request, boundary } : request);
    }
  }

  async function addField(values, { name, ...changes }) {
    const { boundary, cellSizeM } = values;
    const createField = () => saveField(session, { ...values, idempotencyKey });
    const isRetry = fields.some((field) => field.idempotencyKey === idempotencyKey);
    const ownFields = fields.filter((field) => field.ownerId === session.user.uid);
    const overlap = findFieldOverlap(boundary, ownFields) ?? findFieldOverlap(boundary, fields);
    if (isRetry || !overlap) return createField();

    const { field } = overlap;
    const isOwner = ownFields.includes(field);
    const answer = await confirm({
      title: t('fields.overlap.title', { name: field.name }),
      message: t(isOwner ? 'fields.overlap.message' : 'fields.overlap.sharedMessage', {
        storedArea: formatArea(field.areaHa),
        area: formatArea(computeAreaHa(boundary)),
      }),
      confirmLabel: t(isOwner ? 'fields.overlap.update' : 'fields.overlap.create'),
      alternativeLabel: isOwner ? t('fields.overlap.create') : null,
    });
    if (!answer) return null;
    if (answer === 'alternative' || !isOwner) return createField();
    const needsRegrid = validateBoundary(boundary, field.cellSizeM).error;
    return updateField(field, { ...changes, ...(needsRegrid && { cellSizeM }) });
  }

  return useMutation({
    mutationFn: ({ values, changes }) =>
      fieldId
        ? updateField({ id: fieldId, boundary: baseBoundary }, changes)
        : addField(values, changes),
    onSuccess: (result) => result && onSaved(),
  });
}
