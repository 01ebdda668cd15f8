import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { PlaybackStart } from '../../domain/player/playbackState';
import { useLanguage } from '../../i18n/I18nProvider';
import { expoOutputs } from '../../services/playback/expo/outputs';
import { PlaybackController } from '../../services/playback/PlaybackController';
import type { Playlist } from '../../services/playback/PlayerPool';
import type { PlaybackSettings } from '../../services/playback/ports';
import { getMediaToken } from '../../state/actions/mediaToken';
import { useAppSelector, useAppStore } from '../../state/hooks';
import { selectInForeground, selectOnline } from '../../state/selectors/deviceStatus';
import { selectPlayableExercise } from '../../state/selectors/downloads';
import { selectPreferences, selectSettings } from '../../state/selectors/learner';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useAppNavigation } from '../common/useAppNavigation';
import { useHasPhoneVoice } from './useHasPhoneVoice';

function usePlaybackSettings(hasVoice: boolean): PlaybackSettings {
  const language = useLanguage();
  // The playlist keeps its texts if the catalogue arrives in another language during the class.
  const [textLanguage] = useState(useCatalogue().language);
  const { musicVolume, ownMusic, ...settings } = useAppSelector(selectSettings);
  const { restSec } = useAppSelector(selectPreferences);
  const isOffline = !useAppSelector(selectOnline);
  const phoneVoice = useHasPhoneVoice(textLanguage) && settings.phoneVoice;
  const voiceVolume = hasVoice ? settings.voiceVolume : 0;
  return useMemo(
    () => ({ language, textLanguage, musicVolume, voiceVolume, ownMusic, phoneVoice, restSec, isOffline }),
    [language, textLanguage, musicVolume, voiceVolume, ownMusic, phoneVoice, restSec, isOffline],
  );
}

/** Plays the initial `playlist` from the initial `start`, for as long as the component is mounted. */
export function useCreatePlayback(
  playlist: Playlist,
  start: PlaybackStart,
  { hasVoice = true } = {},
): PlaybackController {
  const { clock, device, media } = useServices();
  const settings = usePlaybackSettings(hasVoice);
  const navigation = useAppNavigation();
  const store = useAppStore();
  const [controller] = useState(() => {
    const newController = new PlaybackController(playlist, start, settings, {
      clock,
      device,
      media: media && {
        localPath: (mediaId) => media.localPath(mediaId),
        getStreamUrl: async (mediaId, signal) =>
          media.getStreamUrl(mediaId, { token: await store.dispatch(getMediaToken([mediaId])), signal }),
      },
      outputs: expoOutputs,
      getPlayableExercise: (exercise, variant) => selectPlayableExercise(store.getState(), exercise, variant),
    });
    // A purchase can be confirmed, and open its class, after the learner has left the app.
    if (!selectInForeground(store.getState())) newController.dispatch({ type: 'pause' });
    return newController;
  });
  // The tracks begin to load before the screen is first painted.
  useLayoutEffect(() => controller.start(), [controller]);
  useEffect(() => controller.updateSettings(settings), [controller, settings]);
  useEffect(
    () => navigation.addListener('blur', () => controller.dispatch({ type: 'pause' })),
    [navigation, controller],
  );
  return controller;
}
