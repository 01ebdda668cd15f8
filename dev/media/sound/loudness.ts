const BLOCK_SEC = 0.4;
const SILENCE_POWER = 1e-7;
/** Blocks 10 dB below the average are pauses, which do not make a track seem quieter. */
const RELATIVE_GATE = 0.1;
const RUMBLE_HZ = 75;
const PRESENCE = { hz: 1700, boost: 0.75 };
const LIMITER = { knee: 0.6, ceiling: 0.85 };

/** Loudness in LUFS, after ITU-R BS.1770 but with first-order filters for the ear's weighting. */
export function measureLoudness(samples: Float32Array, sampleRate: number): number {
  const audiblePowers = computeBlockPowers(samples, sampleRate).filter((power) => power > SILENCE_POWER);
  const gatePower = computeMean(audiblePowers) * RELATIVE_GATE;
  return 10 * Math.log10(computeMean(audiblePowers.filter((power) => power > gatePower))) - 0.691;
}

/** Scales `samples` to `lufs` in place, and limits any peak that would clip. Silence is unchanged. */
export function setLoudness(samples: Float32Array, sampleRate: number, lufs: number) {
  const gain = 10 ** ((lufs - measureLoudness(samples, sampleRate)) / 20);
  if (!Number.isFinite(gain)) return;
  for (let index = 0; index < samples.length; index++) samples[index] = limitPeak((samples[index] ?? 0) * gain);
}

/** How far a first-order low-pass filter moves towards its input with each sample. */
export function getLowPassCoefficient(cutoffHz: number, sampleRate: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
}

function computeBlockPowers(samples: Float32Array, sampleRate: number): number[] {
  const blockLength = Math.min(samples.length, Math.round(BLOCK_SEC * sampleRate));
  const rumbleSmoothing = getLowPassCoefficient(RUMBLE_HZ, sampleRate);
  const bodySmoothing = getLowPassCoefficient(PRESENCE.hz, sampleRate);
  const powers: number[] = [];
  let [rumble, body, energy] = [0, 0, 0];
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? 0;
    rumble += (sample - rumble) * rumbleSmoothing;
    body += (sample - body) * bodySmoothing;
    const weighted = sample - rumble + (sample - body) * PRESENCE.boost;
    energy += weighted * weighted;
    if ((index + 1) % blockLength > 0) continue;
    powers.push(energy / blockLength);
    energy = 0;
  }
  return powers;
}

function limitPeak(sample: number): number {
  const excess = Math.abs(sample) - LIMITER.knee;
  const headroom = LIMITER.ceiling - LIMITER.knee;
  return excess <= 0 ? sample : Math.sign(sample) * (LIMITER.knee + headroom * Math.tanh(excess / headroom));
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1);
}
