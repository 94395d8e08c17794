import {
  computeTrackLengthM,
  convertTrackToBoundary,
  isTrackFixAccurate,
  shouldRecordFix,
} from '@barazda/core';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { createTrackStore } from '../../services/map/userStores';
import { useKeepAwake } from '../location/useKeepAwake';
import { useLocation } from '../location/useLocation';
import { useSessionService } from '../useSession';

function getStatus({ permission, isRecording, hasTrack, fix }) {
  if (permission === 'denied') return 'denied';
  if (!isRecording) return hasTrack ? 'paused' : 'ready';
  if (!fix) return 'waiting';
  return isTrackFixAccurate(fix) ? 'recording' : 'inaccurate';
}

/** Records a boundary from GPS fixes. Each accepted position is written to the device at once. */
export function useBoundaryWalk() {
  const store = useSessionService(createTrackStore);
  const { value: positions, isLoaded } = useSyncExternalStore(store.subscribe, store.getState);
  const { fix, permission, requestPermission } = useLocation();
  const [isRecording, setIsRecording] = useState(false);
  const [isStored, setIsStored] = useState(true);
  useKeepAwake(isRecording);

  const storePositions = useCallback(
    (nextPositions) =>
      store.setValue(nextPositions).then(
        () => setIsStored(true),
        () => setIsStored(false),
      ),
    [store],
  );

  useEffect(() => {
    const recordedPositions = store.getState().value;
    if (isLoaded && isRecording && fix && shouldRecordFix(recordedPositions, fix)) {
      storePositions([...recordedPositions, fix.position]);
    }
  }, [fix, isLoaded, isRecording, store, storePositions]);

  const boundary = useMemo(() => convertTrackToBoundary(positions), [positions]);
  const lengthM = useMemo(() => computeTrackLengthM(positions), [positions]);
  const hasTrack = positions.length > 0;

  return {
    isLoaded,
    isRecording,
    status: isStored ? getStatus({ permission, isRecording, hasTrack, fix }) : 'unsaved',
    fix,
    positions,
    hasTrack,
    boundary,
    lengthM,
    startRecording: async () => setIsRecording((await requestPermission()) === 'granted'),
    pauseRecording: () => setIsRecording(false),
    discardTrack() {
      setIsRecording(false);
      storePositions([]);
    },
  };
}
