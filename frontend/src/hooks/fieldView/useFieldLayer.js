import { useEffect, useState } from 'react';
import { prefetchAdjacentDays } from '../../services/layers/createSummaryStore';
import { useLayer } from '../layers/useLayer';
import { useLayerContext } from '../layers/useLayerContext';
import { useSelectionParams } from '../layers/useSelectionParams';

const LOADING_STATE_DELAY_MS = 200;

/**
 * Keeps the previous state, values and labels alike, for the first moment of a load, so that the
 * map does not flash grey between two layers that are both on the device.
 */
function useSettledState(layerState) {
  const [previousState, setPreviousState] = useState(null);
  const { layer, status } = layerState;
  if (status !== 'loading' && layer !== (previousState?.layer ?? null))
    setPreviousState(layer && layerState);
  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setPreviousState(null), LOADING_STATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status]);
  return (status === 'loading' && previousState) || layerState;
}

/** Field view's layer. `requestedChoice` can be ahead of the shown `choice`, and steps start from it. */
export function useFieldLayer(field) {
  const [selection, setSelection] = useSelectionParams();
  const layerInputs = useLayerContext(field, [selection.source]);
  const { context } = layerInputs;
  const layerState = { ...useLayer(layerInputs, selection), layerInputs };
  const settledState = useSettledState(layerState);
  const { source, choice, status } = layerState;

  useEffect(() => {
    if (status === 'ready') prefetchAdjacentDays(context, choice);
  }, [status, context, choice]);

  return {
    ...(settledState.layerInputs.context.grid === context.grid ? settledState : layerState),
    requestedChoice: choice,
    requestedSource: selection.source,
    requestedSpan: selection.span,
    selectSource: (selectedSource) => setSelection({ source: selectedSource }),
    updateSelection: (changes) => setSelection({ ...selection, source, ...changes }),
  };
}
