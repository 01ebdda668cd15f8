import AxeBuilder from '@axe-core/playwright';
import { readSheet } from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';
import { LOCAL } from '../../dev/addresses';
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
  terms: [],
};

async function resetCatalogue(catalogue) {
  await clearFirestore();
  await publishAsEditor(catalogue);
}

const getTitleField = (page, language) => page.getByRole('textbox', { name: `Title in ${language}` });

async function openExercise(page, title) {
  await signInToConsole(page);
  await page.getByRole('link', { name: title }).click();
}

test('a special written on an empty project plays in the app after Retry', async ({ page, secondDevice }) => {
  const appPage = secondDevice.page;
  await resetCatalogue({ exercises: [], programmes: [], terms: [] });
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

  test('a video that is not published has a preview', async ({ page }) => {
    await openExercise(page, 'March 1');
    await page.getByLabel('Video', { exact: true }).fill('video-unpublished');

    await expect(page.locator('video[src*="video-unpublished"]')).not.toHaveJSProperty('videoWidth', 0);
  });

  test('a rollback shows the text that it brings back', async ({ page, request }) => {
    await openExercise(page, 'March 1');
    await getTitleField(page, 'English').fill('Stride 1');
    await saveDraft(page);
    await publishDraft(page);
    await openSection(page, 'History');

    await page.getByRole('link', { name: 'Roll back to publication 1' }).click();
    await expect(page.getByRole('insertion')).toHaveText('March');
    await clickButton(page, 'Roll back');
    await clickButton(page, 'Roll back now');

    await expect(page.getByText('Learners now see publication 1')).toBeVisible();
    expect(await (await request.get(`${LOCAL.api}/catalogue`)).text()).not.toContain('Stride');
  });

  test('a learner is told that the console is for editors', async ({ page, account }) => {
    await signInToConsole(page, account.email);

    await expect(page.getByRole('heading', { name: 'The console is for editors' })).toBeVisible();
  });

  test('unsaved work from two tabs survives a reload', async ({ page, context }) => {
    await openExercise(page, 'March 1');
    const secondTab = await context.newPage();
    await secondTab.goto(page.url());
    await getTitleField(secondTab, 'Russian').fill('Шаг');
    await expect(getTitleField(page, 'Russian')).toHaveValue('Шаг');
    await getTitleField(page, 'Dutch').fill('Half geschr');

    await secondTab.reload();

    await expect(getTitleField(secondTab, 'Dutch')).toHaveValue('Half geschr');
    await expect(getTitleField(secondTab, 'Russian')).toHaveValue('Шаг');
  });

  test('a cue that replaces a removed one is saved without its translations', async ({ page }) => {
    await openExercise(page, 'March 1');
    await clickButton(page, 'Remove cue 1');
    await clickButton(page, 'Add a cue');
    await page.keyboard.type('Breathe.');
    await saveDraft(page);

    await page.reload();

    await expect(page.getByLabel(/^Cue \d+ in English/).last()).toHaveValue('Breathe.');
    await expect(page.getByLabel(/^Cue \d+ in Dutch/).last()).toHaveValue('');
  });

  test('a first save that is repeated after a lost response creates one item', async ({ page }) => {
    await signInToConsole(page);
    await page.getByRole('link', { name: 'New exercise' }).click();
    await getTitleField(page, 'English').fill('Fondu');
    await page.route('**/admin/exercises', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await clickButton(page, 'Save draft');
    await expect(page.getByRole('alert')).toContainText('did not answer');
    await getTitleField(page, 'English').fill('Fondu devant');

    await page.getByRole('button', { name: 'Save draft' }).dblclick();

    await expect(page.getByText('Saved, but not ready')).toBeVisible();
    await openSection(page, 'Exercises');
    await expect(page.getByRole('link', { name: 'Fondu' })).toHaveText(['Fondu devant']);
  });

  test('a correction in an exported spreadsheet reaches the draft', async ({ page }) => {
    await signInToConsole(page);
    await openSection(page, 'Spreadsheet');
    const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Download .xlsx')]);
    const rows = (await readSheet(await download.path())).map((row) =>
      row.map((cell) => (cell === 'March 1' ? 'Stride 1' : cell)),
    );
    // A sheet this large is inflated in a worker, which the page's content security policy must allow.
    const notes = Array(30_000).fill(['Note']);
    const buffer = await writeExcelFile([
      { sheet: 'Notes', data: notes },
      { sheet: 'Texts', data: rows },
    ]).toBuffer();

    await page.locator('[type=file]').setInputFiles({ name: 'texts.xlsx', mimeType: 'application/zip', buffer });
    await clickButton(page, 'Save 1 text');

    await page.getByRole('link', { name: 'Go to Publish' }).click();
    await expect(page.getByRole('link', { name: 'Stride 1' })).toBeVisible();
  });

  test('markup in a title is shown as text', async ({ page }) => {
    await openExercise(page, 'March 1');
    await getTitleField(page, 'English').fill('<b>March</b> & more');

    await saveDraft(page);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('<b>March</b> & more');
  });

  test('a conflicting save keeps both editors’ changes and the chosen version', async ({ page, secondDevice }) => {
    const secondPage = secondDevice.page;
    await openExercise(page, 'March 1');
    await openExercise(secondPage, 'March 1');
    await getTitleField(secondPage, 'Dutch').fill('Lopen');
    await getTitleField(secondPage, 'Russian').fill('Шаги');
    await getTitleField(page, 'Dutch').fill('Stappen');
    await saveDraft(page);

    await clickButton(secondPage, 'Save draft');
    await clickButton(secondPage, 'Compare and choose');
    await secondPage.getByRole('radio', { name: 'Theirs Stappen' }).check();
    await clickButton(secondPage, 'Keep these');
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
      'terms/_new': 'New term',
      spreadsheet: 'Spreadsheet',
      publish: 'Publish',
      history: 'History',
      'history/1': 'Publication 1',
    };
    for (const [route, heading] of Object.entries(headingsByRoute)) {
      await page.goto(new URL(`#/${route}`, page.url()).href);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
      expect((await new AxeBuilder({ page }).analyze()).violations, route).toEqual([]);
    }
  });
});
