import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { Suspension } from '../../domain/entitlement';
import type { Plan } from '../../services/BillingService';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectOnline } from '../../state/selectors/deviceStatus';
import { selectIsPurchasePending } from '../../state/selectors/subscription';
import { pendingPurchaseCleared } from '../../state/slices/session';
import { useRefresh } from '../catalogue/useRefresh';
import { useEntitlement, usePremiumAccess } from './useEntitlement';

export type PlansState =
  | { status: 'ready'; plans: Plan[] }
  /** `unavailable` is a build without a BillingService. */
  | { status: 'loading' | 'unavailable' | Suspension }
  | { status: 'pending'; showPlans: () => void }
  | { status: 'unverified' | 'offline' | 'failed'; retry: () => void };

/** The plans that this learner may be offered, or the reason why there are none. */
export function usePlans(): PlansState {
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const { introUsed, suspension } = useEntitlement({ refetchOnMount: true });
  const isPurchasePending = useAppSelector(selectIsPurchasePending);
  const access = usePremiumAccess();
  const online = useAppSelector(selectOnline);
  const refresh = useRefresh();
  const query = useQuery({
    queryKey: ['plans'],
    queryFn: billing && online ? () => billing.getPlans() : skipToken,
    // A purchase changes the offers, so they are never reused after the paywall closes.
    gcTime: 0,
  });

  if (access === 'unverified') return { status: 'unverified', retry: () => void refresh() };
  // The store may resume a suspended subscription, so a second one would be charged alongside it.
  if (suspension) return { status: suspension };
  if (!billing) return { status: 'unavailable' };
  if (isPurchasePending) return { status: 'pending', showPlans: () => dispatch(pendingPurchaseCleared()) };
  if (!online) return { status: 'offline', retry: () => void refresh() };
  if (query.data?.length) {
    return { status: 'ready', plans: query.data.map((plan) => (introUsed ? { ...plan, welcomePrice: null } : plan)) };
  }
  return query.isFetching ? { status: 'loading' } : { status: 'failed', retry: () => void query.refetch() };
}
