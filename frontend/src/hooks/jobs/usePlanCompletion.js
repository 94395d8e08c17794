import { addFieldValues } from '@barazda/core';
import { difference, union } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFutureTime } from '../records/entryFormValues';
import { useDialog } from '../useDialog';
import { useFormatters } from '../useFormatters';
import { useCurrentTime } from '../weather/useCurrentTime';
import { useJobWrites } from './useJob';

/** Marks the checked open plans of `job` done: each becomes the user's own entry, at the real time. */
export function usePlanCompletion({ openPlans, fieldsById }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { formatDateTime } = useFormatters();
  const nowMs = useCurrentTime(openPlans.length > 0);
  const [uncheckedIds, setUncheckedIds] = useState(() => new Set());
  // Null follows the clock.
  const [startedAt, setStartedAt] = useState(null);
  const saving = useJobWrites({ onSuccess: () => setStartedAt(null) });
  const plans = openPlans.filter(({ fieldId }) => fieldsById.get(fieldId).canEdit);
  const checkedPlans = plans.filter(({ id }) => !uncheckedIds.has(id));

  // The button lies where Save plan was, so a double tap must not put a plan into the diary.
  const confirmEarlyCompletion = ({ occurredAt, fieldId }) =>
    !isFutureTime(occurredAt) ||
    confirm({
      title: t('jobs.plan.early.title'),
      message: t('jobs.plan.early.message', {
        time: formatDateTime(occurredAt, fieldsById.get(fieldId).timeZone),
      }),
      confirmLabel: t('jobs.plan.early.confirm'),
    });

  async function markDone() {
    if (!(await confirmEarlyCompletion(checkedPlans[0]))) return;
    const occurredAt = startedAt ?? Date.now();
    saving.mutate(
      checkedPlans.map((plan) => ({
        collectionName: 'events',
        fieldId: plan.fieldId,
        content: addFieldValues(fieldsById.get(plan.fieldId), { ...plan, occurredAt }),
      })),
    );
  }

  return {
    plans,
    checkedPlans,
    checkPlans: (changedPlans, isChecked) =>
      setUncheckedIds(
        (isChecked ? difference : union)(
          uncheckedIds,
          changedPlans.map(({ id }) => id),
        ),
      ),
    startedAt: startedAt ?? nowMs,
    setStartedAt,
    isInFuture: isFutureTime(startedAt),
    markDone,
    isSaving: saving.isPending,
    error: saving.error,
  };
}
