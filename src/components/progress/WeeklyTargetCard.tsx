import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DAYS_PER_WEEK, getWeekStart } from '../../domain/progress/weeks';
import { useFormats } from '../../i18n/I18nProvider';
import { setWeeklyTarget } from '../../state/actions/progress';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectFirstWeekday, selectToday } from '../../state/selectors/deviceStatus';
import { selectWeeklyTarget } from '../../state/selectors/progress';
import { space } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ChoiceChips } from '../common/Chips';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsLargeText } from '../common/windowLayout';
import { TargetRing } from './TargetRing';

const TARGET_OPTIONS = Array.from({ length: DAYS_PER_WEEK }, (_, index) => index + 1);

export function WeeklyTargetCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formats = useFormats();
  const weekStart = getWeekStart(useAppSelector(selectToday), useAppSelector(selectFirstWeekday));
  const target = useAppSelector(selectWeeklyTarget);
  const [isEditing, setIsEditing] = useState(false);
  const isLargeText = useIsLargeText();
  const { targetDays, completedDays, status, weekStreak } = target;
  return (
    <Card>
      <Column gap="lg" style={!isLargeText && styles.row}>
        <TargetRing target={target} />
        <Column gap="xs" fill={!isLargeText}>
          <Column gap="xxs" style={!isLargeText && styles.heading}>
            <Text preset="overline" color="muted" role="heading">
              {t('progress.target.title')}
            </Text>
            <Text preset="heading">
              {completedDays > targetDays
                ? t('progress.target.daysThisWeek', { days: t('common.days', { count: completedDays }) })
                : t('progress.target.days', { done: completedDays, count: targetDays })}
            </Text>
          </Column>
          <Text preset="caption" color="muted">
            {status === 'reachable'
              ? t('progress.target.reachable', { count: targetDays - completedDays })
              : t(`progress.target.${status}`, {
                  target: t('common.days', { count: targetDays }),
                  weekday: formats.date(weekStart, 'longWeekday'),
                })}
          </Text>
          {weekStreak > 1 && <Badge label={t('progress.target.weekStreak', { count: weekStreak })} tone="success" />}
        </Column>
      </Column>
      <IconButton
        icon="create-outline"
        color="accent"
        label={t('progress.target.change')}
        onPress={() => setIsEditing(true)}
        style={styles.editButton}
      />
      <Sheet visible={isEditing} title={t('progress.target.title')} onClose={() => setIsEditing(false)}>
        <Text color="muted">{t('progress.target.explanation')}</Text>
        <ChoiceChips
          label={t('progress.target.daysPerWeek')}
          options={TARGET_OPTIONS.map((count) => ({ value: count, label: t('common.days', { count }) }))}
          value={targetDays}
          onChange={(dayCount) => dispatch(setWeeklyTarget(dayCount))}
        />
        <Button label={t('common.actions.done')} onPress={() => setIsEditing(false)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { marginRight: space.xxl },
  editButton: { position: 'absolute', top: space.xs, right: space.xs },
});
