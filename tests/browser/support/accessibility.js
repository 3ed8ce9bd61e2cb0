import axe from 'axe-core';
import { expect } from 'playwright/test';

/** Fails on anything that axe-core finds on the screen in front. */
export const expectAccessible = async (page) => {
  await page.evaluate(axe.source);
  const findViolations = () =>
    page.evaluate(async () => {
      const { violations } = await window.axe.run();
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`)
      );
    });
  // Polled, since a toast or a sheet on its way in or out is half transparent.
  await expect.poll(findViolations).toEqual([]);
};

/** Runs in the page: scales text as a phone's font setting does, which leaves pictures alone. */
const scaleText = (scale) => {
  document.querySelector('#text-scale')?.remove();
  const rules = [...document.querySelectorAll('[dir=auto], input, textarea')]
    .filter((element) => !element.closest('svg, [data-testid=badge]'))
    .map((element, index) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      element.dataset.scaled = index;
      if (/material/i.test(fontFamily)) return '';
      const height = lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`;
      return `[data-scaled="${index}"], [data-scaled="${index}"] span:not([dir]) {
        font-size: calc(${fontSize} * ${scale}) !important; line-height: ${height} !important }`;
    });
  const sheet = Object.assign(document.createElement('style'), { id: 'text-scale' });
  sheet.textContent = rules.join('\n');
  if (scale !== 1) document.head.append(sheet);
};

/** Runs in the page: the texts that stick out of a box around them, or that are cut short. */
const findClippedText = () => {
  const SLACK = 3;
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';

  const isClipped = (node) => {
    const range = document.createRange();
    range.selectNode(node);
    const text = range.getBoundingClientRect();
    let [checkX, checkY] = [true, true];
    for (let box = node.parentElement; box !== document.body; box = box.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      if (display === 'contents' || display === 'inline') continue;
      const { left, right, top, bottom, height } = box.getBoundingClientRect();
      if (scrolls(overflowY) && height < 44) return true;
      checkX &&= !scrolls(overflowX);
      checkY &&= !scrolls(overflowY);
      // A line may end in a space that hangs past its box.
      const hang = box === node.parentElement && overflowX === 'visible' ? Infinity : 4 * SLACK;
      if (checkX && (text.left < left - SLACK || text.right > right + hang)) return true;
      if (checkY && height > 0 && (text.top < top - SLACK || text.bottom > bottom + SLACK))
        return true;
    }
    return false;
  };

  const clipped = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: element, textContent: words } = walker.currentNode;
    const isShown = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!isShown || element.closest('svg') || !/[\p{L}\d]/u.test(words)) continue;
    if (isClipped(walker.currentNode)) clipped.push(words);
  }
  return clipped;
};

/** Makes the screen 320 points wide with text at 200%. The returned function puts it back. */
export const enlargeText = async (page) => {
  const size = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  await page.evaluate(scaleText, 2);
  return async () => {
    await page.evaluate(scaleText, 1);
    await page.setViewportSize(size);
  };
};

/** Fails if any text on the screen in front is cut off at 200% and 320 points wide. */
export const expectReadableWhenLarge = async (page) => {
  const restore = await enlargeText(page);
  await expect.poll(() => page.evaluate(findClippedText)).toEqual([]);
  await restore();
};
