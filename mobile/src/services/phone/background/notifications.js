// What the Android notifications and tile say for a state of the device. `state` maps store names to their states, and
// an action's `id` is one that `actions.js` runs.

const createAction = (id, label, opensApp = false) => ({ id, label, opensApp });

function describeSource({ state, isWaitingForNetwork, speakerIds }, t) {
  if (isWaitingForNetwork) return t('system:status.waitingForNetwork');
  if (state === 'captureBlocked') return t('system:status.captureBlocked');
  if (speakerIds.length === 0) return t('system:status.noSpeakers');
  return t('system:status.speakerCount', { count: speakerIds.length });
}

function describeSpeaker({ state }, { pauseReason, droppedRoute }, t) {
  if (pauseReason !== 'routeDropped') return t(`system:speakerState.${state}`);
  return droppedRoute.kind === 'wired'
    ? t('system:status.cableDropped')
    : t('system:status.routeDropped', { name: droppedRoute.label });
}

/** Android shows at most three actions, so "previous" is only on the screen. */
function createSpeakerActions({ state, canUseRemote }, t) {
  const stopAction = createAction('stop', t('system:action.stop'));
  if (!canUseRemote) return [stopAction];
  const toggleAction =
    state === 'hostSilent'
      ? createAction('remote:play', t('system:action.play'))
      : createAction('remote:pause', t('system:action.pause'));
  return [toggleAction, createAction('remote:next', t('system:action.next')), stopAction];
}

/** The foreground service's notification, or `null` when the service should not run. */
export function createStatusNotification({ session, preferences, identity, network, output }, t) {
  if (session.source) {
    return {
      title: t('system:status.sharing'),
      text: describeSource(session.source, t),
      actions: [createAction('stop', t('system:action.stop'))],
    };
  }
  if (session.speaker) {
    return {
      title: t('system:status.speakerFor', { name: session.speaker.hostName }),
      text: describeSpeaker(session.speaker, output, t),
      actions: createSpeakerActions(session.speaker, t),
    };
  }
  if (!preferences.keepReady) return null;
  return {
    title: t('system:status.ready'),
    text: network.isConnected
      ? t('system:status.visibleAs', { name: identity.name })
      : t('system:status.waitingForNetwork'),
    actions: [createAction('stopReady', t('system:action.stop'))],
  };
}

const createConsentAlert = ({ hostId, hostName }, t) => ({
  title: t('system:consent.title', { name: hostName }),
  text: t('system:consent.text'),
  actions: ['allow', 'always', 'decline'].map((answer) =>
    createAction(`consent:${answer}:${hostId}`, t(`system:consent.${answer}`)),
  ),
});

const createYieldAlert = ({ peerName }, t) => ({
  title: t('system:yield.title', { name: peerName }),
  text: t('system:yield.text'),
  actions: [createAction('yield:keep', t('system:yield.keep')), createAction('yield:accept', t('system:yield.accept'))],
});

const createResumeAlert = (t) => ({
  title: t('system:resume.title'),
  text: t('system:resume.text'),
  actions: [createAction('share', t('system:resume.action'), true)],
});

const createMuteAlert = (t) => ({ title: t('system:mute.title'), text: t('system:mute.text'), actions: [] });

/** Every alert by tag, `null` for those that should not show. The screens ask for themselves while they are open. */
export function createAlerts({ session, prompts, phone, trim }, t) {
  const isInBackground = !phone.isInForeground;
  return {
    consent: isInBackground && prompts.consent ? createConsentAlert(prompts.consent, t) : null,
    yield: isInBackground && prompts.yieldRequest ? createYieldAlert(prompts.yieldRequest, t) : null,
    resume: phone.canResume && session.role === 'idle' ? createResumeAlert(t) : null,
    mute: trim.isMuteUnsupported && session.source?.state === 'live' ? createMuteAlert(t) : null,
  };
}

export function createTile({ session }, t) {
  const isActive = session.source !== null && session.source.state !== 'starting';
  return { isActive, subtitle: isActive ? t('system:tile.on') : t('system:tile.off') };
}
