import { createHash } from 'node:crypto';

import { createCapturePort } from './capture.js';
import { CAPTURE_SINK_PREFIX, removeCaptureSink } from './captureSink.js';
import { createMicrophonePort } from './microphone.js';
import { createMediaPort } from './mpris.js';
import { createOutputPort } from './output.js';
import { watchSoundServer } from './soundServer.js';

export async function createLinuxSoundPorts({ dataDirectory, onError }) {
  const [soundServer, media] = await Promise.all([watchSoundServer({ onError }), createMediaPort({ onError })]);
  // The name is the same at each start, so that a sink left behind is found, and differs between instances.
  const sinkName = CAPTURE_SINK_PREFIX + createHash('sha256').update(dataDirectory).digest('hex').slice(0, 8);
  await removeCaptureSink(soundServer.getState().connection, sinkName);
  const output = createOutputPort(soundServer);

  return {
    output,
    media,
    capture: createCapturePort({ soundServer, sinkName, output, media, onError }),
    microphone: createMicrophonePort({ soundServer, onError }),
    close: soundServer.close,
  };
}
