import type { Translator } from '../../i18n/translator';
import type { Plan } from '../../services/BillingService';
import type { CheckoutOutcome } from '../../state/actions/subscription';

/** Lists every price of `plan` in the order in which it is charged. */
export function formatPaymentSchedule({ id, price, trialDays, welcomePrice }: Plan, t: Translator): string {
  const phases = [
    trialDays > 0 && t('paywall.trial', { count: trialDays }),
    welcomePrice !== null && t('paywall.firstMonth', { price: welcomePrice }),
    t(`paywall.billing.${id}`, { price }),
  ];
  return t('paywall.summary', { schedule: phases.filter(Boolean).join(t('paywall.then')) });
}

/** Null for an `outcome` that needs no message, or that `PlansPlaceholder` explains. */
export function getFailureMessage(outcome: CheckoutOutcome | undefined, t: Translator): string | null {
  switch (outcome) {
    case undefined:
    case 'subscribed':
    case 'alreadySubscribed':
    case 'cancelled':
    case 'pending':
    case 'suspended':
      return null;
    case 'signInFailed':
      return t('account.signIn.failed');
    case 'signInUnavailable':
      return t('account.signIn.unavailable');
    default:
      return t(`paywall.failures.${outcome}`);
  }
}
