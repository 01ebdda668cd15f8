import type { Accompaniment } from '../../../content/mediaIds';
import { BIT_RATES } from '../bitRates';
import { setLoudness, getLowPassCoefficient } from '../sound/loudness';
import { encodeMp3 } from '../sound/mp3';
import { arrangePiece } from './arrangement';
import type { Keystroke } from './hands';
import { OCTAVE, TICKS_PER_BEAT } from './notation';
import { addReverb } from './reverb';
import { recordingNear, type Recording } from './samples';

const SAMPLE_RATE = 32_000;
const LOUDNESS_LUFS = -23;
/** The first note starts after the samples that `encodeMp3` drops. */
const EARLIEST_SEC = 0.05;
/** A damped string falls by 60 dB in this time. */
const DAMPING_SEC = 0.35;
const FADE_OUT_SEC = 1.2;
/** The recordings have one velocity, so a softer note gets a lower cutoff as well as a lower gain. */
const CUTOFF_HZ = { softest: 600, hardest: 9000 };
const LOUDNESS_CURVE = 1.7;

export async function renderPiano(accompaniment: Accompaniment): Promise<Uint8Array> {
  const samplesPerTick = (SAMPLE_RATE * 60) / accompaniment.bpm / TICKS_PER_BEAT;
  const dry = new Float32Array(accompaniment.durationSec * SAMPLE_RATE);
  for (const key of truncateRestruckNotes(arrangePiece(accompaniment))) {
    const startIndex = Math.round(Math.max(EARLIEST_SEC * SAMPLE_RATE, key.at * samplesPerTick));
    mixNote(dry.subarray(startIndex), await recordingNear(key.pitch), key, key.ticks * samplesPerTick);
  }
  const track = addReverb(dry, SAMPLE_RATE);
  fadeOut(track);
  setLoudness(track, SAMPLE_RATE, LOUDNESS_LUFS);
  return encodeMp3(track, SAMPLE_RATE, BIT_RATES.piano);
}

/** A string cannot sound twice index once, and two copies of one recording would partly cancel. */
function truncateRestruckNotes(keystrokes: Keystroke[]): Keystroke[] {
  const nextOnsetByPitch = new Map<number, number>();
  return keystrokes.toReversed().map((key) => {
    const ticks = Math.min(key.ticks, (nextOnsetByPitch.get(key.pitch) ?? Infinity) - key.at);
    nextOnsetByPitch.set(key.pitch, key.at);
    return { ...key, ticks };
  });
}

function mixNote(output: Float32Array, recording: Recording, { pitch, force }: Keystroke, heldSamples: number) {
  const { samples } = recording;
  const step = (2 ** ((pitch - recording.pitch) / OCTAVE) * recording.sampleRate) / SAMPLE_RATE;
  const dampingSamples = DAMPING_SEC * SAMPLE_RATE;
  const damping = 10 ** (-3 / dampingSamples);
  const length = Math.floor(Math.min(output.length, heldSamples + dampingSamples, (samples.length - 1) / step));
  const { softest, hardest } = CUTOFF_HZ;
  const smoothing = getLowPassCoefficient(softest * (hardest / softest) ** force, SAMPLE_RATE);

  let gain = force ** LOUDNESS_CURVE;
  let tone = 0;
  for (let index = 0; index < length; index++) {
    const position = index * step;
    const sourceIndex = Math.floor(position);
    const before = samples[sourceIndex] ?? 0;
    const sample = before + ((samples[sourceIndex + 1] ?? 0) - before) * (position - sourceIndex);
    tone += (sample - tone) * smoothing;
    if (index > heldSamples) gain *= damping;
    output[index] = (output[index] ?? 0) + tone * gain;
  }
}

function fadeOut(samples: Float32Array) {
  const tail = samples.subarray(-FADE_OUT_SEC * SAMPLE_RATE);
  tail.set(tail.map((sample, index) => sample * Math.cos((Math.PI / 2) * (index / tail.length)) ** 2));
}
