import { after, before, describe, test } from 'node:test';

import { chromium } from '@playwright/test';

import { startDevServer } from '../../dev/server/devServer.mjs';
import { STEREO_TEST } from '../../dev/music/tracks.js';
import buildPages from '../browser/support/globalSetup.js';
import { attachHouse, waitUntilDiscovered } from '../browser/support/house.js';
import { LAUNCH_OPTIONS } from '../browser/support/launchOptions.js';
import { getToneLevel } from '../browser/support/sound.js';
import { PROBE_CHANNELS } from '../house/judge/probe.js';
import { createRig } from './rig/index.js';
import { waitUntil } from './rig/processes.js';
import { SAMPLE_RATE } from './rig/recording.js';
import { playProbe } from './rig/sound.js';

/** A short excerpt, so that the resampler's few hundred ppm do not move a tone out of its filter. */
const EXCERPT_FRAMES = 4800;

/** Whether the left and the right channel each hold their tone of `tones`, to within 5 % of its amplitude. */
function hasTones({ left, right }, sampleRate, tones) {
  return [left, right].every((samples, channel) => {
    const { frequencyHz, amplitude } = tones[channel];
    return Math.abs(getToneLevel(samples.subarray(-EXCERPT_FRAMES), sampleRate, frequencyHz) / amplitude - 1) < 0.05;
  });
}

async function startMixedHouse(t) {
  // The dev relay runs in this process, so the computer is on this machine's loopback.
  const rig = await createRig({ roomCount: 1, hasNamespaces: false });
  t.after(rig.close);
  const [computer] = rig.apps;
  await computer.start();
  const server = await startDevServer({
    pagesDirectory: process.env.ROOMCHOIR_PAGES_DIRECTORY,
    config: { emulators: null },
  });
  rig.defer(server.close);
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  rig.defer(() => browser.close());

  const page = await browser.newPage();
  await page.goto(`${server.url}/?neighbours=0`);
  const house = await attachHouse(page);
  const { id, port } = await computer.getStatus();
  server.relay.admitDevice(house.id, { id, port });
  await waitUntilDiscovered(house.phone, { id });
  return { rig, computer, house, phone: house.phone };
}

describe('a phone of the dev house and a computer', () => {
  let removePages;
  before(async () => (removePages = await buildPages()));
  after(() => removePages?.());

  test("the computer plays the phone's sound", async (t) => {
    const { rig, computer, house, phone } = await startMixedHouse(t);
    await house.startSession(phone, []);
    await phone.tapButton(`Use as speaker: ${computer.name}`);
    await computer.process.waitForOutput(/wants to play here/);
    await computer.runCommand('answer', 'yes');

    const tones = STEREO_TEST.frequenciesHz.map((frequencyHz) => ({ frequencyHz, amplitude: STEREO_TEST.level }));
    const isPlaying = async () => hasTones((await rig.record(200))[0], SAMPLE_RATE, tones);
    await waitUntil('the computer plays the stereo test', isPlaying, computer.process.getOutput);
  });

  test("the phone plays the computer's sound", async (t) => {
    const { rig, computer, house, phone } = await startMixedHouse(t);
    await playProbe(rig);
    await computer.runCommand('share', phone.name);
    await phone.tapButton('Allow');

    async function isPlaying() {
      const recording = await house.record(200);
      return hasTones(
        recording.phone,
        recording.sampleRate,
        PROBE_CHANNELS.map(({ carrier }) => carrier),
      );
    }
    await waitUntil('the phone plays the probe', isPlaying, computer.process.getOutput);
  });
});
