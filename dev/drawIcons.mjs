// Draws the app's icons from mobile/assets/mark.json. Run: node dev/drawIcons.mjs
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { findChrome } from '../test/support/findChrome.js';

const ASSETS_URL = new URL('../mobile/assets/', import.meta.url);
const mark = JSON.parse(readFileSync(new URL('mark.json', ASSETS_URL), 'utf8'));

const BACKGROUND = 'radial-gradient(circle at 50% 0%, #9333EA, #4C1D95 55%, #1A0A2E 110%)';
/** Android masks an adaptive icon to a circle of 66/108 of its width, which a mark of this width fits. */
const ADAPTIVE_MARK_SCALE = 0.46;
/** macOS tints a black template image to suit the menu bar. */
const MENU_BAR_ICON = { markScale: 1, outlineColor: '#000000', accentColor: '#000000' };

const ICONS = {
  'icon.png': { sizePx: 1024, markScale: 0.64, background: BACKGROUND },
  'adaptive-icon.png': { sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE, outlineColor: '#C084FC' },
  'adaptive-icon-monochrome.png': { sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE, accentColor: '#FFFFFF' },
  'splash-icon.png': { sizePx: 1024, markScale: 0.6, outlineColor: '#C084FC' },
  'favicon.png': { sizePx: 96, markScale: 0.74, background: BACKGROUND, cornerRadius: '22%' },
  '../../desktop/shell/icons/trayTemplate.png': { sizePx: 18, ...MENU_BAR_ICON },
  '../../desktop/shell/icons/trayTemplate@2x.png': { sizePx: 36, ...MENU_BAR_ICON },
};

const createIconHtml = ({
  markScale,
  background = 'none',
  cornerRadius = 0,
  outlineColor = '#FFFFFF',
  accentColor = '#FB923C',
}) => `
  <div style="position: fixed; inset: 0; display: grid; place-items: center; background: ${background}; border-radius: ${cornerRadius}">
    <svg width="${markScale * 100}%" viewBox="0 0 ${mark.size} ${mark.size}" fill="none"
      stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${mark.outline}" stroke="${outlineColor}" />
      <path d="${mark.accent}" stroke="${accentColor}" />
    </svg>
  </div>`;

const browser = await chromium.launch({
  executablePath: findChrome(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--no-first-run'],
});
const page = await browser.newPage();
for (const [fileName, icon] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
  await page.setContent(createIconHtml(icon));
  await page.screenshot({ path: fileURLToPath(new URL(fileName, ASSETS_URL)), omitBackground: true });
}
await browser.close();
