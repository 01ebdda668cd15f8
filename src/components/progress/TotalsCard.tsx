import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectStreak } from '../../state/selectors/learner';
import { selectTotalSeconds } from '../../state/selectors/progress';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { IconChip } from '../common/IconChip';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';

const MIN_COLUMN_WIDTH = 66;
/** The advance of one tabular digit in the `figure` preset. */
const DIGIT_WIDTH = 18;

export function TotalsCard() {
  const { t } = useTranslation();
  const minutes = useFormats().minutes(useAppSelector(selectTotalSeconds));
  const { current, best } = useAppSelector(selectStreak);
  return (
    <Card>
      <Row gap="sm" wrap style={styles.row}>
        <Total icon="time" label={t('progress.totals.minutes')} value={minutes} accessibleValue={minutes} />
        <Total
          icon="flame"
          label={t('progress.totals.currentStreak')}
          value={current}
          accessibleValue={t('common.days', { count: current })}
        />
        <Total
          icon="trophy"
          label={t('progress.totals.bestStreak')}
          value={best}
          accessibleValue={t('common.days', { count: best })}
        />
      </Row>
    </Card>
  );
}

interface TotalProps {
  icon: IconName;
  label: string;
  value: string | number;
  accessibleValue: string;
}

function Total({ icon, label, value, accessibleValue }: TotalProps) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = Math.max(MIN_COLUMN_WIDTH, String(value).length * DIGIT_WIDTH) * fontScale;
  return (
    <Column
      gap="xxs"
      accessible
      role="group"
      aria-label={`${label}: ${accessibleValue}`}
      style={[styles.total, { flexBasis }]}
    >
      <IconChip icon={icon} />
      <Text preset="figure">{value}</Text>
      <Text preset="caption" color="muted" centered>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  total: { flexGrow: 1, alignItems: 'center' },
});
