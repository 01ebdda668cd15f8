import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';

export function ApproximateMatchNotice() {
  const { t } = useTranslation();
  return <Notice tone="muted" icon="search" message={t('library.approximateMatch')} />;
}
