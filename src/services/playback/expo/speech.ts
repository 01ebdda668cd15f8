import * as ExpoSpeech from 'expo-speech';
import { findSupportedLanguage, type Language } from '../../../domain/language';
import type { Speech } from '../ports';

const voiceAvailability: Partial<Record<Language, Promise<boolean>>> = {};
let stopCount = 0;

/** Queries the speech engine, and caches the result for `speech.say`. */
export function checkVoiceAvailability(language: Language): Promise<boolean> {
  voiceAvailability[language] = ExpoSpeech.getAvailableVoicesAsync().then(
    (voices) => voices.some((voice) => findSupportedLanguage([voice.language]) === language),
    () => false,
  );
  return voiceAvailability[language];
}

export const speech: Speech = {
  say(text, options) {
    const initialStopCount = stopCount;
    // Without a voice for the language, the engine would read the text in the device's default language.
    void (voiceAvailability[options.language] ?? checkVoiceAvailability(options.language)).then((hasVoice) => {
      // Android takes a bare language code, and does not recognize "nl-NL".
      if (hasVoice && stopCount === initialStopCount) ExpoSpeech.speak(text, options);
    });
  },
  stop() {
    stopCount++;
    void ExpoSpeech.stop();
  },
};
