import AxeBuilder from '@axe-core/playwright';

import { expect } from './expect.js';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Runs in the page. Lists text that is truncated, that leaves its container, or that breaks inside a word. */
export function findClippedText() {
  const TOLERANCE_PX = 1.5;
  const problems = [];

  function getTextRects(node, start, end) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function isOutsideAncestor(rect, element) {
    let canScroll = false;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(ancestor);
      const box = ancestor.getBoundingClientRect();
      if (display === 'inline' || box.width === 0) continue;
      if (overflowX === 'auto') return false;
      canScroll ||= overflowY === 'auto';
      if (rect.left < box.left - TOLERANCE_PX || rect.right > box.right + TOLERANCE_PX) return true;
      if (overflowY === 'hidden' && !canScroll && rect.bottom > box.bottom + TOLERANCE_PX) return true;
    }
    return false;
  }

  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!element.checkVisibility({ visibilityProperty: true }) || element.closest('[inert]')) continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      const rects = getTextRects(node, index, index + word.length);
      const isAfterSoftHyphen = node.data[index - 1] === '\u00ad';
      if (rects.length > (isAfterSoftHyphen ? 2 : 1)) problems.push(`"${word}" breaks across lines in "${node.data}"`);
      if (rects.some((rect) => isOutsideAncestor(rect, element)))
        problems.push(`"${word}" is cut off in "${node.data}"`);
    }
  }
  return problems;
}

// Both audits poll, because a transition may still be running.
export const expectAccessible = (page) => expect.poll(() => findViolations(page)).toEqual([]);
export const expectNothingClipped = (page) => expect.poll(() => page.evaluate(findClippedText)).toEqual([]);
