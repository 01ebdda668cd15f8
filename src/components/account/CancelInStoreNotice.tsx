import { useTranslation } from 'react-i18next';
import { useManageSubscriptionAction } from '../../hooks/subscription/useManageSubscriptionAction';
import { Notice } from '../common/Notice';

/** Shown both before and after an account is deleted. */
export function CancelInStoreNotice({ title }: { title?: string }) {
  const { t } = useTranslation();
  const manageAction = useManageSubscriptionAction();
  return (
    <Notice tone="premium" icon="card" title={title} message={t('account.delete.subscription')} action={manageAction} />
  );
}
