import { expect, test } from 'vitest';
import { listVariants } from '../../content/easierVariant';
import { EXERCISE_ENTRIES } from '../../content/exercises';
import { getVariantMediaIds, getVariantName } from '../../content/mediaIds';
import { MEDIA_REVISIONS } from '../../content/mediaRevisions';

const variantsByName = new Map(EXERCISE_ENTRIES.flatMap(listVariants).map((entry) => [getVariantName(entry), entry]));

test('every revision names a variant', () => {
  expect(Object.keys(MEDIA_REVISIONS).filter((name) => !variantsByName.has(name))).toEqual([]);
});

test('a revision is in all the media ids of its variant', () => {
  expect(getVariantMediaIds(variantsByName.get('easier-low-lunge'))).toEqual({
    videoId: 'video-easier-low-lunge-r2',
    alternateVideoId: 'video-alt-easier-low-lunge-r2',
    posterId: 'poster-easier-low-lunge-r2',
    voiceTrackIds: {
      en: 'voice-en-easier-low-lunge-r2',
      nl: 'voice-nl-easier-low-lunge-r2',
      ru: 'voice-ru-easier-low-lunge-r2',
    },
  });
});

test('a revision leaves the ids of the other variant unchanged', () => {
  expect(getVariantMediaIds(variantsByName.get('low-lunge')).videoId).toBe('video-low-lunge');
});
