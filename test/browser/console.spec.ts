import AxeBuilder from '@axe-core/playwright';
import { publishAsEditor } from '../../dev/run/seed/editor';
import { clearFirestore } from '../stack/firestore';
import { FIXTURE } from './support/catalogue';
import { openSection, publishDraft, saveDraft, signInToConsole } from './support/console';
import { SHARED_VISUAL_AND_VOICE_IDS as MEDIA_IDS } from './support/media';
import { getPlayingTracks, trackMediaElements } from './support/playback';
import { clickButton, expect, test } from './support/test';

const MORNING_SPECIAL = FIXTURE.programmes.find(({ id }) => id === 'morning');
const MORNING_CATALOGUE = {
  exercises: FIXTURE.exercises.filter(({ id }) => MORNING_SPECIAL.plan[0].includes(id)),
  programmes: [MORNING_SPECIAL],
};

async function resetCatalogue(catalogue) {
  await clearFirestore();
  await publishAsEditor(catalogue);
}

const getTitleField = (page, language) => page.getByLabel(`Title in ${language}`);

async function openExercise(page, title) {
  await signInToConsole(page);
  await page.getByRole('link', { name: title }).click();
}

test('a special written on an empty project plays in the app after Retry', async ({ page, secondDevice }) => {
  const appPage = secondDevice.page;
  await resetCatalogue({ exercises: [], programmes: [] });
  await trackMediaElements(appPage);
  await secondDevice.start();
  await expect(appPage.getByText('No programmes yet')).toBeVisible();

  await signInToConsole(page);
  await page.getByRole('link', { name: 'New exercise' }).click();
  await getTitleField(page, 'English').fill('Gentle plié');
  await page.getByLabel('Video', { exact: true }).fill(MEDIA_IDS.video);
  await page.getByLabel('Picture', { exact: true }).fill(MEDIA_IDS.poster);
  await page.getByLabel('Piano', { exact: true }).fill(FIXTURE.exercises[0].musicTrackId);
  await page.getByLabel('English voice', { exact: true }).fill(MEDIA_IDS.voice);
  await saveDraft(page);

  await openSection(page, 'Programmes');
  await page.getByRole('link', { name: 'New programme' }).click();
  await getTitleField(page, 'English').fill('First special');
  await clickButton(page, 'Add Gentle plié');
  await page.getByLabel('Cover picture', { exact: true }).fill(MEDIA_IDS.poster);
  await page.getByLabel('Free for everyone').check();
  await saveDraft(page);
  await publishDraft(page);

  await clickButton(appPage, 'Retry');
  await clickButton(appPage, /First special/);
  await clickButton(appPage, 'Begin the class');
  await expect(appPage.getByRole('heading', { name: 'Gentle plié' })).toBeVisible();
  await expect.poll(async () => (await getPlayingTracks(appPage)).video?.positionSec).toBeGreaterThan(0.5);
});

test.describe('with one published special', () => {
  test.beforeEach(() => resetCatalogue(MORNING_CATALOGUE));

  test('a rollback restores the earlier catalogue in the app', async ({ page, secondDevice }) => {
    await signInToConsole(page);
    await openSection(page, 'Programmes');
    await page.getByRole('link', { name: 'Morning routine' }).click();
    await getTitleField(page, 'English').fill('Renamed special');
    await saveDraft(page);
    await publishDraft(page);
    await secondDevice.start();
    await expect(secondDevice.page.getByText('Renamed special').first()).toBeVisible();

    await openSection(page, 'History');
    await clickButton(page, 'Roll back to publication 1');
    await clickButton(page, 'Roll back now');
    await expect(page.getByText('Learners now see the catalogue of publication 1.')).toBeVisible();
    await secondDevice.relaunch();

    await expect(secondDevice.page.getByText('Morning routine').first()).toBeVisible();
  });

  test('a learner is told that the console is for editors', async ({ page, account }) => {
    await signInToConsole(page, account.email);

    await expect(page.getByRole('heading', { name: 'This desk is for editors' })).toBeVisible();
  });

  test('an unsaved form survives a reload', async ({ page }) => {
    await openExercise(page, 'March 1');
    await getTitleField(page, 'Dutch').fill('Half geschr');

    await page.reload();

    await expect(getTitleField(page, 'Dutch')).toHaveValue('Half geschr');
  });

  test('markup in a title is shown as text', async ({ page }) => {
    await openExercise(page, 'March 1');
    await getTitleField(page, 'English').fill('<b>March</b> & more');

    await saveDraft(page);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('<b>March</b> & more');
  });

  test('a save that conflicts with another editor’s can be merged', async ({ page, secondDevice }) => {
    const secondPage = secondDevice.page;
    await openExercise(page, 'March 1');
    await openExercise(secondPage, 'March 1');
    await getTitleField(page, 'Dutch').fill('Stappen');
    await saveDraft(page);
    await getTitleField(secondPage, 'Russian').fill('Шаги');

    await clickButton(secondPage, 'Save draft');
    await clickButton(secondPage, 'Keep both our changes');
    await saveDraft(secondPage);

    await page.reload();
    await expect(getTitleField(page, 'Dutch')).toHaveValue('Stappen');
    await expect(getTitleField(page, 'Russian')).toHaveValue('Шаги');
  });

  test('the voice preview is synthesized again after a cue changes', async ({ page, request }) => {
    await openExercise(page, 'March 1');
    const fetchVoice = async () =>
      (
        await request.get(await page.getByLabel('Preview: English voice').getAttribute('src'), {
          failOnStatusCode: true,
        })
      ).body();
    const originalVoice = await fetchVoice();

    await page.getByLabel('Cue 1 in English').fill('Lift your knees.');
    await saveDraft(page);

    expect((await fetchVoice()).equals(originalVoice)).toBe(false);
  });

  test('axe finds no violation on any page of the console', async ({ page }) => {
    await signInToConsole(page);
    const headingsByRoute = {
      'exercises/march-1': 'March 1',
      exercises: 'Exercises',
      'programmes/morning': 'Morning routine',
      programmes: 'Programmes',
      publish: 'Publish',
      history: 'History',
    };
    for (const [route, heading] of Object.entries(headingsByRoute)) {
      await page.goto(new URL(`#/${route}`, page.url()).href);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
      expect((await new AxeBuilder({ page }).analyze()).violations, route).toEqual([]);
    }
  });
});
