import type { Page } from '@playwright/test';

/** The visible texts that reach outside the screen's width, their control or a clipping ancestor. */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 2;

    function isClipped(element: HTMLElement): boolean {
      const box = element.getBoundingClientRect();
      if (element.scrollWidth > element.clientWidth + TOLERANCE_PX) return true;
      // Glyphs may reach a little outside their line box without being cut.
      if (element.scrollHeight > element.clientHeight * 1.15 + TOLERANCE_PX) return true;
      let checksHeight = true;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        if (overflowX === 'auto' && overflowY === 'hidden') return false;
        if (overflowY === 'auto' || overflowY === 'scroll') checksHeight = false;
        if (overflowX === 'visible' && !parent.matches('button, [role=radio], [role=tab]'))
          continue;
        const bounds = parent.getBoundingClientRect();
        const horizontalExcess = Math.max(bounds.left - box.left, box.right - bounds.right);
        const verticalExcess = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
        if (horizontalExcess > TOLERANCE_PX) return true;
        if (checksHeight && verticalExcess > TOLERANCE_PX) return true;
      }
      return false;
    }

    return [...document.querySelectorAll<HTMLElement>('[dir=auto]:not(input)')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter(isClipped)
      .map((element) => element.innerText);
  });
}
