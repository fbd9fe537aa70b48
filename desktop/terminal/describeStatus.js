const STATE_TEXTS = {
  hostSilent: 'waiting for sound',
  captureBlocked: 'capture blocked',
  audioBlocked: 'audio does not arrive',
};
const PROBLEM_TEXTS = {
  noReports: 'no reports',
  audioBlocked: 'audio does not arrive',
  weakNetwork: 'weak network',
  outputDrift: 'the output drifts',
  slowOutput: 'slow output',
};

const describeFigure = (value, format) => (Number.isFinite(value) ? format(value) : null);

export function describeRoom({ name, state, volume, muted, channel, stats }) {
  const parts = [
    STATE_TEXTS[state] ?? state,
    describeFigure(stats?.syncErrorUs, (errorUs) => `sync ±${(Math.abs(errorUs) / 1000).toFixed(2)} ms`),
    describeFigure(stats?.bufferMs, (bufferMs) => `buffer ${Math.round(bufferMs)} ms`),
    describeFigure(stats?.lossPercent, (lossPercent) => `loss ${lossPercent.toFixed(1)} %`),
    muted ? 'muted' : `volume ${volume}`,
    channel !== 'stereo' && channel,
    PROBLEM_TEXTS[stats?.problem],
  ];
  return `${name}: ${[...new Set(parts.filter(Boolean))].join(', ')}`;
}

export function describeRole({ role, addresses, hostName, masterVolume }) {
  if (addresses.length === 0) return 'Waiting for Wi-Fi or Ethernet.';
  if (role === 'source') return `Sharing, master volume ${masterVolume}.`;
  return role === 'speaker' ? `Speaker for ${hostName}.` : 'Idle, and ready as a speaker.';
}

/** The lines of the `status` subcommand. */
export function describeStatus(status) {
  const { id, name, rooms, peers } = status;
  const otherPeers = peers.filter((peer) => !rooms.some((room) => room.id === peer.id));
  return [
    `${name} (${id})`,
    describeRole(status),
    ...rooms.map((room) => `  ${describeRoom(room)}`),
    otherPeers.length > 0 ? 'Other devices:' : 'No other devices.',
    ...otherPeers.map((peer) => `  ${peer.name} (${peer.id}): ${peer.role === 'source' ? 'source' : peer.state}`),
  ];
}
