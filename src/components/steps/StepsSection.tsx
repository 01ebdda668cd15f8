import { useTranslation } from 'react-i18next';
import { isStepMet } from '../../domain/progress/steps';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useStepProgress } from '../../hooks/progress/useStepProgress';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

/** The entry to the list of steps. Renders nothing while the catalogue has no lessons. */
export function StepsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const steps = useStepProgress();
  if (steps.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon="footsteps-outline"
        title={t('steps.title')}
        subtitle={t('steps.metCount', { met: steps.filter(isStepMet).length, total: steps.length })}
        onPress={() => navigation.navigate('Steps')}
      />
    </ListGroup>
  );
}
