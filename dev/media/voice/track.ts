import type { Language } from '../../../src/domain/language';
import { BIT_RATES } from '../bitRates';
import { setLoudness } from '../sound/loudness';
import { encodeMp3 } from '../sound/mp3';
import type { SpeechEngine } from './engine';
import type { Line, Script } from './script';

const LOUDNESS_LUFS = -17;
/** The shortest silence between two lines. */
const MIN_GAP_SEC = 0.35;
/** Faster speech no longer sounds calm, so the next line is delayed instead. */
const MAX_SPEED = 1.25;
/** Neither engine shortens its speech quite in proportion to `speed`. */
const SPEED_MARGIN = 1.03;
const FULL_SCALE = 2 ** 15;
const SILENCE = { level: 60, keptSec: 0.02 };

export interface SpokenLine {
  line: Line;
  startSec: number;
  speed: number;
  samples: Float32Array;
}

export async function renderVoice(script: Script): Promise<Uint8Array> {
  const engine = await loadEngine(script.language);
  const track = new Float32Array(script.durationSec * engine.sampleRate);
  for (const { startSec, samples } of await synthesizeScript(script, engine)) {
    const remainder = track.subarray(Math.round(startSec * engine.sampleRate));
    remainder.set(samples.subarray(0, remainder.length));
  }
  return encodeMp3(track, engine.sampleRate, BIT_RATES.voice);
}

async function loadEngine(language: Language): Promise<SpeechEngine> {
  return (await (language === 'en' ? import('./flite') : import('./espeak'))).engine;
}

/** Starts each line at its `atSec` or, if the previous line has not ended by then, `MIN_GAP_SEC` after it ends. */
export async function synthesizeScript({ lines, durationSec }: Script, engine: SpeechEngine): Promise<SpokenLine[]> {
  const cueTimes = [...new Set(lines.map(({ atSec }) => atSec))];
  const spokenLines: SpokenLine[] = [];
  let startSec = 0;

  for (const [index, cueSec] of cueTimes.entries()) {
    const group = lines.filter(({ atSec }) => atSec === cueSec);
    startSec = Math.max(startSec, cueSec);
    const availableSec = (cueTimes[index + 1] ?? durationSec) - startSec - MIN_GAP_SEC * group.length;
    for (const synthesized of await synthesizeToFit(group, Math.max(availableSec, 0), engine)) {
      spokenLines.push({ ...synthesized, startSec });
      startSec += synthesized.samples.length / engine.sampleRate + MIN_GAP_SEC;
    }
  }
  return spokenLines;
}

async function synthesizeToFit(lines: Line[], availableSec: number, engine: SpeechEngine) {
  const synthesizeAll = (speed: number) => Promise.all(lines.map((line) => synthesizeLine(line, speed, engine)));
  const atNormalSpeed = await synthesizeAll(1);
  const sampleCount = atNormalSpeed.reduce((sum, { samples }) => sum + samples.length, 0);
  const requiredSpeed = sampleCount / engine.sampleRate / availableSec;
  return requiredSpeed > 1 ? synthesizeAll(Math.min(requiredSpeed * SPEED_MARGIN, MAX_SPEED)) : atNormalSpeed;
}

async function synthesizeLine(line: Line, speed: number, engine: SpeechEngine) {
  const pcm = await engine.say(line, speed);
  const isAudible = (sample: number) => Math.abs(sample) > SILENCE.level;
  const margin = Math.round(SILENCE.keptSec * engine.sampleRate);
  const trimmed = pcm.subarray(Math.max(0, pcm.findIndex(isAudible) - margin), pcm.findLastIndex(isAudible) + margin);
  const samples = new Float32Array(trimmed).map((sample) => sample / FULL_SCALE);
  setLoudness(samples, engine.sampleRate, LOUDNESS_LUFS);
  return { line, speed, samples };
}
