import { useEffect, type ReactNode } from 'react';
import { LANGUAGES } from '../src/domain/language';
import { LANGUAGE_NAMES } from '../src/i18n/languageNames';
import { usePageLanguage, useStrings } from './usePageLanguage';

export function Layout({ contactEmail, children }: { contactEmail?: string; children: ReactNode }) {
  const language = usePageLanguage();
  const strings = useStrings();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <div className="account-page">
      <nav aria-label={strings.language}>
        {LANGUAGES.map((code) => (
          <a key={code} href={`#${code}`} lang={code} aria-current={code === language}>
            {LANGUAGE_NAMES[code]}
          </a>
        ))}
      </nav>
      {children}
      {contactEmail && (
        <footer>
          <p className="muted">{strings.contact}</p>
          <a href={`mailto:${contactEmail}`}>{contactEmail}</a>
        </footer>
      )}
    </div>
  );
}
