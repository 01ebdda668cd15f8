import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Milestone } from '../../domain/progress/milestones';
import { useFormats } from '../../i18n/I18nProvider';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

/** The date on which a milestone was earned, or the progress towards it. */
export function MilestoneStatus({ milestone: { id, metric, threshold, value, earnedBy } }: { milestone: Milestone }) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (earnedBy) {
    return (
      <Text preset="small" color="accent">
        {t('progress.milestones.earnedOn', { date: formats.date(earnedBy.localDate, 'medium') })}
      </Text>
    );
  }

  const isBestStreak = value > 0 && (metric === 'dayStreak' || metric === 'weekStreak');
  return (
    <Row gap="sm" wrap>
      <View style={styles.bar}>
        <ProgressBar value={value / threshold} label={t(`progress.milestones.names.${id}`)} />
      </View>
      <Text preset="small" color="muted">
        {t(isBestStreak ? 'progress.milestones.bestValue' : 'progress.milestones.value', { value, threshold })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 1, minWidth: '25%' } });
