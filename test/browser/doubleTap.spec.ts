import { completeExercises } from './support/playback';
import { seedEnrollment } from './support/seedStorage';
import { clickButton, expect, test } from './support/test';

const TAP_INTERVAL_MS = 150;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ page }) => page.clock.install());

/** Taps the centre of `target` twice. The page's clock is paused, so that the interval does not depend on the load. */
async function doubleTap(target) {
  const page = target.page();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await expect(async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500)).toPass();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test('a double tap on Start programme does not save the reminder', async ({ page, device }) => {
  await device.start();
  await page.getByRole('tab', { name: 'Goals' }).click();
  await clickButton(page, /Splits in 14 days/);

  await doubleTap(page.getByRole('button', { name: 'Start programme' }));

  await page.getByRole('button', { name: 'Save' }).click({ trial: true });
});

test('a double tap on the last Skip does not close the summary', async ({ page }) => {
  // On a small phone, Done appears where Skip was.
  await page.setViewportSize({ width: 375, height: 667 });
  await seedEnrollment(page, 'splits-14');
  await page.goto('/');
  await clickButton(page, 'Start today');
  await completeExercises(page, 3);
  await clickButton(page, 'Skip exercise');

  await doubleTap(page.getByRole('button', { name: 'Skip exercise' }));

  await page.getByRole('button', { name: 'Done' }).click({ trial: true });
});

test('a double tap does not close the sheet that it opens', async ({ page, device }) => {
  await device.start();
  await page.getByRole('tab', { name: 'Library' }).click();

  await doubleTap(page.getByRole('button', { name: /^Filters/ }));

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click({ trial: true });
});
