import * as v from 'valibot';
import { FOCUSES, LEVELS, type Level } from '../catalogue/vocabulary';

export const CLASS_TYPES = ['workout', 'barre', 'centre', 'fullBallet'] as const;
export type ClassType = (typeof CLASS_TYPES)[number];

export const CLASS_MINUTES = [5, 10, 15, 20, 30, 45, 60] as const;

/** A shorter class has no time to warm up for a split, or for a ballet class's turns, jumps and grands battements. */
export const MIN_STRENUOUS_MINUTES = 10;

/** The builder's inputs. A field that format 1 lacks has a default. */
export const ClassChoiceSchema = v.object({
  type: v.optional(v.picklist(CLASS_TYPES), 'workout'),
  /** Applies to a workout only. */
  focus: v.picklist(FOCUSES),
  minutes: v.picklist(CLASS_MINUTES),
  level: v.picklist(LEVELS),
  splitsFinish: v.optional(v.boolean(), false),
});
export type ClassChoice = v.InferOutput<typeof ClassChoiceSchema>;

export function createDefaultChoice(level: Level): ClassChoice {
  return { type: 'workout', focus: 'fullBody', minutes: 10, level, splitsFinish: false };
}

export function hasSplitsFinish({ splitsFinish, minutes }: ClassChoice): boolean {
  return splitsFinish && minutes >= MIN_STRENUOUS_MINUTES;
}
