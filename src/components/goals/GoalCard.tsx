import { StyleSheet } from 'react-native';
import { localize } from '../../domain/language';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useLanguage } from '../../i18n/I18nProvider';
import { Card } from '../common/Card';
import { ProgrammeCover } from '../common/ProgrammeCover';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { DownloadBadge } from '../downloads/DownloadBadge';
import { GoalBadges, type GoalProps } from './GoalBadges';
import { GoalFacts } from './GoalFacts';
import { GoalProgress } from './GoalProgress';

export function GoalCard({ goal, enrollment }: GoalProps) {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const cover = (
    <ProgrammeCover programme={goal}>
      <GoalBadges goal={goal} enrollment={enrollment} />
    </ProgrammeCover>
  );
  return (
    <Card
      picture={cover}
      onPress={() => navigation.navigate('GoalDetail', { programmeId: goal.id })}
      style={styles.card}
    >
      <Column gap="xs">
        <Text preset="heading">{localize(goal.title, language)}</Text>
        <GoalFacts goal={goal} />
        <DownloadBadge target={{ kind: 'goal', id: goal.id }} />
      </Column>
      {enrollment && <GoalProgress goal={goal} enrollment={enrollment} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
