const KEY_PATTERN = /^[a-zA-Z0-9._-]+$/;

/** A key-value store that outlives a process, behind the `storage` or `secrets` port. */
export function createStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  let isFailing = false;
  let beforeWrite = null;

  function createPort(thread) {
    const commitWrite = thread.guardCall(async (key, text) => {
      if (isFailing) throw new Error(`No space is left to write key "${key}".`);
      if (text === null) items.delete(key);
      else items.set(key, text);
    });

    const writeItem = thread.guardCall(async (key, text) => {
      if (!KEY_PATTERN.test(key)) throw new Error(`Key "${key}" does not match ${KEY_PATTERN}.`);
      beforeWrite?.(key, text);
      await commitWrite(key, text);
    });

    return {
      getItem: thread.guardCall(async (key) => items.get(key) ?? null),
      setItem: writeItem,
      removeItem: (key) => writeItem(key, null),
    };
  }

  const controls = {
    items,
    getSnapshot: () => Object.fromEntries(items),
    setFailing(shouldFail) {
      isFailing = shouldFail;
    },
    setBeforeWrite(listener) {
      beforeWrite = listener;
    },
  };

  return { createPort, controls };
}
