import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlayback, useRun } from '../../context/PlaybackContext';
import { localize } from '../../domain/language';
import { nextIndexOf } from '../../domain/player/classRun';
import { useLanguage } from '../../i18n/I18nProvider';
import { space } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ProgressDots } from './ProgressDots';
import { SoundSettings } from './SoundSettings';

/** A bar's text grows less than a page's, as in both systems' own bars. */
const MAX_TEXT_SCALE = 1.3;

export function PlayerHeader({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation();
  const { exercises } = usePlayback();
  const [adjusting, setAdjusting] = useState(false);
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton icon="close" label={t('player.leave.action')} onPress={onLeave} />
      <Column gap="xs" fill style={styles.progress}>
        {exercises.length > 1 && <ProgressDots />}
        {exercises.length > 1 && <UpNext />}
      </Column>
      <IconButton icon="options-outline" label={t('sound.title')} onPress={() => setAdjusting(true)} />
      <Sheet visible={adjusting} onClose={() => setAdjusting(false)} title={t('sound.title')}>
        <SoundSettings />
      </Sheet>
    </Row>
  );
}

function UpNext() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { exercises } = usePlayback();
  const nextIndex = useRun(nextIndexOf);
  const next = nextIndex === null ? undefined : exercises[nextIndex];
  return (
    <Text preset="caption" color="muted" centered numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
      {next ? t('player.next', { title: localize(next.title, language) }) : t('player.last')}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.xs },
  progress: { paddingTop: space.xs },
});
