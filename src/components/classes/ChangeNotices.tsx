import { useTranslation } from 'react-i18next';
import type { Slot } from '../../domain/adaptation/adaptClass';
import type { PlannedClass } from '../../domain/classes/plan';
import { Notice } from '../common/Notice';
import { LessonNotice } from './LessonNotice';

/** Summarizes how a class differs from the one that was requested. */
export function ChangeNotices({ planned: { slots, removedCount } }: { planned: PlannedClass }) {
  const { t } = useTranslation();
  const unsuitedCount = slots.filter(({ change }) => change === 'unsuited').length;
  const swappedCount = slots.filter(({ change }) => change === 'swapped').length;
  const easedCount = slots.filter(isEasedForConcern).length;
  const affectedLessons = new Set(
    slots.flatMap(({ original, change }) => (original.kind === 'lesson' && change !== 'none' ? original : [])),
  );
  const adaptations = [
    ...(easedCount > 0 ? [t('classes.changes.eased', { count: easedCount })] : []),
    ...(swappedCount > 0 ? [t('classes.changes.swapped', { count: swappedCount })] : []),
  ];
  return (
    <>
      {unsuitedCount > 0 && (
        <Notice icon="hand-left" message={t('classes.changes.unsuited', { count: unsuitedCount })} />
      )}
      {[...affectedLessons].map((lesson) => (
        <LessonNotice key={lesson.id} lesson={lesson} />
      ))}
      {adaptations.length > 0 && (
        <Notice tone="success" message={[...adaptations, t('classes.changes.stillCounts')].join(' ')} />
      )}
      {removedCount > 0 && <Notice tone="muted" message={t('classes.changes.removed', { count: removedCount })} />}
    </>
  );
}

function isEasedForConcern({ change, variant, avoidedConcerns }: Slot): boolean {
  return change === 'none' && variant === 'easier' && avoidedConcerns.length > 0;
}
