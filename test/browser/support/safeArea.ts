import type { Page } from '@playwright/test';

/** The portrait insets of a 390 × 844 phone with a camera cutout and a home bar. */
const SAFE_AREA_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

/** Sets the `env(safe-area-inset-*)` values that react-native-safe-area-context reads. They persist across navigations. */
export async function emulateSafeAreaInsets(page: Page, insets = SAFE_AREA_INSETS) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
