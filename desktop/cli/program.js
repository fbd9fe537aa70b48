import path from 'node:path';

import { BUFFER_MODES } from '@roomchoir/core/model/limits.js';
import { Command, InvalidArgumentError } from 'commander';
import envPaths from 'env-paths';

import { APP_VERSION } from '../appVersion.js';
import { sendRequest } from '../control/client.js';
import { describeStatus } from '../terminal/describeStatus.js';
import { buildWindow, openRunningWindow, printDeviceId, printWindowUrl, startApp } from './actions.js';

const HELP_COMMAND = 'npm run desktop -- --help';

/** npm runs scripts in the project's root, and names the directory in which the user typed the command. */
const resolvePath = (text) => path.resolve(process.env.INIT_CWD ?? '', text);
const parseInputPath = (text) => (text === '-' ? text : resolvePath(text));
const appendValue = (text, values = []) => [...values, text];

function parseBufferMode(text) {
  const mode = BUFFER_MODES.find((name) => name.toLowerCase() === text.toLowerCase().replace(/[\s_-]/g, ''));
  if (!mode) throw new InvalidArgumentError(`Use ${BUFFER_MODES.join(' or ')}.`);
  return mode;
}

function formatUsageError(text) {
  const cause = text
    .replace(/^error: /, '')
    .trim()
    .replaceAll('\n', ' ')
    .replace(/\.$/, '');
  return `${cause[0].toUpperCase()}${cause.slice(1)}. See ${HELP_COMMAND}\n`;
}

function addSubcommands(program) {
  const request = (name, ...args) => sendRequest(program.opts().dataDir, name, args);
  const printReply = async (name, ...args) => console.log(await request(name, ...args));

  program
    .command('status')
    .description('show the role, the rooms and the other devices')
    .option('--json', 'print JSON')
    .action(async ({ json }) => {
      const status = await request('getStatus');
      console.log(json ? JSON.stringify(status, null, 2) : describeStatus(status).join('\n'));
    });
  program
    .command('share [speakers...]')
    .description('be the source and invite these speakers, by name or id')
    .action((speakers) => printReply('startSharing', speakers));
  program
    .command('stop')
    .description('stop sharing, or stop playing as a speaker')
    .action(() => printReply('stopSession'));
  program
    .command('volume <0-100> [room]')
    .description("set the volume of all rooms or of one; on a speaker, the speaker's own")
    .action((volume, room) => printReply('setVolume', volume, room));
  program
    .command('answer <yes|always|no>')
    .description('answer the open question, such as a request to play here')
    .action((answer) => printReply('answerPrompt', answer));
  program
    .command('call <command> [json...]')
    .description('run any command of docs/device-api.md, with JSON arguments')
    .action((name, jsonArguments) => printReply('callCommand', name, jsonArguments));
  program
    .command('window')
    .description("open the running app's window")
    .option('--print-url', 'print its address, which holds the secret, instead')
    .action(({ printUrl }) => (printUrl ? printWindowUrl : openRunningWindow)(program.opts().dataDir));
  program
    .command('quit')
    .description('end the running app')
    .action(() => printReply('quitApp'));
  program.command('build-window').description("build the window's screens now").action(buildWindow);
}

export function createProgram() {
  const program = new Command('npm run desktop --')
    .description('Roomchoir plays the sound of one device on the other phones and computers of your home, in sync.')
    .configureOutput({ outputError: (text, write) => write(formatUsageError(text)) })
    .option('--no-window', 'run in the terminal only')
    .option('--name <name>', "set this device's name")
    .option(
      '--data-dir <dir>',
      'keep the key and settings here',
      resolvePath,
      envPaths('roomchoir', { suffix: '' }).data,
    )
    .option('--output <sink>', 'play on this output, or on the system\'s with "default"')
    .option('--interface <name>', 'use only this network interface')
    .option('--print-id', "print this device's id, and exit")
    .option('--trust <id>', 'always allow this host (repeatable)', appendValue)
    .option('--share <name|id>', 'be the source and invite this speaker whenever it appears (repeatable)', appendValue)
    .option('--input <path>', 'share 48 kHz s16le stereo from a named pipe or "-", not system audio', parseInputPath)
    .option('--buffer <mode>', BUFFER_MODES.join(' or '), parseBufferMode)
    .version(APP_VERSION);
  addSubcommands(program);

  return program.allowExcessArguments().action((options) => {
    if (program.args.length > 0) program.error(`unknown command '${program.args[0]}'`);
    return options.printId ? printDeviceId(options.dataDir) : startApp(options);
  });
}
