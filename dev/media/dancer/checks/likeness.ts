import { Vector3 } from 'three';
import type { ExerciseEntry } from '../../../../content/entry';
import { LANGUAGES } from '../../../../src/domain/language';
import { computeBody, type Body } from '../body/body';
import { toWorldPoint, SIDES } from '../body/geometry';
import { solveDance, type Dance } from '../dance';

/** Points all over her, measured from the floor under her pelvis. */
type Shape = Vector3[];

/** The shapes that a movement goes through on each side, in order, without its tempo, holds and repeats. */
interface Trace {
  right: Shape[];
  left: Shape[];
}

const SAME_WITHIN = 0.025;

/** The exercises that share an id, a title, a cue or a movement with an earlier one. */
export function findDuplicateExercises(entries: ExerciseEntry[]): string[] {
  return [...sharedWords(entries), ...sharedMovements(entries)];
}

function sharedWords(entries: ExerciseEntry[]): string[] {
  const owners = new Map<string, string>();
  return entries.flatMap(({ id, title, cues }) => {
    const texts = LANGUAGES.flatMap((language) => [
      `the ${language} title "${title[language]}"`,
      ...cues.map((cue) => `the ${language} cue "${cue[language]}"`),
    ]);
    return [`the id ${id}`, ...texts].flatMap((text) => {
      const owner = owners.get(text.toLowerCase());
      owners.set(text.toLowerCase(), id);
      return owner ? `${id} shares ${text} with ${owner}` : [];
    });
  });
}

function sharedMovements(entries: ExerciseEntry[]): string[] {
  const traced = entries.map((entry) => ({ id: entry.id, trace: traceOf(solveDance(entry)) }));
  return traced.flatMap(({ id, trace }, index) => {
    const twin = traced.slice(0, index).find((other) => isSameMovement(trace, other.trace));
    return twin ? `${id} has the same movement as ${twin.id}` : [];
  });
}

function traceOf({ sequence }: Dance): Trace {
  const bodies = sequence.keyframes
    .filter(({ kind }) => kind !== 'spring')
    .map(({ posture }) => computeBody(posture.angles));
  const shapes = (isMirrored: boolean) => shortestCycle(bodies.map((body) => shapeOf(body, isMirrored)));
  return { right: shapes(false), left: shapes(true) };
}

/** Whether two movements differ only in tempo, length, side, or the point of the cycle at which they begin. */
function isSameMovement(a: Trace, b: Trace): boolean {
  if (a.right.length !== b.right.length) return false;
  return [b.right, b.left].some((shapes) => shapes.some((_, offset) => matchesFrom(offset, a.right, shapes)));
}

/** The points lie beyond toes, fingers and nose, so that a small turn of these counts. */
function shapeOf({ pelvis, chest, head, legs, arms }: Body, isMirrored: boolean): Shape {
  const limbs = (isMirrored ? SIDES.toReversed() : SIDES).flatMap((side) => [
    legs[side].shin.position,
    legs[side].foot.position,
    toWorldPoint(legs[side].toes, 0, 0, 0.12),
    arms[side].upperArm.position,
    arms[side].forearm.position,
    toWorldPoint(arms[side].hand, 0, -0.15, 0.03 * (1 + arms[side].fingerCurl)),
  ]);
  const flip = new Vector3(isMirrored ? -1 : 1, 1, 1);
  const ground = pelvis.position.clone().setY(0);
  return [...limbs, toWorldPoint(pelvis, 0, 0, 0.2), chest.position, toWorldPoint(head, 0, 0.1, 0.15)].map((point) =>
    point.clone().sub(ground).multiply(flip),
  );
}

function isSameShape(a: Shape, b: Shape | undefined): boolean {
  return a.every((point, index) => (b?.[index]?.distanceTo(point) ?? Infinity) < SAME_WITHIN);
}

function matchesFrom(offset: number, a: Shape[], b: Shape[]): boolean {
  return a.every((shape, index) => isSameShape(shape, b[(index + offset) % b.length]));
}

function shortestCycle(shapes: Shape[]): Shape[] {
  const changes = shapes.filter((shape, index) => !isSameShape(shape, shapes.at(index - 1)));
  if (changes.length === 0) return shapes.slice(0, 1);
  return changes.slice(0, changes.findIndex((_, index) => matchesFrom(index + 1, changes, changes)) + 1);
}
