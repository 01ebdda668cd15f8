/** Echo times with no common measure, so that the echoes blur together instead of ringing. */
const ECHO_SEC = [0.0253, 0.0269, 0.029, 0.0307, 0.0338, 0.0367];
const DIFFUSER_SEC = [0.0126, 0.01, 0.0051];
const DIFFUSION = 0.5;
/** The time in which the room falls by 60 dB: a wooden studio. */
const DECAY_SEC = 1.3;
const TREBLE_KEPT = 0.55;
const ECHO_LEVEL = 0.06;
/** The right ear's echoes come a little later than the left's, which gives the room its width. */
const EAR_OFFSETS_SEC = [0, 0.0006];

/** Schroeder's reverberator: the left and right of a dry sound as heard in a studio. */
export function inRoom(dry: Float32Array, sampleRate: number): Float32Array[] {
  return EAR_OFFSETS_SEC.map((offset) => {
    const samplesIn = (seconds: number) => Math.round((seconds + offset) * sampleRate);
    const heard = new Float32Array(dry.length);
    for (const seconds of ECHO_SEC) addEchoes(dry, heard, samplesIn(seconds), 10 ** ((-3 * seconds) / DECAY_SEC));
    for (const seconds of DIFFUSER_SEC) diffuse(heard, samplesIn(seconds));
    for (let at = 0; at < dry.length; at++) heard[at] = (dry[at] ?? 0) + (heard[at] ?? 0) * ECHO_LEVEL;
    return heard;
  });
}

function addEchoes(dry: Float32Array, echoes: Float32Array, delay: number, feedback: number) {
  const line = new Float32Array(delay);
  let dulled = 0;
  for (let at = 0; at < dry.length; at++) {
    const slot = at % delay;
    dulled += ((line[slot] ?? 0) - dulled) * TREBLE_KEPT;
    line[slot] = (dry[at] ?? 0) + dulled * feedback;
    echoes[at] = (echoes[at] ?? 0) + dulled;
  }
}

function diffuse(sound: Float32Array, delay: number) {
  const line = new Float32Array(delay);
  for (let at = 0; at < sound.length; at++) {
    const slot = at % delay;
    const earlier = line[slot] ?? 0;
    const entering = (sound[at] ?? 0) + earlier * DIFFUSION;
    line[slot] = entering;
    sound[at] = earlier - entering * DIFFUSION;
  }
}
