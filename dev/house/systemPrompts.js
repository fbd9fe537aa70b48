/** Each system stops asking after this many refusals. */
const MAX_REFUSAL_COUNTS = { android: 2, ios: 1 };
const PERMISSION_NAMES = ['microphone', 'location', 'notifications', 'battery'];

/** The system's own dialogs and the permissions that they grant. `prompts[0]` in `store` is the one on screen. */
export function createSystemPrompts({ store, platform }) {
  /** Resolves to whether the user allowed it. */
  function showPrompt(name) {
    return new Promise((resolve) => {
      function answer(isAllowed) {
        store.setState(({ prompts }) => ({ prompts: prompts.filter((prompt) => prompt.answer !== answer) }));
        resolve(isAllowed);
      }
      store.setState(({ prompts }) => ({ prompts: [...prompts, { name, answer }] }));
    });
  }

  const getRecord = (name) => store.getState().permissions[name] ?? { granted: false, refusalCount: 0 };

  function setRecord(name, record) {
    store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: record } }));
  }

  function getPermission(name) {
    const { granted, refusalCount } = getRecord(name);
    // The battery exemption is a settings screen, which always opens.
    return { granted, canAskAgain: name === 'battery' || refusalCount < MAX_REFUSAL_COUNTS[platform] };
  }

  async function requestPermission(name) {
    const { granted, canAskAgain } = getPermission(name);
    if (!granted && canAskAgain) {
      const isAllowed = await showPrompt(name);
      setRecord(name, { granted: isAllowed, refusalCount: isAllowed ? 0 : getRecord(name).refusalCount + 1 });
    }
    return getPermission(name);
  }

  async function openSettings() {
    store.setState({ isAppOpen: false });
    if (await showPrompt('settings')) {
      for (const name of PERMISSION_NAMES) setRecord(name, { granted: true, refusalCount: 0 });
    }
    store.setState({ isAppOpen: true });
  }

  return { showPrompt, getPermission, requestPermission, openSettings };
}
