import type { Track } from './ports';

/** A track that drifts further than this seeks. A seek is audible, and makes a video buffer. */
const SEEK_THRESHOLD_SEC = 0.5;
/** A track that drifts further than this plays faster or slower, until its drift is under `SETTLED_DRIFT_SEC`. */
export const DRIFT_TOLERANCE_SEC = 0.045;
const SETTLED_DRIFT_SEC = 0.015;
const RATE_CORRECTION = 0.12;
const VOLUME_STEP_COUNT = 100;

/** Synchronizes one track with the class position. Calls the native player only when rate, volume or position changes. */
export class TrackSynchronizer {
  /** Zero while paused. */
  private rate = 0;
  private rateCorrection = 0;
  private volume: number | undefined;
  /** The position at which the paused track was last put. */
  private pausedPositionSec: number | undefined = 0;

  constructor(
    readonly track: Track,
    private readonly loop: boolean,
  ) {}

  /** Pauses, and seeks to `positionSec` once the track is ready. */
  pauseAt(positionSec: number): void {
    this.setRate(0);
    if (this.pausedPositionSec === positionSec || !this.canPlay(positionSec)) return;
    this.pausedPositionSec = positionSec;
    this.seekIfDrifted(DRIFT_TOLERANCE_SEC, positionSec);
  }

  play(positionSec: number, speed: number): void {
    if (this.rate === 0) {
      if (this.canPlay(positionSec)) this.seekIfDrifted(SEEK_THRESHOLD_SEC, positionSec);
      // An audio track is not ready until its seek completes.
      if (!this.canPlay(positionSec)) return;
      this.pausedPositionSec = undefined;
      this.rateCorrection = 0;
    }
    this.setRate(speed * (1 + this.rateCorrection));
  }

  /** Seeks a playing track that has drifted too far. Returns the drift that remains. */
  correctLargeDrift(positionSec: number): number {
    if (this.rate === 0 || this.track.getStatus() !== 'ready') return 0;
    if (this.canPlay(positionSec)) return this.seekIfDrifted(SEEK_THRESHOLD_SEC, positionSec);
    this.setRate(0);
    return 0;
  }

  /** Also sets the rate correction with which `play` removes a small drift. */
  correctDrift(positionSec: number): void {
    const driftSec = this.correctLargeDrift(positionSec);
    const isCorrecting = this.rateCorrection * driftSec < 0;
    const toleranceSec = isCorrecting ? SETTLED_DRIFT_SEC : DRIFT_TOLERANCE_SEC;
    this.rateCorrection = Math.abs(driftSec) > toleranceSec ? -Math.sign(driftSec) * RATE_CORRECTION : 0;
  }

  /** How far the track is ahead of `positionSec`. */
  getDriftSec(positionSec: number): number {
    const durationSec = this.getDurationSec();
    const offsetSec = this.track.getPositionSec() - (positionSec % durationSec);
    const isAcrossLoopPoint = this.loop && Math.abs(offsetSec) > durationSec / 2;
    return isAcrossLoopPoint ? offsetSec - Math.sign(offsetSec) * durationSec : offsetSec;
  }

  setVolume(exactVolume: number): void {
    const volume = Math.round(exactVolume * VOLUME_STEP_COUNT) / VOLUME_STEP_COUNT;
    if (volume !== this.volume) this.track.setVolume(volume);
    this.volume = volume;
  }

  private setRate(rate: number): void {
    if (rate === this.rate) return;
    this.rate = rate;
    if (rate === 0) this.track.pause();
    else this.track.play(rate);
  }

  private canPlay(positionSec: number): boolean {
    return this.track.getStatus() === 'ready' && (this.loop || positionSec < this.getDurationSec());
  }

  private getDurationSec(): number {
    return this.track.getDurationSec() || Infinity;
  }

  /** Returns the drift that remains. */
  private seekIfDrifted(thresholdSec: number, positionSec: number): number {
    const driftSec = this.getDriftSec(positionSec);
    if (Math.abs(driftSec) <= thresholdSec) return driftSec;
    this.track.seek(positionSec % this.getDurationSec());
    return 0;
  }
}
