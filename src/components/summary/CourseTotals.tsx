import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectCourseTotals } from '../../state/selectors/goals';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { Titled } from '../common/Titled';
import { DurationFigure, Figure } from './Figure';

export function CourseTotals({ enrollmentId }: { enrollmentId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const { classCount, durationSec, stepCount } = useAppSelector((state) =>
    selectCourseTotals(state, enrollmentId, catalogue),
  );
  return (
    <Titled title={t('summary.goal.totals')}>
      <Row gap="sm" wrap>
        <Figure count={classCount} unit="classes" />
        <DurationFigure durationSec={durationSec} />
        {stepCount > 0 && <Figure count={stepCount} unit="steps" />}
      </Row>
      {stepCount > 0 && (
        <Button
          label={t('steps.title')}
          icon="footsteps"
          variant="secondary"
          compact
          onPress={() => navigation.navigate('Steps')}
        />
      )}
    </Titled>
  );
}
