import { useTranslation } from 'react-i18next';
import type { GoalInProgress } from '../../domain/goals/goalStatus';
import { localize } from '../../domain/language';
import { useRefresh } from '../../hooks/catalogue/useRefresh';
import { useUnlockGoal } from '../../hooks/goals/useUnlockGoal';
import { usePremiumAccess } from '../../hooks/subscription/useEntitlement';
import { useLanguage } from '../../i18n/I18nProvider';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconChip } from '../common/IconChip';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { GoalProgress } from '../goals/GoalProgress';

/** A subscriber who has been offline too long is asked to reconnect, not to buy. */
export function LockedDayOffer({ goal }: { goal: GoalInProgress }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const refresh = useRefresh();
  const unlockGoal = useUnlockGoal(goal);
  const unverified = usePremiumAccess() === 'unverified';
  const { programme, enrollment } = goal;
  const day = enrollment.currentDay;
  const action = unverified
    ? { label: t('common.actions.retry'), onPress: () => void refresh() }
    : { label: t('goals.unlock', { day }), onPress: unlockGoal };
  return (
    <Card>
      <Row>
        <IconChip icon={unverified ? 'cloud-offline' : 'lock-closed'} tone="premium" size="lg" />
        <Column gap="xxs" fill>
          {goal.daysUntilDue > 0 && <Badge label={t('home.done.badge')} icon="checkmark-circle" tone="success" />}
          <Text preset="strong" role="heading">
            {localize(programme.title, language)}
          </Text>
          <Text preset="caption" color="muted">
            {t(unverified ? 'home.locked.reconnect' : 'home.locked.title', { day })}
          </Text>
        </Column>
      </Row>
      <GoalProgress goal={programme} enrollment={enrollment} />
      <Button {...action} variant="secondary" compact />
    </Card>
  );
}
