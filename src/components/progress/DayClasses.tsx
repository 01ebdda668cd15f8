import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { SessionLog } from '../../domain/records/sessionLog';
import type { LocalDate } from '../../domain/values';
import { useFormats } from '../../i18n/I18nProvider';
import { Text } from '../common/Text';
import { PastClassRow } from './PastClassRow';

interface DayClassesProps {
  date: LocalDate;
  isToday: boolean;
  logs: readonly SessionLog[];
}

export function DayClasses({ date, isToday, logs }: DayClassesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  return (
    <View style={styles.section}>
      <Text preset="overline" color="muted" role="heading" style={styles.date}>
        {formats.date(date, 'full')}
      </Text>
      {logs.length === 0 && (
        <Text style={styles.emptyMessage}>
          {t(isToday ? 'progress.calendar.nothingYet' : 'progress.calendar.restDay')}
        </Text>
      )}
      {logs.map((log) => (
        <PastClassRow key={log.id} log={log} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  section: {
    paddingTop: space.lg,
    paddingBottom: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  date: { paddingHorizontal: space.lg },
  emptyMessage: { paddingTop: space.xs, paddingBottom: space.md, paddingHorizontal: space.lg },
}));
