import type { SampleRate } from '../sound/mp3';
import type { Line } from './script';

export interface SpeechEngine {
  sampleRate: SampleRate;
  /** A `speed` of 1 is the teacher's own pace, and 1.1 a tenth faster. */
  say: (line: Omit<Line, 'atSec'>, speed: number) => Promise<Int16Array>;
}

/** Keeps words, numbers and the punctuation that shapes a sentence, so that nothing is read as an engine's markup. */
export function speakable(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/\s+[-–—]\s+|\s*[—()]/g, ', ')
    .replaceAll('…', '.')
    .replace(/[^\p{L}\p{N}.,;:!?'%°]+/gu, ' ')
    .trim();
}

export function samplesFrom(littleEndianBytes: Uint8Array): Int16Array {
  return new Int16Array(new Uint8Array(littleEndianBytes).buffer);
}
