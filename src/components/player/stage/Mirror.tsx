import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../common/Text';

/** The front camera's live preview. Only one may be mounted, so a screen releases it while another screen covers it. */
export function Mirror() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <Text preset="caption" color="muted" centered>
        {t('player.mirror.failed')}
      </Text>
    );
  }
  return (
    <View accessible role="img" aria-label={t('player.mirror.label')} style={StyleSheet.absoluteFill}>
      {isFocused && (
        <CameraView facing="front" mute style={StyleSheet.absoluteFill} onMountError={() => setHasFailed(true)} />
      )}
    </View>
  );
}
