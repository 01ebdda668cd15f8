/** A media store whose URI schemes tell the fake players how to behave. Each set holds media ids, and may be changed. */
export function createPlayableStore({ downloaded = [], broken = [], hanging = [] } = {}) {
  const store = {
    downloaded: new Set(downloaded),
    broken: new Set(broken),
    hanging: new Set(hanging),
    localPath: async (id) => (store.downloaded.has(id) ? `file://${id}` : null),
    listMediaIds: async () => [...store.downloaded],
    getStreamUrl: async (id) => `${['broken', 'hanging'].find((fault) => store[fault].has(id)) ?? 'stream'}://${id}`,
  };
  return store;
}

/** Calls `onEnd` in a microtask with the result of loading `uri`. It is never called for a hanging URI. */
export function simulateLoad(uri, onEnd) {
  if (!uri.startsWith('hanging:')) void Promise.resolve().then(() => onEnd({ failed: uri.startsWith('broken:') }));
}

/** Tracks that run on the fake clock. A track stands still for `getStartLagMs` after `play`, and `seekLagMs` after `seek`. */
export function createFakeOutputs(
  clock,
  { getDurationSec = (_uri) => 600, getStartLagMs = (_uri) => 0, seekLagMs = 0 } = {},
) {
  function open(uri, { loop, onStatusChange, onInterrupted }) {
    let [status, fromSec, sinceMs] = ['loading', 0, 0];
    const rebase = (positionSec = track.getPositionSec()) => {
      [fromSec, sinceMs] = [positionSec, Math.max(sinceMs, clock.monotonicMs())];
    };
    const track = {
      uri,
      rate: 0,
      volume: 1,
      seekCount: 0,
      isReleased: false,
      videoHandle: { key: outputs.tracks.length, player: { uri } },
      getStatus: () => status,
      getDurationSec: () => getDurationSec(uri),
      getPositionSec() {
        const movingMs = status === 'ready' ? Math.max(0, clock.monotonicMs() - sinceMs) : 0;
        const positionSec = fromSec + (movingMs * track.rate) / 1000;
        return loop ? positionSec % getDurationSec(uri) : Math.min(positionSec, getDurationSec(uri));
      },
      play(rate) {
        rebase();
        if (track.rate === 0) sinceMs += getStartLagMs(uri);
        track.rate = rate;
      },
      pause() {
        rebase();
        track.rate = 0;
      },
      seek(positionSec) {
        rebase(positionSec);
        sinceMs += seekLagMs;
        track.seekCount++;
      },
      setVolume: (volume) => (track.volume = volume),
      release: () => (track.isReleased = true),
      setStatus(nextStatus) {
        rebase();
        status = nextStatus;
        if (!track.isReleased) onStatusChange();
      },
      interrupt: onInterrupted,
    };
    outputs.tracks.push(track);
    simulateLoad(uri, ({ failed }) => track.setStatus(failed ? 'failed' : 'ready'));
    return track;
  }

  const outputs = {
    tracks: [],
    utterances: [],
    isSpeaking: false,
    isMixing: undefined,
    listOpenTracks: () => outputs.tracks.filter((track) => !track.isReleased),
    listPlayingTracks: () => outputs.listOpenTracks().filter((track) => track.rate > 0),
    findTrack: (mediaId) => outputs.listOpenTracks().find((track) => track.uri.endsWith(`//${mediaId}`)),
    openVideo: open,
    openAudio: open,
    speech: {
      say(text, options) {
        outputs.utterances.push({ text, ...options });
        outputs.isSpeaking = true;
      },
      stop: () => (outputs.isSpeaking = false),
    },
    openAudioSession: () => ({ update: ({ mixWithOthers }) => (outputs.isMixing = mixWithOthers), close() {} }),
  };
  return outputs;
}
