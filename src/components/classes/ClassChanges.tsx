import { useTranslation } from 'react-i18next';
import type { PlannedClass } from '../../domain/classes/plan';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { RowList } from '../library/RowList';
import { ChangeNotices } from './ChangeNotices';
import { SlotRow } from './SlotRow';

interface ClassChangesProps {
  planned: PlannedClass;
  /** Called with `withoutUnsuited` only if the learner was asked. */
  onStart: (answer: { withoutUnsuited?: boolean }) => void;
}

/** Lists what was swapped or is unsuited in a class, or in its remainder, before it plays. */
export function ClassChanges({ planned, onStart }: ClassChangesProps) {
  const { t } = useTranslation();
  const unsuitedSlots = planned.slots.filter(({ change }) => change === 'unsuited');
  const swappedSlots = planned.slots.filter(({ change }) => change === 'swapped');
  const canLeaveOut = unsuitedSlots.length > 0 && unsuitedSlots.length < planned.plan.exercises.length;

  const footer = canLeaveOut ? (
    <>
      <Button
        label={t('classes.changes.leaveOut', { count: unsuitedSlots.length })}
        onPress={() => onStart({ withoutUnsuited: true })}
      />
      <Button label={t('classes.changes.keepIn')} variant="text" onPress={() => onStart({ withoutUnsuited: false })} />
    </>
  ) : (
    <Button icon="play" label={t('common.actions.start')} onPress={() => onStart({})} />
  );

  return (
    <Screen exit="back" title={t('classes.changes.title')} scroll={false} footer={footer}>
      <RowList
        header={<ChangeNotices planned={planned} />}
        data={[...unsuitedSlots, ...swappedSlots]}
        renderItem={({ item }) => <SlotRow slot={item} />}
      />
    </Screen>
  );
}
