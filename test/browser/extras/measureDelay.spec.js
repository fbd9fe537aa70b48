import { expect, retryRecording, test } from '../support/fixtures.js';

/** What the Bluetooth speaker of phone b adds, in the dev house, to the latency that the system reports. */
const BLUETOOTH_DELAY_MS = 180;

const getSavedLatencyMs = async (phone) =>
  Object.values((await phone.getState('saved')).routeProfiles)[0]?.measuredLatencyMs;

async function startMeasurement({ a, b, startSession }) {
  await b.setSwitch('Bluetooth speaker', true);
  await startSession(a, [b]);
  await b.tapButton('Measure output delay');
  await b.tapButton('Measure');
}

test("a speaker measures its Bluetooth delay to 1 ms while the source's music plays on", async ({ openHouse }) => {
  const house = await openHouse();
  const { b } = house;
  await startMeasurement(house);
  const expectedMs = (await b.getState('stats')).byId[b.id].latencyMs + BLUETOOTH_DELAY_MS;

  await b.answerSystemPrompt('Allow');

  const repeatButton = b.app.getByRole('button', { name: /Try again|Measure again/ });
  await retryRecording(async () => {
    if ((await b.getState('measurement')).state !== 'running') await repeatButton.click();
    await expect.poll(async () => (await b.getState('measurement')).state).not.toBe('running');
    expect(Math.abs((await getSavedLatencyMs(b)) - expectedMs)).toBeLessThanOrEqual(1);
  });
});

test('a speaker that refuses the microphone can enter the delay instead', async ({ openHouse }) => {
  const house = await openHouse();
  const { b } = house;
  await startMeasurement(house);
  await b.answerSystemPrompt("Don't allow");

  await b.tapButton('Enter it yourself');
  await b.app.getByRole('textbox', { name: 'Delay in milliseconds' }).fill('175');
  await b.tapButton('Save');

  await expect.poll(() => getSavedLatencyMs(b)).toBe(175);
});
