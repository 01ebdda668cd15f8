import { useTranslation } from 'react-i18next';
import { useMark } from '../../hooks/library/useMark';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** Hides the exercise from the learner's classes, or restores it. */
export function HideExerciseControl({ exerciseId }: { exerciseId: string }) {
  const { t } = useTranslation();
  const [isHidden, setIsHidden] = useMark('hiddenExercises', exerciseId);
  return (
    <ListGroup>
      <ListRow
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        title={t(isHidden ? 'classes.hidden.restore' : 'classes.swap.hide')}
        subtitle={t(isHidden ? 'classes.hidden.notice' : 'classes.swap.hideHint')}
        trailing={null}
        onPress={() => setIsHidden(!isHidden)}
      />
    </ListGroup>
  );
}
