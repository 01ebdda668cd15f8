import { useTranslation } from 'react-i18next';
import { PLAN_IDS } from '../../domain/entitlement';
import { useManageSubscriptionAction } from '../../hooks/subscription/useManageSubscriptionAction';
import type { PlansState } from '../../hooks/subscription/usePlans';
import { EmptyState, ErrorState, OfflineState } from '../common/EmptyState';
import { Skeleton, SkeletonGroup } from '../common/Skeleton';

const PLAN_CARD_HEIGHT = 78;

/** Says why there are no plans to choose from. */
export function PlansPlaceholder({ state }: { state: Exclude<PlansState, { status: 'ready' }> }) {
  const { t } = useTranslation();
  const manageAction = useManageSubscriptionAction();
  switch (state.status) {
    case 'loading':
      return (
        <SkeletonGroup>
          {PLAN_IDS.map((id) => (
            <Skeleton key={id} height={PLAN_CARD_HEIGHT} />
          ))}
        </SkeletonGroup>
      );
    case 'unavailable':
      return (
        <EmptyState
          icon="storefront-outline"
          title={t('paywall.unavailable.title')}
          message={t('paywall.unavailable.message')}
        />
      );
    case 'unverified':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('paywall.reconnect.title')}
          message={t('paywall.reconnect.message')}
          action={{ label: t('common.actions.retry'), onPress: state.retry }}
        />
      );
    case 'pending':
      return (
        <EmptyState
          icon="hourglass-outline"
          tone="premium"
          title={t('paywall.pending.title')}
          message={t('paywall.pending.message')}
          action={{ label: t('paywall.pending.showPlans'), onPress: state.showPlans }}
        />
      );
    case 'onHold':
    case 'paused':
      return (
        <EmptyState
          icon={state.status === 'onHold' ? 'card-outline' : 'pause-outline'}
          tone="premium"
          title={t(`paywall.${state.status}.title`)}
          message={t(`paywall.${state.status}.message`)}
          action={manageAction}
        />
      );
    case 'offline':
      return <OfflineState message={t('paywall.offline')} onRetry={state.retry} />;
    case 'failed':
      return <ErrorState message={t('paywall.plansFailed')} onRetry={state.retry} />;
  }
}
