/** A media store whose addresses tell the fake players how to behave. Each set holds media ids, and may be changed. */
export function aPlayableStore({ downloaded = [], broken = [], hanging = [] } = {}) {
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

/** Calls back with how loading this address ends, a moment later, unless it hangs. */
export function load(uri, onEnd) {
  if (!uri.startsWith('hanging:')) void Promise.resolve().then(() => onEnd({ failed: uri.startsWith('broken:') }));
}

/** Players that run on the fake clock. `lagMsOf` is how long each takes to get going after being told to play. */
export function someOutputs(clock, { lengthSecOf = (_uri) => 600, lagMsOf = (_uri) => 0 } = {}) {
  function open(uri, { loop, onStatusChange, onInterrupted }) {
    let [status, fromSec, sinceMs] = ['loading', 0, 0];
    const rebase = (positionSec = track.positionSec()) => {
      [fromSec, sinceMs] = [positionSec, Math.max(sinceMs, clock.monotonicMs())];
    };
    const track = {
      uri,
      rate: 0,
      volume: 1,
      seeks: 0,
      released: false,
      status: () => status,
      durationSec: () => lengthSecOf(uri),
      positionSec() {
        const movingMs = status === 'ready' ? Math.max(0, clock.monotonicMs() - sinceMs) : 0;
        const reached = fromSec + (movingMs * track.rate) / 1000;
        return loop ? reached % lengthSecOf(uri) : Math.min(reached, lengthSecOf(uri));
      },
      play(rate) {
        rebase();
        if (track.rate === 0) sinceMs += lagMsOf(uri);
        track.rate = rate;
      },
      pause() {
        rebase();
        track.rate = 0;
      },
      seek(positionSec) {
        rebase(positionSec);
        track.seeks++;
      },
      setVolume: (volume) => (track.volume = volume),
      release: () => (track.released = true),
      become(next) {
        rebase();
        status = next;
        if (!track.released) onStatusChange();
      },
      interrupt: onInterrupted,
    };
    outputs.opened.push(track);
    load(uri, ({ failed }) => track.become(failed ? 'failed' : 'ready'));
    return track;
  }

  const outputs = {
    opened: [],
    said: [],
    speaking: false,
    shared: undefined,
    live: () => outputs.opened.filter((track) => !track.released),
    playing: () => outputs.live().filter((track) => track.rate > 0),
    track: (mediaId) => outputs.live().find((track) => track.uri.endsWith(`//${mediaId}`)),
    openVideo: open,
    openAudio: open,
    speech: {
      say(text, options) {
        outputs.said.push({ text, ...options });
        outputs.speaking = true;
      },
      stop: () => (outputs.speaking = false),
    },
    openAudioSession: () => ({ update: ({ mixWithOthers }) => (outputs.shared = mixWithOthers), close() {} }),
  };
  return outputs;
}
