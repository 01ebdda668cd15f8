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

interface BaseEntry
  extends Pick<AuthoredProgramme, 'id' | 'level' | 'minutesPerDay'>, Partial<Pick<AuthoredProgramme, 'isFree'>> {
  title: Translations;
  description: Translations;
  /** The exercise whose poster pose is on the cover. */
  coverExerciseId: string;
  coverStyle: CoverStyle;
}

interface DayEntry {
  title: Translations;
  exerciseIds: string[];
}

export interface GoalEntry
  extends BaseEntry, Partial<Pick<AuthoredProgramme, 'interest' | 'split' | 'daysPerWeek' | 'nextProgrammeId'>> {
  kind: 'goal';
  days: DayEntry[];
}

export interface SpecialEntry extends BaseEntry, Partial<Pick<AuthoredProgramme, 'timeOfDay'>> {
  kind: 'special';
  exerciseIds: string[];
}

export type ProgrammeEntry = GoalEntry | SpecialEntry;
