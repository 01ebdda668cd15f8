import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { usePlayback, useRun } from '../../context/PlaybackContext';
import { makeStyles } from '../../context/ThemeContext';
import type { Exercise } from '../../domain/catalogue/exercise';
import { localize } from '../../domain/language';
import { captionAt } from '../../domain/player/script';
import { useLanguage } from '../../i18n/I18nProvider';
import { scriptIn } from '../../services/playback/narration';
import { Text } from '../common/Text';
import { Announced } from './Announced';
import { TEACHING_PADDING } from './classLayout';
import type { Size } from './stageLayout';
import { getTeachingStyles } from './teachingType';

interface TeachingProps {
  exercise: Exercise;
  easier: boolean;
  /** Sits in the middle of its height rather than at the top. */
  centred: boolean;
}

/** The exercise's name, and what the teacher is saying or else the easier version. */
export function Teaching({ exercise, easier, centred }: TeachingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const total = usePlayback().exercises.length;
  const number = useRun((run) => run.stepIndex + 1);
  const script = useMemo(() => scriptIn(language, exercise), [language, exercise]);
  const caption = useRun((run) => captionAt(script, run.positionSec));
  const title = localize(exercise.title, language);
  const words = easier ? exercise.easier : caption;
  const { fontScale } = useWindowDimensions();
  const [layout, setLayout] = useState<Size>(TEACHING_PADDING);
  const textBox = { width: layout.width - TEACHING_PADDING.width, height: layout.height - TEACHING_PADDING.height };
  const textStyles = getTeachingStyles(title, words, textBox, fontScale);
  const text = (
    <Text centered color={easier ? 'accent' : 'text'} allowFontScaling={false} style={textStyles.caption}>
      {words}
    </Text>
  );

  return (
    <ScrollView
      tabIndex={0}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={styles.scroll}
      contentContainerStyle={[styles.content, centred && styles.centred]}
    >
      <Announced role="status" message={`${t('player.place', { number, total })}: ${title}`}>
        <Text preset="title" role="heading" color="accent" centered allowFontScaling={false} style={textStyles.title}>
          {title}
        </Text>
      </Announced>
      {easier ? (
        <Announced
          role="alert"
          message={`${t('player.easierVersion')}: ${words}`}
          style={[styles.words, styles.easier]}
        >
          {text}
        </Announced>
      ) : (
        <View style={styles.words}>{text}</View>
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  scroll: { outlineColor: colors.accent, outlineOffset: -space.xxs },
  content: { gap: space.xxs, paddingHorizontal: space.md },
  centred: { flexGrow: 1, justifyContent: 'center' },
  words: { padding: space.xs },
  easier: { borderRadius: radius.card, backgroundColor: colors.tint },
}));
