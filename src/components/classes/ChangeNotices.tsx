import { useTranslation } from 'react-i18next';
import type { PlannedClass } from '../../domain/classes/plan';
import { Notice } from '../common/Notice';

/** Sums up how a class differs from the one that was asked for. */
export function ChangeNotices({ planned: { slots, removedCount } }: { planned: PlannedClass }) {
  const { t } = useTranslation();
  const swapped = slots.filter(({ change }) => change === 'swapped').length;
  const unsuited = slots.filter(({ change }) => change === 'unsuited').length;
  return (
    <>
      {unsuited > 0 && <Notice icon="hand-left" message={t('classes.changes.unsuited', { count: unsuited })} />}
      {swapped > 0 && <Notice tone="success" message={t('classes.changes.swapped', { count: swapped })} />}
      {removedCount > 0 && <Notice tone="muted" message={t('classes.changes.removed', { count: removedCount })} />}
    </>
  );
}
