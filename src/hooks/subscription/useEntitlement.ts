import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { NO_ENTITLEMENT, premiumAccess, type Entitlement, type PremiumAccess } from '../../domain/entitlement';
import { useAppSelector } from '../../state/hooks';
import { selectUid } from '../../state/selectors/learner';
import { selectNow } from '../../state/selectors/deviceStatus';

/** The server's last answer. */
export function useEntitlement(): Entitlement {
  const query = useServices().serverData.entitlementQuery(useAppSelector(selectUid));
  return useQuery(query).data ?? NO_ENTITLEMENT;
}

export function usePremiumAccess(): PremiumAccess {
  const entitlement = useEntitlement();
  return useAppSelector((state) => premiumAccess(entitlement, selectNow(state)));
}

export function useHasPremium(): boolean {
  return usePremiumAccess() === 'open';
}
