/** Runs in the page. Resolves once the recording has begun. */
async function startInPage() {
  const { acoustics, context, phones } = window.house;
  const blocksByRoom = Object.fromEntries(Object.keys(phones).map((roomId) => [roomId, []]));
  const blockLists = Object.values(blocksByRoom);
  const stopRecording = acoustics.recordLoudspeakers((roomId, block) => blocksByRoom[roomId].push(block));

  async function waitForFrame(frame) {
    while (!blockLists.every((blocks) => blocks.at(-1)?.frame >= frame)) {
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
  }

  await context.resume();
  await waitForFrame(0);
  const startFrame = Math.max(...blockLists.map((blocks) => blocks[0].frame));

  async function encodeBlocks(blocks) {
    const reader = new FileReader();
    reader.readAsDataURL(new Blob(blocks.map(({ pcm }) => pcm)));
    await new Promise((resolve) => reader.addEventListener('load', resolve));
    return { skippedFrames: startFrame - blocks[0].frame, base64: reader.result.split(',')[1] };
  }

  async function finish(durationMs) {
    const { sampleRate, currentTime } = context;
    const frameCount = Math.round((currentTime + durationMs / 1000) * sampleRate) - startFrame;
    await waitForFrame(startFrame + frameCount);
    stopRecording();
    const rooms = {};
    for (const [roomId, blocks] of Object.entries(blocksByRoom)) rooms[roomId] = await encodeBlocks(blocks);
    return { sampleRate, frameCount, rooms };
  }

  return { finish };
}

function decodeChannels({ skippedFrames, base64 }, frameCount) {
  const pcm = new Float32Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer);
  const getChannel = (channel) =>
    Float32Array.from({ length: frameCount }, (_, index) => pcm[2 * (skippedFrames + index) + channel]);
  return { left: getChannel(0), right: getChannel(1) };
}

/**
 * Records every loudspeaker of `page` during `action` and for `durationMs` after it. Returns
 * `{ sampleRate, [roomId]: { left, right } }`, in which equal indexes sounded at the same time.
 */
export async function recordRooms(page, durationMs, action) {
  const recorder = await page.evaluateHandle(startInPage);
  await action?.();
  const { sampleRate, frameCount, rooms } = await recorder.evaluate(({ finish }, ms) => finish(ms), durationMs);
  await recorder.dispose();
  const entries = Object.entries(rooms).map(([roomId, room]) => [roomId, decodeChannels(room, frameCount)]);
  return { sampleRate, ...Object.fromEntries(entries) };
}
