import { useLocationHash } from '../admin/useLocationHash';
import { findSupportedLanguage, type Language } from '../src/domain/language';
import { STRINGS } from './strings';

/** A language in the URL fragment, such as `#nl`, overrides the browser's. The sign-in redirect preserves it. */
export function usePageLanguage(): Language {
  return findSupportedLanguage([useLocationHash().slice(1), ...navigator.languages]) ?? 'en';
}

export const useStrings = () => STRINGS[usePageLanguage()];
