import { useTranslation } from 'react-i18next';
import type { Split } from '../../domain/catalogue/vocabulary';
import type { LocalDate } from '../../domain/values';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/selectors/deviceStatus';
import { Button } from '../common/Button';

/** Opens the check of `measuredDate`, or a new one if that is undefined. */
export function MeasureButton({ measuredDate, split }: { measuredDate: LocalDate | undefined; split?: Split }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const editLabel = t(measuredDate === today ? 'tracker.editToday' : 'tracker.edit');
  return (
    <Button
      label={measuredDate ? editLabel : t('tracker.add')}
      variant="secondary"
      compact
      onPress={() => navigation.navigate('SplitsCheck', { date: measuredDate ?? today, split })}
    />
  );
}
