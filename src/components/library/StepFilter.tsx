import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupTermsBySection } from '../../domain/catalogue/term';
import { localize } from '../../domain/language';
import { listFilterSteps } from '../../domain/search/filters';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useLanguage } from '../../i18n/I18nProvider';
import { ChoiceChips } from '../common/Chips';
import { IconButton } from '../common/IconButton';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Titled } from '../common/Titled';

interface StepFilterProps {
  stepId: string | null;
  onChange: (stepId: string | null) => void;
}

/** A row that shows the selected step. The choices are too many for the filter sheet, so they get a sheet of their own. */
export function StepFilter({ stepId, onChange }: StepFilterProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const steps = listFilterSteps(useCatalogue());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedStep = steps.find(({ id }) => id === stepId);
  if (steps.length === 0) return null;

  function selectStep(id: string) {
    setIsSheetOpen(false);
    onChange(id);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('library.filters.step')}
          value={selectedStep ? localize(selectedStep.name, language) : t('library.filters.anyStep')}
          onPress={() => setIsSheetOpen(true)}
          accessory={
            selectedStep && (
              <IconButton
                icon="close-circle"
                color="muted"
                label={t('library.filters.clearStep')}
                onPress={() => onChange(null)}
              />
            )
          }
        />
      </ListGroup>
      <Sheet visible={isSheetOpen} title={t('library.filters.chooseStep')} onClose={() => setIsSheetOpen(false)}>
        {groupTermsBySection(steps).map(({ section, terms }) => (
          <Titled key={section} title={t(`glossary.sections.${section}`)}>
            <ChoiceChips
              label={t(`glossary.sections.${section}`)}
              options={terms.map(({ id, name }) => ({ value: id, label: localize(name, language) }))}
              value={stepId}
              onChange={selectStep}
            />
          </Titled>
        ))}
      </Sheet>
    </>
  );
}
