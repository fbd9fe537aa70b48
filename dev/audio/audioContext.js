import { SAMPLE_RATE } from '@roomchoir/core/audio/format.js';

/** Shorter callbacks underrun on a busy machine, and with longer ones the app rightly reports a slow output. */
const CALLBACK_SECONDS = 0.016;
const WORKLET_URLS = ['/unbundled/dev/workers/ringProcessor.js', '/unbundled/dev/workers/recorderProcessor.js'];

/** Browsers keep an AudioContext suspended until a gesture, so every window that takes input must resume it. */
export function resumeOnGesture(context, targetWindow) {
  for (const eventName of ['click', 'keydown']) {
    targetWindow.addEventListener(eventName, () => context.resume(), { capture: true });
  }
}

/** One context serves a whole house, so that every room's frames count on the same clock. */
export async function createAudioContext() {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: CALLBACK_SECONDS });
  await Promise.all(WORKLET_URLS.map((url) => context.audioWorklet.addModule(url)));
  resumeOnGesture(context, window);
  return context;
}

export const getCurrentFrame = (context) => Math.round(context.currentTime * context.sampleRate);

/** Returns the browser's newest `{ frame, timeUs }` on the performance.now() clock, or null while nothing is output. */
export function readOutputTimestamp(context) {
  const { contextTime, performanceTime } = context.getOutputTimestamp();
  if (context.state !== 'running' || contextTime === 0) return null;
  return { frame: Math.round(contextTime * context.sampleRate), timeUs: performanceTime * 1000 };
}

/** Returns the time at which `frame` sounds, or null while nothing is output. */
export function getFrameTimeUs(context, frame) {
  const timestamp = readOutputTimestamp(context);
  return timestamp && timestamp.timeUs + ((frame - timestamp.frame) * 1e6) / context.sampleRate;
}
