import type { Exercise } from '../../domain/catalogue/exercise';
import type { Variant } from '../../domain/catalogue/variant';
import type { MediaStatus } from '../../domain/player/playbackState';
import { loadPiano, type PlayerDependencies } from './loadTracks';
import { RenditionSwitcher } from './RenditionSwitcher';
import type { TrackLoader } from './TrackLoader';

/** How long a video that is ready waits for its audio. Audio that loads later joins at the class position. */
const AUDIO_TIMEOUT_MS = 2000;
/** Reading a player's position blocks on Android's main thread, so it is not done on every tick. */
const DRIFT_CHECK_INTERVAL_MS = 200;

/** Plays the video, voice and piano of one exercise in sync. */
export class ExercisePlayer {
  readonly switcher: RenditionSwitcher;
  private piano: TrackLoader | undefined;
  private remainingAudioWaitMs = AUDIO_TIMEOUT_MS;
  private msSinceDriftCheck = 0;
  private isVideoPrimed = false;

  constructor(
    private readonly dependencies: PlayerDependencies,
    readonly exercise: Exercise,
    variant: Variant,
  ) {
    this.switcher = new RenditionSwitcher(dependencies, exercise, variant);
    this.applySettings();
  }

  /** Loads the audio tracks that the settings call for, and releases the others. */
  applySettings(): void {
    const { ports, getSettings } = this.dependencies;
    this.switcher.voice.applySettings();
    if (getSettings().ownMusic) {
      this.piano?.release();
      this.piano = undefined;
    } else {
      const { variant } = this.switcher.rendition;
      this.piano ??= loadPiano(this.dependencies, ports.getPlayableExercise(this.exercise, variant));
    }
  }

  /** Only the video can fail an exercise, or stall one that is playing. */
  getStatus(): MediaStatus {
    const videoStatus = this.switcher.video?.getStatus() ?? 'ready';
    return videoStatus === 'ready' && this.isAudioLoading() && this.remainingAudioWaitMs > 0 ? 'loading' : videoStatus;
  }

  tick(elapsedMs: number): void {
    this.msSinceDriftCheck += elapsedMs;
    if (this.switcher.video?.getStatus() === 'ready') this.remainingAudioWaitMs -= elapsedMs;
    for (const loader of this.listLoaders()) loader.tick(elapsedMs);
    this.switcher.pending?.tick(elapsedMs);
  }

  play(positionSec: number, speed: number): void {
    const { video, voice } = this.switcher;
    this.remainingAudioWaitMs = 0;
    if (this.msSinceDriftCheck >= DRIFT_CHECK_INTERVAL_MS) this.correctDrift(positionSec);
    this.piano?.synchronizer?.setVolume(this.dependencies.getSettings().musicVolume * voice.getPianoGain(positionSec));
    this.piano?.synchronizer?.play(positionSec, speed);
    voice.play(positionSec, speed);
    video?.synchronizer?.play(positionSec, speed);
  }

  pauseAt(positionSec: number): void {
    this.switcher.video?.synchronizer?.pauseAt(positionSec);
    this.pauseAudioAt(positionSec);
  }

  /** Leaves a buffering video playing, because iOS would report it ready as soon as it was paused. */
  pauseAudioAt(positionSec: number): void {
    this.switcher.voice.pauseAt(positionSec);
    this.piano?.synchronizer?.pauseAt(positionSec);
    this.msSinceDriftCheck = 0;
  }

  /** Audio that has loaded is waited for, so that all tracks restart together. */
  seek(positionSec: number): void {
    if (!this.isAudioLoading()) this.remainingAudioWaitMs = AUDIO_TIMEOUT_MS;
    this.pauseAt(positionSec);
    this.switcher.pending?.seek(positionSec);
  }

  /** A video that stays paused can have its decoder suspended. One seek to the start restarts it. */
  primeVideo(): void {
    const { video } = this.switcher;
    if (this.isVideoPrimed || video?.getStatus() !== 'ready') return;
    this.isVideoPrimed = true;
    video.synchronizer?.track.seek(0);
  }

  /** Reloads every track that is not ready. */
  retry(): void {
    if (this.getStatus() !== 'ready') this.remainingAudioWaitMs = AUDIO_TIMEOUT_MS;
    for (const loader of this.listLoaders()) loader.retry();
  }

  release(): void {
    this.piano?.release();
    this.switcher.release();
  }

  /** A change of rate is audible in the piano, so the video and the voice follow it. */
  private correctDrift(positionSec: number): void {
    this.msSinceDriftCheck = 0;
    const pianoDriftSec = this.piano?.synchronizer?.correctLargeDrift(positionSec) ?? 0;
    const targetPositionSec = Math.max(0, positionSec + pianoDriftSec);
    this.switcher.video?.synchronizer?.correctDrift(targetPositionSec);
    this.switcher.voice.loader?.synchronizer?.correctDrift(targetPositionSec);
  }

  private isAudioLoading(): boolean {
    return [this.switcher.voice.loader, this.piano].some((loader) => loader?.getStatus() === 'loading');
  }

  private listLoaders(): TrackLoader[] {
    return [this.switcher.video, this.piano, this.switcher.voice.loader].filter((loader) => loader !== undefined);
  }
}
