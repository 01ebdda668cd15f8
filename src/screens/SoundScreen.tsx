import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { PlayerSettings } from '../components/player/settings/PlayerSettings';

export function SoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen exit="back" title={t('sound.title')}>
      <PlayerSettings />
    </Screen>
  );
}
