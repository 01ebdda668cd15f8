import { DAY_MS } from '../../src/domain/days';
import { EXERCISE_SEC } from './support/catalogue';
import { completeExercises, trackMediaElements } from './support/playback';
import { clickButton, expect, test } from './support/test';

/** A clip may be rendered on request first. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

async function downloadOpenItem(page) {
  await clickButton(page, /^Download /);
  await expect(page.getByRole('button', { name: /^Remove download/ })).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}

/** Waits until the video, the voice and the piano all play from the device. */
async function expectLocalPlayback(page) {
  const countLocalTracks = () =>
    page.evaluate(
      () =>
        window
          .getMediaElements()
          .filter(({ src, paused, currentTime }) => src.startsWith('blob:') && !paused && currentTime > 0).length,
    );
  await expect.poll(countLocalTracks, { intervals: [100] }).toBe(3);
}

test.beforeEach(({ page }) => trackMediaElements(page));

test('acceptance 10: a downloaded exercise plays fully in airplane mode, and its log syncs after reconnecting', async ({
  page,
  device,
  account,
}) => {
  const getServerLogs = async () => (await account.sync()).logs ?? [];
  await device.start({ email: account.email });
  await page.getByRole('tab', { name: 'Library' }).click();
  await clickButton(page, /^March 1 /);
  await downloadOpenItem(page);

  await device.goOffline();
  await clickButton(page, 'Start');
  await clickButton(page, 'Begin the class');
  await expectLocalPlayback(page);
  await expect(page.getByRole('heading', { name: 'Beautifully done' })).toBeVisible();
  expect(await getServerLogs()).toEqual([]);

  await device.goOnline();
  await expect.poll(getServerLogs).toMatchObject([{ completed: true, durationSec: EXERCISE_SEC }]);
});

test('a downloaded class has its pictures, video, voice and piano a week after a kill, offline', async ({
  page,
  device,
}) => {
  async function openMorningRoutine() {
    await clickButton(page, /^See all/);
    await clickButton(page, 'Details: Morning routine');
  }
  const countLocalPictures = () =>
    page
      .locator('img[src^="blob:"]')
      .evaluateAll(
        (images) => new Set(images.filter(({ naturalWidth }) => naturalWidth > 0).map(({ src }) => src)).size,
      );

  await page.clock.install();
  await device.start();
  await openMorningRoutine();
  await downloadOpenItem(page);

  await device.goOffline();
  await device.relaunch({ at: Date.now() + 7 * DAY_MS });
  await openMorningRoutine();
  await expect.poll(countLocalPictures, 'the cover and three posters').toBe(4);
  await clickButton(page, 'Start');
  await clickButton(page, 'Begin the class');
  await expectLocalPlayback(page);
  await completeExercises(page, 3);
  await expect(page.getByRole('heading', { name: 'Beautifully done' })).toBeVisible();
});
