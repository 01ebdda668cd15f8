import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { ClassChanges } from '../components/classes/ClassChanges';
import { ClassGone } from '../components/classes/ClassGone';
import { planClass } from '../domain/classes/plan';
import { planRemainder } from '../domain/classes/remainder';
import { usePlanningContext } from '../hooks/classes/useClassPlan';
import { useInterruptedClass } from '../hooks/classes/useInterruptedClass';
import { useStartClass } from '../hooks/classes/useStartClass';
import type { ScreenProps } from '../types/routes';

export function ClassChangesScreen({ route }: ScreenProps<'ClassChanges'>) {
  const { request } = route.params;
  const startClass = useStartClass();
  const context = usePlanningContext();
  const interrupted = useInterruptedClass();
  const isFocused = useIsFocused();
  const planned = useMemo(
    () =>
      request.source === 'interrupted'
        ? interrupted && planRemainder(interrupted.attempt, context, request)
        : planClass(request, context),
    [request, interrupted, context],
  );
  // `interrupted` also becomes null while the player fades in over this screen.
  if (!planned || planned.status === 'gone') return isFocused && <ClassGone />;
  return (
    <ClassChanges
      planned={planned}
      onStart={(answer) => startClass({ ...request, ...answer }, { replace: true, announced: true })}
    />
  );
}
