import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Checkout } from '../../hooks/subscription/useCheckout';
import type { Plan } from '../../services/BillingService';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { formatPaymentSchedule } from './checkoutText';

interface CheckoutFooterProps {
  checkout: Checkout;
  plan: Plan | undefined;
  failureMessage: string | null;
}

/** The footer stays in view, so `failureMessage` replaces the payment schedule instead of adding to its height. */
export function CheckoutFooter({ checkout, plan, failureMessage }: CheckoutFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      {failureMessage !== null && (
        <Notice
          tone={checkout.outcome === 'unconfirmed' ? 'accent' : 'danger'}
          message={failureMessage}
          onDismiss={checkout.clearOutcome}
        />
      )}
      {plan && failureMessage === null && (
        <View aria-live="polite">
          <Text preset="caption" color="muted" centered>
            {formatPaymentSchedule(plan, t)}
          </Text>
        </View>
      )}
      {plan && (
        <Button
          label={t(plan.trialDays > 0 ? 'paywall.startTrial' : 'paywall.subscribe')}
          busy={checkout.pendingKind === 'purchase'}
          disabled={checkout.pendingKind === 'restore'}
          onPress={() => checkout.submitRequest({ kind: 'purchase', planId: plan.id })}
        />
      )}
    </>
  );
}
