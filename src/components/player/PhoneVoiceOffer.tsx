import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useLanguage } from '../../i18n/I18nProvider';
import { expoOutputs } from '../../services/playback/expo/outputs';
import { Icon } from '../common/Icon';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SoundSwitch } from './SoundSwitch';

/** Shows nothing in English, where the recorded voice is clear, or where there are no recordings to choose over. */
export function PhoneVoiceOffer() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { media } = useServices();
  if (language === 'en' || !media) return null;

  function playSample() {
    // Sets the audio mode, without which an iPhone's silent switch mutes the sample.
    expoOutputs.shareSound(true);
    expoOutputs.speech.stop();
    expoOutputs.speech.say(t('sound.offer.sample'), { language, volume: 1, rate: 1 });
  }

  return (
    <ListGroup title={t('sound.offer.title')}>
      <SoundSwitch setting="phoneVoice" hint={t('sound.offer.hint')} />
      <ListRow title={t('sound.offer.listen')} trailing={<Icon name="play-circle" size="lg" />} onPress={playSample} />
    </ListGroup>
  );
}
