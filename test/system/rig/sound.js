import { AssertionError } from 'node:assert';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createJudge } from '../../house/judge/judge.js';
import { renderProbe } from '../../house/judge/probe.js';
import { waitUntil } from './processes.js';
import { SAMPLE_RATE } from './recording.js';

const FRAME_US = 1e6 / SAMPLE_RATE;
const PROBE_SECONDS = 180;

/** Returns the path of a raw 48 kHz s16le stereo file of the judge's probe signal. */
export async function writeProbeFile(rig) {
  const filePath = path.join(rig.directory, 'probe.raw');
  const frameCount = PROBE_SECONDS * SAMPLE_RATE;
  if (!existsSync(filePath)) await writeFile(filePath, renderProbe({ startUs: 0, stepUs: FRAME_US, frameCount }));
  return filePath;
}

/** Plays the probe on the default sink with an ordinary player, which knows nothing of Roomchoir. */
export async function playProbe(rig) {
  const format = ['--raw', '--format=s16le', `--rate=${SAMPLE_RATE}`, '--channels=2'];
  return rig.startProcess(['paplay', ...format, await writeProbeFile(rig)]);
}

/** Presents one room's recording as the output of a machine in the simulated house. */
function createRecordedMachine({ left, right }, room, startUs) {
  const recording = {
    sampleRate: SAMPLE_RATE,
    getFrame: (timeUs) => (timeUs - startUs) / FRAME_US,
    getTrueTimeUs: (frame) => startUs + frame * FRAME_US,
    getEndUs: () => Infinity,
    getSystemStopFrame: () => Infinity,
    read: (frame, pcm) => pcm.forEach((_, index) => (pcm[index] = (index % 2 ? right : left)[frame + (index >> 1)])),
  };
  return { name: `room${room}`, output: { getRecording: () => recording } };
}

/** The recording's abrupt start is not a fault of the rooms. */
const LEAD_IN_US = 200_000;

/**
 * Judges a recording with the simulated house's judge, and returns the same `{ spreadUs, rooms }`. `startUs` is the
 * time from the probe's start to the recording's. Without it, about one recording in ten shows false jumps of one
 * carrier cycle, because the carriers do not repeat with the probe's period.
 */
export function judgeRecording(rooms, startUs = 0) {
  let timeUs = startUs;
  let poll;
  const judge = createJudge({
    getTimeUs: () => timeUs,
    scheduleEvery: (intervalUs, run) => (poll = { intervalUs, run }),
  });
  const machines = rooms.map((channels, room) => createRecordedMachine(channels, room, startUs));
  machines.forEach((machine) => judge.addMachine(machine));

  function runUntil(endUs) {
    for (; timeUs <= endUs; timeUs += poll.intervalUs) poll.run();
  }

  runUntil(startUs + LEAD_IN_US);
  const measurement = judge.startMeasurement(machines);
  runUntil(startUs + rooms[0].left.length * FRAME_US);
  return measurement.stop();
}

/**
 * Records until `assertSound(sound)` holds for a whole recording, and returns that sound. A recording starts at an
 * unknown time in the probe, so only the differences between the rooms' delays have a meaning.
 * `runAction(recording)` runs within each recording, which then goes on for `durationMs`.
 */
export async function waitForSound(rig, assertSound, { durationMs = 1000, runAction } = {}) {
  let lastFailure = '';

  async function getExpectedSound() {
    const recording = await rig.startRecording();
    await recording.extend(LEAD_IN_US / 1000);
    await runAction?.(recording);
    await recording.extend(durationMs);
    const sound = judgeRecording(await recording.stop());
    try {
      assertSound(sound);
      return sound;
    } catch (error) {
      if (!(error instanceof AssertionError)) throw error;
      lastFailure = error.message;
      return null;
    }
  }

  const getContext = () => [lastFailure, ...rig.apps.map((app) => app.process?.getOutput())].join('\n');
  return waitUntil('the rooms sound as expected', getExpectedSound, getContext);
}
