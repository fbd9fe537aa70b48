import { createPlayer } from '../audio/player.js';

/** As long as a dragged slider's steps are apart, so that they join into one ramp. */
export const GAIN_RAMP_MS = 50;
/** Covers one block of the output and the lateness of a tick. */
const CLOSE_MARGIN_MS = 50;
/** A route change often resets the output twice in a row. */
const REOPEN_DELAY_MS = 20;
/** A sound server takes about a second to restart. */
const RETRY_DELAY_MS = 400;

/** Keeps one ring and its player open for as long as there is a usage, across resets and failures. */
export function createRingManager({ ports, scheduler }, onChange) {
  let usage = null;
  let current = null;
  let fadingRing = null;
  let isInTransition = false;
  let hasOpenFailed = false;

  function endTransition() {
    isInTransition = false;
    fadingRing?.close();
    fadingRing = null;
    reconcile();
  }

  function retireCurrent(delayMs) {
    current = null;
    isInTransition = true;
    const releaseFastTicks = scheduler.holdFastTicks();
    scheduler.startTimeout(() => {
      endTransition();
      releaseFastTicks();
    }, delayMs);
    onChange();
  }

  function fadeOutCurrent() {
    fadingRing = current.ring;
    fadingRing.setGain(0, GAIN_RAMP_MS);
    retireCurrent(GAIN_RAMP_MS + fadingRing.getLeadMs() + CLOSE_MARGIN_MS);
  }

  async function open() {
    const opened = { usage, wasReset: false };
    function onReset() {
      opened.wasReset = true;
      if (current !== opened) return;
      retireCurrent(REOPEN_DELAY_MS);
      opened.ring.close();
    }

    isInTransition = true;
    const [{ value: ring }] = await Promise.allSettled([ports.output.open({ usage, onReset })]);
    hasOpenFailed = !ring && usage !== null;
    if (ring && !opened.wasReset && usage === opened.usage) {
      current = Object.assign(opened, { ring, player: createPlayer({ clock: ports.clock, ring }) });
      isInTransition = false;
    } else {
      ring?.close();
      scheduler.startTimeout(endTransition, ring ? REOPEN_DELAY_MS : RETRY_DELAY_MS);
    }
    onChange();
  }

  function reconcile() {
    if (isInTransition) return;
    if (current && current.usage !== usage) fadeOutCurrent();
    else if (!current && usage) open();
  }

  /** `speaker`, `source`, or null to fade out and close. */
  function setUsage(nextUsage) {
    usage = nextUsage;
    if (usage === null) hasOpenFailed = false;
    reconcile();
  }

  function close() {
    setUsage(null);
    endTransition();
  }

  return { setUsage, getCurrent: () => current, hasOpenFailed: () => hasOpenFailed, close };
}
