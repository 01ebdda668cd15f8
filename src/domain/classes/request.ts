import type { Exercise } from '../catalogue/exercise';
import type { SessionLog } from '../records/sessionLog';

/** A class as the learner asks for it. */
export type ClassRequest =
  | { source: 'goal'; programmeId: string; dayIndex: number }
  | { source: 'special'; programmeId: string }
  | { source: 'custom'; exerciseIds: string[]; name?: string }
  | { source: 'single'; exerciseId: string };

/** A class ready to play. It holds its own exercises, so no edit or expiry can interrupt it once it has begun. */
export interface ClassPlan extends Pick<SessionLog, 'source' | 'programmeId' | 'dayIndex' | 'enrollmentId'> {
  /** The name of a saved class. */
  name: string | null;
  exercises: Exercise[];
}
