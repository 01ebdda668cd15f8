import { useTranslation } from 'react-i18next';
import type { ClassPlan } from '../../domain/classes/request';
import { useClassTitle } from '../../hooks/useClassTitle';
import { useNewClass } from '../../hooks/useNewClass';
import { Button } from '../common/Button';
import { FavouriteButton } from './FavouriteButton';

/** A special is kept with a heart, and a built class under a name. */
export function KeepButton({ plan }: { plan: ClassPlan }) {
  const { t } = useTranslation();
  const titleOf = useClassTitle();
  const newClass = useNewClass();
  if (plan.source === 'special' && plan.programmeId)
    return <FavouriteButton kind="favouriteSpecials" id={plan.programmeId} name={titleOf(plan)} />;
  return (
    plan.source === 'custom' && (
      <Button
        label={t('common.actions.save')}
        icon="bookmark-outline"
        variant="text"
        compact
        onPress={() => newClass(plan.exercises.map(({ id }) => id))}
      />
    )
  );
}
