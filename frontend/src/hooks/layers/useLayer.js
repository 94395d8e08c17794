import { listSourceProviders, loadLayer, resolveLayer, resolveLayerSource } from '@barazda/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsOnline } from '../useIsOnline';

/** A layer of 20,000 cells takes about 1 MB, and dragging the slider creates one per day. */
const UNUSED_LAYER_LIFETIME_MS = 3000;
const OUTDATED_RETRY_INTERVAL_MS = 5000;

/** A source is loading while any of its inputs is; otherwise its first input speaks for it. */
function getInputState(inputStates, source) {
  const states = listSourceProviders(source).map(({ inputName }) => inputStates[inputName]);
  return states.find(({ status }) => status === 'loading') ?? states[0] ?? inputStates.catalog;
}

function getStatus({ layer, choice, error, inputStatus }) {
  if (layer) return 'ready';
  if (error) return 'error';
  return choice || inputStatus === 'loading' ? 'loading' : 'empty';
}

/** The `useQuery` options that load the layer of `choice`. */
export function createLayerQuery(context, choice, isOnline) {
  const { field, grid, localization } = context;
  return {
    queryKey: [
      'layer',
      [
        field.id,
        field.areaHa,
        grid.origin,
        grid.cellSizeM,
        localization.language,
        localization.unitSystem,
      ],
      choice && [choice.selection, choice.metric.label, choice.version],
    ],
    queryFn: () => loadLayer(context, choice.selection),
    enabled: Boolean(choice),
    staleTime: Infinity,
    gcTime: UNUSED_LAYER_LIFETIME_MS,
    refetchInterval: ({ state }) =>
      isOnline && state.data?.isOutdated ? OUTDATED_RETRY_INTERVAL_MS : false,
  };
}

/**
 * The state of one layer of `useLayerContext`. `choice` is known at once and drives the pickers.
 * `layer` is null until the values of exactly that choice have loaded.
 */
export function useLayer({ context, inputStates }, selection) {
  const isOnline = useIsOnline();
  const selectionText = JSON.stringify(selection);
  const choice = useMemo(
    () => (selectionText ? resolveLayer(context, JSON.parse(selectionText)) : null),
    [context, selectionText],
  );
  const query = useQuery(createLayerQuery(context, choice, isOnline));

  const source = resolveLayerSource(context, selection?.source);
  const inputState = getInputState(inputStates, source);
  const layer = query.data ?? null;
  const inputError = inputState.error ?? { reason: inputState.failureReason };
  const error = query.error ?? (inputState.status === 'error' ? inputError : null);
  return {
    source,
    choice,
    layer,
    status: getStatus({ layer, choice, error, inputStatus: inputState.status }),
    error,
    retry: query.error ? query.refetch : inputState.retry,
    inputState,
  };
}
