import { constants, fstatSync, openSync, statSync } from 'node:fs';
import { Socket } from 'node:net';

import { UserError } from '../userError.js';
import { detectEncodedFormat } from './encodedAudio.js';

export const STANDARD_INPUT = '-';

const FRAME_BYTES = 4;
/** What a pipe holds. The core recognizes a pipe that overflowed by the length of one read. */
const READ_BYTES = 65_536;
const REOPEN_INTERVAL_MS = 500;
const DECODE_ADVICE =
  'Decode it into a pipe: ffmpeg -i FILE -f s16le -ar 48000 -ac 2 - | npm run desktop -- --input - --share NAME';

function checkIsPipe(inputPath) {
  const isStandardInput = inputPath === STANDARD_INPUT;
  const stats = isStandardInput ? fstatSync(0) : statSync(inputPath, { throwIfNoEntry: false });
  if (!stats) throw new UserError(`--input ${inputPath} does not exist. Create the pipe first, with mkfifo.`);
  if (stats.isFIFO() || (isStandardInput && stats.isSocket())) return;
  const subject = isStandardInput ? 'Standard input' : inputPath;
  throw new UserError(`${subject} is not a pipe, and --input takes live raw PCM, not a file. ${DECODE_ADVICE}`);
}

/** Reads one writer's stream from `fd` in whole frames, on the event loop and not in the thread pool. */
function readFrames(fd, { onPcm, onEnd, onError }) {
  const frameBytes = new Uint8Array(READ_BYTES + FRAME_BYTES);
  let partialByteCount = 0;
  let isFirstRead = true;

  function handleRead(byteCount, buffer) {
    const bytes = buffer.subarray(0, byteCount);
    const format = isFirstRead ? detectEncodedFormat(bytes) : null;
    isFirstRead = false;
    if (format) {
      socket.destroy(new UserError(`The input is ${format}, and --input takes raw PCM. ${DECODE_ADVICE}`));
      return;
    }
    frameBytes.set(bytes, partialByteCount);
    const totalByteCount = partialByteCount + byteCount;
    partialByteCount = totalByteCount % FRAME_BYTES;
    const wholeByteCount = totalByteCount - partialByteCount;
    if (wholeByteCount > 0) onPcm(new Int16Array(frameBytes.buffer, 0, wholeByteCount / Int16Array.BYTES_PER_ELEMENT));
    frameBytes.copyWithin(0, wholeByteCount, totalByteCount);
  }

  const socket = new Socket({
    fd,
    writable: false,
    onread: { buffer: Buffer.alloc(READ_BYTES), callback: handleRead },
  });
  return socket.on('end', onEnd).on('error', onError);
}

/**
 * The capture port for `--input`. A named pipe outlives its writers. The end of standard input calls `onEnd()`, and
 * input that cannot be played calls `onError(error)`. While nothing is shared, the writer is held by back-pressure.
 */
export function createPipeCapture({ inputPath, onEnd, onError }) {
  let listeners = null;
  let heldPcm = null;
  let socket;
  let resumeTimer;
  let reopenTimer;

  function handlePcm(pcm) {
    if (!listeners) {
      heldPcm = pcm.slice();
      socket.pause();
      return;
    }
    const pauseMs = listeners.onPcm({ pcm, timeUs: null });
    if (pauseMs > 0) {
      socket.pause();
      resumeTimer = setTimeout(() => socket.resume(), pauseMs);
    }
  }

  function openNamedPipe() {
    try {
      const fd = openSync(inputPath, constants.O_RDONLY | constants.O_NONBLOCK);
      socket = readFrames(fd, { onPcm: handlePcm, onEnd: openNamedPipe, onError });
    } catch (error) {
      // A writer such as MPD removes its pipe when it exits, and creates it again when it starts.
      if (error.code === 'ENOENT') reopenTimer = setTimeout(openNamedPipe, REOPEN_INTERVAL_MS);
      else onError(new UserError(`${inputPath} cannot be read as a pipe (${error.code}). Create it anew with mkfifo.`));
    }
  }

  checkIsPipe(inputPath);
  if (inputPath === STANDARD_INPUT) socket = readFrames(0, { onPcm: handlePcm, onEnd, onError });
  else openNamedPipe();

  return {
    unsupportedReason: null,
    async start(newListeners) {
      listeners = newListeners;
      socket.resume();
      if (heldPcm) handlePcm(heldPcm);
      heldPcm = null;
    },
    async stop() {
      listeners = null;
      clearTimeout(resumeTimer);
      socket.pause();
    },
    close() {
      clearTimeout(resumeTimer);
      clearTimeout(reopenTimer);
      socket?.destroy();
    },
  };
}
