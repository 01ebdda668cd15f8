import { RELEASE_URL } from '../stack/webExport';
import { clickButton, expect, test } from './support/test';

// The release entry, built with an API URL but without adapters or sign-in settings.
test.use({ baseURL: RELEASE_URL });

test('the release says that signing in is unavailable', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Continue with Google');
  await expect(page.getByRole('alert')).toContainText('Signing in isn’t available in this version');
});

test('the release says that Premium is unavailable', async ({ device, page }) => {
  await device.start();
  await clickButton(page, /Bedtime stretch/);
  await expect(page.getByRole('heading', { name: 'Premium isn’t available in this version' })).toBeVisible();
});

test('the release says that reminders are unavailable', async ({ device, page }) => {
  await device.start();
  await clickButton(page, 'Settings');
  await expect(page.getByRole('button', { name: /Reminders/ })).toContainText('Unavailable');
});

test('the release plays a free class on captions', async ({ device, page }) => {
  await device.start();
  await clickButton(page, /Morning routine/);
  await clickButton(page, 'Begin the class');
  await expect(page.getByText('Breathe out.')).toBeVisible();
});
