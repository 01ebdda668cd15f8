import { useTranslation } from 'react-i18next';
import { findSavedClass, getUniqueClassName } from '../../domain/classes/editing';
import type { ClassPlan } from '../../domain/classes/request';
import { useClassTitle } from '../../hooks/classes/useClassTitle';
import { useNewClass } from '../../hooks/classes/useNewClass';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectSavedClasses } from '../../state/selectors/learner';
import { Button } from '../common/Button';
import { FavouriteButton } from './FavouriteButton';

/** A favourite toggle for a special, a Save button for a custom class, and nothing for any other source. */
export function BookmarkButton({ plan }: { plan: ClassPlan }) {
  const getTitle = useClassTitle();
  if (plan.source === 'special' && plan.programmeId)
    return <FavouriteButton kind="favouriteSpecials" id={plan.programmeId} name={getTitle(plan)} />;
  return (
    plan.source === 'custom' && <SaveButton title={getTitle(plan)} exerciseIds={plan.exercises.map(({ id }) => id)} />
  );
}

/** Opens the saved class if there is one, so that a second tap makes no duplicate. */
function SaveButton({ title, exerciseIds }: { title: string; exerciseIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openNewClass = useNewClass();
  const savedClasses = useAppSelector(selectSavedClasses);
  const savedClass = findSavedClass(savedClasses, exerciseIds);

  function handlePress() {
    if (savedClass) navigation.navigate('SavedClass', { classId: savedClass.id });
    else openNewClass(exerciseIds, getUniqueClassName(title, savedClasses));
  }

  return (
    <Button
      label={t(savedClass ? 'classes.saved' : 'classes.save')}
      icon={savedClass ? 'bookmark' : 'bookmark-outline'}
      variant="text"
      compact
      onPress={handlePress}
    />
  );
}
