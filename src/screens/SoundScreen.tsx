import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { SoundSettings } from '../components/player/SoundSettings';

export function SoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen exit="back" title={t('sound.title')}>
      <SoundSettings />
    </Screen>
  );
}
