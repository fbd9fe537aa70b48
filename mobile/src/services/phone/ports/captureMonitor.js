/** Longer than the digital silence between two tracks, and than a paused player takes to release its track. */
const BLOCKED_AFTER_US = 5_000_000;
/** A change in the capture this soon after a change of the mute may have been caused by it. */
const MUTE_EFFECT_US = 400_000;
/** Music can stop and start with the mute once by coincidence. */
const MAX_MUTE_FAILURE_COUNT = 2;
/** A second of polls. A finger on the system's volume slider can undo one or two. */
const MAX_IGNORED_MUTE_COUNT = 4;

/**
 * Decides when the original is muted. Android reports neither that an app blocks capture nor that muting silences the
 * capture on this phone, so both are inferred from zeros while a player is active.
 */
export function createCaptureMonitor({ setMuted, readMuted, onBlocked, onMuteUnsupported }) {
  let isMuted = false;
  let muteChangeTimeUs = -Infinity;
  let isProbingMute = false;
  let muteFailureCount = 0;
  let ignoredMuteCount = 0;
  let isBlocked = false;
  let lastSoundTimeUs = -Infinity;
  let playerActiveSinceUs = null;

  const canMute = () => muteFailureCount < MAX_MUTE_FAILURE_COUNT && ignoredMuteCount < MAX_IGNORED_MUTE_COUNT;

  function changeMute(shouldMute, nowUs) {
    if (shouldMute === isMuted) return;
    isMuted = shouldMute;
    muteChangeTimeUs = nowUs;
    setMuted(shouldMute);
  }

  function changeBlocked(isNowBlocked) {
    if (isNowBlocked === isBlocked) return;
    isBlocked = isNowBlocked;
    onBlocked(isBlocked);
  }

  /** Call for each block that is not all zeros. */
  function handleSound(nowUs) {
    lastSoundTimeUs = nowUs;
    if (isMuted) return;
    if (isProbingMute) {
      isProbingMute = false;
      muteFailureCount = nowUs - muteChangeTimeUs < MUTE_EFFECT_US ? muteFailureCount + 1 : 0;
      if (!canMute()) onMuteUnsupported();
    }
    changeMute(canMute(), nowUs);
    changeBlocked(false);
  }

  /** Call a few times a second. */
  function handlePlayerState(isPlayerActive, nowUs) {
    if (!isPlayerActive) {
      playerActiveSinceUs = null;
      changeBlocked(false);
      return;
    }
    playerActiveSinceUs = playerActiveSinceUs ?? nowUs;
    const silenceUs = nowUs - Math.max(lastSoundTimeUs, playerActiveSinceUs);
    const hasEndedWithMute = isMuted && lastSoundTimeUs - muteChangeTimeUs < MUTE_EFFECT_US;
    if (silenceUs >= BLOCKED_AFTER_US) {
      changeMute(false, nowUs);
      changeBlocked(true);
    } else if (hasEndedWithMute && silenceUs >= 3 * MUTE_EFFECT_US) {
      isProbingMute = true;
      changeMute(false, nowUs);
    }
  }

  /** Call a few times a second: the system's volume panel lifts the mute, and some phones ignore it. */
  function enforceMute(nowUs) {
    if (!isMuted || readMuted()) return;
    setMuted(true);
    ignoredMuteCount = readMuted() ? 0 : ignoredMuteCount + 1;
    if (canMute()) return;
    changeMute(false, nowUs);
    onMuteUnsupported();
  }

  return { handleSound, handlePlayerState, enforceMute, isMuted: () => isMuted };
}
