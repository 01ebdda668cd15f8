import { WITHOUT_DUTCH_VOICE } from './support/catalogue';
import { signInThrough } from './support/device';
import { completeExercises, getPlayingTracks, trackMediaElements } from './support/playback';
import { seedEnrollment } from './support/seedStorage';
import { clickButton, expect, test } from './support/test';

async function startSplitsClass(page) {
  await seedEnrollment(page, 'splits-14');
  await page.goto('/');
  await clickButton(page, 'Start today');
}

test('a guest completes day 1 of the splits and signs in, and a second browser shows that progress', async ({
  page,
  secondDevice,
  account,
}) => {
  await page.clock.install();
  await page.goto('/');
  await page.getByRole('radio', { name: 'Splits' }).click();
  await clickButton(page, 'Skip');
  await clickButton(page, 'See the plan');
  await clickButton(page, 'Start programme');
  await clickButton(page, 'Save');
  await clickButton(page, 'Start today');
  await clickButton(page, 'Begin the class');
  await completeExercises(page, 5);
  await expect(page.getByText('Day 1 of 14 complete')).toBeVisible();
  await clickButton(page, 'Done');
  await expect(page.getByRole('heading', { name: '1 day in a row' })).toBeVisible();

  await clickButton(page, 'Settings');
  await signInThrough(page.getByRole('button', { name: 'Sign in with Google' }), account.email);
  await expect.poll(async () => (await account.sync()).logs?.length).toBe(1);

  await secondDevice.start({ email: account.email });
  await expect(secondDevice.page.getByText('Done for today')).toBeVisible();
  await expect(secondDevice.page.getByRole('heading', { name: '1 day in a row' })).toBeVisible();
});

test('acceptance 1: a fresh install that is offline shows "No programmes yet", and Retry loads the catalogue', async ({
  page,
  device,
}) => {
  await page.route('**/catalogue*', (route) => route.abort('internetdisconnected'));
  await device.start();
  await expect(page.getByText('No programmes yet')).toBeVisible();

  await page.unroute('**/catalogue*');
  await clickButton(page, 'Retry');

  await expect(page.getByText('Choose a goal')).toBeVisible();
});

test('acceptance 9: an exercise without a Dutch voice plays the English voice in a Dutch UI', async ({ page }) => {
  await trackMediaElements(page);
  await seedEnrollment(page, 'splits-14', { language: 'nl' });
  await page.goto('/');
  await page.getByRole('tab').nth(2).click();
  await page.getByRole('searchbox').fill('tendu 2');
  await clickButton(page, /^Battement tendu 2/);
  await page
    .getByRole('button', { name: /^Start/ })
    .last()
    .click();

  await expect
    .poll(() => getPlayingTracks(page))
    .toMatchObject({ voice: { mediaId: `voice-en-${WITHOUT_DUTCH_VOICE}` } });
  await expect(page.getByRole('button', { name: 'Pauzeren' })).toBeVisible();
  await expect(page.getByText('Adem uit.').last()).toBeVisible();
});

test('the clocks of video, voice and piano all advance', async ({ page }) => {
  await trackMediaElements(page);
  await startSplitsClass(page);

  for (const kind of ['video', 'voice', 'piano']) {
    await expect.poll(async () => (await getPlayingTracks(page))[kind]?.positionSec, kind).toBeGreaterThan(1);
  }
});

test('a failed voice stream leaves video and piano playing', async ({ page, control }) => {
  await control.setSwitches({ brokenVoice: true });
  await trackMediaElements(page);
  await startSplitsClass(page);

  await expect.poll(async () => Object.keys(await getPlayingTracks(page)).sort()).toEqual(['piano', 'video']);
});

test('a failed video stream offers to skip the exercise', async ({ page, control }) => {
  await control.setSwitches({ brokenVideo: true });
  await startSplitsClass(page);
  await expect(page.getByText('This exercise won’t play')).toBeVisible();

  await control.setSwitches({ brokenVideo: false });
  await clickButton(page, 'Skip this exercise');

  await expect(page.getByRole('heading', { name: 'Demi-plié 9' })).toBeVisible();
  await expect(page.getByText('Breathe out.')).toBeVisible();
});
