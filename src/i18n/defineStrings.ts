interface Strings {
  [key: string]: string | Strings;
}

/** The same keys as the English, with the plural forms `Extra` added wherever English has a plural. */
type Translation<English, Extra extends string = never> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key], Extra>;
} & {
  [Key in keyof English as Key extends `${infer Stem}_other` ? `${Stem}_${Extra}` : never]: string;
};

/** Declares one area's texts, so that a key or plural form missing from Dutch or Russian fails the type check. */
export function defineStrings<const English extends Strings>(strings: {
  en: English;
  nl: NoInfer<Translation<English>>;
  ru: NoInfer<Translation<English, 'few' | 'many'>>;
}) {
  return strings;
}
