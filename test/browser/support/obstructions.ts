import type { Page } from '@playwright/test';

const SAMPLE_STEP_PX = 16;

/** Returns the labels of the controls that a transparent element covers at some point, so that it takes their taps. */
export function findObstructedControls(page: Page) {
  return page.evaluate((stepPx) => {
    const controlSelector = 'button, input, a, [role=tab], [role=radio], [role=checkbox], [role=slider]';
    const labels = new Set();
    for (let x = stepPx / 2; x < innerWidth; x += stepPx) {
      for (let y = stepPx / 2; y < innerHeight; y += stepPx) {
        const hitElements = document.elementsFromPoint(x, y);
        const controlIndex = hitElements.findIndex((element) => element.closest(controlSelector));
        if (controlIndex < 1) continue;
        const isCoverTransparent = hitElements
          .slice(0, controlIndex)
          .every((element) => getComputedStyle(element).backgroundColor === 'rgba(0, 0, 0, 0)');
        const control = hitElements[controlIndex].closest(controlSelector);
        if (isCoverTransparent) labels.add(control.ariaLabel ?? control.textContent);
      }
    }
    return [...labels];
  }, SAMPLE_STEP_PX);
}
