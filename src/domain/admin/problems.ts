import * as v from 'valibot';
import { MAX_EXERCISE_SEC, MIN_EXERCISE_SEC } from '../catalogue/exercise';
import {
  isBlankText,
  type DraftExercise,
  type DraftProgramme,
  type DraftTerm,
  type DraftVariant,
} from './draftSchemas';
import {
  createTitleLookup,
  formatItemKey,
  getItemLabel,
  isExercise,
  isProgramme,
  ItemLabelSchema,
  type Item,
  type ItemIndex,
  type ItemReference,
  type TitleLookup,
} from './item';
import { listMediaReferences } from './references';

export const ProblemSchema = v.object({
  ...ItemLabelSchema.entries,
  field: v.string(),
  message: v.string(),
  /** The key of the referenced item, if the problem is a broken reference. */
  target: v.optional(v.string()),
});
export type Problem = v.InferOutput<typeof ProblemSchema>;
export type FieldProblem = Pick<Problem, 'field' | 'message' | 'target'>;

export interface ValidationContext {
  /** The items that may be referenced, by item key. */
  items: ReadonlyMap<string, { id: string; kind?: string; prerequisiteIds?: string[] }>;
  /** Also knows removed items. */
  getTitle: TitleLookup;
  missingMediaIds?: ReadonlySet<string>;
}

function checkField(isValid: unknown, field: string, message: string): FieldProblem[] {
  return isValid ? [] : [{ field, message }];
}

interface ReferenceRule extends ItemReference {
  field: string;
  /** Precedes the referenced item's title in the message. */
  subject: string;
  requiredKind?: string;
}

function checkReference(rule: ReferenceRule, { items, getTitle }: ValidationContext): FieldProblem[] {
  const { field, subject, requiredKind } = rule;
  const target = formatItemKey(rule);
  const item = items.get(target);
  if (item && (!requiredKind || item.kind === requiredKind)) return [];
  const reason = item ? `is not a ${requiredKind}` : 'is not in the draft';
  return [{ field, target, message: `${subject} “${getTitle(rule)}”, which ${reason}` }];
}

function validateVariant(variant: DraftVariant, durationSec: number): FieldProblem[] {
  return [
    ...variant.cues.flatMap(({ atSec, text }, index) => [
      ...checkField(text.en, `cues.${index}.text.en`, `Write cue ${index + 1} in English`),
      ...checkField(atSec <= durationSec, `cues.${index}.atSec`, `Cue ${index + 1} comes after the exercise has ended`),
    ]),
    ...checkField(variant.videoId, 'videoId', 'Choose a video'),
    ...checkField(variant.posterId, 'posterId', 'Choose a picture'),
    ...checkField(variant.voiceTrackIds.en, 'voiceTrackIds.en', 'Choose an English voice'),
  ];
}

function validateSides({ sides, twoSided, durationSec }: DraftExercise): FieldProblem[] {
  const problems = sides.flatMap(({ fromSec, toSec }, index) =>
    checkField(
      fromSec < toSec && toSec <= durationSec,
      `sides.${index}.toSec`,
      `Side ${index + 1} must end after it starts, and within the exercise`,
    ),
  );
  const [first, second] = sides;
  if (!first) return [];
  if (!second) return [...problems, ...checkField(!twoSided, 'twoSided', 'Time both sides, or neither')];
  return [
    ...problems,
    ...checkField(twoSided, 'twoSided', 'Two sides are timed, but it is not done on both sides'),
    ...checkField(second.fromSec >= first.toSec, 'sides.1.fromSec', 'Side 2 starts before side 1 has ended'),
  ];
}

function validateExercise(exercise: DraftExercise, context: ValidationContext): FieldProblem[] {
  const { durationSec, easierVariant, mistake } = exercise;
  const variantProblems = easierVariant ? validateVariant(easierVariant, durationSec) : [];
  return [
    ...checkField(exercise.title.en, 'title.en', 'Write an English title'),
    ...checkField(
      durationSec >= MIN_EXERCISE_SEC && durationSec <= MAX_EXERCISE_SEC,
      'durationSec',
      `Make it last from ${MIN_EXERCISE_SEC} to ${MAX_EXERCISE_SEC} seconds`,
    ),
    ...checkField(!mistake || mistake.en || isBlankText(mistake), 'mistake.en', 'Write the mistake in English'),
    ...validateVariant(exercise, durationSec),
    ...checkField(exercise.musicTrackId, 'musicTrackId', 'Choose a piano track'),
    ...validateSides(exercise),
    ...exercise.termIds.flatMap((id) =>
      checkReference({ kind: 'terms', id, field: 'termIds', subject: 'It uses the term' }, context),
    ),
    ...variantProblems.map(({ field, message }) => ({
      field: `easierVariant.${field}`,
      message: `${message} (easier variant)`,
    })),
  ];
}

function validateNextProgramme({ id, nextProgrammeId }: DraftProgramme, context: ValidationContext): FieldProblem[] {
  if (!nextProgrammeId) return [];
  const field = 'nextProgrammeId';
  const subject = 'Its next course is';
  return [
    ...checkField(nextProgrammeId !== id, field, 'A course cannot follow itself'),
    ...checkReference({ kind: 'programmes', id: nextProgrammeId, field, subject, requiredKind: 'goal' }, context),
  ];
}

function validateProgramme(programme: DraftProgramme, context: ValidationContext): FieldProblem[] {
  const { kind, plan } = programme;
  return [
    ...checkField(programme.title.en, 'title.en', 'Write an English title'),
    ...checkField(programme.coverId, 'coverId', 'Choose a cover picture'),
    ...checkField(plan.length > 0, 'days', 'Add a day'),
    ...checkField(kind === 'goal' || plan.length <= 1, 'days', 'A special has one day'),
    ...plan.flatMap((exerciseIds, index) => {
      const [field, day] = [`plan.${index}`, `Day ${index + 1}`];
      return [
        ...checkField(exerciseIds.length > 0, field, `${day} has no exercises`),
        ...[...new Set(exerciseIds)].flatMap((id) =>
          checkReference({ kind: 'exercises', id, field, subject: `${day} uses` }, context),
        ),
      ];
    }),
    ...programme.dayTitles.flatMap((title, index) =>
      checkField(
        title.en || isBlankText(title),
        `dayTitles.${index}.en`,
        `Write the title of day ${index + 1} in English`,
      ),
    ),
    ...validateNextProgramme(programme, context),
  ];
}

function isOwnPrerequisite(term: DraftTerm, { items }: ValidationContext): boolean {
  const reachedIds = new Set(term.prerequisiteIds);
  // Set iteration also visits the ids added during it.
  for (const id of reachedIds) {
    for (const nextId of items.get(formatItemKey({ kind: 'terms', id }))?.prerequisiteIds ?? []) reachedIds.add(nextId);
  }
  return reachedIds.has(term.id);
}

function validateTerm(term: DraftTerm, context: ValidationContext): FieldProblem[] {
  const lessonRule = {
    kind: 'exercises',
    field: 'lessonId',
    subject: 'Its lesson is',
    requiredKind: 'lesson',
  } as const;
  return [
    ...checkField(term.name.en, 'name.en', 'Write an English name'),
    ...checkField(term.meaning.en, 'meaning.en', 'Write the meaning in English'),
    ...checkField(term.pictureId, 'pictureId', 'Choose a picture'),
    ...(term.lessonId ? checkReference({ ...lessonRule, id: term.lessonId }, context) : []),
    ...term.prerequisiteIds.flatMap((id) =>
      checkReference({ kind: 'terms', id, field: 'prerequisiteIds', subject: 'It comes after' }, context),
    ),
    ...checkField(!isOwnPrerequisite(term, context), 'prerequisiteIds', 'A term to learn first leads back to this one'),
  ];
}

function validateFields(item: Item, context: ValidationContext): FieldProblem[] {
  if (isExercise(item)) return validateExercise(item, context);
  return isProgramme(item) ? validateProgramme(item, context) : validateTerm(item, context);
}

function validateMedia(item: Item, { missingMediaIds }: ValidationContext): FieldProblem[] {
  if (!missingMediaIds?.size) return [];
  return listMediaReferences(item).flatMap(({ path, label, mediaId }) =>
    checkField(!missingMediaIds.has(mediaId), path, `${label}: “${mediaId}” could not be found on the media host`),
  );
}

/** Returns what keeps `item` from being published. A hidden programme reaches no learner, so it may stay unfinished. */
export function validateItem(item: Item, context: ValidationContext): FieldProblem[] {
  if (isProgramme(item) && !item.published) return [];
  return [...validateFields(item, context), ...validateMedia(item, context)];
}

export function findProblems(items: ItemIndex, options: Partial<Omit<ValidationContext, 'items'>> = {}): Problem[] {
  const context = { items, getTitle: createTitleLookup(items), ...options };
  return [...items.values()].flatMap((item) =>
    validateItem(item, context).map((problem) => ({ ...getItemLabel(item), ...problem })),
  );
}

export function excludeProblems(problems: readonly Problem[], excluded: readonly Problem[]): Problem[] {
  const getSignature = (problem: Problem) => `${formatItemKey(problem)} ${problem.field} ${problem.message}`;
  const excludedSignatures = new Set(excluded.map(getSignature));
  return problems.filter((problem) => !excludedSignatures.has(getSignature(problem)));
}
