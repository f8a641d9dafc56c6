import type { Page } from '@playwright/test';

/** Runs in the page. `userTexts` are names, which a list may shorten with an ellipsis. */
function findOverflowInPage(userTexts: string[]): string[] {
  const TOLERANCE_PX = 1;
  const WORD_PATTERN = /[\p{Script=Latin}\p{Script=Cyrillic}]{2,}/gu;

  function hasBrokenWord(textNode: Node): boolean {
    return [...textNode.textContent.matchAll(WORD_PATTERN)].some((match) => {
      const range = new Range();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return new Set([...range.getClientRects()].map((rect) => Math.round(rect.top))).size > 1;
    });
  }

  function isTruncated(element: HTMLElement): boolean {
    // Glyphs may exceed a tight line box, so only half a line or more counts as hidden text.
    const halfLinePx = parseFloat(getComputedStyle(element).lineHeight) / 2;
    return (
      element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
      element.scrollHeight > element.clientHeight + halfLinePx
    );
  }

  function overflowsContainer(element: HTMLElement): boolean {
    const text = element.getBoundingClientRect();
    const control = element.closest('button, [role=radio], [role=switch], [role=checkbox]');
    const box = control?.getBoundingClientRect();
    const overflowsPx = [-text.left, text.right - innerWidth];
    if (box)
      overflowsPx.push(
        box.left - text.left,
        text.right - box.right,
        box.top - text.top,
        text.bottom - box.bottom,
      );
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowX !== 'hidden') continue;
      overflowsPx.push(text.right - parent.getBoundingClientRect().right);
    }
    return Math.max(...overflowsPx) > TOLERANCE_PX;
  }

  const root = document.querySelector('[role=dialog]') ?? document.body;
  const elements = [...root.querySelectorAll<HTMLElement>('[dir=auto]:not(input, textarea)')];
  return elements
    .filter((element) => element.checkVisibility())
    .flatMap((element) => {
      const text = element.textContent;
      const textNodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
      const hasUserText = userTexts.some((userText) => text.includes(userText));
      if (overflowsContainer(element)) return [`overflows: ${text}`];
      if (!hasUserText && isTruncated(element)) return [`truncated: ${text}`];
      return !hasUserText && textNodes.some(hasBrokenWord) ? [`broken word: ${text}`] : [];
    });
}

/** Lists the visible texts that leave their container, are cut off, or wrap within a word. */
export function findTextOverflow(page: Page, userTexts: string[]): Promise<string[]> {
  return page.evaluate(findOverflowInPage, userTexts);
}
