import { useTranslation } from 'react-i18next';
import type { ClassPlan } from '../../domain/classes/request';
import { localize } from '../../domain/language';
import { useLanguage } from '../../i18n/I18nProvider';
import { useCatalogue } from '../catalogue/useCatalogue';

type TitleFields = Pick<ClassPlan, 'source' | 'programmeId' | 'name' | 'exercises'>;

/** Names a class after its programme, its one exercise, or what the learner called it. */
export function useClassTitle(): (plan: TitleFields) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const catalogue = useCatalogue();
  return ({ source, programmeId, name, exercises }) => {
    const titleSource = source === 'single' ? exercises[0] : programmeId && catalogue.getProgramme(programmeId);
    return titleSource ? localize(titleSource.title, language) : (name ?? t('classes.untitled'));
  };
}
