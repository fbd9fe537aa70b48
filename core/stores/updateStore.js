const isContainer = (value) => typeof value === 'object' && value !== null;

/** Returns a value equal to `next`, in which every branch that equals its counterpart in `previous` is that branch. */
export function shareStructure(previous, next) {
  if (previous === next || !isContainer(previous) || !isContainer(next)) return next;
  if (Array.isArray(previous) !== Array.isArray(next)) return next;
  const keys = Object.keys(next);
  const shared = Array.isArray(next) ? [] : {};
  let isEqual = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    shared[key] = shareStructure(previous[key], next[key]);
    if (shared[key] !== previous[key] || !(key in previous)) isEqual = false;
  }
  return isEqual ? previous : shared;
}

/** Merges `changes` into a store. Unchanged branches keep their identity, and no change notifies nobody. */
export function updateStore(store, changes) {
  store.setState((state) => shareStructure(state, { ...state, ...changes }), true);
}
