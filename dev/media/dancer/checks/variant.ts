import type { EasierVariant, ExerciseEntry, Translations } from '../../../../content/entry';
import { getBarreGrip } from '../../../../content/movement/barre';
import { isAirborne, type Movement } from '../../../../content/movement/movement';
import type { Pose } from '../../../../content/movement/pose';
import { simplifyMovement } from '../../../../content/movement/simplification';
import { CAUTIONS, type Caution } from '../../../../src/domain/catalogue/vocabulary';
import type { Dance } from '../dance';
import type { SampledDance } from './frameSampling';
import { findResidualLoads } from './residualLoads';
import { reportIf } from './samples';
import { computeShape, getShapeDistance } from './shapes';

const MIN_VISIBLE_DIFFERENCE_CM = 7;
const HARDER_CAUTIONS: Caution[] = ['balance', 'jumps'];

/** Words that are wrong in a reused text once `applies` holds. */
const OUTDATED_WORDS: { pattern: RegExp; applies: (variant: EasierVariant, standard: ExerciseEntry) => unknown }[] = [
  {
    pattern: /\b(jump|land|spring|hop)(s|ing)?\b/i,
    applies: ({ cautions }, standard) => standard.cautions.includes('jumps') && !cautions.includes('jumps'),
  },
  { pattern: /\bfifth\b/i, applies: ({ movement }) => movement.closeIn },
  { pattern: /\b(rise|relevé|demi-pointe)/i, applies: ({ movement }) => movement.maxRise === 0 },
  { pattern: /\bgrand plié/i, applies: ({ movement }) => movement.maxPlie },
  { pattern: /\b(hands?|palms?)\b/i, applies: ({ movement }) => movement.forearms },
];

/** Reports the faults in `variant` that leave nothing meaningful to solve. */
export function findVariantLayoutProblems(variant: EasierVariant, standard: ExerciseEntry): string[] {
  const { counts, repeats } = simplifyMovement(standard.movement, variant.movement);
  const hasMissingCue = variant.cues.some((cue, index) => cue === 'same' && !standard.cues[index]);
  return [
    ...reportIf(
      !Number.isInteger(repeats),
      `a phrase of ${counts} counts does not divide the side's ${counts * repeats}: change slowdown or counts`,
    ),
    ...reportIf(hasMissingCue, `a cue is 'same', but the exercise has only ${standard.cues.length} cues`),
    ...(variant.movement.riseForJump ? findMovedLandings(variant.movement.keys ?? standard.movement.keys) : []),
  ];
}

/** Compares the solved easier `variant` with its exercise. */
export function findVariantProblems(variant: EasierVariant, standard: SampledDance, easier: SampledDance): string[] {
  const isChairAdded = addsChair(standard.entry.movement, easier.entry.movement);
  const differenceCm = Math.round(getMaxDifference(standard, easier) * 100);
  return [
    ...CAUTIONS.flatMap((caution) => findCautionProblems(caution, standard, easier)),
    ...reportIf(
      !isChairAdded && differenceCm < MIN_VISIBLE_DIFFERENCE_CM,
      `it differs from the exercise by ${differenceCm} cm (at least ${MIN_VISIBLE_DIFFERENCE_CM} cm): simplify it further`,
    ),
    ...findUnusedFields(variant, standard.entry.movement),
    ...findOutdatedTexts(variant, standard.entry, easier.entry),
    ...reportIf(
      isChairAdded !== /chair/i.test(standard.entry.easier.en),
      `the easier text must mention a chair only when the variant adds one, and it ${isChairAdded ? 'does' : 'does not'}`,
    ),
  ];
}

function findCautionProblems(caution: Caution, standard: SampledDance, easier: SampledDance): string[] {
  const wasTagged = standard.entry.cautions.includes(caution);
  if (easier.entry.cautions.includes(caution)) {
    return reportIf(!wasTagged && HARDER_CAUTIONS.includes(caution), `it adds '${caution}', so it is not easier`);
  }
  // The tag check requires `jumps` exactly when she leaves the floor.
  if (!wasTagged || caution === 'jumps') return [];
  const loads = findResidualLoads(caution, easier);
  if (loads.length > 0) return loads.map((load) => `${load}: reduce it, or keep '${caution}' in cautions`);
  const isSteadied = caution === 'balance' && addsChair(standard.entry.movement, easier.entry.movement);
  return reportIf(
    !isSteadied && findResidualLoads(caution, standard).length === 0,
    `no measurement explains the exercise's '${caution}' caution, so none shows that it is gone: keep it`,
  );
}

/** Whether `easier` sits down or takes a grip that `standard` lacks. Moving the chair adds no support. */
function addsChair(standard: Movement, easier: Movement): boolean {
  const isSeated = ({ keys }: Movement) => keys.some(({ pose }) => pose.onChair);
  const getGrip = ({ barre }: Movement) => barre && getBarreGrip(barre);
  const hasNewGrip = easier.barre !== undefined && getGrip(easier) !== getGrip(standard);
  return hasNewGrip || (isSeated(easier) && !isSeated(standard));
}

/** In metres, between the two dancers at the time of any key of either. */
function getMaxDifference(standard: Dance, easier: Dance): number {
  const getShape = ({ phrase, entry, timeline }: Dance, sec: number) =>
    computeShape(phrase(sec % (entry.movement.counts * timeline.countSec)).body);
  const keyframes = [...standard.sequence.keyframes, ...easier.sequence.keyframes];
  return Math.max(...keyframes.map(({ sec }) => getShapeDistance(getShape(standard, sec), getShape(easier, sec))));
}

function findUnusedFields({ movement: simplification }: EasierVariant, standard: Movement): string[] {
  const fields = Object.entries(simplification);
  const getResult = (omittedField?: string) => {
    const remaining = Object.fromEntries(fields.filter(([field]) => field !== omittedField));
    const { keys, counts, start, barre, view, alternateView, poster, scenery } = simplifyMovement(standard, remaining);
    return JSON.stringify([keys, counts, start, barre, view, alternateView, poster, scenery]);
  };
  const result = getResult();
  // `chainSteps` returns these with the keys, whether or not they change.
  const checkedFields = Object.keys(simplification).filter((field) => field !== 'counts' && field !== 'namedSteps');
  return checkedFields.flatMap((field) => reportIf(getResult(field) === result, `${field} changes nothing: remove it`));
}

function findOutdatedTexts(variant: EasierVariant, standard: ExerciseEntry, easier: ExerciseEntry): string[] {
  const instructions = listInstructions(easier);
  const reused = instructions.filter((text) => listInstructions(standard).includes(text));
  const patterns = OUTDATED_WORDS.filter(({ applies }) => applies(variant, standard)).map(({ pattern }) => pattern);
  return [
    ...reused
      .filter(({ en }) => patterns.some((pattern) => pattern.test(en)))
      .map(({ en }) => `"${en}" describes what the variant leaves out: give the variant a text of its own`),
    ...reportIf(reused.length === instructions.length, 'it reuses every text: say what is easier in at least one'),
  ];
}

/** Omits a lesson's `watch` text, which explains the name and so holds for both variants. */
function listInstructions({ setup, cues, lesson }: ExerciseEntry): Translations[] {
  if (!lesson) return [setup, ...cues];
  const { breakdown, mistake, practice } = lesson;
  return [setup, ...cues, ...breakdown.holds.map(({ say }) => say), mistake.say, mistake.correction, practice.say];
}

function findMovedLandings(keys: Movement['keys']): string[] {
  const serializeStances = (pose?: Pose) => JSON.stringify([pose?.rightLeg.stance, pose?.leftLeg.stance]);
  const jump = keys.find(({ pose }, index) => {
    const takeOff = keys.slice(0, index).findLast((key) => !isAirborne(key.pose));
    const landing = keys.slice(index).find((key) => !isAirborne(key.pose)) ?? keys[0];
    return isAirborne(pose) && serializeStances(takeOff?.pose) !== serializeStances(landing.pose);
  });
  return reportIf(
    jump,
    `count ${jump?.count}: the jump changes the feet, which riseForJump cannot show: write keys that step`,
  );
}
