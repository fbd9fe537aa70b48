/**
 * macOS makes a Bluetooth speaker's microphone the default input. Opening it would switch that speaker to the
 * hands-free profile, whose delay differs.
 */
function selectInput(inputs) {
  const candidates = inputs.filter(({ kind }) => kind !== 'bluetooth');
  const input = candidates.find(({ isDefault }) => isDefault) ?? candidates.find(({ kind }) => kind === 'builtin');
  if (!input) throw new Error('This Mac has no built-in microphone, and no wired one as its default input.');
  return input;
}

export function createMicrophonePort(helper) {
  let onSamples = null;

  helper.events.on('microphoneSamples', ({ channelCount, sampleRate, timeUs }, pcm) => {
    const samples = pcm.filter((_, index) => index % channelCount === 0);
    onSamples?.({ samples, sampleRate, timeUs: helper.toLocalTimeUs(timeUs) });
  });

  return {
    // macOS asks only once, so a refusal can be undone only in System Settings.
    requestPermission: async () => ((await helper.request('requestMicrophone')).isGranted ? 'granted' : 'blocked'),
    async start(listener) {
      await helper.synchronizeClock();
      const { inputs } = await helper.request('listDevices');
      await helper.request('startMicrophone', { deviceId: selectInput(inputs).id });
      onSamples = listener;
    },
    stop() {
      onSamples = null;
      helper.notify('stopMicrophone');
    },
  };
}
