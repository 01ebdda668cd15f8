import { MPEGDecoder } from 'mpg123-decoder';

export async function decodeMp3(bytes) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = decoder.decode(bytes);
  decoder.free();
  const [samples] = channelData;
  return {
    samples,
    sampleRate,
    durationSec: samples.length / sampleRate,
    measureRms(fromSec, toSec) {
      const range = samples.subarray(Math.round(fromSec * sampleRate), Math.round(toSec * sampleRate));
      return Math.sqrt(range.reduce((sum, sample) => sum + sample ** 2, 0) / range.length);
    },
  };
}
