import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Measurement } from '../../domain/records/personalRecords';
import { GAP_FIELDS } from '../../domain/splits/gaps';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { useFormats } from '../../i18n/I18nProvider';
import { joinFacts } from '../../i18n/joinFacts';
import { useAppSelector } from '../../state/hooks';
import { selectLengthUnit } from '../../state/selectors/progress';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 12;

/** Lists `measurements`, which are sorted oldest first, from the newest down. A row opens its measurement for editing. */
export function MeasurementList({ measurements }: { measurements: readonly Measurement[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const unit = useAppSelector(selectLengthUnit);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  const describeGaps = (measurement: Measurement) =>
    GAP_FIELDS.flatMap((field) => {
      const gapMm = measurement[field];
      return gapMm === null ? [] : t(`tracker.readings.${field}`, { length: formats.length(gapMm, unit) });
    });

  return (
    <ListGroup>
      {measurements
        .slice(-rowCount)
        .reverse()
        .map((measurement) => (
          <ListRow
            key={measurement.id}
            title={formats.date(measurement.id)}
            subtitle={joinFacts(describeGaps(measurement))}
            onPress={() => navigation.navigate('SplitsCheck', { date: measurement.id })}
          />
        ))}
      {measurements.length > rowCount && (
        <Button
          label={t('tracker.showEarlier')}
          variant="text"
          compact
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
