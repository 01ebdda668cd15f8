import { useSyncExternalStore } from 'react';
import { findSupportedLanguage, type Language } from '../src/domain/language';
import { STRINGS } from './strings';

function subscribeToHash(listener: () => void) {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

/** A language in the URL fragment, such as `#nl`, overrides the browser's. The sign-in redirect preserves it. */
const getLanguage = () => findSupportedLanguage([location.hash.slice(1), ...navigator.languages]) ?? 'en';

export const usePageLanguage = (): Language => useSyncExternalStore(subscribeToHash, getLanguage);

export const useStrings = () => STRINGS[usePageLanguage()];
