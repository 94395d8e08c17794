import { useState } from 'react';
import { useMetricCatalog } from '../readings/useMetricCatalog';

/**
 * What Field view shows. It opens on the field's most useful data, and follows `focus`, the route
 * parameter with which other screens point at a layer, day or cell.
 */
export function useFieldViewState({ field, grid, focus }) {
  const { catalog } = useMetricCatalog(field);
  const [choices, setChoices] = useState({});
  const [cellIndex, selectCell] = useState(null);
  const [applied, setApplied] = useState({ grid, focus: undefined });

  if (applied.focus !== focus || applied.grid !== grid) {
    const { cellIndex: focusedCellIndex = null, ...focusedChoices } =
      (applied.focus !== focus && focus) || {};
    setApplied({ grid, focus });
    selectCell(focusedCellIndex);
    if (focusedChoices.source) setChoices(focusedChoices);
  }

  const source = choices.source ?? catalog[0]?.source ?? 'sensor';
  return {
    selection: { ...choices, source },
    selectSource: (selectedSource) => setChoices({ source: selectedSource }),
    updateSelection: (changes) => setChoices((current) => ({ source, ...current, ...changes })),
    cellIndex,
    selectCell,
  };
}
