import { listVariants } from '../../../content/easierVariant';
import type { ExerciseEntry } from '../../../content/entry';
import { EXERCISE_ENTRIES } from '../../../content/exercises';
import {
  getCoverId,
  getTermPictureId,
  getVariantMediaIds,
  parsePianoId,
  type Accompaniment,
} from '../../../content/mediaIds';
import { PROGRAMME_ENTRIES } from '../../../content/programmes';
import type { CoverStyle } from '../../../content/programmes/entry';
import type { AuthoredExercise } from '../../../src/domain/catalogue/exercise';
import { LANGUAGES } from '../../../src/domain/language';
import type { CameraAngle } from '../dancer/performance';
import type { Illustration } from '../glossary/illustration';
import { ILLUSTRATIONS } from '../glossary/illustrations';
import { createScript, listSpokenVariants, type Script } from '../voice/script';

/** Everything that a file is made from, as plain data that can be hashed and sent to another process. */
export type Recipe =
  | { kind: 'video'; entry: ExerciseEntry; angle: CameraAngle }
  | { kind: 'picture'; entry: ExerciseEntry; coverStyle?: CoverStyle }
  | { kind: 'picture'; illustration: Illustration }
  | { kind: 'voice'; script: Script }
  | { kind: 'piano'; accompaniment: Accompaniment };
export type MediaKind = Recipe['kind'];

/** Returns a lookup from media id to recipe. A voice uses the text of `edited` if given, and the starter's otherwise. */
export function createRecipeFinder(starterExercises: AuthoredExercise[]) {
  const starterRecipes = new Map([
    ...listFilmRecipes(),
    ...listCoverRecipes(),
    ...listTermPictureRecipes(),
    ...starterExercises.flatMap(listVoiceRecipes),
  ]);
  return (id: string, edited?: AuthoredExercise): Recipe | undefined => {
    const accompaniment = parsePianoId(id);
    if (accompaniment) return { kind: 'piano', accompaniment };
    return new Map(edited && listVoiceRecipes(edited)).get(id) ?? starterRecipes.get(id);
  };
}

function* listFilmRecipes(): Generator<[string, Recipe]> {
  for (const entry of EXERCISE_ENTRIES.flatMap(listVariants)) {
    const { videoId, alternateVideoId, posterId } = getVariantMediaIds(entry);
    yield [videoId, { kind: 'video', entry, angle: 'main' }];
    if (alternateVideoId) yield [alternateVideoId, { kind: 'video', entry, angle: 'alternate' }];
    yield [posterId, { kind: 'picture', entry }];
  }
}

function* listCoverRecipes(): Generator<[string, Recipe]> {
  for (const { id, coverExerciseId, coverStyle } of PROGRAMME_ENTRIES) {
    const entry = EXERCISE_ENTRIES.find((exercise) => exercise.id === coverExerciseId);
    if (entry) yield [getCoverId(id), { kind: 'picture', entry, coverStyle }];
  }
}

function listTermPictureRecipes(): [string, Recipe][] {
  return Object.entries(ILLUSTRATIONS).map(([termId, illustration]) => [
    getTermPictureId(termId),
    { kind: 'picture', illustration },
  ]);
}

/** Later entries win, so a track that an editor reuses keeps the text of English and of the standard variant. */
function listVoiceRecipes(exercise: AuthoredExercise): [string, Recipe][] {
  const recipes = listSpokenVariants(exercise).flatMap((variant) =>
    LANGUAGES.flatMap((language): [string, Recipe][] => {
      const id = variant.voiceTrackIds[language];
      return id ? [[id, { kind: 'voice', script: createScript(variant, language) }]] : [];
    }),
  );
  return recipes.reverse();
}
