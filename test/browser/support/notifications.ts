import type { Page } from '@playwright/test';

/** Grants the permission, and records each notification that the page shows. Call before `goto`. */
export async function spyOnNotifications(page: Page) {
  await page.context().grantPermissions(['notifications']);
  // Passed as a string, because the transpiler wraps named functions in a helper that the page lacks.
  await page.addInitScript(`
    window.shownNotifications = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.shownNotifications.push(this);
      }
    };
  `);
  return {
    getDelivered: () => page.evaluate(() => window.shownNotifications.map(({ title, body }) => ({ title, body }))),
    tapLastDelivered: () =>
      page.evaluate(() => void window.shownNotifications.at(-1).dispatchEvent(new Event('click'))),
  };
}
