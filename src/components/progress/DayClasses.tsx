import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { SessionLog } from '../../domain/records/sessionLog';
import type { LocalDate } from '../../domain/values';
import { useFormats } from '../../i18n/I18nProvider';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';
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
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View style={styles.section}>
      <Row style={styles.heading}>
        <Text preset="overline" color="muted" role="heading" style={styles.date}>
          {formats.date(date, 'full')}
        </Text>
        {logs.length > 0 && (
          <IconButton
            icon={isEditing ? 'checkmark' : 'create-outline'}
            color="accent"
            label={t(isEditing ? 'common.actions.done' : 'progress.remove.edit')}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </Row>
      {logs.length === 0 && (
        <Text style={styles.emptyMessage}>
          {t(isToday ? 'progress.calendar.nothingYet' : 'progress.calendar.restDay')}
        </Text>
      )}
      {logs.map((log) => (
        <PastClassRow key={log.id} log={log} isEditing={isEditing} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  section: {
    paddingBottom: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  heading: { minHeight: size.touch, paddingLeft: space.lg, paddingRight: space.sm },
  date: { flex: 1 },
  emptyMessage: { paddingBottom: space.md, paddingHorizontal: space.lg },
}));
