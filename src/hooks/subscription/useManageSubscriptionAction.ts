import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useOpenLink } from '../common/useOpenLink';

/** The button that opens the store's subscription page, or undefined on a platform that has none. */
export function useManageSubscriptionAction() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const url = useServices().links.manageSubscription;
  return url ? { label: t('account.subscription.manage'), onPress: () => openLink(url) } : undefined;
}
