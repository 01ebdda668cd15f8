import { size } from '../../src/theme/tokens';
import { clickButton, expect, test } from './support/test';

async function openSavedClasses(page) {
  await page.getByRole('tab', { name: 'Library' }).click();
  await clickButton(page, /My classes and favourites/);
}

/** Opens the editor on a new class of March 1, 2 and 3. */
async function createDraft(page, className) {
  await openSavedClasses(page);
  await clickButton(page, 'New class');
  await page.getByRole('textbox', { name: 'Name' }).fill(className);
  await clickButton(page, 'Add exercises');
  for (const name of [/^March 1 /, /^March 2 /, /^March 3 /]) await page.getByRole('checkbox', { name }).click();
  await clickButton(page, 'Done');
}

test('acceptance 3: a guest plays a free exercise to its end, and its log and a streak of 1 stay on the device', async ({
  device,
  page,
}) => {
  await device.start();
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('searchbox').fill('ПЛИЕ 3');
  await clickButton(page, /^Demi-plié 3/);
  await clickButton(page, 'Start');
  await clickButton(page, 'Begin the class');
  await expect(page.getByRole('heading', { name: 'Beautifully done' })).toBeVisible({ timeout: 60_000 });
  await clickButton(page, 'Done');
  await expect(page.getByRole('heading', { name: '1 day in a row' })).toBeVisible();

  await device.relaunch();
  await expect(page.getByRole('heading', { name: '1 day in a row' })).toBeVisible();
});

test('acceptance 8: ten beginner minutes of legs and hips total 9 to 11 minutes, with no exercise twice', async ({
  device,
  page,
}) => {
  // Only the rows in view are mounted, so the window is tall enough for them all.
  await page.setViewportSize({ width: 390, height: 6000 });
  await device.start();
  await clickButton(page, /Build a session/);
  for (const name of ['Legs and hips', '10', 'Beginner']) await page.getByRole('radio', { name, exact: true }).click();
  await clickButton(page, 'Build my class');

  const total = await page.getByText(/^(9|10|11)\smin\s· \d+ exercises$/).innerText();
  const rows = page.getByRole('button', { name: /\d:\d\d\s· Beginner/ });
  await expect(rows).toHaveCount(Number(total.match(/(\d+) exercises/)[1]));
  const exercises = (await rows.allInnerTexts()).map(
    (row) => row.match(/^(?<title>.+)\n(?<min>\d+):(?<sec>\d+)/).groups,
  );
  expect(new Set(exercises.map(({ title }) => title)).size).toBe(exercises.length);
  const seconds = exercises.reduce((sum, { min, sec }) => sum + min * 60 + Number(sec), 0);
  expect(Math.abs(seconds - 600)).toBeLessThanOrEqual(15);
});

test('a class saved in one browser plays in another, and its removal stays removed', async ({
  device,
  page,
  secondDevice,
  account,
}) => {
  const getSavedClasses = async () => (await account.sync()).savedClasses;
  await device.start({ email: account.email });
  await createDraft(page, 'Before <b>breakfast</b>');

  await page.getByRole('button', { name: /^March 1 / }).focus();
  for (const key of ['Enter', 'Tab', 'Enter', 'Enter']) await page.keyboard.press(key);
  await clickButton(page, 'Save');
  await expect.poll(getSavedClasses).toMatchObject([{ exerciseIds: ['march-2', 'march-3', 'march-1'] }]);

  const secondPage = secondDevice.page;
  await secondDevice.start({ email: account.email });
  await openSavedClasses(secondPage);
  await clickButton(secondPage, /^Before <b>breakfast/);
  await clickButton(secondPage, 'Start');
  await clickButton(secondPage, 'Begin the class');
  await expect(secondPage.getByRole('heading', { name: 'March 2' })).toBeVisible();
  await expect(secondPage.getByText('Breathe out.')).toBeVisible();

  await clickButton(page, 'Delete class');
  await clickButton(page, 'Delete');
  await expect.poll(getSavedClasses).toMatchObject([{ deletedAt: expect.any(Number) }]);
  await secondDevice.relaunch();
  await openSavedClasses(secondPage);
  await expect(secondPage.getByText(/^Save a class that you built/)).toBeVisible();
  expect(await getSavedClasses()).toMatchObject([{ deletedAt: expect.any(Number) }]);
});

test('dragging an exercise by its handle reorders the class', async ({ device, page }) => {
  await device.start();
  await createDraft(page, 'Morning');
  const rows = page.getByRole('button', { name: /^March \d / });
  const { x, y, width, height } = await rows.first().boundingBox();
  const handleX = x + width + size.touch / 2;

  await page.mouse.move(handleX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(handleX, y + height * 2.75, { steps: 20 });
  await page.mouse.up();

  await expect(rows).toContainText(['March 2', 'March 3', 'March 1']);
});
