import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { PlanId } from '../../domain/entitlement';
import { purchasePlan, restorePurchases, type CheckoutOutcome } from '../../state/actions/subscription';
import { useAppDispatch } from '../../state/hooks';

type CheckoutRequest = { kind: 'purchase'; planId: PlanId } | { kind: 'restore' };

export interface Checkout {
  pendingKind: CheckoutRequest['kind'] | undefined;
  /** Of the last request, until the next one starts or it is cleared. */
  outcome: CheckoutOutcome | undefined;
  submitRequest: (request: CheckoutRequest) => void;
  clearOutcome: () => void;
}

export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const mutation = useMutation({
    mutationFn(request: CheckoutRequest) {
      if (!billing) throw new Error('A checkout requires services.billing');
      return dispatch(request.kind === 'purchase' ? purchasePlan(billing, request.planId) : restorePurchases(billing));
    },
  });
  return {
    pendingKind: mutation.isPending ? mutation.variables.kind : undefined,
    outcome: mutation.isError ? 'storeFailed' : mutation.data,
    submitRequest: mutation.mutate,
    clearOutcome: mutation.reset,
  };
}
