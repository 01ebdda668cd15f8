import { useTranslation } from 'react-i18next';
import { useHasPhoneVoice } from '../../hooks/player/useHasPhoneVoice';
import { useLanguage } from '../../i18n/I18nProvider';
import { SoundSwitch } from './SoundSwitch';

export function PhoneVoiceSwitch() {
  const { t } = useTranslation();
  const hasPhoneVoice = useHasPhoneVoice(useLanguage());
  const hint = t(hasPhoneVoice ? 'sound.phoneVoiceHint' : 'sound.noPhoneVoice');
  return <SoundSwitch setting="phoneVoice" hint={hint} isAvailable={hasPhoneVoice} />;
}
