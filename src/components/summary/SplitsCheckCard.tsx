import { useTranslation } from 'react-i18next';
import type { Split } from '../../domain/catalogue/vocabulary';
import type { SessionLog } from '../../domain/records/sessionLog';
import { GAP_FIELDS_BY_SPLIT, getGapSeries } from '../../domain/splits/gaps';
import { useEnrollments } from '../../hooks/goals/useGoals';
import { useAppSelector } from '../../state/hooks';
import { selectSortedMeasurements } from '../../state/selectors/progress';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { GapChangeRow } from '../splits/GapChangeRow';
import { MeasureButton } from '../splits/MeasureButton';
import { CardHeading } from './CardHeading';

/** Offers a check of `split`, and shows the change since the start of the enrollment that `log` advanced. */
export function SplitsCheckCard({ split, log }: { split: Split; log: SessionLog }) {
  const { t } = useTranslation();
  const startDate = useEnrollments().find(({ id }) => id === log.enrollmentId)?.startedAt ?? log.localDate;
  const measurements = useAppSelector(selectSortedMeasurements).filter(({ id }) => id >= startDate);
  const series = getGapSeries(measurements, GAP_FIELDS_BY_SPLIT[split]);
  const measuredDate = series.find(({ last }) => last.date >= log.localDate)?.last.date;
  const hasChange = series.some(({ points }) => points.length > 1);
  const visibleSeries = measuredDate || (log.finished && hasChange) ? series : [];

  function getMessageKey() {
    if (measuredDate) return hasChange ? 'change' : 'baseline';
    if (series.length === 0) return 'offerFirst';
    return log.finished ? 'offerLast' : 'offerWeekly';
  }

  return (
    <Card>
      <CardHeading icon="trending-down" title={t('tracker.title')}>
        {t(`tracker.summary.${getMessageKey()}`)}
      </CardHeading>
      {visibleSeries.map((fieldSeries) => (
        <GapChangeRow key={fieldSeries.field} series={fieldSeries} />
      ))}
      {visibleSeries.some(({ first, last }) => last.gapMm > first.gapMm) && (
        <Text preset="caption" color="muted">
          {t('tracker.summary.varies')}
        </Text>
      )}
      <MeasureButton measuredDate={measuredDate} split={split} />
    </Card>
  );
}
