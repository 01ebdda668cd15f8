import type { Track } from './ports';

/** Further out than this, a track jumps to its place. A jump is heard, and makes a video buffer. */
const JUMP_BEYOND_SEC = 0.5;
/** Further out than this, it runs a little faster or slower until it is back. */
const NUDGE_BEYOND_SEC = 0.045;
const BACK_IN_PLACE_SEC = 0.015;
const NUDGE = 0.12;
const VOLUME_STEPS = 100;

/** Keeps one track where the class is, and troubles its player only when something has to change. */
export class TrackFollower {
  /** Zero while paused. */
  private rate = 0;
  private nudge = 0;
  private volume: number | undefined;
  /** Where a paused track waits, if it has been put somewhere. */
  private cuedSec: number | undefined = 0;

  constructor(
    readonly track: Track,
    private readonly loop: boolean,
  ) {}

  /** Stops, and uses the silence to get exactly into place. */
  hold(positionSec: number): void {
    this.setRate(0);
    if (this.cuedSec === positionSec || !this.canPlay(positionSec)) return;
    this.cuedSec = positionSec;
    this.jumpIfBeyond(NUDGE_BEYOND_SEC, positionSec);
  }

  play(positionSec: number, speed: number): void {
    if (this.rate === 0) {
      if (this.canPlay(positionSec)) this.jumpIfBeyond(JUMP_BEYOND_SEC, positionSec);
      if (!this.canPlay(positionSec)) return;
      this.cuedSec = undefined;
      this.nudge = 0;
    }
    this.setRate(speed * (1 + this.nudge));
  }

  /** How far ahead of the class the track is playing. One that is far out is put back, and is then not ahead. */
  leadOver(positionSec: number): number {
    if (this.rate === 0 || this.track.status() !== 'ready') return 0;
    if (this.canPlay(positionSec)) return this.jumpIfBeyond(JUMP_BEYOND_SEC, positionSec);
    this.setRate(0);
    return 0;
  }

  /** Sets the pace at which `play` closes a small gap. */
  steerTowards(positionSec: number): void {
    const leadSec = this.leadOver(positionSec);
    const toleranceSec = this.nudge * leadSec < 0 ? BACK_IN_PLACE_SEC : NUDGE_BEYOND_SEC;
    this.nudge = Math.abs(leadSec) > toleranceSec ? -Math.sign(leadSec) * NUDGE : 0;
  }

  setVolume(exact: number): void {
    const volume = Math.round(exact * VOLUME_STEPS) / VOLUME_STEPS;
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
    return this.track.status() === 'ready' && (this.loop || positionSec < this.lengthSec());
  }

  private lengthSec(): number {
    return this.track.durationSec() || Infinity;
  }

  /** Returns the lead that remains. */
  private jumpIfBeyond(limitSec: number, positionSec: number): number {
    const lengthSec = this.lengthSec();
    const placeSec = positionSec % lengthSec;
    const gapSec = this.track.positionSec() - placeSec;
    const acrossLoopPoint = this.loop && Math.abs(gapSec) > lengthSec / 2;
    const leadSec = acrossLoopPoint ? gapSec - Math.sign(gapSec) * lengthSec : gapSec;
    if (Math.abs(leadSec) <= limitSec) return leadSec;
    this.track.seek(placeSec);
    return 0;
  }
}
