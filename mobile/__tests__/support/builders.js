export const SELF_ID = '00000000-0000-4000-8000-000000000000';
export const BUILTIN_ROUTE = { key: 'builtin', kind: 'builtin', label: 'Speaker' };

export const buildPeer = ({ id = 'kitchen', name = 'Kitchen', ...overrides } = {}) => ({
  id,
  name,
  displayName: name,
  platform: 'android',
  role: 'idle',
  address: '192.168.1.20',
  port: 47800,
  lastSeenAt: 0,
  state: 'available',
  updateNeeded: null,
  ...overrides,
});

export const buildRoom = (overrides) => ({
  id: 'kitchen',
  name: 'Kitchen',
  platform: 'android',
  volume: 100,
  muted: false,
  channel: 'stereo',
  bassDb: 0,
  trebleDb: 0,
  isSmallSpeaker: false,
  manualOffsetMs: 0,
  route: BUILTIN_ROUTE,
  measuredLatencyMs: null,
  tunedDelayUs: 0,
  volumeLimit: 100,
  pauseReason: null,
  sleepEndsAt: null,
  ...overrides,
});

export const buildRoomStats = (overrides) => ({
  health: 'green',
  syncErrorUs: 200,
  clockOffsetUs: 0,
  roundTripUs: 3000,
  driftPpm: 12,
  bufferMs: 120,
  latencyMs: 40,
  lossPercent: 0,
  problem: null,
  ...overrides,
});

export const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** The `session` store of a source. The source's own room is added unless `rooms` has one with SELF_ID. */
export const buildSourceState = (rooms = [], overrides = {}) => ({
  role: 'source',
  speaker: null,
  source: {
    id: 'session',
    startedAt: 0,
    state: 'live',
    isWaitingForNetwork: false,
    sourcePlaysAlong: true,
    masterVolume: 100,
    speakerIds: rooms.map((room) => room.id).filter((id) => id !== SELF_ID),
    rooms: indexById([buildRoom({ id: SELF_ID, name: 'Pixel 8' }), ...rooms]),
    sleepEndsAt: null,
    ...overrides,
  },
});

/** The `session` store of a speaker. */
export const buildSpeakerState = (overrides) => ({
  role: 'speaker',
  source: null,
  speaker: {
    hostId: 'study',
    hostName: 'Study',
    state: 'playing',
    volume: 100,
    muted: false,
    channel: 'stereo',
    canUseRemote: false,
    sleepEndsAt: null,
    ...overrides,
  },
});
