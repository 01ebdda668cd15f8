import { isDeepStrictEqual } from 'node:util';
import { Box3, Vector3 } from 'three';
import type { ExerciseEntry } from '../../../../content/entry';
import type { Dance } from '../dance';
import type { SampledDance } from './frameSampling';
import { reportIf, type Sample } from './samples';
import { computeShape, isSameShape, type Shape } from './shapes';

const COMBINATION_COUNTS = [32, 64];
const MIN_DANCE_SEC = 60;
const PIECE_COUNTS = 32;
const MIN_STEP_COUNT = 3;
const PHRASE_COUNTS = 8;
const SHAPES_PER_COUNT = 2;
const FLOOR_SIDE_METRES = 2;

export function isChoreography({ kind }: ExerciseEntry): boolean {
  return kind === 'combination' || kind === 'dance';
}

/** Applies the rules for combinations and dances. */
export function findChoreographyProblems(dance: SampledDance): string[] {
  const { entry } = dance;
  if (!isChoreography(entry)) return [];
  return [
    ...reportIf(entry.movement.repeats !== 1, `a ${entry.kind} is danced once a side: set repeats to 1`),
    ...(entry.kind === 'dance' ? findDanceProblems(dance) : findCombinationProblems(dance)),
    ...findFloorProblems(dance.phraseSamples),
    // An easier variant may merge steps, or keep the arms still.
    ...(entry.standard ? [] : [...findStepProblems(entry), ...findArmProblems(entry), ...findRepeatedPhrases(dance)]),
  ];
}

function findCombinationProblems({ entry: { movement } }: Dance): string[] {
  return reportIf(
    !COMBINATION_COUNTS.includes(movement.counts),
    `it has ${movement.counts} counts a side, and a combination needs ${COMBINATION_COUNTS.join(' or ')}`,
  );
}

function findDanceProblems({ entry: { movement, standard }, timeline }: Dance): string[] {
  const dancedSec = timeline.sideCounts * timeline.countSec;
  return [
    ...reportIf(
      dancedSec < MIN_DANCE_SEC,
      `its steps last ${Math.floor(dancedSec)} s, and a dance needs ${MIN_DANCE_SEC} s`,
    ),
    ...reportIf(
      movement.counts % PIECE_COUNTS !== 0,
      `its counts must be a multiple of ${PIECE_COUNTS}, to end with the piece`,
    ),
    ...reportIf(movement.twoSided, 'a dance is one unbroken piece: write both sides into it, and remove twoSided'),
    ...reportIf(movement.barre && !standard, 'a dance is centre work: remove barre'),
  ];
}

function findFloorProblems(samples: Sample[]): string[] {
  const feet = samples.flatMap(({ undersides }) => undersides.filter(({ part }) => part.endsWith('Foot')));
  const { x, z } = new Box3().setFromPoints(feet.map(({ point }) => point)).getSize(new Vector3());
  return reportIf(
    Math.max(x, z) > FLOOR_SIDE_METRES,
    `her feet cover ${x.toFixed(2)} m across and ${z.toFixed(2)} m front to back (at most ${FLOOR_SIDE_METRES} m each)`,
  );
}

function findStepProblems({ movement: { namedSteps = [] }, termIds = [] }: ExerciseEntry): string[] {
  const stepIds = [...new Set(namedSteps.map(({ termId }) => termId))];
  return [
    ...reportIf(
      stepIds.length < MIN_STEP_COUNT,
      `it needs ${MIN_STEP_COUNT} different steps from chainSteps, and has ${stepIds.join(', ') || 'none'}`,
    ),
    ...stepIds.filter((id) => !termIds.includes(id)).map((id) => `add its step '${id}' to termIds`),
  ];
}

/** The head needs no check, because the gaze follows the arms unless a pose directs it. */
function findArmProblems({ movement: { keys } }: ExerciseEntry): string[] {
  const isStill = (field: 'rightArm' | 'leftArm') =>
    keys.every(({ pose }) => isDeepStrictEqual(pose[field], keys[0].pose[field]));
  return reportIf(isStill('rightArm') && isStill('leftArm'), 'the arms never move: add a port de bras');
}

/** A dance may return to an earlier phrase, but not to the one just danced. */
function findRepeatedPhrases(dance: Dance): string[] {
  const { kind, movement } = dance.entry;
  const phrases = Array.from({ length: Math.floor(movement.counts / PHRASE_COUNTS) }, (_, index) => ({
    count: index * PHRASE_COUNTS,
    shapes: samplePhrase(dance, index * PHRASE_COUNTS),
  }));
  return phrases.flatMap(({ count, shapes }, index) => {
    const earlier = phrases.slice(kind === 'dance' ? Math.max(0, index - 1) : 0, index);
    const original = earlier.find((other) => shapes.every((shape, offset) => isSameShape(shape, other.shapes[offset])));
    return reportIf(
      original,
      `the phrase from count ${count} repeats the one from count ${original?.count}: change its direction, steps or arms`,
    );
  });
}

/** Skips the first count, in which she is still leaving the previous phrase. */
function samplePhrase({ phrase, timeline }: Dance, startCount: number): Shape[] {
  return Array.from({ length: (PHRASE_COUNTS - 1) * SHAPES_PER_COUNT + 1 }, (_, index) =>
    computeShape(phrase((startCount + 1 + index / SHAPES_PER_COUNT) * timeline.countSec).body),
  );
}
