const NOTICE_TEXTS = {
  captureRefused: () => 'Capturing the sound was refused. Start sharing again, and allow it.',
  capturePermissionBlocked: () => 'Roomchoir may not capture sound. Allow it in the system settings.',
  captureUnavailable: () => "This computer's sound cannot be captured. Check that the sound server runs.",
  captureEnded: () => 'Sound capture ended, so sharing has stopped.',
  alreadySource: ({ name }) => `${name} is already the source.`,
  takenOver: ({ name }) => `${name} is the source now.`,
  takeoverRefused: ({ name }) => `${name} keeps sharing.`,
  speakerDeclined: ({ name }) => `${name} declined.`,
  speakerBusy: ({ name }) => `${name} is busy.`,
  speakerUnreachable: ({ name }) => `${name} does not answer.`,
  speakerLeft: ({ name }) => `${name} has left.`,
  speakerLost: ({ name }) => `${name} was lost.`,
  hostStopped: ({ name }) => `${name} stopped sharing.`,
  hostLost: ({ name }) => `The connection to ${name} was lost.`,
  networkLost: () => 'The network is gone, so sharing has stopped.',
  sleepTimerEnded: () => 'The sleep timer has ended.',
  storageDamaged: () => 'Some stored settings were damaged, and were set aside.',
  saveFailed: () => 'A setting could not be saved. Check that the disk is not full.',
};

export const describeNotice = ({ code, params }) => NOTICE_TEXTS[code]?.(params) ?? code;
