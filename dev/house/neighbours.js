/** Long enough to see the "requested" state on the inviting phone. */
const ANSWER_DELAY_MS = 800;

const PENDING_PEER_STATES = ['requested', 'connecting'];

/** Makes a phone without a screen allow every request, as its owner would. */
export function allowEveryRequest({ device: { stores, commands }, hardware }) {
  hardware.store.subscribe(
    (state) => state.prompts[0],
    (prompt) => prompt?.answer(true),
  );

  let answerTimeout;
  stores.prompts.subscribe(({ consent }) => {
    clearTimeout(answerTimeout);
    if (consent) answerTimeout = setTimeout(() => commands.answerConsent('allow'), ANSWER_DELAY_MS);
  });
}

/** Shares a neighbour's music with the device `guestId`, and stops sharing once that device declines or leaves. */
export async function inviteFromNeighbour({ stores, commands }, guestId) {
  await commands.inviteSpeaker(guestId);

  // The stats change several times a second for as long as it shares, and once more when it stops.
  const unsubscribe = stores.stats.subscribe(() => {
    const isPending = PENDING_PEER_STATES.includes(stores.peers.getState().byId[guestId]?.state);
    const isSpeaker = stores.session.getState().source?.speakerIds.includes(guestId);
    if (isPending || isSpeaker) return;
    unsubscribe();
    commands.stopSharing();
  });
}
