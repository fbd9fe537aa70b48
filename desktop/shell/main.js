import { fork } from 'node:child_process';
import path from 'node:path';

import { app, dialog, Menu, Tray } from 'electron';

import { createMenuTemplate } from './menu.js';
import { showWindow } from './window.js';

// The shell holds no logic of its own: the device runs in a child process, as it does for `npm run desktop`.
let deviceProcess = null;
let tray = null;

// The device listens only once it has sent its first status, which creates the tray.
const sendMessage = (message) => tray && deviceProcess?.connected && deviceProcess.send(message);
const requestWindow = () => sendMessage({ type: 'openWindow' });

function showStatus(status) {
  if (!tray) {
    tray = new Tray(path.join(process.resourcesPath, 'trayTemplate.png'));
    if (!app.getLoginItemSettings().wasOpenedAtLogin) requestWindow();
  }
  const template = createMenuTemplate(
    { ...status, opensAtLogin: app.getLoginItemSettings().openAtLogin },
    {
      openWindow: requestWindow,
      runCommand: (name, ...args) => sendMessage({ type: 'command', name, args }),
      setOpenAtLogin: (openAtLogin) => app.setLoginItemSettings({ openAtLogin }),
      quitApp: () => app.quit(),
    },
  );
  tray.setContextMenu(Menu.buildFromTemplate(template));
}

function startDevice() {
  // Node reads its locale from LANG, which an app that the Finder starts does not have.
  const [language] = app.getLocale().split('-');
  deviceProcess = fork(path.join(process.resourcesPath, 'runtime/desktop/main.js'), [], {
    execArgv: ['--max-semi-space-size=1'],
    env: { ...process.env, ELECTRON_RUN_AS_NODE: '1', LANG: `${language}.UTF-8` },
  });
  deviceProcess.on('message', (message) => {
    if (message.type === 'status') showStatus(message.status);
    if (message.type === 'openWindow') showWindow(message.url);
    if (message.type === 'error') dialog.showErrorBox(app.name, message.message);
  });
  deviceProcess.on('close', (exitCode) => {
    deviceProcess = null;
    // A Roomchoir that already ran in a terminal has lent its window, which stays until the user closes it.
    const isWindowBorrowed = exitCode === 0 && !tray;
    if (!isWindowBorrowed) app.quit();
  });
}

// The device fades out and says goodbye first; its exit then quits the shell.
app.on('before-quit', (event) => {
  if (!deviceProcess) return;
  event.preventDefault();
  deviceProcess.kill();
});
app.on('window-all-closed', () => (deviceProcess ? app.dock.hide() : app.quit()));
app.on('activate', requestWindow);
app.on('second-instance', requestWindow);

if (app.requestSingleInstanceLock()) app.whenReady().then(startDevice);
else app.quit();
