import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { countDaysBetween } from '../../domain/days';
import { getAxisMaxMm } from '../../domain/splits/lengths';
import type { GapPoint, GapSeries } from '../../domain/splits/gaps';
import type { LocalDate } from '../../domain/values';
import { useFormats } from '../../i18n/I18nProvider';
import { useAppSelector } from '../../state/hooks';
import { selectLengthUnit } from '../../state/selectors/progress';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { SeriesLine } from './SeriesLine';

const DAYS_PER_YEAR = 365;
const WIDTH = 320;
const HEIGHT = 140;
/** Keeps the markers at the edges inside the view box. */
const INSET = 5;
const FLOOR_Y = HEIGHT - INSET;
const AREA_OPACITY = 0.4;

interface GapChartProps {
  series: readonly GapSeries[];
  checkCount: number;
  firstDate: LocalDate;
  /** Must be later than `firstDate`. */
  lastDate: LocalDate;
}

/** Gap against time, with the floor as the horizontal axis. */
export function GapChart({ series, checkCount, firstDate, lastDate }: GapChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const unit = useAppSelector(selectLengthUnit);
  const gapsMm = series.flatMap(({ points }) => points.map((point) => point.gapMm));
  const axisMaxMm = getAxisMaxMm(Math.max(...gapsMm), unit);
  const dayCount = countDaysBetween(firstDate, lastDate);
  const dateStyle = dayCount < DAYS_PER_YEAR ? 'short' : 'medium';
  const label = t('tracker.chart', { count: checkCount, from: formats.date(firstDate), to: formats.date(lastDate) });

  const projectPoint = ({ date, gapMm }: GapPoint) => ({
    x: INSET + (countDaysBetween(firstDate, date) / dayCount) * (WIDTH - 2 * INSET),
    y: FLOOR_Y - (gapMm / axisMaxMm) * (FLOOR_Y - INSET),
  });

  const getAreaPoints = ({ points, first, last }: GapSeries) =>
    [{ ...first, gapMm: 0 }, ...points, { ...last, gapMm: 0 }]
      .map(projectPoint)
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');

  return (
    <View accessible role="img" aria-label={label}>
      <Text preset="small" color="muted">
        {formats.length(axisMaxMm, unit)}
      </Text>
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {series.map((fieldSeries) => (
            <Polygon
              key={fieldSeries.field}
              points={getAreaPoints(fieldSeries)}
              fill={colors.tint}
              opacity={AREA_OPACITY}
            />
          ))}
          {[INSET, HEIGHT / 2].map((y) => (
            <Line key={y} x2={WIDTH} y1={y} y2={y} stroke={colors.border} strokeDasharray={[2, 4]} />
          ))}
          <Line x2={WIDTH} y1={FLOOR_Y} y2={FLOOR_Y} stroke={colors.outline} strokeWidth={2} />
          {series.map(({ field, points }) => (
            <SeriesLine key={field} field={field} points={points.map(projectPoint)} hasMarkers />
          ))}
        </Svg>
      </View>
      <Row style={styles.axisLabels} wrap>
        <Text preset="small" color="muted">
          {formats.date(firstDate, dateStyle)}
        </Text>
        <Text preset="overline" color="muted">
          {t('tracker.floor')}
        </Text>
        <Text preset="small" color="muted">
          {formats.date(lastDate, dateStyle)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { aspectRatio: WIDTH / HEIGHT },
  axisLabels: { justifyContent: 'space-between' },
});
