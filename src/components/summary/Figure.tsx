import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../common/Text';

const MINUTE_SEC = 60;

interface FigureProps {
  count: number;
  unit: 'seconds' | 'minutes' | 'exercises' | 'classes' | 'steps' | 'streak';
}

export function Figure({ count, unit }: FigureProps) {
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

export function DurationFigure({ durationSec }: { durationSec: number }) {
  if (durationSec < MINUTE_SEC) return <Figure count={durationSec} unit="seconds" />;
  return <Figure count={Math.round(durationSec / MINUTE_SEC)} unit="minutes" />;
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '22%', alignItems: 'center' } });
