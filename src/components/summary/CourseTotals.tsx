import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useStepNames } from '../../hooks/goals/useStepNames';
import { useAppSelector } from '../../state/hooks';
import { selectCourseTotals } from '../../state/selectors/goals';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Titled } from '../common/Titled';
import { DurationFigure, Figure } from './Figure';

export function CourseTotals({ enrollmentId }: { enrollmentId: string }) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const { classCount, durationSec, steps } = useAppSelector((state) =>
    selectCourseTotals(state, enrollmentId, catalogue),
  );
  const stepNames = useStepNames(steps);
  return (
    <Titled title={t('summary.goal.totals')}>
      <Row gap="sm" wrap>
        <Figure count={classCount} unit="classes" />
        <DurationFigure durationSec={durationSec} />
        {steps.length > 0 && <Figure count={steps.length} unit="steps" />}
      </Row>
      {steps.length > 0 && (
        <Text preset="caption" color="muted">
          {stepNames}
        </Text>
      )}
    </Titled>
  );
}
