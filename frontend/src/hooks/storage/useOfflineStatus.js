import { min } from 'd3-array';
import { useSyncExternalStore } from 'react';
import { createOfflineTiles } from '../../services/map/createOfflineTiles';
import { createOfflineSaver } from '../../services/storage/createOfflineSaver';
import { createFieldStatuses, isStatusComplete } from '../../services/storage/fieldStatuses';
import { listFieldsWithoutImagery } from '../../services/storage/saveImagery';
import { useImagerySettings } from '../map/useImagerySettings';
import { useLiveValue } from '../useLiveValue';
import { useSessionService } from '../useSession';

/**
 * What is saved of `fields`. `gaps` lists the `{ field, missingParts }` that are not saved in full,
 * and `savedAt` is the time of the oldest copy.
 */
export function useOfflineStatus(fields) {
  const saver = useSessionService(createOfflineSaver);
  const offlineTiles = useSessionService(createOfflineTiles);
  const areas = useSyncExternalStore(offlineTiles.subscribe, offlineTiles.getAreas);
  const settings = useLiveValue(saver.settings);
  const statuses = useLiveValue(useSessionService(createFieldStatuses));
  const { imagery } = useImagerySettings();

  const isImageryExpected = settings.value.includesImagery && imagery && areas;
  const fieldsWithoutImagery = new Set(
    isImageryExpected ? listFieldsWithoutImagery(fields, areas, imagery.urlTemplate) : [],
  );
  function listMissingParts(field) {
    const missingParts = statuses.value[field.id]?.missingParts;
    if (!missingParts) return ['all'];
    return fieldsWithoutImagery.has(field) ? [...missingParts, 'imagery'] : missingParts;
  }
  const gaps = fields
    .map((field) => ({ field, missingParts: listMissingParts(field) }))
    .filter((gap) => !isStatusComplete(gap));

  return {
    ...useLiveValue(saver),
    ...settings.value,
    saver,
    isLoaded: settings.isLoaded && statuses.isLoaded && areas !== null,
    hasImagerySource: Boolean(imagery),
    fieldCount: fields.length,
    gaps,
    savedAt: min(fields, ({ id }) => statuses.value[id]?.savedAt),
  };
}
