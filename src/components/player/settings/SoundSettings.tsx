import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REST_SECONDS } from '../../../domain/records/preferences';
import { useFormats } from '../../../i18n/I18nProvider';
import { setPreferences } from '../../../state/actions/records';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectPreferences, selectSettings } from '../../../state/selectors/learner';
import { space } from '../../../theme/tokens';
import { ListGroup } from '../../common/ListGroup';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { PhoneVoiceSwitch } from './PhoneVoiceSwitch';
import { SettingSwitch } from './SettingSwitch';
import { VolumeSlider, type Volume } from './VolumeSlider';

export function SoundSettings() {
  const { t } = useTranslation();
  const { ownMusic } = useAppSelector(selectSettings);
  return (
    <ListGroup>
      {!ownMusic && <VolumeRow volume="musicVolume" />}
      <VolumeRow volume="voiceVolume" />
      <SettingSwitch setting="ownMusic" hint={t('sound.ownMusicHint')} />
      <PhoneVoiceSwitch />
      <RestRow />
    </ListGroup>
  );
}

function VolumeRow({ volume }: { volume: Volume }) {
  const { t } = useTranslation();
  return (
    <View style={styles.volume}>
      <Text preset="strong" aria-hidden>
        {t(`sound.${volume}`)}
      </Text>
      <VolumeSlider volume={volume} />
    </View>
  );
}

function RestRow() {
  const { t } = useTranslation();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const options = REST_SECONDS.map((value) => ({ value, label: value ? formats.duration(value) : t('sound.noRest') }));
  return (
    <Column style={styles.rest}>
      <Text preset="strong">{t('sound.rest')}</Text>
      <SegmentedControl
        label={t('sound.rest')}
        options={options}
        value={preferences.restSec}
        onChange={(restSec) => dispatch(setPreferences({ restSec }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  volume: { paddingTop: space.md, paddingHorizontal: space.lg },
  rest: { padding: space.lg },
});
