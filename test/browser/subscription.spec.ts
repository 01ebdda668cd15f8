import { signInThrough } from './support/device';
import { completeExercises } from './support/playback';
import { clickButton, expect, test } from './support/test';

test('acceptance 2: a guest who taps a premium special sees three plans and the trial week', async ({
  device,
  page,
}) => {
  await device.start();
  await clickButton(page, /Bedtime stretch/);
  await expect(page.getByRole('radio')).toHaveText([
    /1 month.*7 days free.*\$12\.99.*Welcome offer/,
    /3 months.*7 days free.*\$29\.99/,
    /1 year.*7 days free.*\$79\.99/,
  ]);
});

test('acceptance 11: the paywall shows no welcome badge once introUsed is true', async ({
  device,
  page,
  account,
  sandbox,
  control,
}) => {
  await account.subscribe(sandbox);
  await control.setSubscription('expired');
  await device.start({ email: account.email });
  await clickButton(page, /Bedtime stretch/);
  await expect(page.getByRole('radio')).toHaveCount(3);
  await expect(page.getByText(/Welcome offer/)).toBeHidden();
});

test('a guest who picks a plan signs in, buys it and lands in the class they tapped', async ({
  device,
  page,
  account,
}) => {
  await device.start();
  await clickButton(page, /Bedtime stretch/);
  await page.getByRole('radio', { name: /1 year/ }).click();
  await signInThrough(page.getByRole('button', { name: 'Start my free trial' }), account.email);
  await clickButton(page, 'Begin the class');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Twist 10' })).toBeVisible();
});

test('a premium class streams to its end when the subscription ends during it', async ({
  device,
  page,
  account,
  sandbox,
  control,
}) => {
  await account.subscribe(sandbox);
  await page.clock.install();
  await device.start({ email: account.email });
  await clickButton(page, /^Bedtime stretch/);
  await clickButton(page, 'Begin the class');
  await clickButton(page, 'Pause');

  await control.setSubscription('expired');
  await page.clock.fastForward('45:00');
  const renewal = page.waitForResponse('**/media-token', { timeout: 0 });
  await clickButton(page, 'Resume');
  await completeExercises(page, 3);

  expect((await renewal).status()).toBe(403);
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
});
