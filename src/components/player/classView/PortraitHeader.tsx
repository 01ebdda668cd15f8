import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme/tokens';
import { IconButton } from '../../common/IconButton';
import { Countdown } from '../controls/Countdown';
import { ProgressDots } from '../controls/ProgressDots';
import { RenditionToggle } from '../controls/RenditionToggle';
import type { ClassControlsProps } from './classControlsProps';
import { CountOrPractice } from './CountOrPractice';

export function PortraitHeader({ exercise, controls, onLeave, onOpenSettings, onPractice }: ClassControlsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <ProgressDots />
      <View style={styles.row}>
        <IconButton icon="close" label={t('player.leave.action')} onPress={onLeave} />
        <View style={styles.slot}>
          <CountOrPractice exercise={exercise} onPractice={onPractice} />
        </View>
        <Countdown />
        <View style={styles.slot}>{controls.angle && <RenditionToggle {...controls.angle} />}</View>
        <IconButton icon="options-outline" label={t('sound.title')} onPress={onOpenSettings} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.xs },
  row: { height: 56, flexDirection: 'row', alignItems: 'center' },
  slot: { flex: 1, alignItems: 'center' },
});
