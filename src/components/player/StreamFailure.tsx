import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { usePlayback } from '../../context/PlaybackContext';
import { makeStyles } from '../../context/ThemeContext';
import { useAppSelector } from '../../state/hooks';
import { selectOnline } from '../../state/selectors/deviceStatus';
import { Button } from '../common/Button';
import { IconChip } from '../common/IconChip';
import { Column } from '../common/Stack';
import { MaxTextScaleContext, Text } from '../common/Text';
import { Announced } from './Announced';

/** Keeps both buttons in view on the smallest stage. */
const MAX_TEXT_SCALE = 1.4;

/** Takes the dancer's place when her video cannot be had. */
export function StreamFailure({ hasIcon }: { hasIcon: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const playback = usePlayback();
  const online = useAppSelector(selectOnline);
  const title = t(online ? 'player.failure.title' : 'player.failure.offlineTitle');
  const message = t(online ? 'player.failure.message' : 'player.failure.offlineMessage');
  return (
    <ScrollView style={[StyleSheet.absoluteFill, styles.panel]} contentContainerStyle={styles.content}>
      {hasIcon && <IconChip icon={online ? 'videocam-off-outline' : 'cloud-offline-outline'} size="xl" />}
      <MaxTextScaleContext value={MAX_TEXT_SCALE}>
        <Announced role="alert" message={`${title}. ${message}`} style={styles.block}>
          <Text preset="heading" centered>
            {title}
          </Text>
          <Text preset={hasIcon ? 'body' : 'caption'} color="muted" centered>
            {message}
          </Text>
        </Announced>
        <Column style={styles.block}>
          <Button label={t('player.failure.retry')} variant="secondary" onPress={() => playback.retry()} />
          <Button label={t('player.failure.skip')} variant="text" onPress={() => playback.send({ type: 'skip' })} />
        </Column>
      </MaxTextScaleContext>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  panel: { borderRadius: radius.sheet, backgroundColor: colors.card },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.lg },
  block: { width: '100%', maxWidth: 320, gap: space.xs },
}));
