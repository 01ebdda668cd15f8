import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../domain/catalogue/exercise';
import { useMark } from '../../hooks/library/useMark';
import { useFormats } from '../../i18n/I18nProvider';
import { Badge } from '../common/Badge';
import { Row } from '../common/Stack';
import { HiddenBadge } from './HiddenBadge';

export function ExerciseFacts({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isHidden] = useMark('hiddenExercises', exercise.id);
  return (
    <Row gap="xs" wrap>
      {isHidden && <HiddenBadge />}
      {exercise.kind !== 'drill' && <Badge label={t(`library.kinds.${exercise.kind}`)} />}
      <Badge icon="time-outline" label={formats.clock(exercise.durationSec)} />
      <Badge label={t(`common.levels.${exercise.level}`)} />
      {exercise.twoSided && <Badge label={t('library.sheet.bothSides')} />}
      {exercise.bodyParts.map((part) => (
        <Badge key={part} tone="muted" label={t(`common.bodyParts.${part}`)} />
      ))}
    </Row>
  );
}
