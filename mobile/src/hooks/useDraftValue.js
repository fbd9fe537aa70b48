import { useEffect, useState } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';

/** About twelve commands a second: a ramped volume sounds continuous at that rate. */
const THROTTLE_MS = 80;
/** Longer than a command's round trip, so that the echo of an earlier value never moves the control back. */
const DRAFT_LIFETIME_MS = 1000;

/** Returns `[shownValue, changeValue]` for a control that responds at once while `onChange` is throttled. */
export function useDraftValue(value, onChange) {
  const [draft, setDraft] = useState(null);
  const sendChange = useThrottledCallback(onChange, THROTTLE_MS);
  const scheduleDraftExpiry = useDebouncedCallback(() => setDraft(null), DRAFT_LIFETIME_MS);

  useEffect(() => () => void sendChange.flush(), [sendChange]);

  function changeValue(nextValue) {
    setDraft(nextValue);
    sendChange(nextValue);
    scheduleDraftExpiry();
  }

  return [draft ?? value, changeValue];
}
