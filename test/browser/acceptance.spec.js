import { expect, retryRecording, test } from './support/fixtures.js';
import { expectPlaying, expectRole, expectSilence, expectSound, expectStereoTest } from './support/phoneAssertions.js';
import { createWav, findOnsets, getPeak, getToneLevel, SILENCE_LEVEL } from './support/sound.js';

const getRoomCard = (source, room) => source.app.getByTestId(`room-${room.id}`);
const getConsentDialog = (speaker, host) =>
  speaker.app.getByRole('dialog', { name: `${host.name} wants to play here` });

/** A phone's first share asks for the recording permission, and then for the capture consent. */
async function shareForFirstTime(phone, consentAnswer = 'Allow') {
  await phone.tapButton('Make this device the source');
  await phone.answerSystemPrompt('Allow');
  await expect(phone.panel.getByRole('dialog', { name: /Start recording/ })).toBeVisible();
  await phone.answerSystemPrompt(consentAnswer);
}

async function restartSharing(source, speaker) {
  await source.tapButton('Stop sharing');
  await expectRole(speaker, 'Idle');
  await source.tapButton('Make this device the source');
  await source.answerSystemPrompt('Allow');
  await source.tapButton(`Use as speaker: ${speaker.name}`);
}

async function grantAlwaysAllow(source, speaker) {
  await shareForFirstTime(source);
  await source.tapButton(`Use as speaker: ${speaker.name}`);
  await speaker.tapButton('Always allow');
  await expectPlaying(speaker);
}

test('acceptance check 1: idle devices on one Wi-Fi list each other', async ({ openHouse }) => {
  const { a, b } = await openHouse();
  await expect(a.app.getByTestId(`peer-${b.id}`)).toContainText(b.name);
  await expect(b.app.getByTestId(`peer-${a.id}`)).toContainText(a.name);
});

test('acceptance check 2: refusing the capture consent stays idle, with a toast', async ({ openHouse }) => {
  const { a } = await openHouse();
  await shareForFirstTime(a, "Don't allow");
  await expect(a.app.getByTestId('toast')).toContainText('Sharing needs your permission');
  await expectRole(a, 'Idle');
});

test('acceptance check 3: an invited device asks for consent, and plays after Allow', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b } = house;
  await shareForFirstTime(a);
  await a.tapButton(`Use as speaker: ${b.name}`);
  await expect(getConsentDialog(b, a)).toBeVisible();
  await expectSilence(house, b);

  await b.tapButton('Allow');
  await expectPlaying(b);
  await expectSound(house, b);
});

test('acceptance check 4: after Always allow, the next session needs no dialog', async ({ openHouse }) => {
  const { a, b } = await openHouse();
  await grantAlwaysAllow(a, b);
  await restartSharing(a, b);
  await expectPlaying(b);
  await expect(getConsentDialog(b, a)).toBeHidden();
});

test('acceptance check 4: revoking Always allow in Devices restores the dialog', async ({ openHouse }) => {
  const { a, b } = await openHouse();
  await grantAlwaysAllow(a, b);
  await b.openTab('Devices');
  await b.tapButton(`Revoke: ${a.name}`);
  await b.tapButton('Revoke');
  await b.openTab('Home');
  await restartSharing(a, b);
  await expect(getConsentDialog(b, a)).toBeVisible();
});

test('acceptance check 5: Test sync plays four ticks in every room within 5 ms, on green dots', async ({
  openHouse,
}) => {
  const house = await openHouse();
  const { a, b, c } = house;
  await house.startSession(a, [b, c]);
  await a.pauseMusic();

  await retryRecording(async () => {
    const recording = await house.record(3500, () => a.tapButton('Test sync'));
    const [sourceTicksMs, ...speakerTicksMs] = house.phones.map(({ phoneId }) =>
      findOnsets(recording[phoneId].left, recording.sampleRate),
    );
    expect(sourceTicksMs.map((timeMs) => Math.round(timeMs - sourceTicksMs[0]))).toEqual([0, 500, 1000, 1500]);
    for (const ticksMs of speakerTicksMs) {
      expect(ticksMs).toHaveLength(4);
      ticksMs.forEach((timeMs, index) => expect(Math.abs(timeMs - sourceTicksMs[index])).toBeLessThan(5));
    }
  });

  for (const speaker of [b, c]) {
    await expect(getRoomCard(a, speaker).getByTestId('health-green')).toBeVisible();
    await expect(getRoomCard(a, speaker).getByTestId('sync-error')).toHaveText(/^\D*[0-4](\.\d+)?\sms/);
  }
});

test('acceptance check 6: Left and Right speakers each play only their channel of a file', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b, c } = house;
  const frequenciesHz = { Left: 500, Right: 1300 };
  const level = 0.4;
  await house.startSession(a, [b, c]);
  await a.playFile(
    createWav(1, (seconds, channel) => level * Math.sin(2 * Math.PI * Object.values(frequenciesHz)[channel] * seconds)),
  );

  for (const [speaker, channel, otherChannel] of [
    [b, 'Left', 'Right'],
    [c, 'Right', 'Left'],
  ]) {
    await a.tapButton(`Adjust: ${speaker.name}`);
    await getRoomCard(a, speaker).getByRole('radio', { name: channel }).click();
    await retryRecording(async () => {
      const { sampleRate, [speaker.phoneId]: room } = await house.record(300);
      for (const samples of [room.left, room.right]) {
        expect(getToneLevel(samples, sampleRate, frequenciesHz[channel])).toBeCloseTo(level, 2);
        expect(getToneLevel(samples, sampleRate, frequenciesHz[otherChannel])).toBeLessThan(SILENCE_LEVEL);
      }
    });
  }
});

test('acceptance check 7: a Bluetooth speaker’s offset returns when it reconnects', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b } = house;
  await b.setSwitch('Bluetooth speaker', true);
  await house.startSession(a, [b]);
  await a.tapButton(`Adjust: ${b.name}`);
  const offsetField = getRoomCard(a, b).getByRole('textbox', { name: 'Timing offset' });
  await offsetField.fill('35');
  await offsetField.press('Enter');
  await expect
    .poll(async () => Object.values((await b.getState('saved')).routeProfiles))
    .toMatchObject([{ kind: 'bluetooth', manualOffsetMs: 35 }]);

  await b.setSwitch('Bluetooth speaker', false);
  await expect(offsetField).toHaveValue('0');
  await b.setSwitch('Bluetooth speaker', true);
  await expect(offsetField).toHaveValue(/^\+?35$/);
  await expectPlaying(b);
});

test('acceptance check 8: Extra stable shows a 400 ms buffer', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b } = house;
  await house.startSession(a, [b]);
  await a.openTab('Settings');
  await a.app.getByRole('radio', { name: 'Extra stable' }).click();
  await expect(b.app.getByTestId('buffer')).toContainText('400 ms');
});

test('acceptance check 9: blocked capture shows a banner, and only the source sounds', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b, c } = house;
  await house.startSession(a, [b, c]);
  await expectStereoTest(house, b);

  await a.setSwitch('App blocks capture', true);
  await expect(a.app.getByText('This app blocks sound capture')).toBeVisible();
  await expectStereoTest(house, a);
  await expectSilence(house, b);
  await expectSilence(house, c);
});

test('acceptance check 10: a speaker rejoins the same session after 10 s without Wi-Fi', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b } = house;
  await house.startSession(a, [b]);
  const sessionId = (await a.getState('session')).source.id;

  const outage = await house.record(10_000, () => b.setSwitch('Wi-Fi', false));
  await b.setSwitch('Wi-Fi', true);

  expect(getPeak(outage.b.left.subarray(-8 * outage.sampleRate))).toBeLessThan(SILENCE_LEVEL);
  await expectPlaying(b);
  await expectStereoTest(house, b);
  expect((await a.getState('session')).source.id).toBe(sessionId);
});

test('acceptance check 11: the tile stops the session, and the speakers end', async ({ openHouse }) => {
  const house = await openHouse();
  const { a, b, c } = house;
  await house.startSession(a, [b, c]);
  const tile = a.panel.getByRole('switch', { name: 'Quick-settings tile' });
  await expect(tile).toBeChecked();

  await tile.click();
  for (const phone of [a, b, c]) await expectRole(phone, 'Idle');
  await expect(tile).not.toBeChecked();
  await expectSilence(house, b);
});
