import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import arabesque from '../../../assets/covers/ballet.webp';
import { makeStyles } from '../../context/ThemeContext';
import type { ClassPlan } from '../../domain/classes/request';
import { useClassTitle } from '../../hooks/classes/useClassTitle';
import { Icon } from '../common/Icon';
import { COVER_ASPECT_RATIO } from '../common/ProgrammeCover';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { useIsShortWindow } from '../common/windowLayout';
import { Petals } from './Petals';

/** The picture's maximum height, as a fraction of the window's. It leaves the first question or offer in view. */
const HEIGHT_RATIO = 0.18;
const MEDAL_SIZE = 56;

export type SummaryStatus = 'finished' | 'completed' | 'short' | 'undone';

interface SummaryHeroProps {
  plan: ClassPlan;
  status: SummaryStatus;
}

export function SummaryHero({ plan, status }: SummaryHeroProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getClassTitle = useClassTitle();
  const maxHeight = useWindowDimensions().height * HEIGHT_RATIO;
  const isCompleted = status === 'finished' || status === 'completed';
  const isShortWindow = useIsShortWindow();
  const hasPicture = isCompleted && !isShortWindow;
  return (
    <Column gap="xs" style={[styles.hero, !isCompleted && !isShortWindow && styles.plain]}>
      {hasPicture && (
        <>
          <View aria-hidden style={[styles.picture, { maxWidth: maxHeight * COVER_ASPECT_RATIO }]}>
            <Image source={arabesque} style={styles.image} />
            <Petals fall={maxHeight} />
          </View>
          <View style={styles.medal}>
            <Icon name={status === 'finished' ? 'ribbon' : 'checkmark'} size="lg" color="onAccent" />
          </View>
        </>
      )}
      <Text preset="display" role="heading" centered>
        {t(`summary.headline.${status}`)}
      </Text>
      <Text color="muted" centered>
        {getClassTitle(plan)}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  hero: { alignItems: 'center' },
  plain: { paddingTop: space.xl },
  picture: { width: '100%', aspectRatio: COVER_ASPECT_RATIO, borderRadius: radius.sheet, overflow: 'hidden' },
  image: { flex: 1 },
  medal: {
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    marginTop: -space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: space.xs,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
}));
