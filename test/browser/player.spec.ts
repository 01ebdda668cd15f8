import { createEdition } from '../../src/domain/catalogue/edition';
import { createAuthoredVariant } from '../support/builders';
import { FIXTURE } from './support/catalogue';
import { emulateSafeAreaInsets } from './support/safeArea';
import { seedEnrollment } from './support/seedStorage';
import { clickButton, expect, test } from './support/test';

const LANDSCAPE = { viewport: { width: 844, height: 390 }, insets: { top: 0, right: 59, bottom: 21, left: 59 } };
const MAX_DRIFT_SEC = 0.08;
/** The media host serves a guest only the files that are free in the published fixture. */
const EASIER_VIDEO_ID = 'video-march-2';

/** The exercise is also lengthened, so that it outlasts the test. */
function addVariant(exercise) {
  const easierVariant = createAuthoredVariant(exercise.id, {
    videoId: EASIER_VIDEO_ID,
    voiceTrackIds: exercise.voiceTrackIds,
  });
  return { ...exercise, durationSec: 40, easierVariant };
}

function getVisibleVideo(page) {
  return page.locator('video').evaluateAll((videos) => {
    const video = videos.find((element) => element.checkVisibility({ opacityProperty: true }));
    return { src: video?.src, positionSec: video?.currentTime, height: video?.clientHeight };
  });
}

test.beforeEach(async ({ page }) => {
  const edition = createEdition({ ...FIXTURE, exercises: FIXTURE.exercises.map(addVariant) }, 'en');
  await page.route('**/catalogue?*', (route) => route.fulfill({ json: edition }));
  await seedEnrollment(page, 'splits-14');
  await page.goto('/');
  await clickButton(page, 'Start today');
  await expect.poll(async () => (await getVisibleVideo(page)).positionSec).toBeGreaterThan(1);
  await clickButton(page, 'Pause');
});

test('Easier shows the other video at the same position', async ({ page }) => {
  const { positionSec } = await getVisibleVideo(page);

  await page.getByRole('switch', { name: 'Easier' }).click();

  await expect.poll(async () => (await getVisibleVideo(page)).src).toContain(EASIER_VIDEO_ID);
  expect(Math.abs((await getVisibleVideo(page)).positionSec - positionSec)).toBeLessThan(MAX_DRIFT_SEC);
});

test('the picture takes the full height in landscape', async ({ page }) => {
  await emulateSafeAreaInsets(page, LANDSCAPE.insets);
  await page.setViewportSize(LANDSCAPE.viewport);

  await expect.poll(async () => (await getVisibleVideo(page)).height).toBe(LANDSCAPE.viewport.height);
});
