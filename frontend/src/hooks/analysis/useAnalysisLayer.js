import { createMetricSelection } from '@barazda/core';
import { useState } from 'react';
import { useReadingsLayer } from '../readings/useReadingsLayer';

/** A readings layer that holds its own selection; `select(changes)` updates it. */
export function useAnalysisLayer({ field, grid, catalog, defaultSelection, isEnabled }) {
  const [chosenSelection, setChosenSelection] = useState(null);
  const requested = chosenSelection ?? defaultSelection;
  // Analysis can be opened from the Weather or Entries layer, which have no imported readings.
  const hasSource = catalog.some((metric) => metric.source === requested?.source);
  const selection = hasSource ? requested : createMetricSelection(catalog[0]);
  const layerState = useReadingsLayer({ field, grid, selection, isEnabled });
  const select = (changes) => setChosenSelection({ ...layerState.selection, ...changes });
  return { ...layerState, select };
}
