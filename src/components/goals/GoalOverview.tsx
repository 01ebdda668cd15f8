import { StyleSheet } from 'react-native';
import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { radius } from '../../theme/tokens';
import { PictureHeader } from '../common/PictureHeader';
import { ProgrammeCover } from '../common/ProgrammeCover';
import { Text } from '../common/Text';
import { GoalBadges, type GoalProps } from './GoalBadges';
import { GoalFacts } from './GoalFacts';
import { GoalProgress } from './GoalProgress';

export function GoalOverview({ goal, enrollment }: GoalProps) {
  const language = useLanguage();
  const cover = (
    <ProgrammeCover programme={goal} style={styles.cover}>
      <GoalBadges goal={goal} enrollment={enrollment} />
    </ProgrammeCover>
  );
  return (
    <>
      <PictureHeader picture={cover}>
        <Text preset="title" role="heading">
          {localize(goal.title, language)}
        </Text>
        <GoalFacts goal={goal} />
      </PictureHeader>
      {enrollment && <GoalProgress goal={goal} enrollment={enrollment} />}
    </>
  );
}

const styles = StyleSheet.create({ cover: { borderRadius: radius.card } });
