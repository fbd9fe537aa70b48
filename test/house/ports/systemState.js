/** System state that outlives a process. Each process's listeners are called on its own thread. */
export function createSystemState(initialState) {
  const notifiers = new Set();
  let state = initialState;

  function createPort(thread) {
    function subscribe(listener) {
      const notify = (previousState) =>
        thread.postAfter(0, () => notifiers.has(notify) && listener(state, previousState));
      notifiers.add(notify);
      return () => notifiers.delete(notify);
    }
    return { getState: () => state, subscribe };
  }

  function setState(changes) {
    const previousState = state;
    state = { ...state, ...changes };
    notifiers.forEach((notify) => notify(previousState));
  }

  return { getState: () => state, setState, createPort };
}
