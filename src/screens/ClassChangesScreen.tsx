import { useTranslation } from 'react-i18next';
import { ChangeNotices } from '../components/classes/ChangeNotices';
import { ClassGone } from '../components/classes/ClassGone';
import { SlotRow } from '../components/classes/SlotRow';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { RowList } from '../components/library/RowList';
import { useClassPlan } from '../hooks/classes/useClassPlan';
import { useStartClass } from '../hooks/classes/useStartClass';
import type { ScreenProps } from '../types/routes';

export function ClassChangesScreen({ route }: ScreenProps<'ClassChanges'>) {
  const { t } = useTranslation();
  const { request } = route.params;
  const startClass = useStartClass();
  const planned = useClassPlan(request);
  if (planned.status === 'gone') return <ClassGone />;

  const unsuited = planned.slots.filter(({ change }) => change === 'unsuited');
  const swapped = planned.slots.filter(({ change }) => change === 'swapped');
  const start = (withoutUnsuited: boolean) =>
    startClass({ ...request, withoutUnsuited }, { replace: true, announced: true });

  const footer =
    unsuited.length > 0 && unsuited.length < planned.slots.length ? (
      <>
        <Button label={t('classes.changes.leaveOut', { count: unsuited.length })} onPress={() => start(true)} />
        <Button label={t('classes.changes.keepIn')} variant="text" onPress={() => start(false)} />
      </>
    ) : (
      <Button icon="play" label={t('common.actions.start')} onPress={() => start(request.withoutUnsuited ?? false)} />
    );

  return (
    <Screen exit="back" title={t('classes.changes.title')} scroll={false} footer={footer}>
      <RowList
        header={<ChangeNotices planned={planned} />}
        data={[...unsuited, ...swapped]}
        renderItem={({ item }) => <SlotRow slot={item} />}
      />
    </Screen>
  );
}
