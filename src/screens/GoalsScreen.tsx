import { useTranslation } from 'react-i18next';
import { HistoryGate } from '../components/account/HistoryGate';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { GoalSection } from '../components/goals/GoalSection';
import { groupGoalsByInterest } from '../domain/goals/goalOrder';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useRefresh } from '../hooks/catalogue/useRefresh';
import { useAppNavigation } from '../hooks/common/useAppNavigation';
import { useAppSelector } from '../state/hooks';
import { selectPreferences } from '../state/selectors/learner';

export function GoalsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groups = groupGoalsByInterest(useCatalogue().goals, useAppSelector(selectPreferences).interest);
  const refresh = useRefresh();
  return (
    <Screen title={t('common.tabs.Goals')} subtitle={t('goals.intro')} onRefresh={refresh}>
      <CatalogueGate>
        {groups.length === 0 ? (
          <EmptyState
            icon="flag-outline"
            title={t('goals.empty')}
            message={t('goals.emptyMessage')}
            action={{ label: t('specials.title'), onPress: () => navigation.navigate('Specials') }}
          />
        ) : (
          <HistoryGate>
            {groups.map((group) => (
              <GoalSection key={group.interest} {...group} />
            ))}
          </HistoryGate>
        )}
      </CatalogueGate>
    </Screen>
  );
}
