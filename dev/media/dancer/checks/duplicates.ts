import { listVariants } from '../../../../content/easierVariant';
import type { ExerciseEntry } from '../../../../content/entry';
import { computeTimeline, isPinned } from '../../../../content/timeline';
import { LANGUAGES } from '../../../../src/domain/language';
import { computeBody } from '../body/body';
import { solveKeyframes } from '../motion/keyframes';
import { computeShape, isSameShape, type Shape } from './shapes';

/** The shapes of a movement's keys on each side, in order, without its tempo, holds and repeats. */
interface Trace {
  right: Shape[];
  left: Shape[];
}

/** Reports the entries that share an id, a title, a cue or a movement with an earlier one. */
export function findDuplicateExercises(entries: ExerciseEntry[]): string[] {
  // A lesson teaches the same movement that a drill practises.
  return [...findDuplicateTexts(entries), ...findDuplicateMovements(entries.filter(({ lesson }) => !lesson))];
}

function findDuplicateTexts(entries: ExerciseEntry[]): string[] {
  const ownerIds = new Map<string, string>();
  return entries.flatMap((entry) =>
    [...describeTexts(entry)].flatMap((description) => {
      const ownerId = ownerIds.get(description.toLowerCase());
      ownerIds.set(description.toLowerCase(), entry.id);
      return ownerId ? `${entry.id} shares ${description} with ${ownerId}` : [];
    }),
  );
}

/** A pinned cue only names the next steps, so it may recur. */
function describeTexts(entry: ExerciseEntry): Set<string> {
  const cues = listVariants(entry).flatMap((variant) => variant.cues.filter((cue) => !isPinned(cue)));
  const texts = LANGUAGES.flatMap((language) => [
    `the ${language} title "${entry.title[language]}"`,
    ...cues.map((cue) => `the ${language} cue "${cue[language]}"`),
  ]);
  return new Set([`the id ${entry.id}`, ...texts]);
}

function findDuplicateMovements(entries: ExerciseEntry[]): string[] {
  const traced = entries.map((entry) => ({ id: entry.id, trace: computeTrace(entry) }));
  return traced.flatMap(({ id, trace }, index) => {
    const original = traced.slice(0, index).find((other) => isSameMovement(trace, other.trace));
    return original ? `${id} has the same movement as ${original.id}` : [];
  });
}

function computeTrace(entry: ExerciseEntry): Trace {
  const { keyframes } = solveKeyframes(entry.movement, entry.level, computeTimeline(entry).countSec);
  const bodies = keyframes.filter(({ kind }) => kind !== 'spring').map(({ posture }) => computeBody(posture.angles));
  const getCycle = (isMirrored: boolean) => findShortestCycle(bodies.map((body) => computeShape(body, isMirrored)));
  return { right: getCycle(false), left: getCycle(true) };
}

/** Whether two movements differ only in tempo, length, side, or the point of the cycle at which they begin. */
function isSameMovement(first: Trace, second: Trace): boolean {
  if (first.right.length !== second.right.length) return false;
  return [second.right, second.left].some((shapes) =>
    shapes.some((_, offset) => matchesAtOffset(first.right, shapes, offset)),
  );
}

function matchesAtOffset(first: Shape[], second: Shape[], offset: number): boolean {
  return first.every((shape, index) => isSameShape(shape, second[(index + offset) % second.length]));
}

function findShortestCycle(shapes: Shape[]): Shape[] {
  const changes = shapes.filter((shape, index) => !isSameShape(shape, shapes.at(index - 1)));
  if (changes.length === 0) return shapes.slice(0, 1);
  return changes.slice(0, changes.findIndex((_, index) => matchesAtOffset(changes, changes, index + 1)) + 1);
}
