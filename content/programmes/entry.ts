import type { AuthoredProgramme } from '../../src/domain/catalogue/programme';
import type { Translations } from '../entry';

export type RoomId = 'studio' | 'barreStudio' | 'livingRoom' | 'bedroom' | 'office' | 'hotelRoom';
export type RoomPaletteId = 'day' | 'dawn' | 'golden' | 'garden' | 'lilac' | 'mist' | 'evening';

/** Who is on a programme's cover, and where. */
export interface CoverStyle {
  dancerId: 'young' | 'mature';
  room: RoomId;
  palette: RoomPaletteId;
}

/** A goal or special. Its rank is its place in the list, and its length is that of its plan. */
export interface ProgrammeEntry
  extends
    Pick<AuthoredProgramme, 'id' | 'kind' | 'level' | 'minutesPerDay' | 'plan'>,
    Partial<Pick<AuthoredProgramme, 'interest' | 'split' | 'timeOfDay' | 'isFree'>> {
  title: Translations;
  description: Translations;
  /** The exercise whose finest moment is the cover picture. */
  coverExerciseId: string;
  coverStyle: CoverStyle;
}
