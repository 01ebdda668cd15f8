import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { getWallClock } from '../../domain/days';
import { isRenewalDue } from '../../domain/entitlement';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useEntitlement, useHasPremium, usePremiumAccess } from '../../hooks/subscription/useEntitlement';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectNow, selectTimeZone } from '../../state/selectors/deviceStatus';
import { selectIsPurchasePending } from '../../state/selectors/subscription';
import { ListRow } from '../common/ListRow';

export function SubscriptionRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { planId } = useEntitlement();
  const hasPremium = useHasPremium();
  const statusText = useStatusText();
  return (
    <ListRow
      icon={hasPremium ? 'sparkles' : 'sparkles-outline'}
      tone="premium"
      title={t('account.subscription.title')}
      value={hasPremium && planId ? t(`paywall.plans.${planId}`) : undefined}
      subtitle={statusText}
      onPress={hasPremium ? undefined : () => navigation.navigate('Paywall')}
    />
  );
}

function useStatusText(): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const { billing } = useServices();
  const entitlement = useEntitlement();
  const access = usePremiumAccess();
  const timeZone = useAppSelector(selectTimeZone);
  const renewalDue = useAppSelector((state) => isRenewalDue(entitlement, selectNow(state)));
  const isPurchasePending = useAppSelector(selectIsPurchasePending);
  const { status, expiresAt, suspension } = entitlement;

  if (renewalDue) return t('account.subscription.status.unverified');
  if (suspension) return t(`account.subscription.status.${suspension}`);
  if (isPurchasePending) return t('account.subscription.status.pending');
  if (access === 'locked' && !billing) return t('account.subscription.status.unavailable');
  const date = expiresAt ? formats.date(getWallClock(Date.parse(expiresAt), timeZone).date) : '';
  return t(`account.subscription.status.${status}`, { date });
}
