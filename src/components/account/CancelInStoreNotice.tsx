import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useOpenLink } from '../../hooks/common/useOpenLink';
import { Notice } from '../common/Notice';

/** Shown both before and after an account is deleted. */
export function CancelInStoreNotice({ title }: { title?: string }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const url = useServices().links.manageSubscription;
  return (
    <Notice
      tone="premium"
      icon="card"
      title={title}
      message={t('account.delete.subscription')}
      action={url ? { label: t('account.subscription.manage'), onPress: () => openLink(url) } : undefined}
    />
  );
}
