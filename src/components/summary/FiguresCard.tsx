import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Outcome } from '../../domain/classes/attempt';
import { useAppSelector } from '../../state/hooks';
import { selectStreak } from '../../state/selectors/learner';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

const MINUTE_SEC = 60;

export function FiguresCard({ outcome: { durationSec, exercisesDone } }: { outcome: Outcome }) {
  const streak = useAppSelector(selectStreak).current;
  return (
    <Card>
      <Row gap="sm" wrap>
        {durationSec < MINUTE_SEC ? (
          <Figure count={durationSec} unit="seconds" />
        ) : (
          <Figure count={Math.round(durationSec / MINUTE_SEC)} unit="minutes" />
        )}
        <Figure count={exercisesDone} unit="exercises" />
        {streak > 0 && <Figure count={streak} unit="streak" />}
      </Row>
    </Card>
  );
}

function Figure({ count, unit }: { count: number; unit: 'seconds' | 'minutes' | 'exercises' | 'streak' }) {
  const { t } = useTranslation();
  const label = t(`summary.${unit}`, { count });
  return (
    <View accessible role="group" aria-label={`${count} ${label}`} style={styles.figure}>
      <Text preset="figure" color="accent">
        {count}
      </Text>
      <Text preset="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '22%', alignItems: 'center' } });
