import { createMp3Encoder } from 'wasm-media-encoders';

/** LAME's 576 samples and the decoder's 529. The file has no header that tells a player to skip them. */
const CODEC_DELAY_SAMPLES = 1105;
const KBIT_PER_SEC = { mono: 40, stereo: 96 } as const;
const CHUNK_SAMPLES = 65_536;

export type SampleRate = 16_000 | 22_050 | 32_000;

/**
 * Encodes at a constant rate, which players can seek in exactly. The first 70 ms at most are dropped to make room for
 * the codec's delay, so that everything after them is heard on time.
 */
export async function encodeMp3(channels: Float32Array[], sampleRate: SampleRate): Promise<Uint8Array> {
  const encoder = await createMp3Encoder();
  encoder.configure(
    channels.length === 1
      ? { sampleRate, outputSampleRate: sampleRate, channels: 1, bitrate: KBIT_PER_SEC.mono }
      : { sampleRate, outputSampleRate: sampleRate, channels: 2, bitrate: KBIT_PER_SEC.stereo },
  );
  const length = Math.max(...channels.map((channel) => channel.length));
  const parts: Uint8Array[] = [];
  for (let start = CODEC_DELAY_SAMPLES; start < length; start += CHUNK_SAMPLES) {
    parts.push(encoder.encode(channels.map((channel) => channel.subarray(start, start + CHUNK_SAMPLES))).slice());
  }
  return Buffer.concat([...parts, encoder.finalize()]);
}
