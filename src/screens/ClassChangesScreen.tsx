import { ClassChanges } from '../components/classes/ClassChanges';
import { ClassGone } from '../components/classes/ClassGone';
import { useClassPlan } from '../hooks/classes/useClassPlan';
import { useStartClass } from '../hooks/classes/useStartClass';
import type { ScreenProps } from '../types/routes';

export function ClassChangesScreen({ route }: ScreenProps<'ClassChanges'>) {
  const { request } = route.params;
  const startClass = useStartClass();
  const planned = useClassPlan(request);
  if (planned.status === 'gone') return <ClassGone />;
  return (
    <ClassChanges
      planned={planned}
      onStart={(answer) => startClass({ ...request, ...answer }, { replace: true, announced: true })}
    />
  );
}
