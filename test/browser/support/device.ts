import { expect, type Locator, type Page, type Route } from '@playwright/test';
import type { Language } from '../../../src/domain/language';
import { LANGUAGE_NAMES } from '../../../src/i18n/languageNames';
import { translatorFor } from '../../../src/i18n/translator';

/** A string `name` must match the button's whole accessible name. */
export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses a button that opens the sign-in page, and signs in there. */
export async function signInThrough(button: Locator, email: string) {
  const [chooser] = await Promise.all([button.page().waitForEvent('popup'), button.click()]);
  await chooser.getByLabel('Or any address').fill(email);
  await Promise.all([chooser.waitForEvent('close'), chooser.getByRole('button', { name: 'Continue' }).click()]);
}

/** One browser with storage of its own, handled as a learner handles a phone. */
export function createDevice(page: Page, appUrl: string) {
  const context = page.context();
  let isOffline = false;

  /** A phone has the app's own files without a network. */
  async function serveOnlyTheApp(route: Route) {
    if (!isOffline) await route.fallback();
    else if (route.request().url().startsWith(`${appUrl}/`)) await route.fulfill({ response: await route.fetch() });
    else await route.abort('internetdisconnected');
  }

  return {
    page,

    /** Opens a fresh install and goes through Welcome to Home: with Google if `email` is given, or else as a guest. */
    async start({ email, language = 'en' }: { email?: string; language?: Language } = {}) {
      const t = translatorFor(language);
      await page.goto(appUrl);
      if (language !== 'en') await page.getByText(LANGUAGE_NAMES[language]).click();
      if (email) await signInThrough(page.getByRole('button', { name: t('welcome.google') }), email);
      else await page.getByRole('button', { name: t('welcome.skip') }).click();
      await expect(page.getByRole('tablist')).toBeVisible();
    },

    /** Kills the app and opens it again, with the device's clock moved to `at` if that is given. */
    async relaunch({ at }: { at?: string | number } = {}) {
      await page.goto('about:blank');
      if (at) await context.clock.setSystemTime(at);
      await page.goto(appUrl);
    },

    async goOffline() {
      isOffline = true;
      await context.route('**', serveOnlyTheApp);
      await context.setOffline(true);
    },

    async goOnline() {
      // The route stays installed: removing it would continue a request that is still being fulfilled.
      isOffline = false;
      await context.setOffline(false);
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
