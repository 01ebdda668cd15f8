import type { Outcome } from '../../domain/classes/attempt';
import { useAppSelector } from '../../state/hooks';
import { selectStreak } from '../../state/selectors/learner';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { DurationFigure, Figure } from './Figure';

export function FiguresCard({ outcome: { durationSec, exercisesDone } }: { outcome: Outcome }) {
  const streak = useAppSelector(selectStreak).current;
  return (
    <Card>
      <Row gap="sm" wrap>
        <DurationFigure durationSec={durationSec} />
        <Figure count={exercisesDone} unit="exercises" />
        {streak > 0 && <Figure count={streak} unit="streak" />}
      </Row>
    </Card>
  );
}
