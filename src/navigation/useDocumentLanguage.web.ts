import { useEffect } from 'react';
import { useLanguage } from '../i18n/I18nProvider';

/** Sets the `lang` attribute from which a browser's screen reader picks its voice. */
export function useDocumentLanguage(): void {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
