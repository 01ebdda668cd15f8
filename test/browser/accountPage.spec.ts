import AxeBuilder from '@axe-core/playwright';
import { STRINGS } from '../../account/strings';
import { LOCAL } from '../../dev/addresses';
import { clickButton, expect, test } from './support/test';

const DELETION_URL = `${LOCAL.api}/me?*`;

const expectHeading = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible();

async function signIn(page, email, strings = STRINGS.en) {
  await clickButton(page, strings.signIn);
  await page.getByLabel('Or any address').fill(email);
  await clickButton(page, 'Continue');
}

async function expectAccessible(page) {
  expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(page.viewportSize().width);
}

test.beforeEach(({ page }) => page.goto(LOCAL.accountPage));

test('a learner deletes their account on the web page', async ({ page, account }) => {
  await signIn(page, account.email);
  await expect(page.getByText(account.email)).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Delete my account');

  await expectHeading(page, 'Your account has been deleted');
  await expect(page.getByText('doesn’t cancel a subscription')).toBeVisible();
  await expect(account.sync()).rejects.toThrow('account-deleted');
});

test('cancelling keeps the account', async ({ page, account }) => {
  await signIn(page, account.email);
  await clickButton(page, 'Keep my account');
  await expectHeading(page, 'Delete your account');
  await expect(account.sync()).resolves.toBeDefined();
});

test('the session does not outlive the page', async ({ page, account }) => {
  await signIn(page, account.email);
  await expectHeading(page, 'Delete this account?');
  expect(await page.evaluate(() => [localStorage.length, sessionStorage.length, location.hash])).toEqual([0, 0, '']);
});

test('a Google account that never used the app is not given an account', async ({ page, sandbox }) => {
  for (let attempt = 0; attempt < 2; attempt++) {
    await signIn(page, `unknown-${sandbox}@example.com`);
    await expect(page.getByRole('alert')).toContainText('There is no Aplomb account');
  }
});

test('a retry confirms a deletion whose response was lost', async ({ page, account }) => {
  // A route that is added during the sign-in's redirect can miss the next page's requests.
  await page.route(DELETION_URL, (route) => route.fetch().then(() => route.abort()));
  await signIn(page, account.email);
  await clickButton(page, 'Delete my account');
  await expect(page.getByRole('alert')).toContainText('We couldn’t confirm the deletion');
  await page.unroute(DELETION_URL);
  await clickButton(page, 'Delete my account');
  await expectHeading(page, 'Your account has been deleted');
});

test.describe('in a Dutch browser, narrow and dark', () => {
  test.use({ locale: 'nl-BE', colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  test('a chosen language overrides the browser’s, up to the confirmation mail', async ({ page, account }) => {
    await expectHeading(page, STRINGS.nl.title);
    await page.getByRole('link', { name: 'Русский' }).click();
    await signIn(page, account.email, STRINGS.ru);
    await expectHeading(page, STRINGS.ru.confirmTitle);
    await expectAccessible(page);
    await clickButton(page, STRINGS.ru.confirm);
    await expectHeading(page, STRINGS.ru.deletedTitle);
    expect(await account.mail()).toMatchObject([{ subject: 'Ваш аккаунт Aplomb удалён' }]);
  });
});
