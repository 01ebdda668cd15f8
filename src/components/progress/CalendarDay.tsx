import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { TrainingDay } from '../../domain/progress/trainingDays';
import type { LocalDate } from '../../domain/values';
import { useFormats } from '../../i18n/I18nProvider';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Seven columns share the card's width, so their text cannot scale to 200%. */
export const MAX_WEEKDAY_FONT_SCALE = 1.3;
const DISC_SIZE = 32;
const SELECTION_SIZE = 40;

interface CalendarDayProps {
  date: LocalDate;
  dayOfMonth: number;
  trainingDay: TrainingDay | undefined;
  today: LocalDate;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

/** A filled disc marks a day with a completed class, and a dashed one a day with only incomplete classes. */
export function CalendarDay({ date, dayOfMonth, trainingDay, today, isSelected, onSelect }: CalendarDayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formats = useFormats();
  const isToday = date === today;
  const labelParts = [
    isToday && t('progress.calendar.today'),
    formats.date(date, 'full'),
    trainingDay && t('progress.calendar.classes', { count: trainingDay.logs.length }),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={date > today && !trainingDay}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View style={[styles.selection, isToday && styles.today, isSelected && styles.selected]}>
        <View style={[styles.disc, trainingDay && (trainingDay.completed ? styles.completed : styles.incomplete)]}>
          <Text
            preset={trainingDay || isToday ? 'label' : 'caption'}
            color={trainingDay?.completed ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
          >
            {dayOfMonth}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => {
  const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill } as const;
  return {
    cell: { ...circle, width: '100%', minWidth: 0, outlineOffset: -space.xxs },
    selection: { ...circle, width: SELECTION_SIZE, height: SELECTION_SIZE, borderWidth: 2, borderColor: colors.card },
    today: { borderColor: colors.tint, backgroundColor: colors.tint },
    selected: { borderColor: colors.accent },
    disc: { ...circle, width: DISC_SIZE, height: DISC_SIZE },
    completed: { backgroundColor: colors.accent },
    incomplete: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.accent },
  };
});
