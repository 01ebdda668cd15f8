import { LANGUAGES, type Language } from '../language';
import { isBlankText, type DraftExercise, type DraftText } from './draftSchemas';
import type { Item } from './item';
import { listTexts, mapTexts } from './tree';

export const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
export type TranslatedLanguage = Exclude<Language, 'en'>;

/**
 * Returns the English that the translation in `text` was made from. `previous` is the version that `text` is an edit of:
 * an unchanged translation keeps its source, and a changed one counts as made from the new English.
 */
export function getTranslationSource(text: DraftText, language: TranslatedLanguage, previous?: DraftText): string {
  const explicitSource = text.translatedFrom?.[language];
  if (explicitSource !== undefined) return explicitSource;
  return previous?.en && previous[language] === text[language] ? getTranslationSource(previous, language) : text.en;
}

/** Sets the text of `language`. A new translation no longer has the source of the old one. */
export function setText(text: DraftText, language: Language, value: string): DraftText {
  if (language === 'en') return { ...text, en: value };
  return { ...text, [language]: value, translatedFrom: { ...text.translatedFrom, [language]: undefined } };
}

/** Marks the translation in `language` as correct for the current English. */
export function confirmTranslation(text: DraftText, language: TranslatedLanguage): DraftText {
  return { ...text, translatedFrom: { ...text.translatedFrom, [language]: text.en.trim() } };
}

/** Sets `translatedFrom` on exactly the outdated translations of `item`, which is an edit of `previous`. */
export function trackTranslations<Tracked extends Item>(item: Tracked, previous?: Item): Tracked {
  const previousTexts = new Map(previous && listTexts(previous).map(({ path, value }) => [path, value]));
  return mapTexts(item, ({ path, value }) => {
    const { translatedFrom, ...text } = value;
    const outdatedSources = TRANSLATED_LANGUAGES.flatMap((language) => {
      const source = getTranslationSource(value, language, previousTexts.get(path));
      return text[language] && source !== text.en ? [[language, source] as const] : [];
    });
    return outdatedSources.length > 0 ? { ...text, translatedFrom: Object.fromEntries(outdatedSources) } : text;
  });
}

export type TranslationStatus = 'missing' | 'outdated' | 'current';

/** `text` must be saved or tracked. A text that is empty in every language is not missing. */
export function getTranslationStatus(text: DraftText, language: Language): TranslationStatus {
  if (!text[language]) return isBlankText(text) ? 'current' : 'missing';
  return language !== 'en' && getTranslationSource(text, language) !== text.en ? 'outdated' : 'current';
}

/** Returns the languages in which any text of `item` is missing, and those in which any is outdated. */
export function getTranslationCoverage(item: Item): { missing: Language[]; outdated: Language[] } {
  const texts = listTexts(item);
  const findLanguages = (status: TranslationStatus) =>
    LANGUAGES.filter((language) => texts.some(({ value }) => getTranslationStatus(value, language) === status));
  return { missing: findLanguages('missing'), outdated: findLanguages('outdated') };
}

export function findMissingVoices({ voiceTrackIds, easierVariant }: DraftExercise): Language[] {
  return LANGUAGES.filter(
    (language) => !voiceTrackIds[language] || (easierVariant && !easierVariant.voiceTrackIds[language]),
  );
}
