import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRun } from '../../context/PlaybackContext';
import { makeStyles } from '../../context/ThemeContext';
import type { Exercise } from '../../domain/catalogue/exercise';
import { statusOf, type ClassRun } from '../../domain/player/classRun';
import { momentAt } from '../../domain/player/moments';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { useAnnouncement } from '../common/useAnnouncement';

const ICONS = {
  getReady: 'body',
  changeSide: 'swap-horizontal',
  resting: 'hourglass',
  paused: 'pause',
} satisfies Record<string, IconName>;

/** Any larger and it would hide the dancer. */
const MAX_TEXT_SCALE = 1.2;

function getBanner(run: ClassRun, exercise: Exercise): keyof typeof ICONS | null {
  const status = statusOf(run);
  if (status === 'paused' || status === 'resting') return status;
  const moment = momentAt(exercise, run.positionSec);
  return moment === 'getReady' || moment === 'changeSide' ? moment : null;
}

interface MomentBannerProps {
  exercise: Exercise;
  large: boolean;
  /** Takes the banner's place while she moves. */
  otherwise: ReactNode;
}

/** Says why the dancer is standing still. */
export function MomentBanner({ exercise, large, otherwise }: MomentBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const banner = useRun((run) => getBanner(run, exercise));
  // The teacher's voice announces the other moments.
  const isSilent = banner === 'paused' || banner === 'resting';
  useAnnouncement(isSilent ? t(`player.moments.${banner}`) : undefined);
  if (!banner) return otherwise;
  return (
    <View role={isSilent ? 'alert' : undefined} style={[styles.banner, banner === 'resting' && styles.resting]}>
      <Icon name={ICONS[banner]} color="onAccent" size={large ? 'md' : 'sm'} />
      <Text preset="label" color="onAccent" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={large && styles.large}>
        {t(`player.moments.${banner}`)}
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
