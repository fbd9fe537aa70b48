import { test as baseTest } from '@playwright/test';

import { startDevServer } from '../../../dev/server/devServer.mjs';
import { expect } from './expect.js';
import { attachHouse } from './house.js';

export { expect, retryRecording } from './expect.js';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const HOUSE_VIEWPORT = { width: 1500, height: 1100 };

function isOutsideLoopback(url) {
  const { protocol, hostname } = new URL(url);
  return !['data:', 'blob:'].includes(protocol) && hostname !== '127.0.0.1';
}

export const test = baseTest.extend({
  /** What the pages read from /dev/config.json. */
  devConfig: [{ emulators: null }, { option: true, scope: 'worker' }],
  /** A RegExp for the console errors that a test causes on purpose. */
  expectedConsoleError: [null, { option: true }],

  devServer: [
    async ({ devConfig }, use) => {
      const server = await startDevServer({ pagesDirectory: process.env.ROOMCHOIR_PAGES_DIRECTORY, config: devConfig });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** Fails a test on a request that leaves loopback or on a console error, which a missing translation also is. */
  context: async ({ context, expectedConsoleError }, use) => {
    const errors = [];
    const urls = [];
    context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    context.on('weberror', (webError) => errors.push(webError.error().stack));
    context.on('request', (request) => urls.push(request.url()));
    await use(context);
    expect(
      errors.filter((error) => !expectedConsoleError?.test(error)),
      'console errors',
    ).toEqual([]);
    expect(urls.filter(isOutsideLoopback), 'requests that left loopback').toEqual([]);
  },

  /** Opens the house page. The options are settings, such as `language` and `theme`, and `isFirstRun`. */
  openHouse: async ({ page, devServer }, use) => {
    await use(async (options) => {
      await page.setViewportSize(HOUSE_VIEWPORT);
      await page.goto(`${devServer.url}/house`);
      return attachHouse(page, options);
    });
  },

  /** Opens the phone page, with the same options and `viewport` and `neighbourCount`. */
  openPhone: async ({ page, devServer }, use) => {
    await use(async ({ viewport = PHONE_VIEWPORT, neighbourCount = 2, ...options } = {}) => {
      await page.setViewportSize(viewport);
      await page.goto(`${devServer.url}/?neighbours=${neighbourCount}`);
      return attachHouse(page, options);
    });
  },
});
