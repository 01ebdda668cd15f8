import loadEspeak from '@echogarden/espeak-ng-emscripten';
import type { Language } from '../../../src/domain/language';
import { samplesFrom, speakable, type SpeechEngine } from './engine';
import { respellDutch } from './lexicon/dutch';
import { forRussianVoice } from './lexicon/russian';

/** The lowest and smoothest of eSpeak's female variants that keeps its consonants clear. */
const VARIANT = 'f4';
const PITCH_RANGE = 65;
const VOLUME = 70;
const VOICES: Record<Language, { wordsPerMinute: number; respell?: (text: string) => string }> = {
  en: { wordsPerMinute: 155 },
  nl: { wordsPerMinute: 155, respell: respellDutch },
  ru: { wordsPerMinute: 140, respell: forRussianVoice },
};

const speaker = new (await loadEspeak()).eSpeakNGWorker();

/** Dutch and Russian, and the English of any line in their tracks that is not yet translated. */
export const engine: SpeechEngine = {
  sampleRate: 22_050,
  say({ text, language }, speed) {
    const { wordsPerMinute, respell = String } = VOICES[language];
    speaker.set_voice(`${language}+${VARIANT}`);
    speaker.set_rate(Math.round(wordsPerMinute * speed));
    speaker.set_range(PITCH_RANGE);
    speaker.set_volume(VOLUME);
    const chunks: Buffer[] = [];
    speaker.synthesize(respell(speakable(text)), (samples) => void chunks.push(Buffer.copyBytesFrom(samples)));
    return Promise.resolve(samplesFrom(Buffer.concat(chunks)));
  },
};
