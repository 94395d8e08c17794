import { isSameTileSource, planOfflineArea } from '@barazda/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { createOfflineTiles } from '../../services/map/createOfflineTiles';
import { useSessionService } from '../useSession';

const NO_PROGRESS = { fraction: 0, byteCount: 0 };

function getStatus(savedArea, canShowField, urlTemplate) {
  if (!savedArea) return 'none';
  const isSourceInUse = urlTemplate && isSameTileSource(savedArea.urlTemplate, urlTemplate);
  return isSourceInUse && canShowField ? 'saved' : 'outdated';
}

/** Saves and removes the tiles of `urlTemplate` around `field`. Unmounting stops a download. */
export function useOfflineMap(field, urlTemplate) {
  const offlineTiles = useSessionService(createOfflineTiles);
  const areas = useSyncExternalStore(offlineTiles.subscribe, offlineTiles.getAreas);
  const savedArea = areas?.find((area) => area.fieldId === field.id);
  const plan = useMemo(() => planOfflineArea(field.bounds), [field.bounds]);
  const [progress, setProgress] = useState(NO_PROGRESS);
  const abortControllerRef = useRef(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const check = useQuery({
    queryKey: ['offlineMap', savedArea, field.bounds],
    queryFn: () => offlineTiles.canShowField(savedArea, field.bounds),
    enabled: Boolean(savedArea),
    gcTime: 0,
  });

  const saving = useMutation({
    mutationFn() {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      setProgress(NO_PROGRESS);
      return offlineTiles.saveArea({
        fieldId: field.id,
        fieldBounds: field.bounds,
        plan,
        urlTemplate,
        signal,
        onProgress: setProgress,
      });
    },
  });
  const removal = useMutation({ mutationFn: () => offlineTiles.removeArea(field.id) });
  const wasCancelled = saving.error?.reason === 'tileDownloadCancelled';

  return {
    isLoaded: areas !== null && !check.isLoading,
    status: getStatus(savedArea, check.data, urlTemplate),
    plan,
    savedArea,
    progress,
    isSaving: saving.isPending,
    error: (wasCancelled ? null : saving.error) ?? removal.error,
    saveArea: () => saving.mutate(),
    cancelSaving: () => abortControllerRef.current?.abort(),
    removeArea: () => removal.mutate(),
  };
}
