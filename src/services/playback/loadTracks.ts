import type { Exercise } from '../../domain/catalogue/exercise';
import type { CameraAngle } from '../../domain/catalogue/variant';
import { listTrackSources, listVoiceSources, type TrackSource } from '../../domain/player/trackSources';
import type { OpenTrack, PlaybackPorts, PlaybackSettings, TrackOptions } from './ports';
import { TrackLoader } from './TrackLoader';

/** What the controller shares with every player of a class. */
export interface PlayerDependencies {
  ports: PlaybackPorts;
  trackListeners: Pick<TrackOptions, 'onStatusChange' | 'onInterrupted'>;
  getSettings: () => PlaybackSettings;
}

/** Returns undefined when the app has no media store. */
function createLoader(
  { ports: { media }, trackListeners, getSettings }: PlayerDependencies,
  options: { openTrack: OpenTrack; loop: boolean; listSources: () => TrackSource[] },
): TrackLoader | undefined {
  return media && new TrackLoader({ ...trackListeners, ...options, media, isOffline: () => getSettings().isOffline });
}

export function loadVideo(dependencies: PlayerDependencies, exercise: Exercise, angle: CameraAngle) {
  const videoId = (angle === 'alternate' && exercise.alternateVideoId) || exercise.videoId;
  return createLoader(dependencies, {
    openTrack: dependencies.ports.outputs.openVideo,
    loop: true,
    listSources: () => listTrackSources(videoId),
  });
}

export function loadPiano(dependencies: PlayerDependencies, exercise: Exercise) {
  return createLoader(dependencies, {
    openTrack: dependencies.ports.outputs.openAudio,
    loop: true,
    listSources: () => listTrackSources(exercise.musicTrackId),
  });
}

export function loadVoice(dependencies: PlayerDependencies, exercise: Exercise) {
  return createLoader(dependencies, {
    openTrack: dependencies.ports.outputs.openAudio,
    loop: false,
    listSources() {
      const { language, isOffline } = dependencies.getSettings();
      return listVoiceSources(exercise, language, isOffline);
    },
  });
}
