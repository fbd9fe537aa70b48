import { parseTypedInteger, volumeSchema } from '@roomchoir/core';

import { describeNotice } from '../terminal/describeNotice.js';
import { UserError } from '../userError.js';
import { isSameName } from './names.js';
import { answerQuestion } from './prompts.js';
import { parseSpeakerName } from './startOptions.js';
import { getStatus } from './status.js';

function findRoom(rooms, text) {
  const matches = rooms.filter(({ id, name }) => isSameName(id, text) || isSameName(name, text));
  if (matches.length === 1) return matches[0];
  if (matches.length > 1) {
    throw new UserError(`Several rooms are named "${text}". Use an id: ${matches.map(({ id }) => id).join(', ')}.`);
  }
  throw new UserError(`No room "${text}" is playing. Use one of: ${rooms.map(({ name }) => name).join(', ')}.`);
}

function parseJsonArgument(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new UserError(`The argument ${text} is not JSON. Put text in double quotes: '"text"'.`, { cause });
  }
}

/** What the subcommands do in the running app. A handler that changes something resolves to the line to print. */
export function createControlHandlers({ device, autoShare, windowHost, quitApp }) {
  const { stores, commands } = device;

  return {
    getStatus: () => getStatus(stores),
    getWindowUrl: () => windowHost.getUrl(),

    async startSharing(speakerNames) {
      const result = await autoShare.shareWith(speakerNames.map(parseSpeakerName));
      if (result === 'refused') throw new UserError(describeNotice(stores.notices.getState().latest));
      if (result === 'takeoverNeeded') {
        const { sourceName } = stores.prompts.getState().takeover;
        throw new UserError(`${sourceName} is already the source. Take over with npm run desktop -- answer yes.`);
      }
      return result === 'started' ? 'Sharing.' : 'Sharing starts when this computer is on a network.';
    },

    async stopSession() {
      autoShare.cancel();
      await commands.stopSharing();
      await commands.stopPlaying();
      return 'Stopped.';
    },

    async setVolume(volumeText, roomText) {
      const { data: volume, success } = volumeSchema.safeParse(parseTypedInteger(volumeText));
      if (!success) throw new UserError(`"${volumeText}" is not a volume. Use a number from 0 to 100.`);
      const { role, rooms } = getStatus(stores);
      if (role === 'idle') throw new UserError('Nothing is playing. Start with npm run desktop -- share NAME.');
      if (role === 'source' && !roomText) {
        await commands.setMasterVolume(volume);
        return `Master volume: ${volume}`;
      }
      const room = roomText ? findRoom(rooms, roomText) : rooms[0];
      await commands.updateRoom(room.id, { volume });
      return `Volume of ${room.name}: ${volume}`;
    },

    async answerPrompt(text) {
      await answerQuestion(device, text);
      return 'Answered.';
    },

    async callCommand(name, jsonArguments) {
      if (!Object.hasOwn(commands, name)) throw new UserError(`There is no command "${name}". See docs/device-api.md.`);
      return JSON.stringify((await commands[name](...jsonArguments.map(parseJsonArgument))) ?? null);
    },

    quitApp() {
      // The reply is written first.
      setImmediate(quitApp);
      return 'Quitting.';
    },
  };
}
