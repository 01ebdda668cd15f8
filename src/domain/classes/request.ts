import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/exercise';
import type { Variant } from '../catalogue/variant';
import type { SessionLog } from '../records/sessionLog';

/** The learner's own swaps: the id of the replacement, by the id of the original. */
export type Swaps = Readonly<Record<string, string>>;

interface Adjustments {
  swaps?: Swaps;
  /** Leaves out the exercises that do not suit the learner and have no substitute, as long as any others remain. */
  withoutUnsuited?: boolean;
}

/** A class as the learner asks for it. */
export type ClassRequest = Adjustments &
  (
    | { source: 'goal'; programmeId: string; dayIndex: number }
    | { source: 'special'; programmeId: string }
    | { source: 'custom'; exerciseIds: string[]; name?: string }
    | { source: 'single'; exerciseId: string }
  );

export interface ClassIdentity extends Pick<SessionLog, 'source' | 'programmeId' | 'dayIndex' | 'enrollmentId'> {
  /** The name of a saved or built class. */
  name: string | null;
}

/** A class ready to play. It holds its own exercises, so no edit or expiry can interrupt it once it has begun. */
export interface ClassPlan extends ClassIdentity {
  /** As the catalogue has them, so that the player can switch to either variant. */
  exercises: Exercise[];
  /** The variant that each exercise starts in, by exercise id. */
  variants: Readonly<Record<string, Variant>>;
}

/** Requests a past class again: as its programme's day while that is published, so that a free day stays free. */
export function createRepeatRequest(log: SessionLog, catalogue: Catalogue): ClassRequest {
  const { source, programmeId, exerciseIds } = log;
  const dayIndex = log.dayIndex ?? 1;
  if (programmeId && catalogue.getDayExercises(programmeId, dayIndex).length > 0)
    return source === 'goal' ? { source, programmeId, dayIndex } : { source: 'special', programmeId };
  const [exerciseId] = exerciseIds;
  return source === 'single' && exerciseId ? { source, exerciseId } : { source: 'custom', exerciseIds };
}
