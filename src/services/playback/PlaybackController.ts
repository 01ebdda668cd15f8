import { reducePlayback, type PlaybackEvent } from '../../domain/player/playbackReducer';
import {
  createPlaybackState,
  getCountdown,
  getNextStepIndex,
  getPlaybackStatus,
  isResting,
  type PlaybackStart,
  type PlaybackState,
} from '../../domain/player/playbackState';
import type { Rendition } from '../../domain/player/rendition';
import { PlayerPool, type Playlist } from './PlayerPool';
import type { AudioSession, PlaybackPorts, PlaybackSettings } from './ports';
import type { SwitchResult } from './RenditionSwitcher';
import { createSnapshot, type PlaybackSnapshot } from './snapshot';

/** Short enough for the count to fall on the beat. */
const TICK_INTERVAL_MS = 50;
/** A longer gap between ticks means that the app was suspended, which must not count towards a load timeout. */
const MAX_TICK_MS = 250;
/** Opening three native players blocks the main thread, so preloading waits until the current exercise has started. */
const PRELOAD_DELAY_MS = 400;
/** Long enough for the next video's decoder to restart and refetch its first frames on a slow network. */
const PRIME_LEAD_SEC = 3;

/** Plays a class: feeds time and events to the reducer, and keeps the current and next exercises' players in step with it. */
export class PlaybackController {
  private state: PlaybackState;
  private snapshot: PlaybackSnapshot;
  private readonly pool: PlayerPool;
  private readonly listeners = new Set<() => void>();
  private audioSession: AudioSession | undefined;
  private isStarted = false;
  private lastTickMs = 0;
  /** How long the current exercise has been ready. */
  private readyMs = 0;

  constructor(
    readonly playlist: Playlist,
    start: PlaybackStart,
    private settings: PlaybackSettings,
    private readonly ports: PlaybackPorts,
  ) {
    const trackListeners = {
      onStatusChange: () => this.dispatch({ type: 'tick' }),
      onInterrupted: () => this.dispatch({ type: 'pause' }),
    };
    this.pool = new PlayerPool({ ports, trackListeners, getSettings: () => this.settings }, playlist);
    this.state = createPlaybackState(start, settings.restSec, ports.clock.monotonicMs());
    this.snapshot = createSnapshot(this.state, this.pool);
  }

  readonly getSnapshot = (): PlaybackSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns a function that stops the class and releases every player. */
  start(): () => void {
    const { clock, device, outputs } = this.ports;
    const stopTimer = clock.every(TICK_INTERVAL_MS, () => this.tick());
    const unsubscribe = device.onForegroundChange((isInForeground) => {
      if (!isInForeground) this.dispatch({ type: 'pause' });
    });
    this.audioSession = outputs.openAudioSession({ onInterrupted: () => this.dispatch({ type: 'pause' }) });
    this.isStarted = true;
    this.lastTickMs = clock.monotonicMs();
    this.dispatch({ type: 'tick' });

    return () => {
      this.isStarted = false;
      stopTimer();
      unsubscribe();
      this.pool.releaseAllExcept([]);
      this.audioSession?.close();
      this.audioSession = undefined;
    };
  }

  dispatch(event: PlaybackEvent): void {
    const nowMs = this.ports.clock.monotonicMs();
    const previousState = this.state;
    this.state = reducePlayback(previousState, event, nowMs);
    const { stepIndex, positionSec, isPaused } = this.state;
    this.audioSession?.update({ mixWithOthers: this.settings.ownMusic, isPaused });

    const isSeek = event.type === 'seek' || event.type === 'setLoop' || positionSec < previousState.positionSec;
    if (stepIndex !== previousState.stepIndex) this.handleStepChange();
    else if (isSeek) this.pool.get(stepIndex)?.seek(positionSec);

    this.updateRendition();
    if (this.isStarted) this.updatePool();
    this.updateMediaStatus(nowMs);
    this.drivePlayers();

    this.snapshot = createSnapshot(this.state, this.pool);
    for (const listener of this.listeners) listener();
  }

  /** Loads that failed or hung offline are retried when the network returns. */
  updateSettings(settings: PlaybackSettings): void {
    const hasReconnected = this.settings.isOffline && !settings.isOffline;
    this.settings = settings;
    for (const player of this.pool.list()) {
      if (hasReconnected) player.retry();
      player.applySettings();
    }
    this.dispatch({ type: 'setRest', restSec: settings.restSec });
  }

  /** Changes the current exercise's variant or angle. The current rendition plays on until the new one is ready. */
  switchRendition(rendition: Rendition): Promise<SwitchResult> {
    const result = this.pool.get(this.state.stepIndex)?.switcher.requestSwitch(rendition);
    this.updateRendition();
    this.dispatch({ type: 'tick' });
    return result ?? Promise.resolve('cancelled');
  }

  /** Reloads a failed or stalled exercise, and resumes at the same position. */
  retry(): void {
    this.pool.get(this.state.stepIndex)?.retry();
    this.dispatch({ type: 'retry' });
  }

  private tick(): void {
    const nowMs = this.ports.clock.monotonicMs();
    const elapsedMs = Math.min(nowMs - this.lastTickMs, MAX_TICK_MS);
    this.lastTickMs = nowMs;
    if (this.state.mediaStatus === 'ready') this.readyMs += elapsedMs;
    for (const player of this.pool.list()) player.tick(elapsedMs);
    this.dispatch({ type: 'tick' });
  }

  /** An exercise that failed while preloading is retried when its turn comes. */
  private handleStepChange(): void {
    const player = this.pool.get(this.state.stepIndex);
    this.pool.releaseAllExcept([this.state.stepIndex]);
    this.readyMs = 0;
    if (player?.getStatus() === 'failed') player.retry();
  }

  private updateRendition(): void {
    const { stepIndex, positionSec, speed } = this.state;
    const player = this.pool.get(stepIndex);
    if (!player) return;
    player.switcher.update(positionSec, getPlaybackStatus(this.state) === 'playing' ? speed : 0);
    this.pool.setVariant(player.exercise, player.switcher.getRequestedRendition().variant);
  }

  /** Leaves at most two players open: the current exercise's and the next one's. */
  private updatePool(): void {
    const { stepIndex, hasEnded } = this.state;
    const nextStepIndex = getNextStepIndex(this.state);
    this.pool.releaseAllExcept([stepIndex, nextStepIndex]);
    if (hasEnded) return;
    this.pool.open(stepIndex);
    if (nextStepIndex !== null && this.readyMs >= PRELOAD_DELAY_MS) this.pool.open(nextStepIndex);
  }

  private updateMediaStatus(nowMs: number): void {
    const mediaStatus = this.pool.get(this.state.stepIndex)?.getStatus() ?? 'loading';
    const nextMediaStatus = this.pool.get(getNextStepIndex(this.state))?.getStatus() ?? 'loading';
    this.state = reducePlayback(this.state, { type: 'setMediaStatus', mediaStatus, nextMediaStatus }, nowMs);
  }

  private drivePlayers(): void {
    const { stepIndex, positionSec, speed } = this.state;
    const nextPlayer = this.pool.get(getNextStepIndex(this.state));
    if (!isResting(this.state) && getCountdown(this.state).seconds <= PRIME_LEAD_SEC) nextPlayer?.primeVideo();

    const player = this.pool.get(stepIndex);
    const status = getPlaybackStatus(this.state);
    if (status === 'playing') player?.play(positionSec, speed);
    else if (status === 'loading') player?.pauseAudioAt(positionSec);
    else player?.pauseAt(positionSec);
  }
}
