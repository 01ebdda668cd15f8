import type { AuthoredProgramme } from '../../src/domain/catalogue/programme';
import type { Translations } from '../entry';

/** A goal or special. Its rank is its place in the list, and its length is that of its plan. */
export interface ProgrammeEntry
  extends
    Pick<AuthoredProgramme, 'id' | 'kind' | 'level' | 'minutesPerDay' | 'plan'>,
    Partial<Pick<AuthoredProgramme, 'interest' | 'split' | 'timeOfDay' | 'isFree'>> {
  title: Translations;
  description: Translations;
  /** The exercise whose finest moment is the cover picture. */
  coverExerciseId: string;
}
