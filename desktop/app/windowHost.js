import { getQuestion } from './prompts.js';

/** Loads and starts the window's server at its first use, so that a speaker with no screen pays nothing for it. */
export function createWindowHost({ device, storage, dataDirectory, printLine }) {
  let pendingServer = null;
  let isOpening = false;
  let isBuilt = false;
  let lastErrorMessage = null;

  function getServer() {
    pendingServer ??= import('../server/windowServer.js').then(({ startWindowServer }) =>
      startWindowServer({ device, storage }),
    );
    return pendingServer;
  }

  const getUrl = async () => (await getServer()).url;

  /** A window that cannot open is reported, and the sound goes on. */
  async function openWindow({ unlessVisible = false } = {}) {
    if (isOpening) return;
    isOpening = true;
    try {
      const server = await getServer();
      if (unlessVisible && server.hasVisibleWindow()) return;
      const { ensureWindowBuild } = await import('../server/windowBuild.js');
      const { checkDisplay, launchWindow } = await import('../server/launchWindow.js');
      checkDisplay();
      if (!isBuilt) await ensureWindowBuild({ printLine });
      isBuilt = true;
      await launchWindow({ url: server.url, dataDirectory });
      printLine('Opening the window. If none appears, get its address with npm run desktop -- window --print-url');
    } catch (error) {
      if (error.message !== lastErrorMessage) printLine(error.message);
      lastErrorMessage = error.message;
    } finally {
      isOpening = false;
    }
  }

  /** From now on, a question opens a window when none is visible. */
  function openForPrompts() {
    device.stores.prompts.subscribe((prompts, previousPrompts) => {
      if (getQuestion(prompts) && !getQuestion(previousPrompts)) openWindow({ unlessVisible: true });
    });
  }

  return { getUrl, openWindow, openForPrompts };
}
