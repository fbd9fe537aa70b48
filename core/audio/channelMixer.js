import { CHANNEL_COUNT } from './format.js';

/** The share of the left input in the left and in the right output. The right input supplies the rest. */
const LEFT_SHARES = { stereo: [1, 0], left: [1, 1], right: [0, 0], mono: [0.5, 0.5] };
const RAMP_SECONDS = 0.03;

const moveToward = (value, target, maxChange) => value + Math.max(-maxChange, Math.min(maxChange, target - value));

/** Applies a speaker's channel choice in place, and ramps from one choice to the next. */
export function createChannelMixer(sampleRate) {
  const maxChange = 1 / (RAMP_SECONDS * sampleRate);
  let targetShares = LEFT_SHARES.stereo;
  let currentShares = null;

  function process(pcm) {
    const [leftTarget, rightTarget] = targetShares;
    let [leftShare, rightShare] = currentShares ?? targetShares;
    let isRamping = leftShare !== leftTarget || rightShare !== rightTarget;
    currentShares = targetShares;
    if (!isRamping && targetShares === LEFT_SHARES.stereo) return;

    for (let index = 0, sampleCount = pcm.length; index < sampleCount; index += CHANNEL_COUNT) {
      if (isRamping) {
        leftShare = moveToward(leftShare, leftTarget, maxChange);
        rightShare = moveToward(rightShare, rightTarget, maxChange);
        isRamping = leftShare !== leftTarget || rightShare !== rightTarget;
      }
      const right = pcm[index + 1];
      const difference = pcm[index] - right;
      pcm[index] = right + leftShare * difference;
      pcm[index + 1] = right + rightShare * difference;
    }
    if (isRamping) currentShares = [leftShare, rightShare];
  }

  function setChannel(channel) {
    targetShares = LEFT_SHARES[channel];
  }

  return { process, setChannel };
}
