import { createSystemState } from './systemState.js';

const DEFAULT_FEATURES = { canStayReady: true, canStartOnBoot: true, isReadyOnlyWhileOpen: false };

/** Permissions, behind the `system` port. A request is granted unless `answers` names another result. */
export function createSystemServices({ state: initialState = {}, features, answers = {} }) {
  const state = createSystemState(initialState);

  async function requestPermission(name) {
    state.setState({ [name]: answers[name] ?? 'granted' });
    return state.getState()[name];
  }

  return {
    createPort: (thread) => ({
      ...state.createPort(thread),
      features: { ...DEFAULT_FEATURES, ...features },
      requestPermission,
    }),
  };
}
