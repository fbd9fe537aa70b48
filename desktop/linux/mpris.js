import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const PLAYER_NAME_PREFIX = 'org.mpris.MediaPlayer2.';
const PLAYER_OBJECT = ['/org/mpris/MediaPlayer2', 'org.mpris.MediaPlayer2.Player'];
const BUS_OBJECT = ['org.freedesktop.DBus', '/org/freedesktop/DBus', 'org.freedesktop.DBus'];
const METHODS = { play: 'Play', pause: 'Pause', next: 'Next', previous: 'Previous' };

async function runBusctl(...args) {
  const { stdout } = await promisify(execFile)('busctl', ['--user', '--json=short', '--timeout=2', ...args]);
  return stdout && JSON.parse(stdout).data;
}

async function listPlayerNames() {
  const [busNames] = await runBusctl('call', ...BUS_OBJECT, 'ListNames');
  return busNames.filter((name) => name.startsWith(PLAYER_NAME_PREFIX));
}

/**
 * Chooses among `players`, each `{ name, status }`. Pause goes to all that play, since all of them are shared. Another
 * command goes to one that plays, else to the one controlled last, else to a paused one.
 */
export function selectPlayers(players, command, lastPlayerName) {
  const playing = players.filter(({ status }) => status === 'Playing');
  if (command === 'pause') return playing;
  const last = players.filter(({ name }) => name === lastPlayerName);
  const paused = players.filter(({ status }) => status === 'Paused');
  return [...playing, ...last, ...paused, ...players].slice(0, 1);
}

/** The media port, over MPRIS. Resolves to undefined on a machine with no session bus or no busctl. */
export async function createMediaPort({ onError }) {
  let lastPlayerName = null;

  async function getPlayer(name) {
    return { name, status: await runBusctl('get-property', name, ...PLAYER_OBJECT, 'PlaybackStatus').catch(onError) };
  }

  async function sendCommand(command) {
    const players = await Promise.all((await listPlayerNames()).map(getPlayer));
    for (const { name } of selectPlayers(players, command, lastPlayerName)) {
      lastPlayerName = name;
      await runBusctl('call', name, ...PLAYER_OBJECT, METHODS[command]).catch(onError);
    }
  }

  const [{ status }] = await Promise.allSettled([listPlayerNames()]);
  return status === 'fulfilled' ? { sendCommand: (command) => sendCommand(command).catch(onError) } : undefined;
}
