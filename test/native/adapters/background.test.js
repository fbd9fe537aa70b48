import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startPair, startScriptedPhone, startSession } from '../support/phones.js';

const getLabels = (notification) => notification.actions.map(({ label }) => label);
const getRole = (phone) => phone.getState('session').role;

async function inviteReadySpeaker() {
  const { host, speaker, time } = await startPair();
  await speaker.commands.updatePreferences({ keepReady: true });
  speaker.setAppState('background');
  await time.waitFor(host.commands.inviteSpeaker(speaker.id));
  await time.waitUntil(() => speaker.state.alerts.consent);
  return { host, speaker, time };
}

test('an idle app in the background has no service, ticks or discovery', async () => {
  const { state, network, time, setAppState } = await startScriptedPhone();
  setAppState('background');
  await time.advance(2000);
  assert.deepEqual([state.service, state.tickIntervalMs], [null, null]);
  assert.deepEqual([network.services.size, network.scanners.size], [0, 0]);
});

test('a speaker whose session ends in the background comes to rest', async () => {
  const { host, speaker, time } = await startSession();
  speaker.setAppState('background');
  await time.waitFor(host.commands.stopSharing());
  await time.advance(10_000);
  assert.deepEqual([speaker.state.service, speaker.state.tickIntervalMs, speaker.state.rings.size], [null, null, 0]);
});

test("a ready phone's notification follows the language", async () => {
  const { commands, state } = await startScriptedPhone();
  await commands.updatePreferences({ keepReady: true });
  assert.deepEqual([state.service.title, state.service.isPlaying], ['Ready as a speaker', false]);
  await commands.updateSettings({ language: 'de' });
  assert.deepEqual([state.service.title, getLabels(state.service)], ['Bereit als Lautsprecher', ['Beenden']]);
});

test('a request reaches a ready phone as a notification with the three answers', async () => {
  const { consent } = (await inviteReadySpeaker()).speaker.state.alerts;
  assert.equal(consent.title, 'Host wants to play here');
  assert.deepEqual(getLabels(consent), ['Allow', 'Always allow', 'Decline']);
});

test('"Always allow" in the notification plays and trusts the host', async () => {
  const { host, speaker, time } = await inviteReadySpeaker();
  speaker.tapAction(speaker.state.alerts.consent, 'Always allow');
  await time.waitUntil(speaker.isSounding, 5000);
  assert.deepEqual(Object.keys(speaker.getState('saved').trustedHosts), [host.id]);
  assert.deepEqual([speaker.state.alerts, speaker.state.service.isPlaying], [{}, true]);
});

test("a late tap on another host's notification answers nothing", async () => {
  const { speaker, time } = await inviteReadySpeaker();
  speaker.sendAction('consent:always:6f1c2d3e-0000-4000-8000-000000000001');
  await time.advance(500);
  assert.deepEqual([getRole(speaker), speaker.getState('saved').trustedHosts], ['idle', {}]);
});

test('opening the app replaces the notification with the dialog', async () => {
  const { host, speaker } = await inviteReadySpeaker();
  speaker.setAppState('active');
  assert.deepEqual([speaker.state.alerts, speaker.getState('prompts').consent.hostId], [{}, host.id]);
});

test("Stop in a speaker's notification leaves the session", async () => {
  const { host, speaker, time } = await startSession();
  speaker.tapAction(speaker.state.service, 'Stop');
  await time.advance(1000);
  assert.deepEqual([getRole(speaker), getRole(host)], ['idle', 'source']);
});

test('the tile shows that sharing is on, and stops it', async () => {
  const { host, speaker, time } = await startSession();
  assert.equal(host.state.isTileActive, true);
  host.sendAction('stop');
  await time.advance(1000);
  assert.deepEqual([getRole(host), getRole(speaker), host.state.isTileActive], ['idle', 'idle', false]);
});

test('the tile resumes the last speakers, and shows the app only for the consent', async () => {
  const { host, speaker, time } = await startSession();
  await time.waitFor(host.commands.stopSharing());
  host.setAppState('background');
  await time.advance(20_000);
  host.sendAction('share');
  host.setAppState('active');
  await time.waitUntil(speaker.isSounding, 5000);
  assert.equal(host.modules.AppState.currentState, 'background');
});

test('a tap on the tile that starts a new process resumes the last speakers', async () => {
  const { host, speaker, time } = await startSession();
  await time.waitFor(host.close());
  await time.waitUntil(() => getRole(speaker) === 'idle', 40_000);
  const { storedItems } = host.state;
  const newHost = await startScriptedPhone({ time, network: host.network, storedItems, actionIds: ['share'] });
  await time.waitUntil(() => getRole(speaker) === 'speaker', 5000);
  assert.equal(newHost.state.isTileActive, true);
});

test('the tile shares on a Wi-Fi that was joined while the app was at rest', async () => {
  const phone = await startScriptedPhone({ interfaces: [] });
  phone.setAppState('background');
  phone.state.interfaces = [{ name: 'wlan0', address: '192.168.1.10' }];
  phone.sendAction('share');
  phone.setAppState('inactive');
  await phone.time.advance(500);
  assert.equal(phone.state.isTileActive, true);
});

test('the tile stays off when the consent is refused', async () => {
  const phone = await startScriptedPhone({ actionIds: ['share'], isCaptureAllowed: false });
  await phone.time.advance(500);
  assert.deepEqual([phone.state.isTileActive, phone.state.service], [false, null]);
});

test('Resume brings back the same rooms after the system has ended the capture', async () => {
  const { host, speaker, time } = await startSession();
  host.setAppState('background');
  host.emit('onEnded', { reason: 'revoked' });
  await time.advance(20_000);
  host.tapAction(host.state.alerts.resume, 'Resume');
  await time.waitUntil(() => getRole(speaker) === 'speaker', 5000);
  assert.deepEqual(host.state.alerts, {});
});

test("a speaker's notification controls the host's player once the host allows it", async () => {
  const { host, speaker, time } = await startSession();
  assert.deepEqual(getLabels(speaker.state.service), ['Stop']);
  await host.commands.updatePreferences({ allowRemote: true });
  for (const label of ['Next', 'Pause', 'Play']) {
    await time.waitUntil(() => getLabels(speaker.state.service).includes(label));
    speaker.tapAction(speaker.state.service, label);
    await time.advance(1000);
  }
  assert.deepEqual(host.state.mediaKeys, ['next', 'pause', 'play']);
});

test('starting on boot is registered, and keeps the phone ready', async () => {
  const { commands, state, getState } = await startScriptedPhone();
  await commands.updateSettings({ startOnBoot: true });
  assert.deepEqual([state.startsOnBoot, getState('preferences').keepReady], [true, true]);
});

test("Stop in a ready phone's notification ends the service and the start on boot", async () => {
  const { commands, state, tapAction, time } = await startScriptedPhone();
  await commands.updateSettings({ startOnBoot: true });
  tapAction(state.service, 'Stop');
  await time.advance(10);
  assert.deepEqual([state.service, state.startsOnBoot], [null, false]);
});

test('the battery exemption is read again when the user returns to the app', async () => {
  const { state, time, setAppState, getState } = await startScriptedPhone();
  await time.waitUntil(() => getState('system').batteryExemption === 'denied');
  state.isBatteryExempt = true;
  setAppState('active');
  await time.advance(10);
  assert.equal(getState('system').batteryExemption, 'granted');
});
