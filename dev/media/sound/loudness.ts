const BLOCK_SEC = 0.4;
const SILENCE_POWER = 1e-7;
/** Blocks 10 dB below the average are pauses, which do not make a track seem quieter. */
const PAUSE_SHARE = 0.1;
const RUMBLE_HZ = 75;
const PRESENCE = { hz: 1700, boost: 0.75 };
const LIMITER = { knee: 0.6, ceiling: 0.85 };

/** Loudness in LUFS, after ITU-R BS.1770 but with first-order filters for the ear's weighting. */
export function loudnessOf(channels: Float32Array[], sampleRate: number): number {
  const powers = channels.map((channel) => {
    const audible = blockPowers(channel, sampleRate).filter((power) => power > SILENCE_POWER);
    const pause = mean(audible) * PAUSE_SHARE;
    return mean(audible.filter((power) => power > pause));
  });
  return 10 * Math.log10(mean(powers) * channels.length) - 0.691;
}

/** Brings the sound to a loudness in place, rounding off any peak that would clip. Silence stays as it is. */
export function setLoudness(channels: Float32Array[], sampleRate: number, lufs: number) {
  const gain = 10 ** ((lufs - loudnessOf(channels, sampleRate)) / 20);
  if (!Number.isFinite(gain)) return;
  for (const channel of channels) {
    for (let at = 0; at < channel.length; at++) channel[at] = limit((channel[at] ?? 0) * gain);
  }
}

/** How far a first-order low-pass filter moves towards its input with each sample. */
export function smoothingFor(cutoffHz: number, sampleRate: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
}

function blockPowers(channel: Float32Array, sampleRate: number): number[] {
  const blockLength = Math.min(channel.length, Math.round(BLOCK_SEC * sampleRate));
  const rumbleSmoothing = smoothingFor(RUMBLE_HZ, sampleRate);
  const bodySmoothing = smoothingFor(PRESENCE.hz, sampleRate);
  const powers: number[] = [];
  let [rumble, body, energy] = [0, 0, 0];
  for (let at = 0; at < channel.length; at++) {
    const sample = channel[at] ?? 0;
    rumble += (sample - rumble) * rumbleSmoothing;
    body += (sample - body) * bodySmoothing;
    const weighted = sample - rumble + (sample - body) * PRESENCE.boost;
    energy += weighted * weighted;
    if ((at + 1) % blockLength > 0) continue;
    powers.push(energy / blockLength);
    energy = 0;
  }
  return powers;
}

function limit(sample: number): number {
  const excess = Math.abs(sample) - LIMITER.knee;
  const room = LIMITER.ceiling - LIMITER.knee;
  return excess <= 0 ? sample : Math.sign(sample) * (LIMITER.knee + room * Math.tanh(excess / room));
}

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1);
}
