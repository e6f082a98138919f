import type {Page} from '@playwright/test';

const CONTROL_SELECTOR =
  'input, textarea, select, [role=button], [role=radio], [role=checkbox], [role=switch], [role=slider], [role=menuitem]';

/** Lists the visible controls that lack a name or a 48 dp touch target. */
export function findInaccessibleControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(elements =>
    elements
      .filter(
        element =>
          element.offsetParent && !element.closest('[aria-hidden=true]'),
      )
      .map(element => ({
        name: element.getAttribute('aria-label') ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      }))
      .filter(({name, width, height}) => !name || width < 48 || height < 48),
  );
}
