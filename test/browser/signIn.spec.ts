import { addDays, getWallClock } from '../../src/domain/days';
import { CATALOGUE } from './support/catalogue';
import { PHONE } from './support/chromium';
import { expect, test } from './support/test';

const getToday = () => getWallClock(Date.now(), PHONE.timezoneId).date;

test('continuing with Google brings an account’s progress to that browser and to no other', async ({
  device,
  secondDevice,
  account,
}) => {
  await account.addHistory(CATALOGUE, getToday());

  await device.start({ email: account.email });
  await expect(device.page.getByRole('heading', { name: '7 days in a row' })).toBeVisible();

  await secondDevice.start();
  await expect(secondDevice.page.getByText('Choose a goal')).toBeVisible();
});

test('a subscriber stays signed in, with their goal open, on the next day with no network', async ({
  page,
  device,
  account,
  sandbox,
}) => {
  await account.addHistory(CATALOGUE, getToday());
  await account.subscribe(sandbox);
  await device.start({ email: account.email });
  await expect(page.getByRole('button', { name: 'Start today' })).toBeVisible();

  await device.goOffline();
  await device.relaunch({ at: `${addDays(getToday(), 1)}T12:00Z` });
  await expect(page.getByText('Day 9 of 14')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start today' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '7 days in a row' })).toBeHidden();
});
