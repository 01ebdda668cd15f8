/** The delays have no common factor, so that the comb filters do not resonate together. */
const COMB_DELAYS_SEC = [0.0253, 0.0269, 0.029, 0.0307, 0.0338, 0.0367];
const COMB_LOW_PASS = 0.55;
const ALL_PASS_DELAYS_SEC = [0.0126, 0.01, 0.0051];
const ALL_PASS_GAIN = 0.5;
/** The time to decay by 60 dB, as in a wooden studio. */
const DECAY_SEC = 1.3;
const WET_GAIN = 0.06;

/** Schroeder's reverberator. */
export function addReverb(dry: Float32Array, sampleRate: number): Float32Array {
  const toSamples = (seconds: number) => Math.round(seconds * sampleRate);
  const output = new Float32Array(dry.length);
  for (const delaySec of COMB_DELAYS_SEC) {
    addCombFilter(dry, output, toSamples(delaySec), 10 ** ((-3 * delaySec) / DECAY_SEC));
  }
  for (const delaySec of ALL_PASS_DELAYS_SEC) applyAllPassFilter(output, toSamples(delaySec));
  for (let index = 0; index < dry.length; index++) output[index] = (dry[index] ?? 0) + (output[index] ?? 0) * WET_GAIN;
  return output;
}

function addCombFilter(input: Float32Array, output: Float32Array, delay: number, feedback: number) {
  const delayLine = new Float32Array(delay);
  let filtered = 0;
  for (let index = 0; index < input.length; index++) {
    const slot = index % delay;
    filtered += ((delayLine[slot] ?? 0) - filtered) * COMB_LOW_PASS;
    delayLine[slot] = (input[index] ?? 0) + filtered * feedback;
    output[index] = (output[index] ?? 0) + filtered;
  }
}

function applyAllPassFilter(samples: Float32Array, delay: number) {
  const delayLine = new Float32Array(delay);
  for (let index = 0; index < samples.length; index++) {
    const slot = index % delay;
    const delayed = delayLine[slot] ?? 0;
    const input = (samples[index] ?? 0) + delayed * ALL_PASS_GAIN;
    delayLine[slot] = input;
    samples[index] = delayed - input * ALL_PASS_GAIN;
  }
}
