import { useRun } from '../../context/PlaybackContext';
import type { Exercise } from '../../domain/catalogue/exercise';
import { countAt } from '../../domain/player/moments';
import { Dial } from './Dial';

const FIGURE_SHARE = 0.52;

/** The dancer's count, with the first of each eight stressed. Screen readers skip it: the piano keeps time for them. */
export function Count({ exercise, diameter }: { exercise: Exercise; diameter: number }) {
  const count = useRun((run) => (run.restLeftSec > 0 ? null : countAt(exercise, run.positionSec)));
  if (count === null) return null;
  return <Dial aria-hidden diameter={diameter} figure={count} figureShare={FIGURE_SHARE} filled={count === 1} />;
}
