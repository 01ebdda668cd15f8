import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { GlossaryPlaceholder } from '../components/glossary/GlossaryPlaceholder';
import { TermBrowser } from '../components/glossary/TermBrowser';
import { useCatalogue } from '../hooks/catalogue/useCatalogue';

export function GlossaryScreen() {
  const { t } = useTranslation();
  const { terms } = useCatalogue();
  const hasTerms = terms.length > 0;
  return (
    <Screen title={t('glossary.title')} exit="back" scroll={!hasTerms}>
      {hasTerms ? <TermBrowser terms={terms} /> : <GlossaryPlaceholder />}
    </Screen>
  );
}
