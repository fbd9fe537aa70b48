import { reportError } from './reportError.js';

/**
 * Calls the async `apply(select(states))` now, and again whenever that JSON value changes. `states` has the keys of
 * `stores`. Returns a function that unsubscribes.
 */
export function watchStores(stores, select, apply) {
  let appliedJson;

  function update() {
    const value = select(Object.fromEntries(Object.entries(stores).map(([name, store]) => [name, store.getState()])));
    const json = JSON.stringify(value);
    if (json === appliedJson) return;
    appliedJson = json;
    apply(value).catch(reportError(`apply ${json}`));
  }

  const unsubscribers = Object.values(stores).map((store) => store.subscribe(update));
  update();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
