import { Circle, Polyline } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { GapField } from '../../domain/splits/gaps';
import type { ColorName } from '../../theme/tokens';

const STROKE_WIDTH = 2.5;
const MARKER_RADIUS = 3.5;
/** Above this many points the markers would overlap, so only the last point has one. */
const MAX_MARKER_COUNT = 20;

/** The series differ in dash pattern as well as colour, so the chart does not depend on colour vision. */
const SERIES_STYLES: Record<GapField, { color: ColorName; dashArray?: number[] }> = {
  leftMm: { color: 'accent' },
  rightMm: { color: 'success', dashArray: [6, 6] },
  sideMm: { color: 'text', dashArray: [0.5, 5] },
};

interface SeriesLineProps {
  field: GapField;
  points: readonly { x: number; y: number }[];
  hasMarkers?: boolean;
}

/** One field's line, for use inside an `Svg`. */
export function SeriesLine({ field, points, hasMarkers }: SeriesLineProps) {
  const { color, dashArray } = SERIES_STYLES[field];
  const stroke = useTheme().colors[color];
  const markers = points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;
  return (
    <>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={stroke}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray={dashArray}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {hasMarkers && markers.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={MARKER_RADIUS} fill={stroke} />)}
    </>
  );
}
