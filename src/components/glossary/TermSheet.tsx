import type { Term } from '../../domain/catalogue/term';
import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { Sheet } from '../common/Sheet';
import { TermDetails } from './TermDetails';

export function TermSheet({ term, onClose }: { term: Term; onClose: () => void }) {
  return (
    <Sheet visible title={localize(term.name, useLanguage())} onClose={onClose}>
      <TermDetails term={term} />
    </Sheet>
  );
}
