import { CHANNEL_COUNT } from '../../core/audio/format.js';
import { createPcmRing } from '../../core/audio/pcmRing.js';
import { createFrameCounter, RENDER_QUANTUM_FRAMES } from './frameCounter.js';

/** The output port takes writes up to 4 s ahead. */
const CAPACITY_SECONDS = 5;

/** Plays a ring that is addressed by the AudioContext's frame count. */
class RingProcessor extends AudioWorkletProcessor {
  ring = createPcmRing(CAPACITY_SECONDS * sampleRate);
  pcm = new Float32Array(RENDER_QUANTUM_FRAMES * CHANNEL_COUNT);
  advanceFrame = createFrameCounter();
  nextFrame = currentFrame;
  isOpen = true;

  constructor() {
    super();
    this.port.onmessage = ({ data: commands }) => commands.forEach((command) => this.runCommand(command));
  }

  runCommand({ type, frame, pcm, gain, rampMs }) {
    if (type === 'write') this.ring.write(frame, pcm);
    if (type === 'gain') this.ring.rampGain(gain, this.nextFrame, (rampMs * sampleRate) / 1000);
    if (type === 'close') this.isOpen = false;
  }

  process(inputs, [[left, right]]) {
    const frame = this.advanceFrame();
    this.nextFrame = frame + RENDER_QUANTUM_FRAMES;
    this.ring.read(frame, this.pcm);
    for (let index = 0; index < left.length; index += 1) {
      left[index] = this.pcm[index * CHANNEL_COUNT];
      right[index] = this.pcm[index * CHANNEL_COUNT + 1];
    }
    return this.isOpen;
  }
}

registerProcessor('ring', RingProcessor);
