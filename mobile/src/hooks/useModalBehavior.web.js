import { useEffect, useState } from 'react';

const openersByPanel = new WeakMap();

/** The focused element, then the openers of the dialog that holds it: a menu's row is gone when its sheet closes. */
function listOpeners() {
  const { activeElement } = document;
  return [activeElement, ...(openersByPanel.get(activeElement.closest('[role=dialog]')) ?? [])];
}

/** While `isActive`, focus is inside `panelRef` and Escape calls `onDismiss`. Closing returns focus to the opener. */
export function useModalBehavior({ isActive, isOpen, panelRef, onDismiss }) {
  const [openers] = useState(listOpeners);

  useEffect(() => {
    if (isOpen) openersByPanel.set(panelRef.current, openers);
    else openers.find((opener) => opener.isConnected && !opener.closest('[inert]'))?.focus({ preventScroll: true });
  }, [isOpen, openers, panelRef]);

  useEffect(() => {
    const panel = panelRef.current;
    if (isActive && !panel.contains(document.activeElement)) panel.focus({ preventScroll: true });
  }, [isActive, panelRef]);

  useEffect(() => {
    if (!isActive) return undefined;
    function handleKeyDown(event) {
      if (event.key === 'Escape') onDismiss?.();
    }
    // react-native-web's TextInput stops key events from bubbling, so listen in the capture phase.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [isActive, onDismiss]);
}
