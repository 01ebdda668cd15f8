import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../context/ThemeContext';
import type { Plan } from '../../services/BillingService';
import { Badge } from '../common/Badge';
import { haptics } from '../common/haptics';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface PlanCardProps {
  plan: Plan;
  selected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

/** The amount billed is the largest price, as both stores require. */
export function PlanCard({ plan, selected, disabled, onSelect }: PlanCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectPlan() {
    haptics.select();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={selectPlan}
      style={[styles.card, selected && styles.selected]}
    >
      <Icon name={selected ? 'checkmark-circle' : 'ellipse-outline'} color={selected ? 'accent' : 'outline'} />
      <Column gap="xxs" fill>
        <Row gap="xs" wrap style={styles.line}>
          <Text preset="strong">{t(`paywall.plans.${plan.id}`)}</Text>
          <Text preset="figure" style={styles.price}>
            {plan.price}
          </Text>
        </Row>
        <Row gap="xs" wrap style={styles.line}>
          {plan.trialDays > 0 && (
            <Text preset="label" color="success">
              {t('paywall.trial', { count: plan.trialDays })}
            </Text>
          )}
          <Text preset="caption" color="muted">
            {t('paywall.billing.m1', { price: plan.pricePerMonth })}
          </Text>
        </Row>
        {plan.welcomePrice !== null && (
          <Column style={styles.offer}>
            <Badge label={t('paywall.welcomeOffer', { price: plan.welcomePrice })} tone="premium" icon="gift" />
          </Column>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  line: { justifyContent: 'space-between' },
  price: { fontSize: 22, lineHeight: 28 },
  offer: { marginTop: space.xs },
}));
