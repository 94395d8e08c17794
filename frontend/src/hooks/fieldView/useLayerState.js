import { useEntriesLayer } from '../records/useEntriesLayer';
import { useReadingsLayer } from '../readings/useReadingsLayer';
import { useWeatherLayer } from '../weather/useWeatherLayer';

export const isReadingSource = (source) => source === 'sensor' || source === 'machine';

/** The metrics, days and coloured layer of whichever source `selection` names. */
export function useLayerState({ field, grid, selection }) {
  const { source } = selection;
  const options = { field, grid, selection };
  const weatherState = useWeatherLayer({ ...options, isEnabled: source === 'weather' });
  const entriesState = useEntriesLayer({ ...options, isEnabled: source === 'entries' });
  const readingsState = useReadingsLayer({ ...options, isEnabled: isReadingSource(source) });
  return { weather: weatherState, entries: entriesState }[source] ?? readingsState;
}
