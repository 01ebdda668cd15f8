import { translatorFor } from '../../src/i18n/translator';
import { createLog } from '../support/builders';
import { spyOnNotifications } from './support/notifications';
import { getPlayingTracks, trackMediaElements } from './support/playback';
import { seedEnrollment } from './support/seedStorage';
import { clickButton, expect, test } from './support/test';

const t = translatorFor('ru');

test.use({ locale: 'de-DE' });

test('a phone in German opens the app in English', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('a phone in German with the app in Russian plays the Russian voice', async ({ page }) => {
  await trackMediaElements(page);
  await seedEnrollment(page, 'splits-14', { language: 'ru' });
  await page.goto('/');

  await clickButton(page, t('goals.startToday'));

  await expect.poll(() => getPlayingTracks(page)).toMatchObject({ voice: { mediaId: 'voice-ru-march-1' } });
});

test('a phone in German with the app in Russian gets Russian notifications', async ({ page, device }) => {
  const notifications = await spyOnNotifications(page);
  await page.clock.install({ time: '2027-03-01T07:55+01:00' });
  await device.start({ language: 'ru' });
  await clickButton(page, t('home.seePlan'));
  await clickButton(page, t('goals.start'));
  await clickButton(page, t('common.actions.save'));
  await expect(page.getByRole('button', { name: t('goals.startToday') })).toBeVisible();

  await page.clock.fastForward('06:00');

  expect(await notifications.getDelivered()).toEqual([
    { title: 'Шпагат за 14 дней', body: 'День 1 ждёт вас: 1 минута для себя.' },
  ]);
});

test.describe('a browser in the United States', () => {
  test.use({ locale: 'en-US' });

  test('starts the week on Sunday, with the month before the day', async ({ page }) => {
    await page.clock.install({ time: '2027-03-03T12:00Z' });
    await seedEnrollment(page, 'splits-14', {}, [createLog({ localDate: '2027-03-01' })]);
    await page.goto('/');
    await page.getByRole('tab', { name: 'Progress' }).click();

    await expect(page.getByRole('img', { name: /^\w+day, / }).first()).toHaveAccessibleName(/^Sunday, February 28/);
  });
});
