import { useEffect, useState } from 'react';

/** While `isActive`, focus is inside `panelRef` and Escape calls `onDismiss`. Closing returns focus to the opener. */
export function useModalBehavior({ isActive, isOpen, panelRef, onDismiss }) {
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    if (!isOpen) opener?.focus({ preventScroll: true });
  }, [isOpen, opener]);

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
