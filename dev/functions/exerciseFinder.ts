import type { Firestore } from 'firebase-admin/firestore';
import { listDrafts } from '../../functions/src/catalogue/drafts';
import { followLive } from '../../functions/src/catalogue/followLive';
import type { AuthoredExercise } from '../../src/domain/catalogue/exercise';

/** The exercise whose cues a sample voice speaks: as it is published, or as it stands in the draft. */
export function createExerciseFinder(db: Firestore) {
  const published = followLive(db, ({ exercises }) => exercises);
  const drafted = async () => (await listDrafts(db, 'exercises')).map(({ item }) => item);
  return async (voiceId: string, { draft }: { draft: boolean }): Promise<AuthoredExercise | undefined> => {
    const exercises = await (draft ? drafted() : published());
    const users = exercises.filter(({ voiceTrackIds }) => Object.values(voiceTrackIds).includes(voiceId));
    // Borrowing another exercise's voice must not change what it says there.
    return users.find(({ id }) => voiceId.endsWith(`-${id}`)) ?? users[0];
  };
}
