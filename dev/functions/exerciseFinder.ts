import type { Firestore } from 'firebase-admin/firestore';
import { createDraftReader } from '../../functions/src/catalogue/draftReader';
import { createLiveReader } from '../../functions/src/catalogue/liveReader';
import { stripMetadata } from '../../src/domain/admin/content';
import { isExercise } from '../../src/domain/admin/item';
import type { AuthoredExercise } from '../../src/domain/catalogue/exercise';
import { listSpokenVariants } from '../media/voice/script';

/** Returns a lookup from a voice id to the published or draft exercise that uses it in either variant. */
export function createExerciseFinder(db: Firestore) {
  const readDraft = createDraftReader(db);
  const readLive = createLiveReader(db);
  return async (voiceId: string, { draft }: { draft: boolean }) => {
    const { items } = await (draft ? readDraft() : readLive());
    const exercise = findVoiceOwner([...items.values()].filter(isExercise), voiceId);
    // Editing metadata would change the track's cache key.
    return exercise && stripMetadata(exercise);
  };
}

/** When exercises share a track, the one that it is named after decides its text. */
export function findVoiceOwner(exercises: AuthoredExercise[], voiceId: string): AuthoredExercise | undefined {
  const candidates = exercises.filter((exercise) =>
    listSpokenVariants(exercise).some(({ voiceTrackIds }) => Object.values(voiceTrackIds).includes(voiceId)),
  );
  return candidates.find(({ id }) => voiceId.endsWith(`-${id}`)) ?? candidates[0];
}
