/** A first-in, first-out queue of 16-bit samples that grows as needed. */
export function createSampleQueue() {
  let samples = new Int16Array(8192);
  let startIndex = 0;
  let endIndex = 0;

  function push(pcm) {
    if (endIndex + pcm.length > samples.length) {
      const queued = samples.subarray(startIndex, endIndex);
      const requiredLength = 2 * (queued.length + pcm.length);
      if (requiredLength > samples.length) samples = new Int16Array(requiredLength);
      samples.set(queued);
      startIndex = 0;
      endIndex = queued.length;
    }
    samples.set(pcm, endIndex);
    endIndex += pcm.length;
  }

  /** Removes `sampleCount` samples and returns a view of them that is valid until the next push. */
  function shift(sampleCount) {
    startIndex += sampleCount;
    return samples.subarray(startIndex - sampleCount, startIndex);
  }

  return { push, shift, peek: () => samples.subarray(startIndex, endIndex), getLength: () => endIndex - startIndex };
}
