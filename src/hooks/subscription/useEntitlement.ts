import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { NO_ENTITLEMENT, type Entitlement, type PremiumAccess } from '../../domain/entitlement';
import { useAppSelector } from '../../state/hooks';
import { selectUid } from '../../state/selectors/learner';
import { selectPremiumAccess } from '../../state/selectors/subscription';

/** The server's last response. */
export function useEntitlement(): Entitlement {
  const query = useServices().serverData.createEntitlementQuery(useAppSelector(selectUid));
  return useQuery(query).data ?? NO_ENTITLEMENT;
}

export function usePremiumAccess(): PremiumAccess {
  const entitlement = useEntitlement();
  return useAppSelector((state) => selectPremiumAccess(state, entitlement));
}

export function useHasPremium(): boolean {
  return usePremiumAccess() === 'open';
}
