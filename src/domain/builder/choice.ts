import * as v from 'valibot';
import { CLASS_MINUTES, FOCUSES, LEVELS } from '../catalogue/vocabulary';

/** What the learner asks of the builder. */
export const ClassChoiceSchema = v.object({
  focus: v.picklist(FOCUSES),
  minutes: v.picklist(CLASS_MINUTES),
  level: v.picklist(LEVELS),
});
export type ClassChoice = v.InferOutput<typeof ClassChoiceSchema>;

/** Where the builder stands before the learner has chosen anything. */
export function firstChoiceAt(level: ClassChoice['level']): ClassChoice {
  return { focus: 'fullBody', minutes: 10, level };
}
