import { release } from 'node:os';

import { UserError } from '../userError.js';
import { ensureHelper, MIN_MACOS_VERSION } from './buildHelper.js';
import { createCapturePort } from './capture.js';
import { createHelperConnection } from './helperConnection.js';
import { createMicrophonePort } from './microphone.js';
import { createOutputPort } from './output.js';

/** The kernel of `MIN_MACOS_VERSION`. */
const MIN_DARWIN_RELEASE = '23.2';

/** The sound ports on the helper that `command`, a program and its arguments, starts. */
export async function connectSoundPorts({ command, clock, printLine, onError }) {
  const helper = createHelperConnection({ command, clock });
  const output = await createOutputPort({ helper, clock, onError });
  return {
    output,
    capture: createCapturePort({ helper, clock, output, printLine, onError }),
    microphone: createMicrophonePort(helper),
    close: helper.close,
  };
}

export async function createMacSoundPorts({ clock, dataDirectory, printLine, onError }) {
  if (release().localeCompare(MIN_DARWIN_RELEASE, 'en', { numeric: true }) < 0) {
    throw new UserError(`This macOS is too old for Roomchoir. Update to macOS ${MIN_MACOS_VERSION} or later.`);
  }
  const helperPath = await ensureHelper({ dataDirectory, printLine });
  return connectSoundPorts({ command: [helperPath], clock, printLine, onError });
}
