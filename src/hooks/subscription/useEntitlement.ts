import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { NO_ENTITLEMENT, type Entitlement, type PremiumAccess } from '../../domain/entitlement';
import { useAppSelector } from '../../state/hooks';
import { selectUid } from '../../state/selectors/learner';
import { selectPremiumAccess } from '../../state/selectors/subscription';

/** The server's last response. `refetchOnMount` is for a screen that offers a purchase or shows the subscription. */
export function useEntitlement({ refetchOnMount = false } = {}): Entitlement {
  const query = useServices().serverData.createEntitlementQuery(useAppSelector(selectUid));
  const { data } = useQuery({ ...query, refetchOnMount: refetchOnMount && 'always', retryOnMount: refetchOnMount });
  return data ?? NO_ENTITLEMENT;
}

export function usePremiumAccess(): PremiumAccess {
  const entitlement = useEntitlement();
  return useAppSelector((state) => selectPremiumAccess(state, entitlement));
}

export function useHasPremium(): boolean {
  return usePremiumAccess() === 'open';
}
