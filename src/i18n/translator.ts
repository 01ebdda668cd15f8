// Hermes has no Intl.PluralRules, without which Russian counts take the wrong ending.
import 'intl-pluralrules';
import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Language } from '../domain/language';
import { getStrings } from './resources';

export type Translator = TFunction;

function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: getStrings(language) } },
    initAsync: false,
    // Nothing here is rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

const instances: Partial<Record<Language, i18n>> = {};

/** One instance a language, so that no global "current language" has to be kept in step with the store. */
export function i18nFor(language: Language): i18n {
  return (instances[language] ??= createI18n(language));
}

/** For code outside React, such as notifications. Components call `useTranslation()`. */
export function translatorFor(language: Language): Translator {
  return i18nFor(language).t;
}
