import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useMediaUri } from '../../hooks/catalogue/useMediaUri';
import { useAppSelector } from '../../state/hooks';
import { selectOnline } from '../../state/selectors/deviceStatus';
import { Icon } from './Icon';
import { MaxTextScaleContext } from './Text';

const FADE_MS = 150;
/** Larger badges would cover the dancer. */
const MAX_BADGE_TEXT_SCALE = 1.3;

export interface PictureFrameProps {
  style?: StyleProp<ViewStyle>;
  /** Badges, laid along the top edge. */
  children?: ReactNode;
}

interface PictureProps extends PictureFrameProps {
  mediaId: string;
  /** Bundled art, shown when the picture is unavailable. Without it, an icon is shown. */
  fallback?: number;
}

/** A decorative picture from the media store, cropped to fill its frame. */
export function Picture({ mediaId, fallback, style, children }: PictureProps) {
  const styles = useStyles();
  const uri = useMediaUri(mediaId);
  const online = useAppSelector(selectOnline);
  // A failure holds only for this address on this connection, so the picture returns with the network.
  const attempt = `${online} ${uri}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const isUnavailable = uri === null || failedAttempt === attempt;
  return (
    <View style={[styles.frame, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image
          source={isUnavailable ? fallback : uri}
          placeholder={online ? undefined : fallback}
          placeholderContentFit="cover"
          onError={() => setFailedAttempt(attempt)}
          recyclingKey={mediaId}
          transition={FADE_MS}
          style={styles.image}
        />
      </View>
      {isUnavailable && fallback === undefined && (
        <View style={[StyleSheet.absoluteFill, styles.iconFrame]}>
          <Icon name="body-outline" color="accent" />
        </View>
      )}
      {children ? (
        <View style={styles.badges}>
          <MaxTextScaleContext value={MAX_BADGE_TEXT_SCALE}>{children}</MaxTextScaleContext>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.tint },
  image: { flex: 1 },
  iconFrame: { alignItems: 'center', justifyContent: 'center' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.sm,
  },
}));
