import { expect, type Page } from '@playwright/test';
import { EXERCISE_SEC } from './catalogue';

/** Defines `window.getMediaElements`. Audio elements are never in the DOM, so their constructor is proxied. */
export function trackMediaElements(page: Page) {
  // Passed as a string, because tsx wraps named functions in a helper that the page lacks.
  return page.addInitScript(`{
    const audioRefs = [];
    window.Audio = new Proxy(Audio, {
      construct(NativeAudio, [source]) {
        const audio = new NativeAudio(source);
        audioRefs.push(new WeakRef(audio));
        return audio;
      },
    });
    window.getMediaElements = () =>
      [...document.querySelectorAll('video'), ...audioRefs.map((ref) => ref.deref())].filter((element) => element?.src);
  }`);
}

/** Returns the playing tracks, keyed by `video`, `voice` and `piano`. Requires `trackMediaElements`. */
export function getPlayingTracks(page: Page) {
  return page.evaluate(() => {
    const tracks = {};
    for (const { paused, src, currentTime } of window.getMediaElements()) {
      const mediaId = new URL(src).pathname.split('/').at(-1);
      if (!paused) tracks[mediaId.split('-')[0]] = { mediaId, positionSec: currentTime };
    }
    return tracks;
  });
}

/** Fast-forwards through the first `exerciseCount` exercises of the open class. Requires `clock.install()`. */
export async function completeExercises(page: Page, exerciseCount: number) {
  const isVideoPlaying = () => page.locator('video').evaluateAll((videos) => videos.some((video) => !video.paused));
  for (let number = 1; number <= exerciseCount; number++) {
    const currentExercise = page.locator(`[aria-label="Class progress"][aria-valuenow="${number}"]`);
    await expect(currentExercise).toBeVisible();
    await expect.poll(isVideoPlaying, { intervals: [50] }).toBe(true);
    // Time does not count while the video buffers, so the jump is repeated until the exercise ends.
    while (await currentExercise.isVisible()) await page.clock.fastForward((EXERCISE_SEC * 1000) / 2);
  }
}
