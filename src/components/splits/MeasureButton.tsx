import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { Button } from '../common/Button';

/** Opens today's splits check. */
export function MeasureButton({ isMeasured }: { isMeasured: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t(isMeasured ? 'tracker.editToday' : 'tracker.add')}
      variant="secondary"
      compact
      onPress={() => navigation.navigate('SplitsCheck')}
    />
  );
}
