import { useRecords } from '../records/useRecords';

// Stone 2 comes before Stone 10.
const collator = new Intl.Collator(undefined, { numeric: true });
const sortByName = (markers) =>
  markers.sort((first, second) => collator.compare(first.name, second.name));

/** The field's markers by name, queued ones included. */
export function useMarkers(fieldId) {
  const { records, status, error } = useRecords({
    collectionName: 'markers',
    fieldId,
    selectRecords: sortByName,
  });
  return { markers: records, status, error };
}
