import { useTranslation } from 'react-i18next';
import { hasRoomFor, MAX_SAVED_CLASSES } from '../../domain/classes/saved';
import { showToast } from '../../services/toast';
import { useAppSelector } from '../../state/hooks';
import { selectSavedClasses } from '../../state/selectors/learner';
import { useAppNavigation } from '../common/useAppNavigation';

/** Opens the editor on a new class, unless there is no room for it, which is better heard before the work than after. */
export function useNewClass(): (exerciseIds: string[], name?: string) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saved = useAppSelector(selectSavedClasses);
  return (exerciseIds, name = '') => {
    if (hasRoomFor(null, saved)) navigation.navigate('ClassEditor', { exerciseIds, name });
    else showToast(t('saved.problems.noRoom', { limit: MAX_SAVED_CLASSES }));
  };
}
