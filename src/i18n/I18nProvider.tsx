import { createContext, use, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language } from '../domain/language';
import type { Region } from '../domain/region';
import { createFormats, type Formats } from './formats';
import { i18nFor } from './translator';

const LanguageContext = createContext<Language>('en');
const FormatsContext = createContext<Formats | null>(null);

interface I18nProviderProps {
  language: Language;
  region: Region;
  children: ReactNode;
}

export function I18nProvider({ language, region, children }: I18nProviderProps) {
  const formats = useMemo(() => createFormats(language, region), [language, region]);
  return (
    <LanguageContext value={language}>
      <FormatsContext value={formats}>
        <I18nextProvider i18n={i18nFor(language)}>{children}</I18nextProvider>
      </FormatsContext>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useFormats(): Formats {
  const formats = use(FormatsContext);
  if (!formats) throw new Error('useFormats must be called inside an I18nProvider');
  return formats;
}
