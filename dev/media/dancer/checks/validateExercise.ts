import { resolveEasierVariant } from '../../../../content/easierVariant';
import type { ExerciseEntry } from '../../../../content/entry';
import type { LessonMistake } from '../../../../content/lesson';
import { solveDance } from '../dance';
import { solveMistake } from '../lesson/mistake';
import { findCameraProblems } from './cameras';
import { findChairProblems } from './chair';
import { findChoreographyProblems } from './choreography';
import { findMissingParts } from './completeness';
import { sampleDance, type SampledDance } from './frameSampling';
import { findKeyProblems, findLayoutProblems } from './keys';
import { findLengthProblems } from './length';
import { findLessonLayoutProblems, findMistakeProblems } from './lesson';
import { findBalanceProblems, findPhysicsProblems } from './physics';
import { findRangeProblems } from './ranges';
import { findReadabilityProblems } from './readability';
import { findTagProblems } from './tags';
import { findVariantLayoutProblems, findVariantProblems } from './variant';
import { findWordProblems } from './words';

export interface Problem {
  /** The name of the check, as docs/content.md lists it. */
  check: string;
  /** The parts of the entry that contain the problem, such as `easierVariant`. Empty for the exercise itself. */
  path: string[];
  message: string;
}

/** Runs every check on `entry` and its easier variant. With a `maxFrameGap` above 1, slow movement is sampled. */
export function validateExercise(entry: ExerciseEntry, maxFrameGap = 1): Problem[] {
  const layoutProblems = validateLayout(entry);
  if (layoutProblems.length > 0) return layoutProblems;

  const dance = sampleDance(solveDance(entry), maxFrameGap);
  return [
    ...toProblems({ length: findLengthProblems(dance) }),
    ...validateVariant(dance, maxFrameGap),
    ...nestProblems('easierVariant', validateEasierVariant(dance, maxFrameGap)),
  ];
}

/** Returns the problems that prevent `entry` from being solved or drawn. */
export function validateLayout(entry: ExerciseEntry): Problem[] {
  const problems = toProblems({ layout: [...findLayoutProblems(entry.movement), ...findLessonLayoutProblems(entry)] });
  const easier = resolveEasierVariant(entry);
  if (problems.length > 0 || !entry.easierVariant || !easier) return problems;
  const variantProblems = toProblems({ layout: findVariantLayoutProblems(entry.easierVariant, entry) });
  return nestProblems('easierVariant', variantProblems.length > 0 ? variantProblems : validateLayout(easier));
}

export function formatProblem({ check, path, message }: Problem): string {
  return `[${[...path, check].join(' ')}] ${message}`;
}

function validateVariant(dance: SampledDance, maxFrameGap: number): Problem[] {
  const { entry } = dance;
  const problems = toProblems({
    completeness: findMissingParts(entry),
    words: findWordProblems(dance),
    tags: findTagProblems(dance),
    ...checkMovement(dance),
    cameras: findCameraProblems(dance),
    readability: findReadabilityProblems(dance),
    choreography: findChoreographyProblems(dance),
  });
  const mistakeProblems = entry.lesson ? validateMistake(dance, entry.lesson.mistake, maxFrameGap) : [];
  return [...problems, ...nestProblems('mistake', mistakeProblems)];
}

function validateEasierVariant(standard: SampledDance, maxFrameGap: number): Problem[] {
  const variant = standard.entry.easierVariant;
  const entry = resolveEasierVariant(standard.entry);
  if (!variant || !entry) return [];
  const easier = sampleDance(solveDance(entry), maxFrameGap);
  return [
    ...validateVariant(easier, maxFrameGap),
    ...toProblems({ comparison: findVariantProblems(variant, standard, easier) }),
  ];
}

function validateMistake(lessonDance: SampledDance, mistake: LessonMistake, maxFrameGap: number): Problem[] {
  const { exemptFrom = [] } = mistake;
  const solved = solveMistake(lessonDance, mistake);
  const messages = checkMovement(sampleDance(solved.dance, maxFrameGap));
  const unusedExemptions = exemptFrom.filter((check) => messages[check].length === 0);
  for (const check of exemptFrom) messages[check] = [];
  return toProblems({
    ...messages,
    lesson: [
      ...findMistakeProblems(mistake, solved),
      ...unusedExemptions.map((check) => `it passes the ${check} check: remove '${check}' from exemptFrom`),
    ],
  });
}

export function checkMovement(dance: SampledDance) {
  const samples = dance.runs.flat();
  return {
    keys: findKeyProblems(dance),
    joints: findRangeProblems(samples, dance.entry.level),
    physics: findPhysicsProblems(dance.runs),
    balance: findBalanceProblems(dance),
    chair: findChairProblems(dance, samples),
  };
}

function toProblems(messagesByCheck: Record<string, string[]>): Problem[] {
  return Object.entries(messagesByCheck).flatMap(([check, messages]) =>
    [...new Set(messages)].map((message) => ({ check, path: [], message })),
  );
}

function nestProblems(part: string, problems: Problem[]): Problem[] {
  return problems.map((problem) => ({ ...problem, path: [part, ...problem.path] }));
}
