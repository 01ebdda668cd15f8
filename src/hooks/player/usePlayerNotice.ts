import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/I18nProvider';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useStepState } from './useStepState';
import { useTimeout } from './useTimeout';

const NOTICE_DURATION_MS = 7000;

/**
 * A message that lasts a few seconds, and no longer than its exercise. The first one names the captions' language if
 * the app's language was changed and its catalogue has not been fetched.
 */
export function usePlayerNotice() {
  const { t } = useTranslation();
  const language = useLanguage();
  const textLanguage = useCatalogue().language;
  const [notice, setNotice] = useStepState<string>(
    textLanguage === language ? null : t(`player.captionLanguage.${textLanguage}`),
  );
  useTimeout(() => setNotice(null), notice === null ? null : NOTICE_DURATION_MS, notice);
  return [notice, setNotice] as const;
}
