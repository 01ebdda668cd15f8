import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { LocalDate } from '../../domain/values';
import { useFormats } from '../../i18n/I18nProvider';
import { space, typography } from '../../theme/tokens';
import { Text } from '../common/Text';
import { MAX_WEEKDAY_FONT_SCALE } from './CalendarDay';

const HEIGHT = 136;
const LABEL_HEIGHT = 24;
const LABEL_GAP = 6;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 6;
const BAR_WIDTH_PERCENT = 8;
/** The axis spans at least ten minutes, so that one short class does not fill the chart. */
const MIN_AXIS_SEC = 600;

export interface WeekChartBar {
  date: LocalDate;
  durationSec: number;
}

/** A bar chart, with a labelled column laid over each bar for screen readers. */
export function WeekChart({ bars, today }: { bars: readonly WeekChartBar[]; today: LocalDate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const axisSec = Math.max(MIN_AXIS_SEC, ...bars.map((bar) => bar.durationSec));
  return (
    <View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={HEIGHT}>
          {[LABEL_HEIGHT, (LABEL_HEIGHT + HEIGHT) / 2].map((y) => (
            <Line key={y} x1="3%" x2="97%" y1={y} y2={y} stroke={colors.border} strokeDasharray={[2, 4]} />
          ))}
          {bars.map(({ date, durationSec }, index) => {
            const centerPercent = ((index + 0.5) / bars.length) * 100;
            const height = Math.max(MIN_BAR_HEIGHT, (durationSec / axisSec) * (HEIGHT - LABEL_HEIGHT));
            return (
              <Fragment key={date}>
                <Rect
                  x={`${centerPercent - BAR_WIDTH_PERCENT / 2}%`}
                  y={HEIGHT - height}
                  width={`${BAR_WIDTH_PERCENT}%`}
                  height={height}
                  rx={Math.min(BAR_RADIUS, height / 2)}
                  fill={durationSec > 0 ? colors.accent : colors.tint}
                />
                {durationSec > 0 && (
                  <SvgText
                    x={`${centerPercent}%`}
                    y={HEIGHT - height - LABEL_GAP}
                    textAnchor="middle"
                    fontFamily={typography.small.fontFamily}
                    fontSize={typography.small.fontSize}
                    fill={colors.text}
                  >
                    {formats.minutes(durationSec)}
                  </SvgText>
                )}
              </Fragment>
            );
          })}
        </Svg>
      </View>
      <View style={styles.columns}>
        {bars.map(({ date, durationSec }) => {
          const value = durationSec > 0 ? formats.duration(durationSec) : t('progress.noClasses');
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${formats.date(date, 'full')}: ${value}`}
              style={styles.column}
            >
              <Text
                preset="small"
                color={date === today ? 'accent' : 'muted'}
                maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
              >
                {formats.date(date, 'weekday')}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingTop: HEIGHT + space.sm },
});
