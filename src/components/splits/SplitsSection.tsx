import { useTranslation } from 'react-i18next';
import { findLatestFreeDate } from '../../domain/splits/checkForm';
import { GAP_FIELDS, getGapSeries } from '../../domain/splits/gaps';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectSortedMeasurements } from '../../state/selectors/progress';
import { selectToday } from '../../state/selectors/deviceStatus';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { CardHeading } from '../summary/CardHeading';
import { GapChangeRow } from './GapChangeRow';
import { GapChart } from './GapChart';
import { MeasureButton } from './MeasureButton';
import { MeasurementList } from './MeasurementList';

export function SplitsSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const measurements = useAppSelector(selectSortedMeasurements);
  const series = getGapSeries(measurements, GAP_FIELDS);
  const first = measurements[0];
  const last = measurements.at(-1);
  const isMeasuredToday = measurements.some(({ id }) => id === today);
  return (
    <>
      <SectionHeader title={t('tracker.section')} subtitle={first && t('tracker.gap')} />
      <Card>
        {first && last && first !== last ? (
          <GapChart series={series} checkCount={measurements.length} firstDate={first.id} lastDate={last.id} />
        ) : (
          <CardHeading icon="trending-down" title={t('tracker.introduction.title')}>
            {t(first ? 'tracker.summary.baseline' : 'tracker.introduction.message')}
          </CardHeading>
        )}
        {series.map((fieldSeries) => (
          <GapChangeRow key={fieldSeries.field} series={fieldSeries} hasLegend={measurements.length > 1} />
        ))}
        <MeasureButton measuredDate={isMeasuredToday ? today : undefined} />
        {isMeasuredToday && (
          <Button
            label={t('tracker.addEarlier')}
            variant="text"
            compact
            onPress={() => navigation.navigate('SplitsCheck', { date: findLatestFreeDate(measurements, today) })}
          />
        )}
      </Card>
      {first && <MeasurementList measurements={measurements} />}
    </>
  );
}
