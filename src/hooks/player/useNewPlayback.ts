import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { ClassPlan } from '../../domain/classes/request';
import type { ClassProgress } from '../../domain/player/classRun';
import { useLanguage } from '../../i18n/I18nProvider';
import { expoOutputs } from '../../services/playback/expo/outputs';
import { Playback } from '../../services/playback/Playback';
import type { PlaybackSettings } from '../../services/playback/ports';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { selectPlayableExercise } from '../../state/selectors/downloads';
import { selectPreferences, selectSettings } from '../../state/selectors/learner';
import { selectInForeground, selectOnline } from '../../state/selectors/deviceStatus';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useHasPhoneVoice } from './useHasPhoneVoice';

function usePlaybackSettings(spoken: boolean): PlaybackSettings {
  const language = useLanguage();
  const textLanguage = useCatalogue().language;
  const { musicVolume, ownMusic, ...settings } = useAppSelector(selectSettings);
  const { restSec } = useAppSelector(selectPreferences);
  const offline = !useAppSelector(selectOnline);
  const phoneVoice = useHasPhoneVoice(textLanguage) && settings.phoneVoice;
  const voiceVolume = spoken ? settings.voiceVolume : 0;
  return useMemo(
    () => ({ language, textLanguage, musicVolume, voiceVolume, ownMusic, phoneVoice, restSec, offline }),
    [language, textLanguage, musicVolume, voiceVolume, ownMusic, phoneVoice, restSec, offline],
  );
}

/** Plays the exercises it is first given, with the learner's settings, for as long as the component is mounted. */
export function useNewPlayback(
  { exercises, variants }: Pick<ClassPlan, 'exercises' | 'variants'>,
  from: ClassProgress,
  { spoken = true } = {},
): Playback {
  const { clock, device, media } = useServices();
  const settings = usePlaybackSettings(spoken);
  const store = useAppStore();
  const [playback] = useState(() => {
    const playable = exercises.map((exercise) =>
      selectPlayableExercise(store.getState(), exercise, variants[exercise.id] ?? 'standard'),
    );
    const newPlayback = new Playback(playable, from, settings, { clock, device, media, outputs: expoOutputs });
    // A purchase can be confirmed, and open its class, after the learner has left the app.
    if (!selectInForeground(store.getState())) newPlayback.send({ type: 'pause' });
    return newPlayback;
  });
  // The tracks begin to load before the screen is first painted.
  useLayoutEffect(() => playback.start(), [playback]);
  useEffect(() => playback.configure(settings), [playback, settings]);
  return playback;
}
