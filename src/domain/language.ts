import * as v from 'valibot';

export const LANGUAGES = ['en', 'nl', 'ru'] as const;
export const LanguageSchema = v.picklist(LANGUAGES);
export type Language = v.InferOutput<typeof LanguageSchema>;

/** Returns the first supported language among BCP 47 `tags`, such as `nl-BE`. */
export function findSupportedLanguage(tags: readonly string[]): Language | undefined {
  return tags.map((tag) => tag.split(/[-_]/)[0]).find((code) => v.is(LanguageSchema, code));
}

/** A value per language. A missing or empty translation falls back to English. */
export interface LocalizedText {
  en: string;
  nl?: string;
  ru?: string;
}

export function createPerLanguageSchema<Schema extends v.GenericSchema<string>>(schema: Schema) {
  return v.object({ en: schema, nl: v.optional(schema), ru: v.optional(schema) });
}

export function createLocalizedTextSchema(maxLength: number) {
  return createPerLanguageSchema(
    v.pipe(v.string(), v.trim(), v.maxLength(maxLength, `Use at most ${maxLength} characters`)),
  );
}

export function localize(text: LocalizedText, language: Language): string {
  return text[language] || text.en;
}
