import { createMp3Encoder } from 'wasm-media-encoders';

/** LAME's 576 samples and the decoder's 529. The file has no header that tells a player to skip them. */
const CODEC_DELAY_SAMPLES = 1105;
const CHUNK_SAMPLES = 65_536;

export type SampleRate = 16_000 | 22_050 | 32_000;

/**
 * Encodes mono at a constant rate, which players can seek in exactly. The first 70 ms at most are dropped to make room
 * for the codec's delay, so that everything after them is heard on time.
 */
export async function encodeMp3(
  samples: Float32Array,
  sampleRate: SampleRate,
  kbitPerSec: 24 | 48,
): Promise<Uint8Array> {
  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate, outputSampleRate: sampleRate, channels: 1, bitrate: kbitPerSec });
  const parts: Uint8Array[] = [];
  for (let start = CODEC_DELAY_SAMPLES; start < samples.length; start += CHUNK_SAMPLES) {
    parts.push(encoder.encode([samples.subarray(start, start + CHUNK_SAMPLES)]).slice());
  }
  return Buffer.concat([...parts, encoder.finalize()]);
}
