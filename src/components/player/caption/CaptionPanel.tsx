import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../../../context/ThemeContext';
import type { Exercise } from '../../../domain/catalogue/exercise';
import { localize } from '../../../domain/language';
import { useCaption } from '../../../hooks/player/useCaption';
import type { RenditionControls } from '../../../hooks/player/useRenditionControls';
import { useLanguage } from '../../../i18n/I18nProvider';
import { Text } from '../../common/Text';
import { Announced } from '../Announced';
import type { Size } from '../stage/stageLayout';
import { getCaptionStyles } from './captionTypography';

const NOTICE_MAX_TEXT_SCALE = 1.3;

interface CaptionPanelProps {
  exercise: Exercise;
  controls: Pick<RenditionControls, 'notice' | 'showsEasierText'>;
  showsTitle: boolean;
  /** `overlay` has a background of its own, for use over the picture. */
  placement: 'top' | 'centre' | 'overlay';
  style: StyleProp<ViewStyle>;
}

/** The exercise's title, or a notice in its place, above the caption or the `easier` text. */
export function CaptionPanel({ exercise, controls, showsTitle, placement, style }: CaptionPanelProps) {
  const { notice, showsEasierText } = controls;
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const title = localize(exercise.title, useLanguage());
  const caption = useCaption(exercise);
  const body = showsEasierText ? exercise.easier : caption;
  const heading = notice ?? (showsTitle ? title : '');
  const textStyles = getCaptionStyles(heading, body, size, fontScale);
  const bodyText = (
    <Text centered color={showsEasierText ? 'accent' : 'text'} allowFontScaling={false} style={textStyles.caption}>
      {body}
    </Text>
  );

  return (
    <View style={style} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={[styles.content, styles[placement]]}>
        {notice ? (
          <Announced role="alert" message={notice} style={styles.notice}>
            <Text preset="label" color="page" centered maxFontSizeMultiplier={NOTICE_MAX_TEXT_SCALE}>
              {notice}
            </Text>
          </Announced>
        ) : (
          showsTitle && (
            <Text
              preset="title"
              role="heading"
              color="accent"
              centered
              allowFontScaling={false}
              style={textStyles.title}
            >
              {title}
            </Text>
          )
        )}
        {showsEasierText ? (
          <Announced
            role="alert"
            message={t('player.easier.announcement', { text: body })}
            style={[styles.body, styles.easier]}
          >
            {bodyText}
          </Announced>
        ) : (
          body !== '' && <View style={styles.body}>{bodyText}</View>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  scroll: { outlineColor: colors.accent, outlineOffset: -space.xxs },
  content: { gap: space.xxs, paddingHorizontal: space.md },
  top: {},
  centre: { flexGrow: 1, justifyContent: 'center' },
  overlay: {
    alignSelf: 'center',
    maxWidth: '100%',
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.page,
  },
  notice: {
    paddingVertical: space.xxs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  body: { padding: space.xs },
  easier: { borderRadius: radius.card, backgroundColor: colors.tint },
}));
