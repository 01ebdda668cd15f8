import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryGate } from '../components/account/HistoryGate';
import { Screen } from '../components/common/Screen';
import { BodyPartsSection } from '../components/progress/BodyPartsSection';
import { CalendarCard } from '../components/progress/CalendarCard';
import { FirstClassCard } from '../components/progress/FirstClassCard';
import { MilestonesSection } from '../components/progress/MilestonesSection';
import { TotalsCard } from '../components/progress/TotalsCard';
import { WeeklyMinutesSection } from '../components/progress/WeeklyMinutesSection';
import { WeeklyTargetCard } from '../components/progress/WeeklyTargetCard';
import { SplitsSection } from '../components/splits/SplitsSection';
import { StepsSection } from '../components/steps/StepsSection';
import { useRefresh } from '../hooks/catalogue/useRefresh';
import { useAppSelector } from '../state/hooks';
import { selectLogs } from '../state/selectors/learner';
import { selectToday } from '../state/selectors/deviceStatus';

export function ProgressScreen() {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const today = useAppSelector(selectToday);
  const hasLogs = useAppSelector((state) => selectLogs(state).length > 0);
  return (
    <Screen title={t('common.tabs.Progress')} onRefresh={refresh}>
      <HistoryGate>
        {hasLogs ? <TotalsCard /> : <FirstClassCard />}
        <StepsSection />
        {hasLogs && (
          // The key resets the selected day, month and week when the date changes.
          <Fragment key={today}>
            <CalendarCard />
            <WeeklyMinutesSection />
          </Fragment>
        )}
        <WeeklyTargetCard />
        <BodyPartsSection />
        <SplitsSection />
        <MilestonesSection />
      </HistoryGate>
    </Screen>
  );
}
