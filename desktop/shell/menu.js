import { STRINGS } from './strings.js';

/** The menu-bar item's menu for a status of the device, as an Electron menu template. */
export function createMenuTemplate({ language, role, hostName, lastSpeakerIds, opensAtLogin }, actions) {
  const { menu } = STRINGS[language];

  function startSharing() {
    actions.runCommand('startSharing', { speakerIds: lastSpeakerIds });
    if (lastSpeakerIds.length === 0) actions.openWindow();
  }

  const roleItems = {
    idle: [
      { label: menu.ready, enabled: false },
      { label: menu.startSharing, click: startSharing },
    ],
    source: [
      { label: menu.sharing, enabled: false },
      { label: menu.stopSharing, click: () => actions.runCommand('stopSharing') },
    ],
    speaker: [
      // Electron reads a single ampersand as a mnemonic.
      { label: menu.speakerFor.replace('{{name}}', () => hostName?.replaceAll('&', '&&')), enabled: false },
      { label: menu.stopPlaying, click: () => actions.runCommand('stopPlaying') },
    ],
  };

  return [
    ...roleItems[role],
    { type: 'separator' },
    { label: menu.open, click: actions.openWindow },
    {
      label: menu.openAtLogin,
      type: 'checkbox',
      checked: opensAtLogin,
      click: (item) => actions.setOpenAtLogin(item.checked),
    },
    { type: 'separator' },
    { label: menu.quit, click: actions.quitApp },
  ];
}
