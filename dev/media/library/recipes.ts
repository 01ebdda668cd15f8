import type { ExerciseEntry } from '../../../content/entry';
import { EXERCISE_ENTRIES } from '../../../content/exercises';
import { parsePianoId, getCoverId, getPosterId, getVideoId, type Accompaniment } from '../../../content/mediaIds';
import { PROGRAMME_ENTRIES } from '../../../content/programmes';
import type { AuthoredExercise } from '../../../src/domain/catalogue/exercise';
import { LANGUAGES } from '../../../src/domain/language';
import { createScript, type Script } from '../voice/script';

/** Everything that a file is made from, as plain data that can be hashed and sent to another thread. */
export type Recipe =
  | { kind: 'video'; entry: ExerciseEntry }
  | { kind: 'picture'; entry: ExerciseEntry; coverOf?: string }
  | { kind: 'voice'; script: Script }
  | { kind: 'piano'; accompaniment: Accompaniment };
export type MediaKind = Recipe['kind'];

/** Finds an id's recipe. A voice follows the `edited` exercise where one is given, and the starter's otherwise. */
export function createRecipeFinder(starterExercises: AuthoredExercise[]) {
  const starter = new Map([...filmRecipes(), ...starterExercises.flatMap(voiceRecipes)]);
  return (id: string, edited?: AuthoredExercise): Recipe | undefined => {
    const accompaniment = parsePianoId(id);
    if (accompaniment) return { kind: 'piano', accompaniment };
    return new Map(edited && voiceRecipes(edited)).get(id) ?? starter.get(id);
  };
}

function* filmRecipes(): Generator<[string, Recipe]> {
  for (const entry of EXERCISE_ENTRIES) {
    yield [getVideoId(entry.id), { kind: 'video', entry }];
    yield [getPosterId(entry.id), { kind: 'picture', entry }];
    for (const { id, coverExerciseId } of PROGRAMME_ENTRIES) {
      if (coverExerciseId === entry.id) yield [getCoverId(id), { kind: 'picture', entry, coverOf: id }];
    }
  }
}

/** English comes last, so that it wins when an editor gives another language the English track. */
function voiceRecipes(exercise: AuthoredExercise): [string, Recipe][] {
  return LANGUAGES.toReversed().flatMap((language) => {
    const id = exercise.voiceTrackIds[language];
    return id ? [[id, { kind: 'voice', script: createScript(exercise, language) }]] : [];
  });
}
