import {
  computeDistanceM,
  computeTrackLengthM,
  convertTrackToBoundary,
  isTrackFixAccurate,
  shouldRecordFix,
} from '@barazda/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepAwake } from '../location/useKeepAwake';
import { useLocation } from '../location/useLocation';
import { useDialog } from '../useDialog';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';
import { useWalkDrafts } from './useWalkDrafts';

const MAX_RESUME_DISTANCE_M = 100;
const NO_POSITIONS = [];

function getStatus({ permission, isRecording, hasTrack, fix }) {
  if (permission === 'denied' || permission === 'approximate') return permission;
  if (!isRecording) return hasTrack ? 'paused' : 'ready';
  if (!fix) return 'waiting';
  return isTrackFixAccurate(fix) ? 'recording' : 'inaccurate';
}

/**
 * Records GPS fixes into the draft `draftId`, which is written to the device at each position.
 * `onDraftChange` receives the `{ draftId, fieldId }` to pass from then on.
 */
export function useBoundaryWalk({ draftId, fieldId }, onDraftChange) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { formatDistance } = useFormatters();
  const { createUuid } = useServices();
  const { drafts, isLoaded, isStored, updateDraft } = useWalkDrafts();
  const { fix, permission, requestPermission } = useLocation();
  // 'paused', then 'starting' until the first accurate fix, then 'recording'.
  const [phase, setPhase] = useState('paused');
  const draft = drafts.find(({ id }) => id === draftId);
  const positions = draft?.positions ?? NO_POSITIONS;
  const hasTrack = Boolean(draft);
  const isRecording = phase !== 'paused';
  useKeepAwake(isRecording);

  function storePositions(nextPositions) {
    updateDraft(draftId, {
      ...(fieldId && { fieldId }),
      positions: nextPositions,
      isFinished: false,
      editedBoundary: null,
      areGapsAccepted: false,
    });
  }

  async function confirmDistantResume(distanceM) {
    setPhase('paused');
    const answer = await confirm({
      title: t('boundaryWalk.distant.title', { distance: formatDistance(distanceM) }),
      message: t('boundaryWalk.distant.message'),
      confirmLabel: t('boundaryWalk.distant.startNew'),
      alternativeLabel: t('boundaryWalk.distant.continue'),
    });
    if (answer === true) onDraftChange({ draftId: createUuid(), fieldId: undefined });
    if (answer) setPhase('recording');
  }

  const recordFix = useEffectEvent(() => {
    if (!isRecording || !fix || !isTrackFixAccurate(fix)) return;
    const distanceM = hasTrack ? computeDistanceM(positions.at(-1), fix.position) : 0;
    if (phase === 'starting' && distanceM > MAX_RESUME_DISTANCE_M) {
      confirmDistantResume(distanceM);
      return;
    }
    setPhase('recording');
    if (shouldRecordFix(positions, fix)) storePositions([...positions, fix.position]);
  });
  useEffect(() => recordFix(), [fix, phase]);

  async function startRecording() {
    const isAllowed =
      !draft?.editedBoundary ||
      (await confirm({
        title: t('boundaryWalk.edited.title'),
        message: t('boundaryWalk.edited.message'),
        confirmLabel: t('boundaryWalk.continue'),
      }));
    if (!isAllowed || (await requestPermission()) !== 'granted') return;
    if (!draftId) onDraftChange({ draftId: createUuid(), fieldId });
    setPhase('starting');
  }

  const boundary = useMemo(() => convertTrackToBoundary(positions), [positions]);
  const lengthM = useMemo(() => computeTrackLengthM(positions), [positions]);

  return {
    isLoaded,
    isRecording,
    status: isStored ? getStatus({ permission, isRecording, hasTrack, fix }) : 'unsaved',
    fix,
    positions,
    hasTrack,
    boundary,
    lengthM,
    startRecording,
    pauseRecording: () => setPhase('paused'),
    finishWalk() {
      setPhase('paused');
      updateDraft(draftId, { isFinished: true });
    },
    discardTrack() {
      setPhase('paused');
      storePositions([]);
    },
  };
}
