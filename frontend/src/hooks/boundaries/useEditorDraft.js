import { computeDistanceM, findBoundaryGaps, selectUncorrectedGaps } from '@barazda/core';
import { sum } from 'd3-array';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../useDialog';
import { useFormatters } from '../useFormatters';
import { useWalkDrafts } from './useWalkDrafts';

/** Writes the editor's `drawing` and `details` to its walk `draft`, if any, and tracks its gaps. */
export function useEditorDraft({ draft, walkedBoundary, drawing, details }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { formatDistance } = useFormatters();
  const { isStored, updateDraft, removeDraft } = useWalkDrafts();
  const [areGapsAccepted, setAreGapsAccepted] = useState(draft?.areGapsAccepted);
  const { geometry } = drawing;
  const editedBoundary = drawing.isDirty ? geometry : draft?.editedBoundary;

  useEffect(() => {
    if (draft) updateDraft(draft.id, { details, editedBoundary, areGapsAccepted });
  }, [areGapsAccepted, details, draft, editedBoundary, updateDraft]);

  const walkedGaps = useMemo(
    () => (walkedBoundary ? findBoundaryGaps(walkedBoundary, draft.positions) : []),
    [draft, walkedBoundary],
  );
  const gaps = useMemo(
    () => (geometry && !areGapsAccepted ? selectUncorrectedGaps(walkedGaps, geometry) : []),
    [areGapsAccepted, geometry, walkedGaps],
  );
  const gapLengthM = sum(gaps, (gap) => computeDistanceM(...gap));

  async function confirmGaps() {
    if (gaps.length === 0) return true;
    const isAccepted = await confirm({
      title: t('fieldEditor.gap.title', { distance: formatDistance(gapLengthM) }),
      message: t('fieldEditor.gap.message'),
      confirmLabel: t('fieldEditor.gap.accept'),
      cancelLabel: t('fieldEditor.gap.correct'),
    });
    setAreGapsAccepted(isAccepted);
    return isAccepted;
  }

  return {
    gaps,
    gapLengthM,
    isKept: Boolean(draft) && isStored,
    confirmGaps,
    removeDraft: () => draft && removeDraft(draft.id),
  };
}
