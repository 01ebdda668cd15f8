import type { Accompaniment } from '../../../content/mediaIds';
import { setLoudness, smoothingFor } from '../sound/loudness';
import { encodeMp3 } from '../sound/mp3';
import { arrange } from './arrangement';
import type { Keystroke } from './hands';
import { OCTAVE, TICKS_PER_BEAT } from './notation';
import { inRoom } from './room';
import { recordingNear, type Recording } from './samples';

const SAMPLE_RATE = 32_000;
const LOUDNESS_LUFS = -20;
/** The very first note waits until the part that encoding drops has passed. */
const EARLIEST_SEC = 0.05;
/** A damped string falls by 60 dB in this time. */
const DAMPING_SEC = 0.35;
const FADE_OUT_SEC = 1.2;
/** The recordings are of one touch, so a softer one is made by dulling the tone as well as lowering it. */
const BRIGHTNESS_HZ = { softest: 600, hardest: 9000 };
const LOUDNESS_CURVE = 1.7;

export async function renderPiano(accompaniment: Accompaniment): Promise<Uint8Array> {
  const samplesPerTick = (SAMPLE_RATE * 60) / accompaniment.bpm / TICKS_PER_BEAT;
  const strings = new Float32Array(accompaniment.durationSec * SAMPLE_RATE);
  for (const key of endedWhenRestruck(arrange(accompaniment))) {
    const from = Math.round(Math.max(EARLIEST_SEC * SAMPLE_RATE, key.at * samplesPerTick));
    strike(strings.subarray(from), await recordingNear(key.pitch), key, key.ticks * samplesPerTick);
  }
  const channels = inRoom(strings, SAMPLE_RATE);
  channels.forEach(fadeOut);
  setLoudness(channels, SAMPLE_RATE, LOUDNESS_LUFS);
  return encodeMp3(channels, SAMPLE_RATE);
}

/** A string cannot sound twice at once, and two copies of one recording would partly cancel. */
function endedWhenRestruck(keystrokes: Keystroke[]): Keystroke[] {
  const struckNextAt = new Map<number, number>();
  return keystrokes.toReversed().map((key) => {
    const ticks = Math.min(key.ticks, (struckNextAt.get(key.pitch) ?? Infinity) - key.at);
    struckNextAt.set(key.pitch, key.at);
    return { ...key, ticks };
  });
}

function strike(into: Float32Array, recording: Recording, { pitch, force }: Keystroke, heldSamples: number) {
  const { samples } = recording;
  const step = (2 ** ((pitch - recording.pitch) / OCTAVE) * recording.sampleRate) / SAMPLE_RATE;
  const dampingSamples = DAMPING_SEC * SAMPLE_RATE;
  const damping = 10 ** (-3 / dampingSamples);
  const length = Math.floor(Math.min(into.length, heldSamples + dampingSamples, (samples.length - 1) / step));
  const { softest, hardest } = BRIGHTNESS_HZ;
  const smoothing = smoothingFor(softest * (hardest / softest) ** force, SAMPLE_RATE);

  let gain = force ** LOUDNESS_CURVE;
  let tone = 0;
  for (let at = 0; at < length; at++) {
    const position = at * step;
    const index = Math.floor(position);
    const before = samples[index] ?? 0;
    const sample = before + ((samples[index + 1] ?? 0) - before) * (position - index);
    tone += (sample - tone) * smoothing;
    if (at > heldSamples) gain *= damping;
    into[at] = (into[at] ?? 0) + tone * gain;
  }
}

function fadeOut(channel: Float32Array) {
  const tail = channel.subarray(-FADE_OUT_SEC * SAMPLE_RATE);
  tail.set(tail.map((sample, at) => sample * Math.cos((Math.PI / 2) * (at / tail.length)) ** 2));
}
