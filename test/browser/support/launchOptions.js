import { findChrome } from '../../support/findChrome.js';

export const LAUNCH_OPTIONS = {
  executablePath: findChrome(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-gpu',
    '--no-first-run',
    '--mute-audio',
  ],
};
