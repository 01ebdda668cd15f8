import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';

export function HiddenBadge() {
  const { t } = useTranslation();
  return <Badge tone="muted" icon="eye-off" label={t('classes.changes.hidden')} />;
}
