import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import type { Plan } from '../../services/BillingService';
import { Badge } from '../common/Badge';
import { haptics } from '../common/haptics';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useIsLargeText } from '../common/windowLayout';

/** At 100% text size. With less room than this, the prices wrap below the plan's name. */
const MIN_NAME_WIDTH = 88;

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
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();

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
      <Column gap="sm" fill>
        <Row gap="sm" wrap>
          <Column gap="xs" style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <Text preset="strong">{t(`paywall.plans.${plan.id}`)}</Text>
            {plan.trialDays > 0 && (
              <Text preset="label" color="success">
                {t('paywall.trial', { count: plan.trialDays })}
              </Text>
            )}
          </Column>
          <View style={[styles.prices, isLargeText && styles.stackedPrices]}>
            <Text preset="figure" style={styles.billedPrice}>
              {plan.price}
            </Text>
            <Text preset="caption" color="muted">
              {plan.id === 'm1' ? t('paywall.perMonth') : t('paywall.billing.m1', { price: plan.pricePerMonth })}
            </Text>
          </View>
        </Row>
        {plan.welcomePrice !== null && (
          <Badge label={t('paywall.welcomeOffer', { price: plan.welcomePrice })} tone="premium" icon="gift" />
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
  name: { flexGrow: 1 },
  prices: { flexShrink: 1, alignItems: 'flex-end' },
  stackedPrices: { width: '100%', alignItems: 'flex-start' },
  billedPrice: { fontSize: 22, lineHeight: 28 },
}));
