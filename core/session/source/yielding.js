import { YIELD_TIMEOUT_MS } from '../../model/limits.js';
import { createTimedPrompt } from '../timedPrompt.js';

/** Answers a takeover: at once for a device that is trusted or has played here, and for a stranger after a dialog. */
export function createYielding(context, { stopAutomatically }) {
  const { stores, sessions, links, trust, peerList } = context;
  const prompt = createTimedPrompt(context, {
    name: 'yieldRequest',
    timeoutMs: YIELD_TIMEOUT_MS,
    onTimeout: () => answer(true),
  });
  let promptedLink = null;

  function takePromptedLink() {
    const link = promptedLink;
    promptedLink = null;
    if (link) prompt.hide();
    return link;
  }

  function yieldTo(link) {
    takePromptedLink()?.close('refused');
    if (sessions.source) stopAutomatically('takenOver', { name: peerList.getProvenName(link.peer) });
    link.close('yielded');
  }

  function handleTakeover(link) {
    const { id } = link.peer;
    if (!sessions.source || trust.isTrusted(id) || stores.saved.getState().devices[id]?.hasPlayed) {
      yieldTo(link);
    } else if (!promptedLink && prompt.tryShow(id, { peerId: id, peerName: peerList.getProvenName(link.peer) })) {
      promptedLink = link;
      link.listen({}, takePromptedLink);
    } else {
      link.close('refused');
    }
  }

  /** An answer that arrives after the dialog has gone is ignored. */
  function answer(shouldYield) {
    const link = takePromptedLink();
    if (link && shouldYield) yieldTo(link);
    else link?.close('refused');
  }

  links.onRequest('takeover', handleTakeover);
  stores.session.subscribe(() => !sessions.source && answer(true));

  return { handleTakeover, answer };
}
