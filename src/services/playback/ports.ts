import type { VideoPlayer } from 'expo-video';
import type { Exercise } from '../../domain/catalogue/exercise';
import type { Variant } from '../../domain/catalogue/variant';
import type { Language } from '../../domain/language';
import type { MediaStatus } from '../../domain/player/playbackState';
import type { Clock } from '../clock';
import type { Device } from '../device';
import type { MediaStore } from '../MediaStore';

/** What a view needs to show a video track. */
export interface VideoHandle {
  key: number;
  player: VideoPlayer;
}

/** One file in one player. It opens paused, at its start. */
export interface Track {
  videoHandle?: VideoHandle;
  getStatus(): MediaStatus;
  getPositionSec(): number;
  /** Zero or NaN while unknown. */
  getDurationSec(): number;
  /** Also changes the rate of a track that is playing. */
  play(rate: number): void;
  pause(): void;
  seek(positionSec: number): void;
  setVolume(volume: number): void;
  release(): void;
}

export interface TrackOptions {
  loop: boolean;
  onStatusChange: () => void;
  /** The system paused the track: for a phone call, a headset button or, on iOS only, unplugged headphones. */
  onInterrupted: () => void;
}

export type OpenTrack = (uri: string, options: TrackOptions) => Track;

export interface AudioSessionState {
  /** Whether other apps' audio keeps playing. */
  mixWithOthers: boolean;
  isPaused: boolean;
}

/** Suspends other apps' audio from the start of a class to its end, rests and pauses included. */
export interface AudioSession {
  /** Does nothing if `state` is unchanged. */
  update(state: AudioSessionState): void;
  close(): void;
}

export type OpenAudioSession = (options: Pick<TrackOptions, 'onInterrupted'>) => AudioSession;

export interface Speech {
  /** Says nothing if the device has no voice for `language`. */
  say(text: string, options: { language: Language; volume: number; rate: number }): void;
  stop(): void;
}

/** The device's video, audio and text-to-speech. */
export interface Outputs {
  openVideo: OpenTrack;
  openAudio: OpenTrack;
  openAudioSession: OpenAudioSession;
  speech: Speech;
}

/** The `MediaStore` methods that playback uses, with the media token already supplied. */
interface MediaResolver extends Pick<MediaStore, 'localPath'> {
  getStreamUrl(mediaId: string, signal: AbortSignal): Promise<string>;
}

export interface PlaybackPorts {
  outputs: Outputs;
  clock: Pick<Clock, 'monotonicMs' | 'every'>;
  device: Pick<Device, 'onForegroundChange'>;
  /** Without one, a class runs on its captions, the countdown and the phone's voice. */
  media?: MediaResolver;
  /** Returns `exercise` with the texts and media ids with which `variant` plays now. */
  getPlayableExercise: (exercise: Exercise, variant: Variant) => Exercise;
}

/** Any of these may change during a class. */
export interface PlaybackSettings {
  language: Language;
  /** The language that the exercises' set-ups and cues are written in. */
  textLanguage: Language;
  musicVolume: number;
  voiceVolume: number;
  ownMusic: boolean;
  phoneVoice: boolean;
  restSec: number;
  isOffline: boolean;
}
