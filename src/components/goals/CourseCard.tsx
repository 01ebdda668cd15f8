import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { localize } from '../../domain/language';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useLanguage } from '../../i18n/I18nProvider';
import { radius } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ProgrammeCover } from '../common/ProgrammeCover';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsLargeText } from '../common/windowLayout';
import { DownloadBadge } from '../downloads/DownloadBadge';
import { GoalBadges, type GoalProps } from './GoalBadges';
import { GoalFacts } from './GoalFacts';
import { GoalProgress } from './GoalProgress';

interface CourseCardProps extends GoalProps {
  overline: string;
  isProposed: boolean;
}

/** A course of the ballet path. Its cover is beside the text, so that several courses fit on a screen. */
export function CourseCard({ goal, enrollment, overline, isProposed }: CourseCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  return (
    <Card
      picture={isLargeText && <ProgrammeCover programme={goal} />}
      onPress={() => navigation.navigate('GoalDetail', { programmeId: goal.id })}
    >
      <Row>
        {!isLargeText && <ProgrammeCover programme={goal} style={styles.thumbnail} />}
        <Column gap="xs" fill>
          <Text preset="overline" color="accent">
            {overline}
          </Text>
          <Text preset="heading">{localize(goal.title, language)}</Text>
          <GoalFacts goal={goal} />
          <Row gap="xs" wrap>
            {isProposed && <Badge label={t('goals.path.proposed')} icon="sparkles" />}
            <GoalBadges goal={goal} enrollment={enrollment} />
            <DownloadBadge target={{ kind: 'goal', id: goal.id }} />
          </Row>
        </Column>
      </Row>
      {enrollment && <GoalProgress goal={goal} enrollment={enrollment} />}
    </Card>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: '32%', aspectRatio: 1, borderRadius: radius.md } });
