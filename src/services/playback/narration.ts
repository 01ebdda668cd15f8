import type { Exercise } from '../../domain/catalogue/exercise';
import { localize, type Language } from '../../domain/language';
import { scriptOf, type Line } from '../../domain/player/script';
import { translatorFor } from '../../i18n/translator';
import type { PlaybackSettings, Speech } from './ports';

export function scriptIn(language: Language, exercise: Exercise): Line[] {
  const otherSide = translatorFor(language)('player.changeSideCue');
  return scriptOf(exercise, { title: localize(exercise.title, language), otherSide });
}

/** Has the phone's own voice read each line once. A line that is cut off is read again from its start. */
export class Narrator {
  private begun: Line | undefined;

  constructor(private readonly speech: Speech) {}

  read(line: Line | undefined, rate: number, { textLanguage, voiceVolume }: PlaybackSettings): void {
    if (!line || line === this.begun) return;
    this.begun = line;
    this.speech.say(line.spoken, { language: textLanguage, volume: voiceVolume, rate });
  }

  hush(): void {
    if (this.begun) this.speech.stop();
    this.begun = undefined;
  }
}
