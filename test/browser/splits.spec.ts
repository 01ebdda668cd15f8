import { addDays } from '../../src/domain/days';
import { createGoalLog } from '../support/goalHistory';
import { completeExercises } from './support/playback';
import { clickButton, expect, test } from './support/test';

const EXERCISES_PER_DAY = 5;

async function completeDayAndMeasure(page, day, { left, right }) {
  await expect(page.getByText(`Day ${day} of 14`)).toBeVisible();
  await clickButton(page, 'Start today');
  await completeExercises(page, EXERCISES_PER_DAY);
  await clickButton(page, 'Measure now');
  await page.getByRole('textbox', { name: 'Left leg in front' }).fill(left);
  await page.getByRole('textbox', { name: 'Right leg in front' }).fill(right);
  await clickButton(page, 'Save');
}

test('a learner measures on days 1, 7 and 14 and sees the change', async ({ device, page, account, sandbox }) => {
  const startedAt = addDays(new Date().toISOString().slice(0, 10), -14);
  const enrollment = { id: 'enrollment-1', programmeId: 'splits-14', startedAt, closed: false, updatedAt: 1 };
  const getTimeOnDay = (day) => `${addDays(startedAt, day - 1)}T10:00:00Z`;
  const seedDays = (days) => account.sync({ logs: days.map((day) => createGoalLog(enrollment, day)) });

  await account.subscribe(sandbox);
  await account.sync({
    enrollments: [enrollment],
    activeGoals: [{ id: 'active', programmeId: enrollment.programmeId, since: startedAt, updatedAt: 1 }],
    preferences: [{ id: 'safetyNoteRead', value: true, updatedAt: 1 }],
  });
  await page.clock.install({ time: getTimeOnDay(1) });
  await device.start({ email: account.email });
  await completeDayAndMeasure(page, 1, { left: '30', right: ' 25 cm' });
  await expect(page.getByText(/This is your starting point/)).toBeVisible();

  await seedDays([2, 3, 4, 5, 6]);
  await device.relaunch({ at: getTimeOnDay(7) });
  await completeDayAndMeasure(page, 7, { left: '27,5', right: '23' });
  await expect(page.getByText('2.5 cm closer')).toBeVisible();

  await seedDays([8, 9, 10, 11, 12, 13]);
  await device.relaunch({ at: getTimeOnDay(14) });
  await completeDayAndMeasure(page, 14, { left: '21.5', right: '19' });
  await expect(page.getByText('8.5 cm closer')).toBeVisible();
  await expect(page.getByText('6 cm closer')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Do this goal again' })).toBeVisible();

  await clickButton(page, 'Done');
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('img', { name: /^Chart of 3 checks/ })).toBeVisible();
});
