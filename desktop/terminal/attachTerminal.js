import { createInterface } from 'node:readline';

import { answerQuestion, getQuestion } from '../app/prompts.js';
import { getStatus } from '../app/status.js';
import { describeNotice } from './describeNotice.js';
import { describeRole, describeRoom } from './describeStatus.js';

const REFRESH_INTERVAL_MS = 500;
/** A log gets a room's line when its condition changes, and otherwise every 30 s. */
const REFRESHES_PER_LOG_LINE = 60;

function showStatusLines(stores, screen) {
  let loggedKeys = [];
  let refreshCount = 0;

  function logChanges(status) {
    const period = Math.floor(refreshCount / REFRESHES_PER_LOG_LINE);
    const entries = [
      { key: describeRole(status), text: describeRole(status) },
      ...status.rooms.map((room) => ({
        key: [period, room.id, room.state, room.stats?.health, room.stats?.problem].join(),
        text: describeRoom(room),
      })),
    ];
    entries.filter(({ key }) => !loggedKeys.includes(key)).forEach(({ text }) => screen.printLine(text));
    loggedKeys = entries.map(({ key }) => key);
  }

  function refreshLines() {
    const status = getStatus(stores);
    refreshCount += 1;
    if (!screen.isInteractive) logChanges(status);
    else if (!getQuestion(status.prompts))
      screen.setLiveLines([describeRole(status), ...status.rooms.map(describeRoom)]);
  }

  setInterval(refreshLines, REFRESH_INTERVAL_MS).unref();
}

/** Reads `input` only while a question is open, because the system stops a background job that reads its terminal. */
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
    lineReader = createInterface({ input: getInput() });
    lineReader.on('line', (text) => answerQuestion(device, text).catch(printError)).on('error', printError);
  }

  device.stores.prompts.subscribe(updateQuestion);
  updateQuestion(device.stores.prompts.getState());
}

/** Shows the device at the terminal. `getInput` returns the stream of answers, and is null when there is none. */
export function attachTerminal({ device, screen, getInput }) {
  const { notices } = device.stores;
  const printNotice = ({ latest }) => latest && screen.printLine(describeNotice(latest));
  notices.subscribe(printNotice);
  printNotice(notices.getState());
  showStatusLines(device.stores, screen);
  askQuestions(device, screen, getInput);
}
