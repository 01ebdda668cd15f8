import type { MediaStatus } from '../../domain/player/classRun';
import type { Source } from '../../domain/player/sources';
import type { OpenTrack, PlaybackPorts, TrackOptions } from './ports';
import { TrackFollower } from './TrackFollower';

/** A stream can hang without ever reporting an error. */
const LOAD_TIMEOUT_MS = 10_000;
const OFFLINE_LOAD_TIMEOUT_MS = 1500;

interface ChannelOptions extends TrackOptions {
  sources: readonly Source[];
  media: NonNullable<PlaybackPorts['media']>;
  open: OpenTrack;
}

/** The video, the voice or the piano of one exercise: it tries each source in turn, also after a failure midway. */
export class Channel {
  follower: TrackFollower | undefined;
  private sourceIndex = 0;
  private loadingMs = 0;
  private urlRequest = new AbortController();

  constructor(private readonly options: ChannelOptions) {
    void this.openSource();
  }

  status(): MediaStatus {
    if (!this.getSource()) return 'failed';
    return this.follower?.track.status() === 'ready' ? 'ready' : 'loading';
  }

  /** Moves to the next source after the load timeout. Online, a stream's timeout starts once the store gives its URL. */
  wait(elapsedMs: number, offline: boolean): void {
    const isStream = this.getSource()?.from === 'stream';
    const isAwaitingUrl = isStream && !offline && !this.follower;
    this.loadingMs = this.status() === 'loading' && !isAwaitingUrl ? this.loadingMs + elapsedMs : 0;
    const timeoutMs = isStream && offline ? OFFLINE_LOAD_TIMEOUT_MS : LOAD_TIMEOUT_MS;
    if (this.loadingMs > timeoutMs) this.switchSource(this.sourceIndex + 1);
  }

  release(): void {
    this.switchSource(this.options.sources.length);
  }

  private getSource(): Source | undefined {
    return this.options.sources[this.sourceIndex];
  }

  private switchSource(sourceIndex: number): void {
    this.follower?.track.release();
    this.follower = undefined;
    this.sourceIndex = sourceIndex;
    this.loadingMs = 0;
    this.urlRequest.abort();
    this.urlRequest = new AbortController();
    void this.openSource();
  }

  private async openSource(): Promise<void> {
    const { media, open, loop, onInterrupted } = this.options;
    const source = this.getSource();
    if (!source) return;

    const { from, mediaId } = source;
    const request = from === 'device' ? media.localPath(mediaId) : media.getStreamUrl(mediaId, this.urlRequest.signal);
    const uri = await request.catch(() => null);
    if (source !== this.getSource()) return;

    if (uri)
      this.follower = new TrackFollower(
        open(uri, { loop, onInterrupted, onStatusChange: this.handleStatusChange }),
        loop,
      );
    this.handleStatusChange();
  }

  private readonly handleStatusChange = (): void => {
    if (!this.follower || this.follower.track.status() === 'failed') this.switchSource(this.sourceIndex + 1);
    this.options.onStatusChange();
  };
}
