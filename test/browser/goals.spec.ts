import { DAY_MS } from '../../src/domain/days';
import { CATALOGUE } from './support/catalogue';
import { completeExercises } from './support/playback';
import { seedEnrollment } from './support/seedStorage';
import { clickButton, expect, test } from './support/test';

async function openGoal(page, titlePattern) {
  await page.getByRole('tab', { name: 'Goals' }).click();
  await clickButton(page, titlePattern);
}

async function enrolInGoal(page, titlePattern) {
  await openGoal(page, titlePattern);
  await clickButton(page, 'Start programme');
  await clickButton(page, 'Save');
}

test('acceptance 4: 80% of day 1 advances the goal to day 2, and a second session that day does not', async ({
  page,
  device,
  account,
  sandbox,
}) => {
  await account.subscribe(sandbox);
  await page.clock.install({ time: new Date().setUTCHours(10) });
  await device.start({ email: account.email });
  await enrolInGoal(page, /Splits in 14 days/);
  await clickButton(page, 'Start today');
  await clickButton(page, 'Begin the class');
  await completeExercises(page, 4);
  await clickButton(page, 'Skip exercise');
  await expect(page.getByText('Day 1 of 14 complete')).toBeVisible();
  await clickButton(page, 'Done');

  await openGoal(page, /Splits in 14 days/);
  await clickButton(page, 'Repeat day 1');
  await completeExercises(page, 5);

  await expect(page.getByText('Day 1 practised')).toBeVisible();
  await expect.poll(async () => (await account.sync()).logs?.map(({ advanced }) => advanced)).toEqual([true, false]);
});

test('acceptance 5: starting another goal asks first, then pauses the first and activates the second', async ({
  page,
  device,
}) => {
  await seedEnrollment(page, 'splits-14');
  await page.goto('/');
  await openGoal(page, /Better posture/);
  await clickButton(page, 'Start programme');
  await expect(page.getByText('Switch goals?')).toBeVisible();
  await clickButton(page, 'Pause and switch');
  await clickButton(page, 'Save');

  await device.relaunch();
  await page.getByRole('tab', { name: 'Goals' }).click();

  await expect(page.getByRole('button', { name: /Splits in 14 days/ })).toContainText('Paused');
  await expect(page.getByRole('button', { name: /Better posture/ })).toContainText('Your goal');
});

test('a beginner who goes easy on the knees completes the posture goal with no exercise marked for knees', async ({
  page,
  device,
  account,
  sandbox,
}) => {
  test.slow();
  const startTime = new Date().setUTCHours(10);
  await account.subscribe(sandbox);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.install({ time: startTime });
  await device.start({ email: account.email });
  await enrolInGoal(page, /Better posture/);

  for (let day = 1; day <= 14; day++) {
    await clickButton(page, 'Start today');
    if (day === 1) {
      await page.getByRole('checkbox', { name: 'Knees' }).click();
      await clickButton(page, 'Begin the class');
    }
    await expect(page.getByText('Instead of Rise 9')).toBeVisible();
    await clickButton(page, 'Start');
    await completeExercises(page, 5);
    await clickButton(page, 'Done');
    await page.clock.fastForward(DAY_MS);
  }

  await expect.poll(async () => (await account.sync()).logs?.filter(({ advanced }) => advanced).length).toBe(14);
  const playedIds = (await account.sync()).logs.flatMap(({ exerciseIds }) => exerciseIds);
  expect(playedIds.filter((id) => CATALOGUE.getExercise(id).cautions.includes('knees'))).toEqual([]);
});
