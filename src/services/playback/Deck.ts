import type { Exercise } from '../../domain/catalogue/exercise';
import type { MediaStatus } from '../../domain/player/classRun';
import { lineSpokenAt, pianoLevelAt, type Line } from '../../domain/player/script';
import { sourcesOf, voiceSourcesOf, type Source } from '../../domain/player/sources';
import { Channel } from './Channel';
import { Narrator, scriptIn } from './narration';
import type { OpenTrack, PlaybackPorts, PlaybackSettings, TrackOptions, VideoHandle } from './ports';

/** How long a video that is ready waits for its sound. Sound that comes later joins in. */
const WAIT_FOR_SOUND_MS = 2000;
/** Reading a player's position blocks on Android's main thread, so it is not done on every tick. */
const ALIGN_EVERY_MS = 200;

type DeckEvents = Pick<TrackOptions, 'onStatusChange' | 'onInterrupted'>;

/** The video, voice and piano of one exercise, played as one. */
export class Deck {
  private readonly video: Channel | undefined;
  private voice: Channel | undefined;
  private piano: Channel | undefined;
  private readonly narrator: Narrator;
  private readonly script: Line[];
  private waitForSoundMs = WAIT_FOR_SOUND_MS;
  private sinceAlignedMs = 0;
  private isVideoAwake = false;

  constructor(
    private readonly exercise: Exercise,
    private settings: PlaybackSettings,
    private readonly ports: PlaybackPorts,
    private readonly events: DeckEvents,
  ) {
    this.narrator = new Narrator(ports.outputs.speech);
    this.script = scriptIn(settings.textLanguage, exercise);
    this.video = this.openChannel(ports.outputs.openVideo, sourcesOf(exercise.videoId), { loop: true });
    this.configure(settings);
  }

  /** Opens the sound tracks that the settings call for, and releases the others. */
  configure(settings: PlaybackSettings): void {
    this.settings = settings;
    const { ownMusic, phoneVoice, voiceVolume, language, offline } = settings;
    const { openAudio } = this.ports.outputs;

    if (ownMusic) this.piano = released(this.piano);
    else this.piano ??= this.openChannel(openAudio, sourcesOf(this.exercise.musicTrackId), { loop: true });

    if (phoneVoice || voiceVolume === 0) this.voice = released(this.voice);
    else this.voice ??= this.openChannel(openAudio, voiceSourcesOf(this.exercise, language, offline), { loop: false });
  }

  /** Only the video can fail an exercise or, once it has begun, hold it up. */
  status(): MediaStatus {
    const picture = this.video?.status() ?? 'ready';
    const soundIsComing = [this.voice, this.piano].some((channel) => channel?.status() === 'loading');
    return picture === 'ready' && soundIsComing && this.waitForSoundMs > 0 ? 'loading' : picture;
  }

  getVideoHandle(): VideoHandle | undefined {
    return this.video?.follower?.track.videoHandle;
  }

  tick(elapsedMs: number): void {
    this.sinceAlignedMs += elapsedMs;
    if (this.video?.status() === 'ready') this.waitForSoundMs -= elapsedMs;
    for (const channel of this.channels()) channel.wait(elapsedMs, this.settings.offline);
  }

  play(positionSec: number, speed: number): void {
    const { musicVolume, voiceVolume } = this.settings;
    this.waitForSoundMs = 0;
    this.voice?.follower?.setVolume(voiceVolume);
    this.piano?.follower?.setVolume(musicVolume * (voiceVolume > 0 ? pianoLevelAt(this.script, positionSec) : 1));
    if (this.sinceAlignedMs >= ALIGN_EVERY_MS) this.align(positionSec);
    for (const { follower } of this.channels()) follower?.play(positionSec, speed);

    const noVoiceTrack = !this.voice || this.voice.status() === 'failed';
    if (noVoiceTrack && voiceVolume > 0)
      this.narrator.read(lineSpokenAt(this.script, positionSec), speed, this.settings);
    else this.narrator.hush();
  }

  /** A video that stays paused can have its decoder suspended. One seek to the start restarts it. */
  wakeVideo(): void {
    if (this.isVideoAwake || this.video?.status() !== 'ready') return;
    this.isVideoAwake = true;
    this.video.follower?.track.seek(0);
  }

  hold(positionSec: number): void {
    this.video?.follower?.hold(positionSec);
    this.holdSound(positionSec);
  }

  /** A buffering video is left to go on by itself: iOS would report it ready as soon as it was paused. */
  holdSound(positionSec: number): void {
    this.voice?.follower?.hold(positionSec);
    this.piano?.follower?.hold(positionSec);
    this.narrator.hush();
    this.sinceAlignedMs = 0;
  }

  release(): void {
    this.narrator.hush();
    for (const channel of this.channels()) channel.release();
  }

  /** A change of pace would be heard in the piano, so the other two keep to it. */
  private align(positionSec: number): void {
    this.sinceAlignedMs = 0;
    const pianoSec = Math.max(0, positionSec + (this.piano?.follower?.leadOver(positionSec) ?? 0));
    this.video?.follower?.steerTowards(pianoSec);
    this.voice?.follower?.steerTowards(pianoSec);
  }

  private channels(): Channel[] {
    return [this.piano, this.voice, this.video].filter((channel) => channel !== undefined);
  }

  private openChannel(open: OpenTrack, sources: Source[], { loop }: { loop: boolean }): Channel | undefined {
    const { media } = this.ports;
    return media && new Channel({ ...this.events, media, open, sources, loop });
  }
}

function released(channel: Channel | undefined): undefined {
  channel?.release();
}
