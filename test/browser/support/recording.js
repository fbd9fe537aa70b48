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

  async function encodeBlocks(blocks) {
    const reader = new FileReader();
    reader.readAsDataURL(new Blob(blocks.map(({ pcm }) => pcm)));
    await new Promise((resolve) => reader.addEventListener('load', resolve));
    const endFrame = blocks.at(-1).frame + blocks.at(-1).pcm.length / 2;
    return { endFrame, base64: reader.result.split(',')[1] };
  }

  async function finish(durationMs) {
    await waitForFrame((context.currentTime + durationMs / 1000) * context.sampleRate);
    stopRecording();
    const rooms = [];
    for (const [roomId, blocks] of Object.entries(blocksByRoom))
      rooms.push({ roomId, ...(await encodeBlocks(blocks)) });
    return { sampleRate: context.sampleRate, rooms };
  }

  return { finish };
}

/** Cuts the rooms to the frames that all of them have. A recorder's first blocks can carry a stale frame; its last do not. */
function alignRooms(encodedRooms) {
  const rooms = encodedRooms.map(({ roomId, endFrame, base64 }) => {
    const pcm = new Float32Array(new Uint8Array(Buffer.from(base64, 'base64')).buffer);
    return { roomId, pcm, startFrame: endFrame - pcm.length / 2, endFrame };
  });
  const firstFrame = Math.max(...rooms.map(({ startFrame }) => startFrame));
  const length = Math.min(...rooms.map(({ endFrame }) => endFrame)) - firstFrame;

  const getChannel = ({ pcm, startFrame }, channel) =>
    Float32Array.from({ length }, (_, index) => pcm[2 * (firstFrame - startFrame + index) + channel]);
  return Object.fromEntries(
    rooms.map((room) => [room.roomId, { left: getChannel(room, 0), right: getChannel(room, 1) }]),
  );
}

/**
 * Records every loudspeaker of `page` during `action` and for `durationMs` after it. Returns
 * `{ sampleRate, [roomId]: { left, right } }`, in which equal indexes sounded at the same time.
 */
export async function recordRooms(page, durationMs, action) {
  const recorder = await page.evaluateHandle(startInPage);
  await action?.();
  const { sampleRate, rooms } = await recorder.evaluate(({ finish }, ms) => finish(ms), durationMs);
  await recorder.dispose();
  return { sampleRate, ...alignRooms(rooms) };
}
