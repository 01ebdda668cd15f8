import { setLoudness } from '../sound/loudness';
import { encodeMp3 } from '../sound/mp3';
import type { SpeechEngine } from './engine';
import type { Line, Script } from './script';

const LOUDNESS_LUFS = -17;
const BREATH_SEC = 0.35;
/** Faster than this no longer sounds calm, so the next line waits instead. */
const MAX_HASTE = 1.25;
/** Neither engine shortens its speech quite in proportion. */
const HASTE_MARGIN = 1.03;
const FULL_SCALE = 2 ** 15;
const SILENCE = { level: 60, keptSec: 0.02 };

export async function renderVoice(script: Script): Promise<Uint8Array> {
  const { engine } = await (script.language === 'en' ? import('./flite') : import('./espeak'));
  const track = new Float32Array(script.durationSec * engine.sampleRate);
  for (const { atSec, sound } of await deliver(script, engine)) {
    const rest = track.subarray(Math.round(atSec * engine.sampleRate));
    rest.set(sound.subarray(0, rest.length));
  }
  return encodeMp3([track], engine.sampleRate);
}

/** Speaks each line at its time or, where the line before it is still going, a breath after that one ends. */
export async function deliver({ lines, durationSec }: Script, engine: SpeechEngine) {
  const secondsOf = (sound: Float32Array) => sound.length / engine.sampleRate;
  const moments = [...new Set(lines.map(({ atSec }) => atSec))];
  const spoken: { atSec: number; sound: Float32Array }[] = [];
  let atSec = 0;

  for (const [index, moment] of moments.entries()) {
    const due = lines.filter((line) => line.atSec === moment);
    const sayAll = (haste: number) => Promise.all(due.map((line) => say(line, engine, haste)));
    atSec = Math.max(atSec, moment);
    const roomSec = (moments[index + 1] ?? durationSec) - atSec - BREATH_SEC * due.length;
    const unhurried = await sayAll(1);
    const haste = unhurried.reduce((sum, sound) => sum + secondsOf(sound), 0) / Math.max(roomSec, 0);

    for (const sound of haste > 1 ? await sayAll(Math.min(haste * HASTE_MARGIN, MAX_HASTE)) : unhurried) {
      spoken.push({ atSec, sound });
      atSec += secondsOf(sound) + BREATH_SEC;
    }
  }
  return spoken;
}

async function say(line: Line, engine: SpeechEngine, haste: number): Promise<Float32Array> {
  const samples = await engine.say(line, haste);
  const isAudible = (sample: number) => Math.abs(sample) > SILENCE.level;
  const margin = Math.round(SILENCE.keptSec * engine.sampleRate);
  const start = Math.max(0, samples.findIndex(isAudible) - margin);
  const words = samples.subarray(start, samples.findLastIndex(isAudible) + margin);
  const sound = new Float32Array(words).map((sample) => sample / FULL_SCALE);
  setLoudness([sound], engine.sampleRate, LOUDNESS_LUFS);
  return sound;
}
