import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { useCatalogue } from '../catalogue/useCatalogue';

/** Undefined for an untitled day. */
export function useDayTitle(programmeId: string, dayIndex: number): string | undefined {
  const language = useLanguage();
  const title = useCatalogue().getDayTitle(programmeId, dayIndex);
  return title ? localize(title, language) : undefined;
}
