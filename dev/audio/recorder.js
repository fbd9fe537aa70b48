/** 10 ms at 48 kHz, the block size of the phone's recorders. */
const BLOCK_FRAMES = 480;

/** Calls `onBlock({ frame, pcm })` with what `sourceNode` plays, interleaved. Returns a function that stops it. */
export function startRecorder(sourceNode, channelCount, onBlock) {
  const { context } = sourceNode;
  const node = new AudioWorkletNode(context, 'recorder', {
    channelCount,
    channelCountMode: 'explicit',
    processorOptions: { blockFrames: BLOCK_FRAMES, channelCount },
  });
  node.port.onmessage = ({ data }) => onBlock(data);
  // The recorder outputs silence; a node runs only while it leads to the destination.
  sourceNode.connect(node).connect(context.destination);

  return function stopRecorder() {
    node.port.onmessage = null;
    node.port.postMessage('close');
    sourceNode.disconnect(node);
    node.disconnect();
  };
}
