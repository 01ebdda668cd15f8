import type { Term } from '../../domain/catalogue/term';
import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';

/** The names of `steps` as one list: "Demi-plié, Tendu". */
export function useStepNames(steps: readonly Term[]): string {
  const language = useLanguage();
  return steps.map(({ name }) => localize(name, language)).join(', ');
}
