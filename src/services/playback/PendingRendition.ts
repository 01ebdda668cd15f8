import type { MediaStatus } from '../../domain/player/playbackState';
import type { Rendition } from '../../domain/player/rendition';
import type { TrackLoader } from './TrackLoader';
import { DRIFT_TOLERANCE_SEC, type TrackSynchronizer } from './TrackSynchronizer';
import type { VoicePlayer } from './VoicePlayer';

/** Long enough for a video that has not started moving to drift beyond the tolerance, even at half speed. */
const DRIFT_CHECK_INTERVAL_MS = 150;
/** The time in which the rate of the hidden video removes its drift. */
const CATCH_UP_SEC = 0.2;
const CATCH_UP_FACTOR_RANGE = { min: 0.5, max: 2 };
const SEEK_THRESHOLD_SEC = 2;
/** How long a video that is ready waits for its voice and for its drift to settle. */
const SETTLE_TIMEOUT_MS = 2000;

/**
 * A rendition that loads while another one plays. expo-video does not report when a seek completes, so the video plays
 * hidden, and is ready once it is measured to be at the class position.
 */
export class PendingRendition {
  private readyMs = 0;
  private msSinceDriftCheck = 0;
  private catchUpFactor = 1;
  private isInSync = false;

  constructor(
    readonly rendition: Rendition,
    readonly video: TrackLoader | undefined,
    /** Undefined when only the angle changes. */
    readonly voice: VoicePlayer | undefined,
  ) {}

  getStatus(): MediaStatus {
    if (!this.video) return 'ready';
    if (this.video.getStatus() !== 'ready') return this.video.getStatus();
    const isSettled = this.isInSync && this.voice?.loader?.getStatus() !== 'loading';
    return isSettled || this.readyMs >= SETTLE_TIMEOUT_MS ? 'ready' : 'loading';
  }

  tick(elapsedMs: number): void {
    this.video?.tick(elapsedMs);
    this.voice?.loader?.tick(elapsedMs);
    if (this.video?.getStatus() !== 'ready') return;
    this.readyMs += elapsedMs;
    this.msSinceDriftCheck += elapsedMs;
  }

  /** `speed` is zero while the class is not playing. */
  synchronize(positionSec: number, speed: number): void {
    const synchronizer = this.video?.synchronizer;
    if (synchronizer?.track.getStatus() !== 'ready') this.resetDriftCheck();
    else if (this.msSinceDriftCheck >= DRIFT_CHECK_INTERVAL_MS) this.checkDrift(synchronizer, positionSec);

    if (speed === 0) synchronizer?.pauseAt(positionSec);
    else synchronizer?.play(positionSec, speed * this.catchUpFactor);
  }

  seek(positionSec: number): void {
    this.video?.synchronizer?.pauseAt(positionSec);
    this.resetDriftCheck();
  }

  release(): void {
    this.video?.release();
    this.voice?.release();
  }

  private checkDrift(synchronizer: TrackSynchronizer, positionSec: number): void {
    const driftSec = synchronizer.getDriftSec(positionSec);
    const { min, max } = CATCH_UP_FACTOR_RANGE;
    this.msSinceDriftCheck = 0;
    this.isInSync = Math.abs(driftSec) <= DRIFT_TOLERANCE_SEC;
    this.catchUpFactor = Math.min(max, Math.max(min, 1 - driftSec / CATCH_UP_SEC));
    if (Math.abs(driftSec) > SEEK_THRESHOLD_SEC) this.seek(positionSec);
  }

  private resetDriftCheck(): void {
    this.msSinceDriftCheck = 0;
    this.isInSync = false;
    this.catchUpFactor = 1;
  }
}
