import { expect, type Page } from '@playwright/test';
import { LOCAL } from '../../../dev/addresses';
import { TEST_ACCOUNTS } from '../../../dev/server/accounts';
import { clickButton } from './test';

export async function signInToConsole(page: Page, email = TEST_ACCOUNTS.editor.email) {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(LOCAL.console);
  await clickButton(page, 'Continue with Google');
  await page.getByLabel('Or any address').fill(email);
  await clickButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

export function openSection(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('link', { name }).click();
}

export async function saveDraft(page: Page) {
  await clickButton(page, 'Save draft');
  await expect(page.getByText(/^Saved[.,]/)).toBeVisible();
}

export async function publishDraft(page: Page) {
  await openSection(page, 'Publish');
  await clickButton(page, /^Publish \d+ change/);
  await clickButton(page, 'Publish now');
  await expect(page.getByText(/^Publication \d+ is live/)).toBeVisible();
}
