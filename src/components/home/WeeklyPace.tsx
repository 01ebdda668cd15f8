import { useTranslation } from 'react-i18next';
import type { Programme } from '../../domain/catalogue/programme';
import { useAppSelector } from '../../state/hooks';
import { selectClassCountThisWeek } from '../../state/selectors/goals';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

/** Compares this week's classes of `course` with the number that it advises. */
export function WeeklyPace({ course: { id, daysPerWeek } }: { course: Programme }) {
  const { t } = useTranslation();
  const classCount = useAppSelector((state) => selectClassCountThisWeek(state, id));
  const isMet = classCount >= daysPerWeek;
  return (
    <Row gap="sm">
      <Icon name={isMet ? 'checkmark-circle' : 'calendar-outline'} size="sm" color={isMet ? 'success' : 'muted'} />
      <Column fill>
        <Text preset="caption" color="muted">
          {isMet
            ? t('home.pace.met', { count: classCount })
            : t('home.pace.progress', { done: classCount, count: daysPerWeek })}
        </Text>
      </Column>
    </Row>
  );
}
