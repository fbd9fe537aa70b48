/** Reaches its target in about 40 ms, slowly enough not to click. */
const TIME_CONSTANT_SECONDS = 0.008;

export function rampGain(gainNode, gain) {
  gainNode.gain.setTargetAtTime(gain, gainNode.context.currentTime, TIME_CONSTANT_SECONDS);
}
