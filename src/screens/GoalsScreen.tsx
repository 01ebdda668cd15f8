import { useTranslation } from 'react-i18next';
import { HistoryGate } from '../components/account/HistoryGate';
import { CardGrid } from '../components/common/CardGrid';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { GoalCard } from '../components/goals/GoalCard';
import { findEnrollment } from '../domain/goals/enrollment';
import { goalsInOrder } from '../domain/goals/proposals';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useRefresh } from '../hooks/catalogue/useRefresh';
import { useAppNavigation } from '../hooks/common/useAppNavigation';
import { useEnrollments } from '../hooks/goals/useGoals';
import { useAppSelector } from '../state/hooks';
import { selectPreferences } from '../state/selectors/learner';

export function GoalsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goals = goalsInOrder(useCatalogue().goals, useAppSelector(selectPreferences));
  const enrollments = useEnrollments();
  const refresh = useRefresh();
  return (
    <Screen title={t('common.tabs.Goals')} subtitle={t('goals.intro')} onRefresh={refresh}>
      <CatalogueGate>
        {goals.length === 0 ? (
          <EmptyState
            icon="flag-outline"
            title={t('goals.empty')}
            message={t('goals.emptyMessage')}
            action={{ label: t('specials.title'), onPress: () => navigation.navigate('Specials') }}
          />
        ) : (
          <HistoryGate>
            <CardGrid>
              {goals.map((goal) => (
                <GoalCard key={goal.id} goal={goal} enrollment={findEnrollment(enrollments, goal.id)} />
              ))}
            </CardGrid>
          </HistoryGate>
        )}
      </CatalogueGate>
    </Screen>
  );
}
