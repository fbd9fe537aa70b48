/** A sink in front of the room's own. PulseAudio does not count a LADSPA plugin's delay in the latency it reports. */
export async function addDelayedSink(rig, roomName, delayMs) {
  const sinkName = `${roomName}-delayed`;
  const options = `sink_name=${sinkName} sink_master=${roomName} plugin=delay label=delay_5s control=${delayMs / 1000},1`;
  await rig.runProgram(['pactl', 'load-module', 'module-ladspa-sink', options]);
  return sinkName;
}
