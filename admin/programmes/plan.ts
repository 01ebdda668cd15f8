import { totalSeconds, type AuthoredExercise } from '../../src/domain/catalogue/exercise';

export type ExercisesById = ReadonlyMap<string, AuthoredExercise>;

export function getTotalSeconds(ids: readonly string[], exercises: ExercisesById): number {
  return totalSeconds(ids.flatMap((id) => exercises.get(id) ?? []));
}

export function moveItem<Value>(list: readonly Value[], from: number, to: number): Value[] {
  return list.toSpliced(from, 1).toSpliced(to, 0, ...list.slice(from, from + 1));
}
