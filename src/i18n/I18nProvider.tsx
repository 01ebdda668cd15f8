import { createContext, use, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language } from '../domain/language';
import { formatsFor, type Formats } from './formats';
import { i18nFor } from './translator';

const LanguageContext = createContext<Language>('en');

export function I18nProvider({ language, children }: { language: Language; children: ReactNode }) {
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18nFor(language)}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useFormats(): Formats {
  return formatsFor(useLanguage());
}
