import { createFrameCounter, RENDER_QUANTUM_FRAMES } from './frameCounter.js';

/** Posts its input as `{ frame, pcm }` blocks of `blockFrames` interleaved frames. */
class RecorderProcessor extends AudioWorkletProcessor {
  advanceFrame = createFrameCounter();
  block = null;
  frameCount = 0;
  isOpen = true;

  constructor({ processorOptions }) {
    super();
    this.blockFrames = processorOptions.blockFrames;
    this.channelCount = processorOptions.channelCount;
    this.port.onmessage = () => {
      this.isOpen = false;
    };
  }

  // An input with nothing playing into it has no channels, and is recorded as silence.
  process([channels]) {
    const frame = this.advanceFrame();
    for (let index = 0; index < RENDER_QUANTUM_FRAMES; index += 1) {
      this.block ??= { frame: frame + index, pcm: new Float32Array(this.blockFrames * this.channelCount) };
      for (let channel = 0; channel < channels.length; channel += 1) {
        this.block.pcm[this.frameCount * this.channelCount + channel] = channels[channel][index];
      }
      this.frameCount += 1;
      if (this.frameCount === this.blockFrames) this.postBlock();
    }
    return this.isOpen;
  }

  postBlock() {
    this.port.postMessage(this.block, [this.block.pcm.buffer]);
    this.block = null;
    this.frameCount = 0;
  }
}

registerProcessor('recorder', RecorderProcessor);
