import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlaybackController, usePlaybackState } from '../../../context/PlaybackContext';
import { makeStyles } from '../../../context/ThemeContext';
import type { Exercise } from '../../../domain/catalogue/exercise';
import { hasCounts } from '../../../domain/player/counts';
import { getMovementRange, type Phrase } from '../../../domain/player/phrases';
import { haptics } from '../../common/haptics';
import { IconButton } from '../../common/IconButton';
import { Text } from '../../common/Text';
import { Announced } from '../Announced';
import { PickerRow } from './PickerRow';

/** Cycles the loop through each phrase and the whole exercise. */
export function PhrasePicker({ exercise, phrases }: { exercise: Exercise; phrases: Phrase[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const controller = usePlaybackController();
  /** -1 while the whole exercise loops. */
  const phraseIndex = usePlaybackState(({ loopRange }) => phrases.findIndex((phrase) => phrase === loopRange));
  const phrase = phrases[phraseIndex];
  const title = phrase
    ? t(hasCounts(exercise) ? 'practice.phrase' : 'practice.part', { number: phraseIndex + 1, total: phrases.length })
    : t('practice.wholeExercise');
  const side =
    phrase && exercise.sides.length > 1
      ? t(phrase.sideIndex === 0 ? 'practice.firstSide' : 'practice.secondSide')
      : null;

  function selectPhrase(selectedPhrase: Phrase | undefined) {
    haptics.select();
    controller.dispatch({ type: 'setLoop', loopRange: selectedPhrase ?? getMovementRange(exercise) });
  }

  return (
    <PickerRow label={t('practice.repeat')}>
      <View style={styles.stepper}>
        <IconButton
          icon="play-back"
          color="accent"
          label={t('practice.previousPhrase')}
          onPress={() => selectPhrase(phrase ? phrases[phraseIndex - 1] : phrases.at(-1))}
        />
        <Announced role="status" message={side ? `${title}, ${side}` : title} style={styles.value}>
          <Text preset="label" centered>
            {title}
          </Text>
          {side ? (
            <Text preset="small" color="muted" centered>
              {side}
            </Text>
          ) : null}
        </Announced>
        <IconButton
          icon="play-forward"
          color="accent"
          label={t('practice.nextPhrase')}
          onPress={() => selectPhrase(phrases[phraseIndex + 1])}
        />
      </View>
    </PickerRow>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.card, backgroundColor: colors.tint },
  value: { flex: 1 },
}));
