import { readFile } from 'node:fs/promises';
import { getWallClock } from '../../src/domain/days';
import { CATALOGUE } from './support/catalogue';
import { PHONE } from './support/chromium';
import { signInThrough } from './support/device';
import { seedEnrollment } from './support/seedStorage';
import { clickButton, expect, test } from './support/test';

const getToday = () => getWallClock(Date.now(), PHONE.timezoneId).date;
const readLocalStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function deleteAccount(page) {
  await clickButton(page, 'Settings');
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
}

async function downloadExport(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, /Export my data/)]);
  return JSON.parse(await readFile(await download.path(), 'utf8'));
}

test('acceptance 12: deleting the account signs out, clears local data and says to cancel in the store', async ({
  device,
  page,
  account,
}) => {
  await account.addHistory(CATALOGUE, getToday());
  await device.start({ email: account.email });
  await expect(page.getByRole('heading', { name: '7 days in a row' })).toBeVisible();

  await deleteAccount(page);

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await expect(page.getByText(/cancel it in your app store/)).toBeVisible();
  expect(await readLocalStorage(page)).not.toContain(account.uid);
  expect(await account.mail()).toMatchObject([{ subject: 'Your Aplomb account has been deleted' }]);
});

test('acceptance 12: a second device is signed out and brings nothing back', async ({
  device,
  secondDevice,
  account,
}) => {
  const secondPage = secondDevice.page;
  await account.addHistory(CATALOGUE, getToday());
  await secondDevice.start({ email: account.email });
  await expect(secondPage.getByRole('heading', { name: '7 days in a row' })).toBeVisible();
  await secondDevice.goOffline();

  await device.start({ email: account.email });
  await deleteAccount(device.page);
  await secondDevice.goOnline();
  await expect(secondPage.getByText('You’ve been signed out')).toBeVisible();
  expect(await readLocalStorage(secondPage)).not.toContain(account.uid);

  await clickButton(secondPage, 'Settings');
  await signInThrough(secondPage.getByRole('button', { name: /Sign in with Google/ }), account.email);
  await expect(secondPage.getByText(account.email)).toBeVisible();
  expect((await downloadExport(secondPage)).records).toMatchObject({ logs: [], enrollments: [] });
});

test('a guest exports their data while offline', async ({ device, page }) => {
  await seedEnrollment(page, 'splits-14');
  await page.goto('/');
  await clickButton(page, 'Settings');
  await device.goOffline();
  expect((await downloadExport(page)).records.enrollments).toMatchObject([{ programmeId: 'splits-14' }]);
});
