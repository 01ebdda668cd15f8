import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaybackState } from '../../../context/PlaybackContext';
import { useServices } from '../../../context/ServicesContext';
import { makeStyles } from '../../../context/ThemeContext';
import type { Exercise } from '../../../domain/catalogue/exercise';
import { getSegment } from '../../../domain/player/counts';
import { getPlaybackStatus, isMediaUnavailable, type PlaybackState } from '../../../domain/player/playbackState';
import { Badge } from '../../common/Badge';
import { Icon, type IconName } from '../../common/Icon';
import { Text } from '../../common/Text';
import { useAnnouncement } from '../../common/useAnnouncement';

const ICONS = {
  getReady: 'body',
  changeSide: 'swap-horizontal',
  resting: 'hourglass',
  paused: 'pause',
} satisfies Record<string, IconName>;

/** Larger text would cover the dancer's feet. */
const MAX_TEXT_SCALE = 1.2;

function getBannerType(state: PlaybackState, exercise: Exercise): keyof typeof ICONS | null {
  if (isMediaUnavailable(state)) return null;
  const status = getPlaybackStatus(state);
  if (status === 'paused' || status === 'resting') return status;
  const segment = getSegment(exercise, state.positionSec);
  return segment === 'getReady' || segment === 'changeSide' ? segment : null;
}

/** Says why the dancer is not moving. The small size is plain text. */
export function StatusBanner({ exercise, size }: { exercise: Exercise; size: 'small' | 'medium' | 'large' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { media } = useServices();
  const type = usePlaybackState((state) => getBannerType(state, exercise));
  // The teacher's voice announces the other types.
  const isSilent = type === 'paused' || type === 'resting';
  useAnnouncement(isSilent ? t(`player.status.${type}`) : undefined);
  if (!type) return !media && <Badge label={t('player.noVideo')} />;

  const role = isSilent ? 'alert' : undefined;
  const label = t(`player.status.${type}`);
  if (size === 'small') {
    return (
      <Text
        role={role}
        preset="small"
        color={type === 'resting' ? 'success' : 'accent'}
        centered
        allowFontScaling={false}
      >
        {label}
      </Text>
    );
  }
  const isLarge = size === 'large';
  return (
    <View role={role} style={[styles.banner, type === 'resting' && styles.resting]}>
      <Icon name={ICONS[type]} color="onAccent" size={isLarge ? 'md' : 'sm'} />
      <Text preset="label" color="onAccent" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={isLarge && styles.large}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
  resting: { backgroundColor: colors.success },
  large: { fontSize: 20, lineHeight: 27 },
}));
