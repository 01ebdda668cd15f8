import { useDayTitle } from '../../hooks/goals/useDayTitle';
import { Text } from '../common/Text';

export function DayTitle({ programmeId, dayIndex }: { programmeId: string; dayIndex: number }) {
  const title = useDayTitle(programmeId, dayIndex);
  return title !== undefined && <Text preset="strong">{title}</Text>;
}
