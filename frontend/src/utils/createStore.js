/** An observable value, in the shape that `useSyncExternalStore` reads. */
export function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    setState(nextState) {
      if (Object.is(nextState, state)) return;
      state = nextState;
      [...listeners].forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
