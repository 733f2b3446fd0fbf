import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Line,
  Path,
  Stop,
} from 'react-native-svg';
import { useFormatter } from '../../../../i18n/format';
import type { RatingTrend } from '../../../../modules/rank/ratingTrend';
import { useTheme } from '../../../../theme';
import { sumBy } from '../../../../utils/collections';
import { GridLineLabel } from './GridLineLabel';

const HEIGHT = 144;
const MARKER_RADIUS = 10;
/** Leaves room for the labels of the outermost grid lines. */
const VERTICAL_PADDING = 24;

/** Where the curve runs along the labels, which go on the other side of their grid line. */
const getLeadingMean = (points: readonly number[]) => {
  const leadingPoints = points.slice(0, Math.ceil(points.length / 4));
  return sumBy(leadingPoints, point => point) / leadingPoints.length;
};

export const RatingChart = ({ trend }: { trend: RatingTrend }) => {
  const { points, gridLines, changes } = trend;
  const { t } = useTranslation();
  const { formatSigned } = useFormatter();
  const { accent, colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const highest = Math.max(...points, ...gridLines);
  const range = highest - Math.min(...points, ...gridLines) || 1;
  const getX = (_point: number, index: number) =>
    (index / (points.length - 1)) * (width - MARKER_RADIUS);
  const getY = (point: number) =>
    VERTICAL_PADDING +
    ((highest - point) / range) * (HEIGHT - 2 * VERTICAL_PADDING);

  const linePath = line(getX, getY).curve(curveMonotoneX)(points) ?? '';
  const areaPath = area(getX, HEIGHT, getY).curve(curveMonotoneX)(points) ?? '';
  const marker = { cx: width - MARKER_RADIUS, cy: getY(points.at(-1) ?? 0) };

  return (
    <View
      accessible
      role="img"
      aria-label={t('rank.chart.label', {
        changes: changes.map(formatSigned).join(', '),
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={accent.to} stopOpacity={0.5} />
            <Stop offset={1} stopColor={accent.to} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={areaPath} fill={`url(#${gradientId})`} />
        {gridLines.map(value => (
          <Line
            key={value}
            x2={width}
            y1={getY(value)}
            y2={getY(value)}
            stroke={colors.text3}
            strokeOpacity={0.5}
            strokeDasharray="3 4"
          />
        ))}
        <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={3} />
        <Circle
          {...marker}
          r={MARKER_RADIUS}
          fill={accent.glow}
          opacity={0.35}
        />
        <Circle {...marker} r={MARKER_RADIUS / 2} fill={colors.text} />
      </Svg>
      {gridLines.map(value => (
        <GridLineLabel
          key={value}
          points={value}
          position={
            value > getLeadingMean(points)
              ? { bottom: HEIGHT - getY(value) }
              : { top: getY(value) }
          }
        />
      ))}
    </View>
  );
};
