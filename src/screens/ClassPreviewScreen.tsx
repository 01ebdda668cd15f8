import { ClassOverview } from '../components/classes/ClassOverview';
import { DownloadCard } from '../components/downloads/DownloadCard';
import { GoalDayNotice } from '../components/goals/GoalDayNotice';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import type { ScreenProps } from '../types/routes';

export function ClassPreviewScreen({ route }: ScreenProps<'ClassPreview'>) {
  const { request } = route.params;
  const { goals } = useCatalogue();
  const goal = request.source === 'goal' && goals.find(({ id }) => id === request.programmeId);
  return (
    <ClassOverview request={request}>
      {goal && <GoalDayNotice programme={goal} dayIndex={request.dayIndex} />}
      {request.source === 'special' && <DownloadCard target={{ kind: 'special', id: request.programmeId }} />}
    </ClassOverview>
  );
}
