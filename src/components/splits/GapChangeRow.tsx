import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { GapSeries } from '../../domain/splits/gaps';
import { roundLength } from '../../domain/splits/lengths';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectLengthUnit } from '../../state/selectors/progress';
import { Badge } from '../common/Badge';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { SeriesLine } from './SeriesLine';

const LEGEND = {
  width: 22,
  height: 6,
  points: [
    { x: 2, y: 3 },
    { x: 20, y: 3 },
  ],
};

interface GapChangeRowProps {
  series: GapSeries;
  /** Shows the series' line beside its name, as the legend of a chart. */
  hasLegend?: boolean;
}

/** The first and last gap of a series, and their difference. */
export function GapChangeRow({ series: { field, points, first, last }, hasLegend }: GapChangeRowProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const unit = useAppSelector(selectLengthUnit);
  const lengths = { first: formats.length(first.gapMm, unit), last: formats.length(last.gapMm, unit) };
  const hasChange = points.length > 1;
  // Rounding first makes the difference agree with the two numbers shown.
  const decreaseMm = roundLength(first.gapMm, unit) - roundLength(last.gapMm, unit);

  function describeChange() {
    if (decreaseMm === 0) return t('tracker.change.same');
    const length = formats.length(Math.abs(decreaseMm), unit);
    return t(decreaseMm > 0 ? 'tracker.change.closer' : 'tracker.change.further', { length });
  }

  return (
    <Column gap="xxs" accessible>
      <Row gap="sm">
        {hasLegend && (
          <Svg width={LEGEND.width} height={LEGEND.height}>
            <SeriesLine field={field} points={LEGEND.points} />
          </Svg>
        )}
        <Text preset="label" style={styles.name}>
          {t(`tracker.fields.${field}`)}
        </Text>
      </Row>
      <Row gap="xs" wrap style={styles.values}>
        <Text preset="caption" color="muted">
          {hasChange ? t('tracker.change.range', lengths) : lengths.last}
        </Text>
        {hasChange && <Badge label={describeChange()} tone={decreaseMm > 0 ? 'success' : 'muted'} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  values: { justifyContent: 'space-between' },
});
