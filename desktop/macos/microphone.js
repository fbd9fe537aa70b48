export function createMicrophonePort(helper) {
  let onSamples = null;

  helper.events.on('microphoneSamples', ({ sampleRate, timeUs }, samples) => {
    onSamples?.({ samples, sampleRate, timeUs: helper.toLocalTimeUs(timeUs) });
  });

  return {
    // macOS asks only once, so a refusal can be undone only in System Settings.
    requestPermission: async () => ((await helper.request('requestMicrophone')).isGranted ? 'granted' : 'blocked'),
    async start(listener) {
      await helper.synchronizeClock();
      await helper.request('startMicrophone');
      onSamples = listener;
    },
    stop() {
      onSamples = null;
      helper.notify('stopMicrophone');
    },
  };
}
