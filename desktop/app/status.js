function listRooms({ identity, session, peers, stats }) {
  const { source, speaker } = session;
  const addStats = (room) => ({ ...room, stats: stats.byId[room.id] ?? null });
  if (speaker) {
    const { state, volume, muted, channel } = speaker;
    return [addStats({ id: identity.id, name: identity.name, state, volume, muted, channel })];
  }
  if (!source) return [];
  const ownState = source.sourcePlaysAlong ? 'playing' : 'silent';
  return Object.values(source.rooms).map(({ id, name, volume, muted, channel }) => {
    const state = id === identity.id ? ownState : (peers.byId[id]?.state ?? 'lost');
    return addStats({ id, name, state, volume, muted, channel });
  });
}

/** Summarizes the device's stores. This is the output of `status --json`, on which scripts rely. */
export function getStatus(stores) {
  const states = Object.fromEntries(Object.entries(stores).map(([name, store]) => [name, store.getState()]));
  const { identity, session, network, output, peers, prompts, stats, measurement, tuning } = states;
  return {
    id: identity.id,
    name: identity.name,
    version: identity.appVersion,
    role: session.role,
    addresses: network.addresses,
    port: identity.port,
    route: output.route,
    hostName: session.speaker?.hostName ?? null,
    masterVolume: session.source?.masterVolume ?? null,
    level: stats.level,
    rooms: listRooms(states),
    peers: Object.values(peers.byId).map(({ id, displayName, platform, role, state, address }) => ({
      id,
      name: displayName,
      platform,
      role,
      state,
      address,
    })),
    prompts,
    measurement,
    tuning,
  };
}
