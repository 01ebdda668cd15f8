import { buildStarterCatalogue } from '../../content/catalogue';
import { createEdition } from '../../src/domain/catalogue/edition';
import { FIXTURE } from './support/catalogue';
import { emulateFontScale } from './support/fontScale';
import { seedEnrollment } from './support/seedStorage';
import { clickButton, expect, test } from './support/test';

const findLongest = (texts) => texts.toSorted((a, b) => b.ru.length - a.ru.length)[0];
const countLines = (text) => text.evaluate((node) => node.clientHeight / parseFloat(getComputedStyle(node).lineHeight));

test.use({ viewport: { width: 320, height: 568 } });

test('at 200% text and 320 pt, the longest Russian title wraps and the player stays whole', async ({ page }) => {
  const starterExercises = buildStarterCatalogue().exercises;
  const title = findLongest(starterExercises.map((exercise) => exercise.title));
  const setup = findLongest(starterExercises.map((exercise) => exercise.setup));
  const exercises = FIXTURE.exercises.map((exercise) => ({ ...exercise, title, setup, cues: [] }));
  await page.route('**/catalogue?*', (route) =>
    route.fulfill({ json: createEdition({ ...FIXTURE, exercises }, 'ru') }),
  );
  await emulateFontScale(page, 2);
  await seedEnrollment(page, 'splits-14', { language: 'ru' });
  await page.goto('/');
  await expect(page.getByText('Начать занятие'), 'The font scale is emulated').toHaveCSS('font-size', '32px');

  await clickButton(page, 'Начать занятие');

  const heading = page.getByRole('heading', { name: title.ru });
  const pauseButton = page.getByRole('button', { name: 'Пауза' });
  for (const element of [heading, page.getByText(setup.ru), page.getByRole('timer'), pauseButton]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }
  expect(await countLines(heading)).toBeGreaterThanOrEqual(2);
});
