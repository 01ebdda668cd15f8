import { useTranslation } from 'react-i18next';
import { useHasPhoneVoice } from '../../../hooks/player/useHasPhoneVoice';
import { useLanguage } from '../../../i18n/I18nProvider';
import { ListRow } from '../../common/ListRow';
import { SettingSwitch } from './SettingSwitch';

export function PhoneVoiceSwitch() {
  const { t } = useTranslation();
  const hasPhoneVoice = useHasPhoneVoice(useLanguage());
  if (!hasPhoneVoice) return <ListRow title={t('sound.phoneVoice')} subtitle={t('sound.noPhoneVoice')} />;
  return <SettingSwitch setting="phoneVoice" hint={t('sound.phoneVoiceHint')} />;
}
