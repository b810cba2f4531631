import { countDaysBetween } from '@peakward/training';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatShortDate } from '../../format';
import { useTheme } from '../../theme';

const HEIGHT = 72;
const INSET = 6;

function layOutPoints(points, width) {
  const values = points.map(({ value }) => value);
  const minValue = Math.min(...values);
  const valueRange = Math.max(...values) - minValue || 1;
  const getDayOffset = ({ date }) => countDaysBetween(points[0].date, date);
  const dayCount = getDayOffset(points[points.length - 1]) || 1;
  return points.map((point) => ({
    date: point.date,
    x: INSET + (getDayOffset(point) / dayCount) * (width - 2 * INSET),
    y: HEIGHT - 3 * INSET - ((point.value - minValue) / valueRange) * (HEIGHT - 4 * INSET),
  }));
}

const toSvgPoints = (points) => points.map(({ x, y }) => `${x},${y}`).join(' ');

/**
 * A small line with a dot on `date`, after which it is dashed as a projection.
 *
 * @param {{ points: { date: string, value: number }[], date: string, format: (value: number) => string }} props
 */
export function TrendChart({ points, date, format }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const positions = layOutPoints(points, width);
  const past = positions.filter((position) => position.date <= date);
  const current = past[past.length - 1] ?? positions[0];
  const future = positions.filter((position) => position.date >= current.date);
  const baseline = [width - INSET, INSET].map((x) => ({ x, y: HEIGHT }));
  const line = { fill: 'none', stroke: colors.accent, strokeWidth: 2.5, strokeLinejoin: 'round' };
  const endLabels = [points[0], points[points.length - 1]].map(
    (point) => `${formatShortDate(point.date)} · ${format(point.value)}`,
  );

  return (
    <Stack accessible role="img" aria-label={endLabels.join(', ')} gap="xs">
      <View
        style={{ height: HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 ? (
          <Svg width={width} height={HEIGHT}>
            <Polygon points={toSvgPoints([...positions, ...baseline])} fill={colors.accentTint} />
            <Polyline points={toSvgPoints(past)} {...line} />
            <Polyline points={toSvgPoints(future)} strokeDasharray="5 5" {...line} />
            <Circle cx={current.x} cy={current.y} r={5} fill={colors.accent} />
          </Svg>
        ) : null}
      </View>
      <Row justify="space-between">
        {endLabels.map((label, index) => (
          <Text key={index} variant="axis" color="secondary">
            {label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}
