import type { Exercise } from '../../domain/catalogue/exercise';
import type { Variant } from '../../domain/catalogue/variant';
import { isSameRendition, type Rendition } from '../../domain/player/rendition';
import { loadVideo, type PlayerDependencies } from './loadTracks';
import { PendingRendition } from './PendingRendition';
import type { TrackLoader } from './TrackLoader';
import { VoicePlayer } from './VoicePlayer';

/** A switch is cancelled by another request, or by the end of the exercise. */
export type SwitchResult = 'switched' | 'failed' | 'cancelled';

/** Owns the video and voice of an exercise, and replaces them with another rendition's once that is ready. */
export class RenditionSwitcher {
  rendition: Rendition;
  video: TrackLoader | undefined;
  voice: VoicePlayer;
  pending: PendingRendition | undefined;
  private resolveRequest: ((result: SwitchResult) => void) | undefined;

  constructor(
    private readonly dependencies: PlayerDependencies,
    private readonly exercise: Exercise,
    variant: Variant,
  ) {
    const playableExercise = dependencies.ports.getPlayableExercise(exercise, variant);
    this.rendition = { variant, angle: 'main' };
    this.video = loadVideo(dependencies, playableExercise, 'main');
    this.voice = new VoicePlayer(dependencies, playableExercise);
  }

  getRequestedRendition(): Rendition {
    return this.pending?.rendition ?? this.rendition;
  }

  requestSwitch(rendition: Rendition): Promise<SwitchResult> {
    this.abortSwitch('cancelled');
    if (isSameRendition(rendition, this.rendition)) return Promise.resolve('switched');

    const playableExercise = this.dependencies.ports.getPlayableExercise(this.exercise, rendition.variant);
    const video = loadVideo(this.dependencies, playableExercise, rendition.angle);
    const isSameVariant = rendition.variant === this.rendition.variant;
    const voice = isSameVariant ? undefined : new VoicePlayer(this.dependencies, playableExercise);
    this.pending = new PendingRendition(rendition, video, voice);
    return new Promise((resolve) => (this.resolveRequest = resolve));
  }

  /** Advances the pending switch, if there is one. `speed` is zero while the class is not playing. */
  update(positionSec: number, speed: number): void {
    if (!this.pending) return;
    this.pending.synchronize(positionSec, speed);
    const status = this.pending.getStatus();
    if (status === 'ready') this.commitSwitch(this.pending, positionSec);
    if (status === 'failed') this.abortSwitch('failed');
  }

  release(): void {
    this.abortSwitch('cancelled');
    this.video?.release();
    this.voice.release();
  }

  private commitSwitch({ rendition, video, voice }: PendingRendition, positionSec: number): void {
    this.rendition = rendition;
    this.video?.release();
    this.video = video;
    if (voice) {
      this.voice.release();
      this.voice = voice;
      voice.applySettings();
      voice.pauseAt(positionSec);
    }
    this.finishSwitch('switched');
  }

  private abortSwitch(result: SwitchResult): void {
    this.pending?.release();
    this.finishSwitch(result);
  }

  private finishSwitch(result: SwitchResult): void {
    this.resolveRequest?.(result);
    this.resolveRequest = undefined;
    this.pending = undefined;
  }
}
