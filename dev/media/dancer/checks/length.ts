import type { ExerciseKind } from '../../../../src/domain/catalogue/vocabulary';
import type { Dance } from '../dance';
import { reportIf } from './samples';

const DURATION_SEC: Record<ExerciseKind, { min: number; max: number }> = {
  drill: { min: 30, max: 120 },
  lesson: { min: 40, max: 90 },
  combination: { min: 30, max: 180 },
  dance: { min: 60, max: 180 },
};

export function findLengthProblems({ entry, timeline }: Dance): string[] {
  const { kind = 'drill' } = entry;
  const { durationSec, sideCounts, phraseCounts } = timeline;
  const { min, max } = DURATION_SEC[kind];
  return [
    ...reportIf(
      durationSec < min || durationSec > max,
      `it lasts ${durationSec} s, and a ${kind} must last ${min} to ${max} s`,
    ),
    ...reportIf(
      sideCounts % phraseCounts !== 0,
      `counts × repeats must be whole musical phrases of ${phraseCounts} counts`,
    ),
  ];
}
