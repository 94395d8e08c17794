import { getMarkersSource } from '../../services/records/recordSources';
import { useSession } from '../useSession';
import { useRecords } from '../records/useRecords';

const sortByName = (markers) =>
  markers.sort((first, second) => first.name.localeCompare(second.name));

/** The field's markers by name, queued ones included. */
export function useMarkers(fieldId) {
  const { records, status, error } = useRecords({
    collectionName: 'markers',
    fieldId,
    serverSource: getMarkersSource(useSession(), fieldId),
    selectRecords: sortByName,
  });
  return { markers: records, status, error };
}
