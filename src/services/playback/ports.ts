import type { VideoPlayer } from 'expo-video';
import type { Language } from '../../domain/language';
import type { MediaStatus } from '../../domain/player/classRun';
import type { Clock } from '../clock';
import type { Device } from '../device';
import type { MediaStore } from '../MediaStore';

/** What a view needs to show a video track. */
export interface Footage {
  key: number;
  player: VideoPlayer;
}

/** One file in one player. It opens paused, at its start. */
export interface Track {
  footage?: Footage;
  status(): MediaStatus;
  positionSec(): number;
  /** Zero or NaN while unknown. */
  durationSec(): number;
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
  /** The system stopped the sound, for a phone call or unplugged headphones. */
  onInterrupted: () => void;
}

export type OpenTrack = (uri: string, options: TrackOptions) => Track;

export interface Speech {
  say(text: string, options: { language: Language; volume: number; rate: number }): void;
  stop(): void;
}

/** The phone's screen and speaker. */
export interface Outputs {
  openVideo: OpenTrack;
  openAudio: OpenTrack;
  speech: Speech;
  /** Whether another app's music may play on. */
  shareSound(shared: boolean): void;
}

export interface PlaybackPorts {
  outputs: Outputs;
  clock: Pick<Clock, 'monotonicMs' | 'every'>;
  device: Pick<Device, 'onForegroundChange'>;
  /** Without one, a class runs on its captions, the countdown and the phone's voice. */
  media?: Pick<MediaStore, 'localPath' | 'getStreamUrl'>;
}

/** The learner's choices and circumstances, any of which may change during a class. */
export interface PlaybackSettings {
  language: Language;
  /** The language that the exercises' set-ups and cues are written in. */
  textLanguage: Language;
  musicVolume: number;
  voiceVolume: number;
  ownMusic: boolean;
  phoneVoice: boolean;
  restSec: number;
  offline: boolean;
}
