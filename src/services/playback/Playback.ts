import type { Exercise } from '../../domain/catalogue/exercise';
import {
  advance,
  beginRun,
  countdownOf,
  nextIndexOf,
  speedOf,
  statusOf,
  type ClassProgress,
  type ClassRun,
  type RunEvent,
} from '../../domain/player/classRun';
import { Deck } from './Deck';
import type { AudioSession, PlaybackPorts, PlaybackSettings, VideoHandle } from './ports';

/** Often enough for the count to fall on the beat. */
const TICK_MS = 50;
/** A longer gap between ticks means that the app stood still, which is no fault of a stream's. */
const LONGEST_TICK_MS = 250;
/** Opening three players takes the main thread, so it waits until the current exercise is under way. */
const PRELOAD_AFTER_MS = 400;
/** Long enough for the next video's decoder to restart and refetch its first frames on a slow network. */
const WAKE_NEXT_VIDEO_SEC = 3;

export interface PlaybackSnapshot {
  run: ClassRun;
  video?: VideoHandle;
  nextVideo?: VideoHandle;
}

/** Plays a class: it feeds time and events to the state machine, and has this exercise's tracks and the next's follow. */
export class Playback {
  private run: ClassRun;
  private snapshot: PlaybackSnapshot;
  private readonly decks = new Map<number | null, Deck>();
  private readonly listeners = new Set<() => void>();
  private audioSession: AudioSession | undefined;
  private started = false;
  private tickedAtMs = 0;
  private readyForMs = 0;

  constructor(
    readonly exercises: readonly Exercise[],
    progress: ClassProgress,
    private settings: PlaybackSettings,
    private readonly ports: PlaybackPorts,
  ) {
    this.run = beginRun(progress, settings.restSec, ports.clock.monotonicMs());
    this.snapshot = { run: this.run };
  }

  readonly getSnapshot = (): PlaybackSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns a function that stops the class and releases every player. */
  start(): () => void {
    const { clock, device, outputs } = this.ports;
    const stopTicking = clock.every(TICK_MS, () => this.tick());
    const stopWatching = device.onForegroundChange((inForeground) => {
      if (!inForeground) this.send({ type: 'pause' });
    });
    this.audioSession = outputs.openAudioSession({ onInterrupted: () => this.send({ type: 'pause' }) });
    this.started = true;
    this.tickedAtMs = clock.monotonicMs();
    this.send({ type: 'tick' });

    return () => {
      this.started = false;
      stopTicking();
      stopWatching();
      this.arrangeDecks();
      this.audioSession?.close();
      this.audioSession = undefined;
    };
  }

  send(event: RunEvent): void {
    const nowMs = this.ports.clock.monotonicMs();
    const before = this.run;
    this.run = advance(before, event, nowMs);
    this.audioSession?.update({ mixWithOthers: this.settings.ownMusic, isPaused: this.run.paused });
    if (this.run.stepIndex !== before.stepIndex) this.freshenDeck();
    else if (this.run.positionSec < before.positionSec) this.decks.get(before.stepIndex)?.hold(this.run.positionSec);

    const [deck, nextDeck] = this.arrangeDecks();
    const readiness = { media: deck?.status() ?? 'loading', nextMedia: nextDeck?.status() ?? 'loading' };
    this.run = advance(this.run, { type: 'media', ...readiness }, nowMs);
    nextDeck?.hold(0);
    if (this.run.restLeftSec === 0 && countdownOf(this.run).seconds <= WAKE_NEXT_VIDEO_SEC) nextDeck?.wakeVideo();
    if (deck) this.drive(deck);

    this.snapshot = { run: this.run, video: deck?.getVideoHandle(), nextVideo: nextDeck?.getVideoHandle() };
    for (const listener of this.listeners) listener();
  }

  configure(settings: PlaybackSettings): void {
    this.settings = settings;
    for (const deck of this.decks.values()) deck.configure(settings);
    this.send({ type: 'rest', restSec: settings.restSec });
  }

  /** Tries a failed exercise again, from where it stopped. */
  retry(): void {
    this.freshenDeck();
    this.send({ type: 'resume' });
  }

  private tick(): void {
    const nowMs = this.ports.clock.monotonicMs();
    const elapsedMs = Math.min(nowMs - this.tickedAtMs, LONGEST_TICK_MS);
    this.tickedAtMs = nowMs;
    if (this.run.media === 'ready') this.readyForMs += elapsedMs;
    for (const deck of this.decks.values()) deck.tick(elapsedMs);
    this.send({ type: 'tick' });
  }

  private drive(deck: Deck): void {
    const status = statusOf(this.run);
    if (status === 'playing') deck.play(this.run.positionSec, speedOf(this.run));
    else if (status === 'loading') deck.holdSound(this.run.positionSec);
    else deck.hold(this.run.positionSec);
  }

  /** An exercise that failed earlier, such as while it was preloading, gets a new try when it is wanted. */
  private freshenDeck(): void {
    this.readyForMs = 0;
    if (this.decks.get(this.run.stepIndex)?.status() === 'failed') this.releaseDeck(this.run.stepIndex);
  }

  /** Leaves at most two decks open, and returns them: the current exercise's and the next's. */
  private arrangeDecks(): (Deck | undefined)[] {
    const { stepIndex, ended } = this.run;
    const nextIndex = nextIndexOf(this.run);
    const wanted = this.started ? [stepIndex, nextIndex] : [];
    for (const index of this.decks.keys()) if (!wanted.includes(index)) this.releaseDeck(index);

    if (this.started && !ended) {
      this.openDeck(stepIndex);
      if (nextIndex !== null && this.readyForMs >= PRELOAD_AFTER_MS) this.openDeck(nextIndex);
    }
    return wanted.map((index) => this.decks.get(index));
  }

  private openDeck(index: number): void {
    const exercise = this.exercises[index];
    if (!exercise || this.decks.has(index)) return;
    const events = {
      onStatusChange: () => this.send({ type: 'tick' }),
      onInterrupted: () => this.send({ type: 'pause' }),
    };
    this.decks.set(index, new Deck(exercise, this.settings, this.ports, events));
  }

  private releaseDeck(index: number | null): void {
    this.decks.get(index)?.release();
    this.decks.delete(index);
  }
}
