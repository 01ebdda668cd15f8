import { useTranslation } from 'react-i18next';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { Column } from '../components/common/Stack';
import { Text } from '../components/common/Text';
import { DownloadCard } from '../components/downloads/DownloadCard';
import { GoalConflictNotice } from '../components/goals/GoalConflictNotice';
import { GoalControls } from '../components/goals/GoalControls';
import { GoalOverview } from '../components/goals/GoalOverview';
import { GoalPlan } from '../components/goals/GoalPlan';
import { StartGoalButton } from '../components/goals/StartGoalButton';
import { TodayButton } from '../components/goals/TodayButton';
import { enrollmentIn } from '../domain/goals/enrollment';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useEnrollments, useGoalToday } from '../hooks/goals/useGoals';
import type { ScreenProps } from '../types/routes';

export function GoalDetailScreen({ route, navigation }: ScreenProps<'GoalDetail'>) {
  const { t } = useTranslation();
  const { programmeId } = route.params;
  const goal = useCatalogue().getProgramme(programmeId);
  const enrollment = enrollmentIn(useEnrollments(), programmeId);
  const today = useGoalToday();

  if (!goal) {
    const allGoals = { label: t('home.allGoals'), onPress: () => navigation.popTo('Tabs', { screen: 'Goals' }) };
    return (
      <Screen exit="back">
        <CatalogueGate>
          <EmptyState icon="flag-outline" title={t('goals.gone')} action={allGoals} />
        </CatalogueGate>
      </Screen>
    );
  }

  const isActive = today.status === 'underWay' && today.programme.id === goal.id;
  return (
    <Screen
      exit="back"
      footer={isActive ? <TodayButton today={today} /> : <StartGoalButton goal={goal} enrollment={enrollment} />}
    >
      <GoalOverview goal={goal} enrollment={enrollment} />
      {enrollment && <GoalControls enrollment={enrollment} />}
      <GoalConflictNotice goalId={goal.id} />
      <Column gap="sm">
        <SectionHeader title={t('goals.expect')} />
        <Text>{goal.description}</Text>
      </Column>
      <DownloadCard target={{ kind: 'goal', id: goal.id }} />
      <GoalPlan goal={goal} enrollment={enrollment} />
    </Screen>
  );
}
