import type { MediaStatus } from '../../domain/player/playbackState';
import type { TrackSource } from '../../domain/player/trackSources';
import type { OpenTrack, PlaybackPorts, TrackOptions } from './ports';
import { TrackSynchronizer } from './TrackSynchronizer';

/** A stream can hang without ever reporting an error. */
const LOAD_TIMEOUT_MS = 10_000;
const OFFLINE_LOAD_TIMEOUT_MS = 1500;

interface TrackLoaderOptions extends TrackOptions {
  media: NonNullable<PlaybackPorts['media']>;
  listSources: () => readonly TrackSource[];
  isOffline: () => boolean;
  openTrack: OpenTrack;
}

/** Loads one video, voice or piano track. Tries each source in turn, also after a failure during playback. */
export class TrackLoader {
  synchronizer: TrackSynchronizer | undefined;
  /** The current source, followed by its fallbacks. */
  private sources: readonly TrackSource[] = [];
  private loadingMs = 0;
  private urlRequest = new AbortController();

  constructor(private readonly options: TrackLoaderOptions) {
    this.load(options.listSources());
  }

  getStatus(): MediaStatus {
    if (this.sources.length === 0) return 'failed';
    return this.synchronizer?.track.getStatus() === 'ready' ? 'ready' : 'loading';
  }

  /** Moves to the next source after the load timeout. Online, a stream's timeout starts once the store gives its URL. */
  tick(elapsedMs: number): void {
    const isOffline = this.options.isOffline();
    const isStream = this.sources[0]?.type === 'stream';
    const isAwaitingUrl = isStream && !isOffline && !this.synchronizer;
    this.loadingMs = this.getStatus() === 'loading' && !isAwaitingUrl ? this.loadingMs + elapsedMs : 0;
    const timeoutMs = isStream && isOffline ? OFFLINE_LOAD_TIMEOUT_MS : LOAD_TIMEOUT_MS;
    if (this.loadingMs > timeoutMs) this.load(this.sources.slice(1));
  }

  /** Starts again from the first source, unless the track is ready. */
  retry(): void {
    if (this.getStatus() !== 'ready') this.load(this.options.listSources());
  }

  release(): void {
    this.load([]);
  }

  private load(sources: readonly TrackSource[]): void {
    this.synchronizer?.track.release();
    this.synchronizer = undefined;
    this.sources = sources;
    this.loadingMs = 0;
    this.urlRequest.abort();
    this.urlRequest = new AbortController();
    if (sources[0]) void this.openSource(sources[0], this.urlRequest.signal);
  }

  private async openSource({ type, mediaId }: TrackSource, signal: AbortSignal): Promise<void> {
    const { media, openTrack, loop, onInterrupted } = this.options;
    try {
      const uri = await (type === 'download' ? media.localPath(mediaId) : media.getStreamUrl(mediaId, signal));
      if (uri && !signal.aborted) {
        const track = openTrack(uri, { loop, onInterrupted, onStatusChange: this.handleStatusChange });
        this.synchronizer = new TrackSynchronizer(track, loop);
      }
    } catch {
      // `synchronizer` stays undefined, so `handleStatusChange` loads the next source.
    }
    if (!signal.aborted) this.handleStatusChange();
  }

  private readonly handleStatusChange = (): void => {
    if (!this.synchronizer || this.synchronizer.track.getStatus() === 'failed') this.load(this.sources.slice(1));
    this.options.onStatusChange();
  };
}
