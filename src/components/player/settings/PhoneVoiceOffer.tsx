import { useTranslation } from 'react-i18next';
import { useServices } from '../../../context/ServicesContext';
import { useHasPhoneVoice } from '../../../hooks/player/useHasPhoneVoice';
import { useLanguage } from '../../../i18n/I18nProvider';
import { setAudioMode } from '../../../services/playback/expo/audioMode';
import { speech } from '../../../services/playback/expo/speech';
import { Icon } from '../../common/Icon';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { SettingSwitch } from './SettingSwitch';

/** Shows nothing in English, where the recorded voice is clear, or unless both voices are available. */
export function PhoneVoiceOffer() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { media } = useServices();
  const hasPhoneVoice = useHasPhoneVoice(language);
  if (language === 'en' || !media || !hasPhoneVoice) return null;

  function playSample() {
    // In the default mode, an iPhone's silent switch mutes the sample.
    setAudioMode({ mixWithOthers: true });
    speech.stop();
    speech.say(t('sound.offer.sample'), { language, volume: 1, rate: 1 });
  }

  return (
    <ListGroup title={t('sound.offer.title')}>
      <SettingSwitch setting="phoneVoice" hint={t('sound.offer.hint')} />
      <ListRow title={t('sound.offer.listen')} trailing={<Icon name="play-circle" size="lg" />} onPress={playSample} />
    </ListGroup>
  );
}
