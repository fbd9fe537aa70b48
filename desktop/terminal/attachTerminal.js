import { createInterface } from 'node:readline';

import { answerQuestion, getQuestion } from '../app/prompts.js';
import { getStatus } from '../app/status.js';
import { describeNotice } from './describeNotice.js';
import { describeRole, describeRoom } from './describeStatus.js';

const REFRESH_INTERVAL_MS = 500;
/** A log gets a room's line when its condition changes, and otherwise every 30 s. */
const REFRESHES_PER_LOG_LINE = 60;
/** Nobody reads and answers a question this fast: such a line was typed earlier, perhaps for another question. */
const TYPE_AHEAD_MS = 200;

function showStatusLines({ stores, screen, getMissingNames }) {
  let loggedKeys = [];
  let refreshCount = 0;

  /** Each line has a key, which changes when the line deserves another entry in a log. */
  function listLines(status) {
    const period = Math.floor(refreshCount / REFRESHES_PER_LOG_LINE);
    const toLine = (text) => ({ key: text, text });
    const toRoomLine = (room) => ({
      key: [period, room.id, room.state, room.stats?.health, room.stats?.problem].join(),
      text: describeRoom(room),
    });
    const requestedPeers = status.peers.filter(({ state }) => state === 'requested');
    return [
      toLine(describeRole(status)),
      ...status.rooms.map(toRoomLine),
      ...requestedPeers.map(({ name }) => toLine(`${name}: waiting for an answer`)),
      ...getMissingNames().map((name) => toLine(`${name}: not found yet`)),
    ];
  }

  function refreshLines() {
    const status = getStatus(stores);
    const lines = listLines(status);
    refreshCount += 1;
    if (screen.isInteractive) {
      if (!getQuestion(status.prompts)) screen.setLiveLines(lines.map(({ text }) => text));
      return;
    }
    lines.filter(({ key }) => !loggedKeys.includes(key)).forEach(({ text }) => screen.printLine(text));
    loggedKeys = lines.map(({ key }) => key);
  }

  setInterval(refreshLines, REFRESH_INTERVAL_MS).unref();
}

/** Reads the input only while a question is open, because the system stops a background job that reads its terminal. */
function askQuestions(device, screen, getInput) {
  let openQuestion = null;
  let lineReader = null;

  function updateQuestion(prompts) {
    const question = getQuestion(prompts);
    if (question === openQuestion) return;
    openQuestion = question;
    lineReader?.close();
    lineReader = null;
    if (!question) return;
    // Redrawing would erase what the user types.
    screen.setLiveLines([]);
    screen.printLine(question);
    if (!getInput) return;
    const printError = (error) => screen.printLine(error.message);
    const askTimeMs = performance.now();
    lineReader = createInterface({ input: getInput() });
    lineReader.on('error', printError).on('line', (text) => {
      const wasTypedAhead = getInput().isTTY && performance.now() - askTimeMs < TYPE_AHEAD_MS;
      if (!wasTypedAhead) answerQuestion(device, text).catch(printError);
    });
  }

  device.stores.prompts.subscribe(updateQuestion);
  updateQuestion(device.stores.prompts.getState());
}

/** Shows the device at the terminal. `getInput` returns the stream of answers, and is null when there is none. */
export function attachTerminal({ device, screen, getInput, getMissingNames }) {
  const { notices } = device.stores;
  const printNotice = ({ latest }) => latest && screen.printLine(describeNotice(latest));
  notices.subscribe(printNotice);
  printNotice(notices.getState());
  showStatusLines({ stores: device.stores, screen, getMissingNames });
  askQuestions(device, screen, getInput);
}
