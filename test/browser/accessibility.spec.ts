import AxeBuilder from '@axe-core/playwright';
import { CATALOGUE } from './support/catalogue';
import { findObstructedControls } from './support/obstructions';
import { completeExercises } from './support/playback';
import { seedEnrollment } from './support/seedStorage';
import { clickButton, expect, test } from './support/test';

const MAX_TAB_PRESSES = 40;

// axe would otherwise measure contrast in the middle of a transition.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function expectNoViolations(page, screenName) {
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.cancel()));
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, screenName).toEqual([]);
  // Polls, because the double-tap guard covers the last tap for a moment.
  await expect.poll(() => findObstructedControls(page), screenName).toEqual([]);
}

/** Clicks each button in turn, and checks the screen or sheet that it opens. */
async function openAndCheck(page, ...buttonNames) {
  for (const name of buttonNames) {
    await page.getByRole('button', { name, exact: true }).first().click();
    await expectNoViolations(page, `After "${name}"`);
  }
}

async function checkScreens(page, ...buttonNames) {
  for (const name of buttonNames) {
    await openAndCheck(page, name);
    await clickButton(page, /^(Back|Close)$/);
  }
}

async function checkSheets(page, ...buttonNames) {
  for (const name of buttonNames) {
    await page.getByRole('button', { name, exact: true }).first().click();
    const closeButton = page.getByRole('dialog').getByRole('button', { name: 'Close' });
    await expect(closeButton).toBeInViewport();
    await expectNoViolations(page, `The sheet of "${name}"`);
    await closeButton.click();
    await expect(page.locator('[aria-modal]')).toHaveCount(0);
  }
}

async function checkTab(page, name) {
  await page.getByRole('tab', { name }).click();
  await expectNoViolations(page, name);
}

test.describe('no screen has a serious axe violation or an obstructed control', () => {
  test('from Welcome to the summary of a first class', async ({ page }) => {
    await page.clock.install();
    await page.goto('/');
    await page.getByRole('radio', { name: 'Splits' }).click();
    await expectNoViolations(page, 'Welcome');
    await openAndCheck(page, 'Skip', 'See the plan', 'Start programme', 'Save', 'Start today');
    await page.getByRole('checkbox', { name: 'Knees' }).click();
    await openAndCheck(page, 'Begin the class');
    await clickButton(page, 'Start');
    await openAndCheck(page, 'Pause');
    await checkSheets(page, 'Sound and screen', 'Leave class');
    await checkScreens(page, 'Practise');
    await clickButton(page, 'Resume');
    await completeExercises(page, 5);
    await expect(page.getByText('Day 1 of 14 complete')).toBeVisible();
    await expectNoViolations(page, 'Summary');
    await checkScreens(page, 'Measure now');
    await openAndCheck(page, 'Done');
  });

  test('in specials, the paywall, the builder and saved classes', async ({ page, device }) => {
    await device.start();
    await openAndCheck(page, 'See all');
    await checkScreens(page, /^Details: Morning/, /^Premium Bedtime/);
    await clickButton(page, 'Back');
    await openAndCheck(page, /Build a session/, 'Build my class');
    await checkSheets(page, /^Swap or hide/);
    await openAndCheck(page, 'Save');
    await checkScreens(page, 'Add exercises');
    await page.getByRole('textbox', { name: 'Name' }).fill('Evening');
    await checkSheets(page, /^(Back|Close)$/);
    await openAndCheck(page, 'Save');
  });

  test('in the tabs, in the dark scheme', async ({ page, device, account }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await account.addHistory(CATALOGUE, new Date().toISOString().slice(0, 10));
    await device.start({ email: account.email });
    await checkTab(page, 'Goals');
    await checkTab(page, 'Library');
    await checkSheets(page, /^Filters/, /^March 1 /);
    await checkScreens(page, /My classes and favourites/);
    await openAndCheck(page, 'Glossary');
    await checkSheets(page, /^First position/);
    await clickButton(page, 'Back');
    await checkTab(page, 'Progress');
    await checkSheets(page, 'Change weekly target');
    await checkScreens(page, 'See all');
  });

  test('in Settings', async ({ page, device, account }) => {
    await device.start({ email: account.email });
    await openAndCheck(page, 'Settings');
    await checkSheets(page, /^Level/, /^Go easy on/, 'Delete account');
    await checkScreens(page, 'Sound and screen', /^Hidden/, /^Downloads/, 'The method', 'About and credits');
  });
});

test.describe('the keyboard', () => {
  /** Tabs to a control, and checks that every stop on the way is in view and that the control has a focus ring. */
  async function tabTo(page, name, role = 'button') {
    const target = page.getByRole(role, { name, exact: true });
    const focused = page.locator(':focus-within').last();
    await expect(target).toBeVisible();
    for (let pressCount = 0; pressCount < MAX_TAB_PRESSES && !(await target.and(focused).count()); pressCount++) {
      await page.keyboard.press('Tab');
      await expect(focused).toBeInViewport();
    }
    await expect(target).toBeFocused();
    await expect(target).not.toHaveCSS('outline-style', 'none');
  }

  async function pressButtons(page, ...names) {
    for (const name of names) {
      await tabTo(page, name);
      await page.keyboard.press('Enter');
    }
  }

  async function openHome(page) {
    await seedEnrollment(page, 'splits-14');
    await page.goto('/');
  }

  async function openLeaveSheet(page) {
    await openHome(page);
    await pressButtons(page, 'Start today', 'Leave class');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }

  test('completes a first class from Welcome to Summary, and sets the volume on the way', async ({ page }) => {
    await page.clock.install();
    await page.goto('/');
    await tabTo(page, 'Posture', 'radio');
    await page.keyboard.press('Space');
    await expect(page.getByRole('radio', { name: 'Posture' })).toBeChecked();
    await pressButtons(page, 'Skip', 'See the plan', 'Start programme', 'Save', 'Start today', 'Begin the class');
    await pressButtons(page, 'Pause');

    await tabTo(page, 'Music volume', 'slider');
    for (const key of ['End', 'ArrowLeft']) await page.keyboard.press(key);
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '95');

    // Back past Slow and Skip to Resume.
    for (const key of ['Shift+Tab', 'Shift+Tab', 'Shift+Tab', 'Space']) await page.keyboard.press(key);
    await completeExercises(page, 5);
    await pressButtons(page, 'Done');
    await expect(page.getByRole('heading', { name: '1 day in a row' })).toBeVisible();
  });

  test('stays inside an open sheet', async ({ page }) => {
    await openLeaveSheet(page);
    for (const key of [...Array(5).fill('Tab'), ...Array(5).fill('Shift+Tab')]) {
      await page.keyboard.press(key);
      await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    }
  });

  test('returns to a sheet’s button after Escape', async ({ page }) => {
    await openLeaveSheet(page);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('button', { name: 'Leave class' })).toBeFocused();
  });

  test('returns to a screen’s button after Back', async ({ page }) => {
    await openHome(page);
    await pressButtons(page, 'See the plan', 'Back');
    await expect(page.getByRole('button', { name: 'See the plan' })).toBeFocused();
  });
});
