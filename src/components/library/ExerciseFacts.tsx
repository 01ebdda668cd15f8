import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../domain/catalogue/exercise';
import { useFormats } from '../../i18n/I18nProvider';
import { Badge } from '../common/Badge';
import { Row } from '../common/Stack';

export function ExerciseFacts({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Row gap="xs" wrap>
      <Badge icon="time-outline" label={formats.clock(exercise.durationSec)} />
      <Badge label={t(`common.levels.${exercise.level}`)} />
      {exercise.twoSided && <Badge label={t('library.sheet.bothSides')} />}
      {exercise.bodyParts.map((part) => (
        <Badge key={part} tone="muted" label={t(`common.bodyParts.${part}`)} />
      ))}
    </Row>
  );
}
