import { LANGUAGES } from '@roomchoir/core';

import { createPhone } from '../../../mobile/src/services/phone/createPhone.js';
import { createPhonePorts } from '../../../mobile/src/services/phone/createPhonePorts.js';
import { requireFromMobile } from './expo.js';
import { createScriptedModules } from './scriptedModules.js';

const i18n = requireFromMobile('i18next').createInstance();
await i18n.init({
  lng: 'en',
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { system: requireFromMobile(`./src/i18n/${language}/system.json`) }]),
  ),
});

/** The real adapters on scripted modules. */
export async function createScriptedPorts(options) {
  const phone = createScriptedModules(options);
  return { ...phone, ports: await createPhonePorts(phone.modules) };
}

/** A real device, with its adapters and its notifications, on scripted modules. */
export async function startScriptedPhone(options) {
  const phone = createScriptedModules(options);
  const { device, close } = await createPhone(phone.modules, i18n.t);

  function sendAction(actionId) {
    phone.state.actionIds.push(actionId);
    phone.emit('onAction');
  }

  function tapAction(notification, label) {
    const { id, opensApp } = notification.actions.find((action) => action.label === label);
    sendAction(id);
    if (opensApp) phone.setAppState('active');
  }

  return {
    ...phone,
    close,
    sendAction,
    tapAction,
    id: device.stores.identity.getState().id,
    commands: device.commands,
    getState: (storeName) => device.stores[storeName].getState(),
    isSounding: () => [...phone.state.rings.values()].some(({ gain, hasSound }) => gain > 0 && hasSound),
  };
}

/** Two phones that have found each other. The host's music is playing. */
export async function startPair(speakerOptions) {
  const host = await startScriptedPhone({ name: 'Host', isPlayerActive: true });
  const { time, network } = host;
  const speaker = await startScriptedPhone({
    name: 'Kitchen',
    address: '192.168.1.11',
    time,
    network,
    ...speakerOptions,
  });
  await time.waitUntil(() => speaker.id in host.getState('peers').byId);
  return { host, speaker, time };
}

/** A pair whose speaker trusts the host, and is playing its music. */
export async function startSession(speakerOptions) {
  const { host, speaker, time } = await startPair(speakerOptions);
  await speaker.commands.trustHost(host.id);
  await time.waitFor(host.commands.inviteSpeaker(speaker.id));
  await time.waitUntil(() => speaker.isSounding() && host.isSounding());
  return { host, speaker, time };
}
