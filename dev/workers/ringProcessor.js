import { CHANNEL_COUNT } from '../../core/audio/format.js';
import { createPcmRing } from '../../core/audio/pcmRing.js';

/** The output port takes writes up to 4 s ahead. */
const CAPACITY_SECONDS = 5;
/** Fixed by the Web Audio specification. */
const RENDER_QUANTUM_FRAMES = 128;

/** Plays a ring that is addressed by the AudioContext's frame count. */
class RingProcessor extends AudioWorkletProcessor {
  ring = createPcmRing(CAPACITY_SECONDS * sampleRate);
  pcm = new Float32Array(RENDER_QUANTUM_FRAMES * CHANNEL_COUNT);
  isOpen = true;

  constructor() {
    super();
    this.port.onmessage = ({ data }) => {
      if (data.type === 'write') this.ring.write(data.frame, data.pcm);
      if (data.type === 'gain') this.ring.rampGain(data.gain, currentFrame, (data.rampMs * sampleRate) / 1000);
      if (data.type === 'close') this.isOpen = false;
    };
  }

  process(inputs, [[left, right]]) {
    this.ring.read(currentFrame, this.pcm);
    for (let index = 0; index < left.length; index += 1) {
      left[index] = this.pcm[index * CHANNEL_COUNT];
      right[index] = this.pcm[index * CHANNEL_COUNT + 1];
    }
    return this.isOpen;
  }
}

registerProcessor('ring', RingProcessor);
