/** A service's observable state, in the shape that React's useSyncExternalStore takes. */
export function createStore(initial) {
  const listeners = new Set();
  let state = initial;
  return {
    get: () => state,
    /** Merges `changes` and notifies, unless nothing differs. */
    set(changes) {
      if (Object.keys(changes).every((key) => Object.is(changes[key], state[key]))) return;
      state = { ...state, ...changes };
      [...listeners].forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
