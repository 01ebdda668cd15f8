import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../components/account/AccountCard';
import { DataActions } from '../components/account/DataActions';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { AppSettings } from '../components/settings/AppSettings';
import { ClassSettings } from '../components/settings/ClassSettings';
import { HelpLinks } from '../components/settings/HelpLinks';

export function SettingsScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen exit="back" title={t('settings.title')}>
      <AccountCard />
      <ClassSettings />
      <AppSettings />
      <HelpLinks />
      <DataActions />
      {version !== undefined && (
        <Text preset="caption" color="muted" centered>
          {t('settings.version', { version })}
        </Text>
      )}
    </Screen>
  );
}
