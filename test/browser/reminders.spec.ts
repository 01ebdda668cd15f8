import { spyOnNotifications } from './support/notifications';
import { completeExercises } from './support/playback';
import { clickButton, expect, test } from './support/test';

async function startFreeGoal(page) {
  await page.getByRole('tab', { name: 'Goals' }).click();
  await clickButton(page, /Ballet in a weekend/);
  await clickButton(page, 'Start programme');
}

async function fastForwardTo(page, time) {
  await page.clock.fastForward(Date.parse(time) - (await page.evaluate(() => Date.now())));
}

test('acceptance 6: no reminder arrives at 08:00 when the day is done, and the next day’s does', async ({
  page,
  device,
}) => {
  const notifications = await spyOnNotifications(page);
  await page.clock.install({ time: '2027-03-01T07:30+01:00' });
  await device.start();
  await startFreeGoal(page);
  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('08:00');
  await clickButton(page, 'Save');
  await clickButton(page, 'Start today');
  await clickButton(page, 'Begin the class');
  await completeExercises(page, 5);
  await clickButton(page, 'Done');

  await fastForwardTo(page, '2027-03-01T08:01+01:00');
  expect(await notifications.getDelivered()).toEqual([]);

  await fastForwardTo(page, '2027-03-01T20:01+01:00');
  await fastForwardTo(page, '2027-03-02T07:55+01:00');
  await fastForwardTo(page, '2027-03-02T08:01+01:00');
  expect(await notifications.getDelivered()).toEqual([
    { title: 'Ballet in a weekend', body: 'Day 2 is ready: 1 minute, just for you.' },
  ]);
});

test('acceptance 7: a denied permission shows the notice and the settings button, and the enrollment is saved', async ({
  page,
  device,
  control,
}) => {
  await page.context().grantPermissions(['notifications']);
  await control.setSwitches({ notificationsDenied: true });
  await device.start();
  await startFreeGoal(page);
  await expect(page.getByText('Notifications are turned off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await device.relaunch();
  await expect(page.getByRole('button', { name: 'Start today' })).toBeVisible();
});
