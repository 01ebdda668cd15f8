import { useTranslation } from 'react-i18next';
import { HistoryGate } from '../components/account/HistoryGate';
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
import type { Programme } from '../domain/catalogue/programme';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';
import { useGoalStatus } from '../hooks/goals/useGoals';
import { useAppSelector } from '../state/hooks';
import { selectIsHistoryLoaded } from '../state/selectors/sync';
import type { ScreenProps } from '../types/routes';

export function GoalDetailScreen({ route, navigation }: ScreenProps<'GoalDetail'>) {
  const { t } = useTranslation();
  const programme = useCatalogue().getProgramme(route.params.programmeId);
  if (programme) return <GoalDetail key={programme.id} programme={programme} />;

  const allGoals = { label: t('home.allGoals'), onPress: () => navigation.popTo('Tabs', { screen: 'Goals' }) };
  return (
    <Screen exit="back">
      <CatalogueGate>
        <EmptyState icon="flag-outline" title={t('goals.gone')} action={allGoals} />
      </CatalogueGate>
    </Screen>
  );
}

function GoalDetail({ programme }: { programme: Programme }) {
  const { t } = useTranslation();
  const goal = useGoalStatus(programme);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const mainButton = goal.status === 'active' ? <TodayButton goal={goal} /> : <StartGoalButton goal={goal} />;
  return (
    <Screen exit="back" footer={isHistoryLoaded && mainButton}>
      <HistoryGate>
        <GoalOverview goal={programme} enrollment={goal.enrollment} />
        {goal.enrollment && <GoalControls enrollment={goal.enrollment} />}
        <GoalConflictNotice goalId={programme.id} />
        <Column gap="sm">
          <SectionHeader title={t('goals.expect')} />
          <Text>{programme.description}</Text>
        </Column>
        <DownloadCard target={{ kind: 'goal', id: programme.id }} />
        <GoalPlan goal={goal} />
      </HistoryGate>
    </Screen>
  );
}
