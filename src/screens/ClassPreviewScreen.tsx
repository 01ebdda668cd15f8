import { ClassOverview } from '../components/classes/ClassOverview';
import type { ScreenProps } from '../hooks/routes';

export function ClassPreviewScreen({ route }: ScreenProps<'ClassPreview'>) {
  return <ClassOverview request={route.params.request} />;
}
