import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectStreak } from '../../state/selectors/learner';
import { Card } from '../common/Card';
import { IconChip } from '../common/IconChip';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { StreakTrack } from './StreakTrack';

export function StreakCard() {
  const { t } = useTranslation();
  const { current, trainedToday } = useAppSelector(selectStreak);
  const outlook = trainedToday ? 'safe' : 'atRisk';
  return (
    <Card>
      <Row>
        <IconChip icon={trainedToday ? 'flame' : 'flame-outline'} size="lg" />
        <Column gap="xxs" fill>
          <Text preset="heading" role="heading">
            {t('home.streak.days', { count: current })}
          </Text>
          <Text preset="caption" color="muted">
            {t(`home.streak.${current === 0 ? 'none' : outlook}`)}
          </Text>
        </Column>
      </Row>
      <StreakTrack days={current} />
    </Card>
  );
}
