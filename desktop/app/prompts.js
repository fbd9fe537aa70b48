import { UserError } from '../userError.js';

const ANSWER_WORDS = {
  yes: ['y', 'yes', 'allow'],
  always: ['a', 'always', 'always allow'],
  no: ['n', 'no', 'decline'],
};
const CONSENT_ANSWERS = { yes: 'allow', always: 'always', no: 'decline' };

/** Returns the question that the `prompts` store's state puts to the user, or null. */
export function getQuestion({ consent, takeover, yieldRequest }) {
  if (consent) return `${consent.hostName} wants to play here. Allow? (yes, always, no)`;
  if (yieldRequest) return `${yieldRequest.peerName} wants to become the source. Hand over? (yes, no)`;
  if (takeover && !takeover.isWaiting) return `${takeover.sourceName} is already the source. Take over? (yes, no)`;
  return null;
}

/** Answers that question with typed text. */
export async function answerQuestion({ stores, commands }, text) {
  const prompts = stores.prompts.getState();
  const answer = Object.keys(ANSWER_WORDS).find((key) => ANSWER_WORDS[key].includes(text.trim().toLowerCase()));
  if (!answer) throw new UserError(`"${text.trim()}" is not an answer. Use yes, always or no.`);
  if (!getQuestion(prompts)) throw new UserError('No question is open. Have the other device ask again.');
  if (prompts.consent) await commands.answerConsent(CONSENT_ANSWERS[answer]);
  else if (prompts.yieldRequest) await commands.answerYieldRequest(answer !== 'no');
  else await commands.answerTakeover(answer !== 'no');
}
