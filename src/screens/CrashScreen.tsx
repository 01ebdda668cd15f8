import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';

/** Shown in place of the navigator, so it uses neither navigation nor the store. */
export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="refresh"
        title={t('settings.crash.title')}
        message={t('settings.crash.message')}
        action={{ label: t('settings.crash.action'), onPress: onRestart }}
      />
    </Screen>
  );
}
