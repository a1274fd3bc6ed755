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

/**
 * The names of the controls whose centre cannot be scrolled into view, or lies under another
 * element. The screen is left scrolled to the first of them, or else as it was.
 */
export function findUnreachableControls(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const CONTROL_SELECTOR =
      'input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=menuitem]';
    const initialPositions = new Map<Element, { scrollLeft: number; scrollTop: number }>();

    function getCentre(element: Element) {
      const { left, top, width, height } = element.getBoundingClientRect();
      return { x: left + width / 2, y: top + height / 2 };
    }

    // Not scrollIntoView, which also moves ancestors that the user cannot scroll.
    function scrollToControl(control: HTMLElement) {
      for (let parent = control.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        if (overflowX !== 'auto' && overflowY !== 'auto') continue;
        if (!initialPositions.has(parent)) {
          initialPositions.set(parent, {
            scrollLeft: parent.scrollLeft,
            scrollTop: parent.scrollTop,
          });
        }
        if (overflowX === 'auto') parent.scrollLeft += getCentre(control).x - getCentre(parent).x;
        if (overflowY === 'auto') parent.scrollTop += getCentre(control).y - getCentre(parent).y;
      }
    }

    function isReachable(control: HTMLElement): boolean {
      scrollToControl(control);
      const { x, y } = getCentre(control);
      // Hit testing passes through a disabled control, which must be in reach once it is enabled.
      control.style.setProperty('pointer-events', 'auto', 'important');
      const topElement = document.elementFromPoint(x, y);
      control.style.removeProperty('pointer-events');
      return control.contains(topElement);
    }

    const topLayer = document.querySelector('[aria-modal=true]') ?? document;
    const controls = [...topLayer.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)].filter(
      (control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'),
    );
    const unreachableControls = controls.filter((control) => !isReachable(control));
    initialPositions.forEach((position, scroller) => Object.assign(scroller, position));
    // An overlay that depends on the scroll position can then react before the next call.
    if (unreachableControls[0]) scrollToControl(unreachableControls[0]);
    return unreachableControls.map((control) => control.ariaLabel ?? control.innerText);
  });
}
