import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMirror } from '../../../hooks/player/useMirror';
import { space } from '../../../theme/tokens';
import { Notice } from '../../common/Notice';
import { SwitchRow } from '../../common/SwitchRow';

export function MirrorSwitch() {
  const { t } = useTranslation();
  const mirror = useMirror();
  return (
    <View>
      <SwitchRow
        title={t('sound.mirror.title')}
        subtitle={t('sound.mirror.hint')}
        value={mirror.isOn}
        onChange={mirror.setEnabled}
      />
      {mirror.wasDenied && <PermissionDeniedNotice />}
    </View>
  );
}

/** Offers the system settings, unless they cannot be opened, as in a browser. */
function PermissionDeniedNotice() {
  const { t } = useTranslation();
  const [canOpenSettings, setCanOpenSettings] = useState(true);
  const action = {
    label: t('sound.mirror.openSettings'),
    onPress: () => void openSettings().catch(() => setCanOpenSettings(false)),
  };
  return (
    <View style={styles.notice}>
      <Notice
        tone="danger"
        icon="videocam-off"
        message={t(canOpenSettings ? 'sound.mirror.denied' : 'sound.mirror.deniedManual')}
        action={canOpenSettings ? action : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.sm, paddingTop: 0 } });
