import { useTranslation } from 'react-i18next';
import { canSaveClass, MAX_SAVED_CLASSES } from '../../domain/classes/saved';
import { showToast } from '../../services/toast';
import { useAppSelector } from '../../state/hooks';
import { selectSavedClasses } from '../../state/selectors/learner';
import { useAppNavigation } from '../common/useAppNavigation';

/** Opens the editor on a new class, or shows a toast if the limit of saved classes is reached. */
export function useNewClass(): (exerciseIds: string[], name?: string) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const savedClasses = useAppSelector(selectSavedClasses);
  return (exerciseIds, name = '') => {
    if (canSaveClass(null, savedClasses)) navigation.navigate('ClassEditor', { exerciseIds, name });
    else showToast(t('saved.problems.noRoom', { limit: MAX_SAVED_CLASSES }));
  };
}
