import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../components/common/Button';
import { haptics } from '../components/common/haptics';
import { Screen } from '../components/common/Screen';
import { Column } from '../components/common/Stack';
import { CheckoutFooter } from '../components/paywall/CheckoutFooter';
import { getFailureMessage } from '../components/paywall/checkoutText';
import { PlanCard } from '../components/paywall/PlanCard';
import { PlansPlaceholder } from '../components/paywall/PlansPlaceholder';
import { PremiumHero } from '../components/paywall/PremiumHero';
import { SubscriptionTerms } from '../components/paywall/SubscriptionTerms';
import type { PlanId } from '../domain/entitlement';
import { useStartClass } from '../hooks/classes/useStartClass';
import { useCheckout } from '../hooks/subscription/useCheckout';
import { useHasPremium } from '../hooks/subscription/useEntitlement';
import { usePlans } from '../hooks/subscription/usePlans';
import { showToast } from '../services/toast';
import type { ScreenProps } from '../types/routes';

/** The shortest commitment. */
const DEFAULT_PLAN_ID: PlanId = 'm1';
/** At 100% text size. In a lower window the hero would push the plans out of view, so it follows them. */
const MIN_HEIGHT_FOR_LEADING_HERO = 640;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const startClass = useStartClass();
  const hasPremium = useHasPremium();
  const plansState = usePlans();
  const checkout = useCheckout();
  const [selectedId, setSelectedId] = useState(DEFAULT_PLAN_ID);
  const { height, fontScale } = useWindowDimensions();

  const isHeroFirst = height >= MIN_HEIGHT_FOR_LEADING_HERO * fontScale;
  const plans = plansState.status === 'ready' ? plansState.plans : [];
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  const isPending = checkout.pendingKind !== undefined;
  const failureMessage = getFailureMessage(checkout.outcome, t);

  const leavePaywall = useEffectEvent(() => {
    // A paywall that was closed stays mounted during its exit animation.
    if (!navigation.isFocused()) return;
    haptics.success();
    showToast(t(checkout.outcome === 'alreadySubscribed' ? 'paywall.alreadySubscribed' : 'paywall.active'));
    if (route.params) startClass(route.params.request, { replace: true });
    else navigation.goBack();
  });

  // Follows the entitlement, not the checkout's outcome: a background refresh can also confirm a purchase.
  useEffect(() => {
    if (hasPremium && !isPending) leavePaywall();
  }, [hasPremium, isPending]);

  function selectPlan(planId: PlanId) {
    setSelectedId(planId);
    // An unconfirmed purchase has been paid for, whichever plan is selected.
    if (checkout.outcome !== 'unconfirmed') checkout.clearOutcome();
  }

  const footer = (selectedPlan ?? failureMessage) && (
    <CheckoutFooter checkout={checkout} plan={selectedPlan} failureMessage={failureMessage} />
  );

  return (
    <Screen exit="close" title={t('paywall.title')} footer={footer}>
      {isHeroFirst && <PremiumHero />}
      {plansState.status === 'ready' ? (
        <>
          <Column gap="sm" role="radiogroup" aria-label={t('paywall.choosePlan')}>
            {plans.map((plan) => (
              <PlanCard
                key={plan.id}
                plan={plan}
                selected={plan === selectedPlan}
                disabled={isPending}
                onSelect={() => selectPlan(plan.id)}
              />
            ))}
          </Column>
          {!isHeroFirst && <PremiumHero />}
          <Button
            label={t('paywall.restore')}
            variant="text"
            busy={checkout.pendingKind === 'restore'}
            disabled={checkout.pendingKind === 'purchase'}
            onPress={() => checkout.submitRequest({ kind: 'restore' })}
          />
          <SubscriptionTerms />
        </>
      ) : (
        <PlansPlaceholder state={plansState} />
      )}
    </Screen>
  );
}
