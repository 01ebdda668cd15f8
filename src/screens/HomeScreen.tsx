import { useTranslation } from 'react-i18next';
import { HistoryGate } from '../components/account/HistoryGate';
import { CatalogueGate } from '../components/common/CatalogueGate';
import { IconButton } from '../components/common/IconButton';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { BuildCard } from '../components/home/BuildCard';
import { GuestGoalNotice } from '../components/home/GuestGoalNotice';
import { HealthNotices } from '../components/home/HealthNotices';
import { SpecialsRow } from '../components/home/SpecialsRow';
import { StreakCard } from '../components/home/StreakCard';
import { Today } from '../components/home/Today';
import { ResumeClassPrompt } from '../components/interruption/ResumeClassPrompt';
import { useRefresh } from '../hooks/catalogue/useRefresh';
import { useAppNavigation } from '../hooks/common/useAppNavigation';
import { useFormats } from '../i18n/I18nProvider';
import { useAppSelector } from '../state/hooks';
import { selectOnline, selectToday } from '../state/selectors/deviceStatus';

export function HomeScreen() {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const today = useAppSelector(selectToday);
  const online = useAppSelector(selectOnline);
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label={t('home.settings')}
      variant="card"
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Screen
      overline={formats.date(today, 'full')}
      title={t('common.appName')}
      actions={settingsButton}
      onRefresh={refresh}
    >
      <HealthNotices />
      <ResumeClassPrompt />
      <CatalogueGate>
        <HistoryGate>
          <GuestGoalNotice />
          <Today />
          {!online && <Notice tone="muted" icon="cloud-offline" message={t('home.notices.offline')} />}
          <StreakCard />
        </HistoryGate>
        <SpecialsRow />
        <BuildCard />
      </CatalogueGate>
    </Screen>
  );
}
