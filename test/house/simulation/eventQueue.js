const isBefore = (first, second) =>
  first.timeUs < second.timeUs || (first.timeUs === second.timeUs && first.sequence < second.sequence);

/** A binary min-heap of callbacks by time. Equal times keep their insertion order. */
export function createEventQueue() {
  const heap = [];
  let nextSequence = 0;

  function push(timeUs, callback) {
    const event = { timeUs, sequence: nextSequence, callback };
    nextSequence += 1;
    let index = heap.length;
    while (index > 0) {
      const parentIndex = (index - 1) >> 1;
      if (!isBefore(event, heap[parentIndex])) break;
      heap[index] = heap[parentIndex];
      index = parentIndex;
    }
    heap[index] = event;
  }

  function pop() {
    const firstEvent = heap[0];
    const lastEvent = heap.pop();
    if (heap.length === 0) return firstEvent;
    let index = 0;
    for (let childIndex = 1; childIndex < heap.length; childIndex = 2 * index + 1) {
      if (childIndex + 1 < heap.length && isBefore(heap[childIndex + 1], heap[childIndex])) childIndex += 1;
      if (!isBefore(heap[childIndex], lastEvent)) break;
      heap[index] = heap[childIndex];
      index = childIndex;
    }
    heap[index] = lastEvent;
    return firstEvent;
  }

  return { push, pop, getNextTimeUs: () => (heap.length > 0 ? heap[0].timeUs : Infinity) };
}
