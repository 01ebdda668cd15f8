import type { MediaStatus } from '../../domain/player/classRun';
import type { Source } from '../../domain/player/sources';
import type { OpenTrack, PlaybackPorts, TrackOptions } from './ports';
import { TrackFollower } from './TrackFollower';

/** A stream can hang without ever reporting an error. */
const PATIENCE_MS = 10_000;
const OFFLINE_PATIENCE_MS = 1500;

interface ChannelOptions extends TrackOptions {
  sources: readonly Source[];
  media: NonNullable<PlaybackPorts['media']>;
  open: OpenTrack;
}

/** The video, the voice or the piano of one exercise: it tries each source in turn, also after a failure midway. */
export class Channel {
  follower: TrackFollower | undefined;
  private sourceIndex = 0;
  private waitedMs = 0;

  constructor(private readonly options: ChannelOptions) {
    void this.openSource();
  }

  status(): MediaStatus {
    if (!this.source()) return 'failed';
    return this.follower?.track.status() === 'ready' ? 'ready' : 'loading';
  }

  /** Gives up on a source that has kept the class waiting too long. */
  wait(elapsedMs: number, offline: boolean): void {
    this.waitedMs = this.status() === 'loading' ? this.waitedMs + elapsedMs : 0;
    const unlikely = offline && this.source()?.from === 'stream';
    if (this.waitedMs > (unlikely ? OFFLINE_PATIENCE_MS : PATIENCE_MS)) this.moveTo(this.sourceIndex + 1);
  }

  release(): void {
    this.moveTo(this.options.sources.length);
  }

  private source(): Source | undefined {
    return this.options.sources[this.sourceIndex];
  }

  private moveTo(sourceIndex: number): void {
    this.follower?.track.release();
    this.follower = undefined;
    this.sourceIndex = sourceIndex;
    this.waitedMs = 0;
    void this.openSource();
  }

  private async openSource(): Promise<void> {
    const { media, open, loop, onInterrupted } = this.options;
    const source = this.source();
    if (!source) return;

    const address = source.from === 'device' ? media.localPath(source.mediaId) : media.getStreamUrl(source.mediaId);
    const uri = await address.catch(() => null);
    if (source !== this.source()) return;

    if (uri) this.follower = new TrackFollower(open(uri, { loop, onInterrupted, onStatusChange: this.report }), loop);
    this.report();
  }

  private readonly report = (): void => {
    if (!this.follower || this.follower.track.status() === 'failed') this.moveTo(this.sourceIndex + 1);
    this.options.onStatusChange();
  };
}
