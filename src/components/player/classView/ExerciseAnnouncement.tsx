import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlaybackController, usePlaybackState } from '../../../context/PlaybackContext';
import type { Exercise } from '../../../domain/catalogue/exercise';
import { localize } from '../../../domain/language';
import { useLanguage } from '../../../i18n/I18nProvider';
import { Text } from '../../common/Text';
import { Announced } from '../Announced';

/** Tells a screen reader which exercise has started. It is visually hidden, because the visible title comes and goes. */
export function ExerciseAnnouncement({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const total = usePlaybackController().playlist.exercises.length;
  const number = usePlaybackState((state) => state.stepIndex + 1);
  const message = `${t('player.position', { number, total })}: ${localize(exercise.title, useLanguage())}`;
  return (
    <Announced role="status" message={message} style={styles.visuallyHidden}>
      <Text>{message}</Text>
    </Announced>
  );
}

const styles = StyleSheet.create({
  visuallyHidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
});
