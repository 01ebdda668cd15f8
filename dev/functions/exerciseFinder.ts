import type { Firestore } from 'firebase-admin/firestore';
import { listDrafts } from '../../functions/src/catalogue/drafts';
import { followLive } from '../../functions/src/catalogue/followLive';
import type { AuthoredExercise } from '../../src/domain/catalogue/exercise';
import { listSpokenVariants } from '../media/voice/script';

/** Returns a lookup from a voice id to the published or draft exercise that uses it in either variant. */
export function createExerciseFinder(db: Firestore) {
  const getPublished = followLive(db, ({ exercises }) => exercises);
  const getDrafts = async () => (await listDrafts(db, 'exercises')).map(({ item }) => item);
  return async (voiceId: string, { draft }: { draft: boolean }) =>
    findVoiceOwner(await (draft ? getDrafts() : getPublished()), voiceId);
}

/** When exercises share a track, the one that it is named after decides its text. */
export function findVoiceOwner(exercises: AuthoredExercise[], voiceId: string): AuthoredExercise | undefined {
  const candidates = exercises.filter((exercise) =>
    listSpokenVariants(exercise).some(({ voiceTrackIds }) => Object.values(voiceTrackIds).includes(voiceId)),
  );
  return candidates.find(({ id }) => voiceId.endsWith(`-${id}`)) ?? candidates[0];
}
