import { useTranslation } from 'react-i18next';
import { isDone, computeOutcome } from '../../domain/classes/attempt';
import { localize } from '../../domain/language';
import { useFormats, useLanguage } from '../../i18n/I18nProvider';
import type { Routes } from '../../types/routes';
import { Card } from '../common/Card';
import { ExercisePicture } from '../common/ExercisePicture';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { CardHeading } from './CardHeading';

const MAX_ROW_COUNT = 5;
const PICTURE_SIZE = 44;

/** Why a class does not count yet, and what is left of it. */
export function ShortfallCard({ plan, attempt: { steps } }: Routes['Summary']) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formats = useFormats();
  const { exercisesDone, remainingCount } = computeOutcome(steps);
  const title = plan.dayIndex ? t('summary.short.goalTitle', { day: plan.dayIndex }) : t('summary.short.title');
  const remainingExercises = steps.flatMap((step, index) => (isDone(step) ? [] : (plan.exercises[index] ?? [])));
  const omittedCount = remainingExercises.length - MAX_ROW_COUNT;
  return (
    <>
      <Card>
        <CardHeading icon="hourglass-outline" title={title}>
          {t('summary.short.progress', { done: exercisesDone, total: steps.length })}
        </CardHeading>
        <ProgressBar value={exercisesDone / steps.length} label={t('player.progress')} />
        <Text preset="caption">{t('summary.short.reason', { count: remainingCount })}</Text>
      </Card>
      <ListGroup
        title={t('summary.short.left')}
        footnote={omittedCount > 0 ? t('summary.short.more', { unlisted: omittedCount }) : undefined}
      >
        {remainingExercises.slice(0, MAX_ROW_COUNT).map((exercise, index) => (
          <ListRow
            key={index}
            leading={<ExercisePicture exercise={exercise} size={PICTURE_SIZE} />}
            title={localize(exercise.title, language)}
            value={formats.clock(exercise.durationSec)}
          />
        ))}
      </ListGroup>
    </>
  );
}
