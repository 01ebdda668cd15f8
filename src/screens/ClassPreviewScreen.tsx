import { ClassOverview } from '../components/classes/ClassOverview';
import { DownloadCard } from '../components/downloads/DownloadCard';
import { GoalDayNotice } from '../components/goals/GoalDayNotice';
import type { ScreenProps } from '../types/routes';

export function ClassPreviewScreen({ route }: ScreenProps<'ClassPreview'>) {
  const { request } = route.params;
  return (
    <ClassOverview request={request}>
      {request.source === 'goal' && <GoalDayNotice programmeId={request.programmeId} dayIndex={request.dayIndex} />}
      {request.source === 'special' && <DownloadCard target={{ kind: 'special', id: request.programmeId }} />}
    </ClassOverview>
  );
}
