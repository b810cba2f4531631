import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  Path,
  RoundedRect,
} from '@shopify/react-native-skia';
import { scaleLinear, scaleLog } from 'd3-scale';
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { AxisLabel } from './AxisLabel';
import { ChartSurface } from './ChartSurface';

const READOUT_HEIGHT = 22;
const X_AXIS_HEIGHT = 20;
const Y_AXIS_WIDTH = 32;
const INSET = 5;
const FLAG_SIZE = 16;
const BAR_BAND_HEIGHT = 56;
const Y_TICK_COUNT = 3;
const AREA_OPACITY = 0.12;
const EDGE_LABEL_DISTANCE = 28;
const MIN_TICK_DISTANCE = 12;

/**
 * @typedef {object} Series
 * @property {{ x: number, y: number | null }[]} points In order of `x`. Null leaves a gap.
 * @property {string} color
 * @property {number} [width]
 * @property {number} [opacity]
 * @property {boolean} [isDashed]
 * @property {boolean} [isStepped]
 * @property {boolean} [hasArea]
 *
 * @typedef {object} Chart Memoize it: the paths are rebuilt only when it or the width changes.
 * @property {Series[]} series
 * @property {{ x: number, label: string }[]} xTicks
 * @property {boolean} [isLogX]
 * @property {[number, number]} [xDomain] By default, that of the points.
 * @property {{ min: number, max: number, color: string } | null} [band] A shaded range, whose bounds replace the grid.
 * @property {{ x: number, y: number, color: string }} [dot] Marks one point.
 * @property {(y: number) => string} [formatY]
 * @property {boolean} [startsAtZero]
 * @property {number} [markerX] Draws a line, for today.
 * @property {number} [flagX] Draws a flag, for race day.
 * @property {{ points: { x: number, y: number }[], color: string, opacity?: number }[]} [bars] Drawn from zero in a band below.
 */

const isDefined = ({ y }) => y !== null;
const findMaxBar = (bars) =>
  Math.max(1, ...bars.flatMap(({ points }) => points.map(({ y }) => Math.abs(y))));
const findExtent = (values) => [Math.min(...values), Math.max(...values)];

function buildScales({ series, isLogX, startsAtZero, xDomain, band }, width, plotHeight) {
  const points = series.flatMap((entry) => entry.points);
  const bandBounds = band ? [band.min, band.max] : [];
  const [minY, maxY] = findExtent([...points.filter(isDefined).map(({ y }) => y), ...bandBounds]);
  const toY = scaleLinear(
    [startsAtZero ? 0 : minY - 1, maxY + 1],
    [READOUT_HEIGHT + plotHeight, READOUT_HEIGHT + INSET],
  );
  return {
    toX: (isLogX ? scaleLog : scaleLinear)(xDomain ?? findExtent(points.map(({ x }) => x)), [
      INSET,
      width - Y_AXIS_WIDTH - INSET,
    ]),
    toY: band ? toY : toY.nice(Y_TICK_COUNT + 1),
  };
}

/**
 * Lines over a shared axis, with a value under the finger.
 *
 * @param {object} props
 * @param {Chart} props.chart
 * @param {string} props.summary
 * @param {string} props.legend Names the vertical axis until a touch replaces it with the readout.
 * @param {(x: number) => string} props.describePoint
 * @param {number} [props.plotHeight]
 */
export function LineChart({ chart, summary, legend, describePoint, plotHeight = 130 }) {
  const height = READOUT_HEIGHT + plotHeight + (chart.bars ? BAR_BAND_HEIGHT : 0) + X_AXIS_HEIGHT;
  return (
    <ChartSurface summary={summary} height={height}>
      {(surface) => <Plot {...surface} {...{ chart, legend, describePoint, plotHeight, height }} />}
    </ChartSurface>
  );
}

function Plot({ chart, legend, describePoint, plotHeight, height, width, touchX }) {
  const { colors } = useTheme();
  const scales = useMemo(() => buildScales(chart, width, plotHeight), [chart, width, plotHeight]);
  const { toX, toY } = scales;
  const plotWidth = width - Y_AXIS_WIDTH;
  const { band, dot, formatY = String } = chart;
  const gridTicks = band ? [] : toY.ticks(Y_TICK_COUNT).filter(Number.isInteger);
  const yTicks = band ? listBandTicks(band, toY) : gridTicks;
  const touched = touchX === null ? null : findTouchedPoints(chart.series, toX, touchX);
  const markerX = touched?.x ?? chart.markerX;

  return (
    <>
      <Canvas style={{ width, height }}>
        {band ? (
          <RoundedRect
            x={0}
            y={toY(band.max)}
            width={plotWidth}
            height={toY(band.min) - toY(band.max)}
            r={INSET}
            color={band.color}
          />
        ) : null}
        {gridTicks.map((tick) => (
          <Line
            key={tick}
            p1={{ x: 0, y: toY(tick) }}
            p2={{ x: plotWidth, y: toY(tick) }}
            color={colors.hairline}
            strokeWidth={1}
          />
        ))}
        <Marks chart={chart} scales={scales} />
        {dot ? <Circle cx={toX(dot.x)} cy={toY(dot.y)} r={INSET} color={dot.color} /> : null}
        {markerX === undefined ? null : (
          <Line
            p1={{ x: toX(markerX), y: READOUT_HEIGHT }}
            p2={{ x: toX(markerX), y: height - X_AXIS_HEIGHT }}
            color={colors.text}
            strokeWidth={1}
          />
        )}
        {touched?.dots.map(({ y, color }, index) => (
          <Circle key={index} cx={toX(touched.x)} cy={toY(y)} r={4} color={color} />
        ))}
      </Canvas>
      <AxisLabel top={0} left={0} color={touched ? 'text' : 'secondary'}>
        {touched ? describePoint(touched.x) : legend}
      </AxisLabel>
      {yTicks.map((tick) => (
        <AxisLabel key={tick} top={toY(tick) - 7} right={0}>
          {formatY(tick)}
        </AxisLabel>
      ))}
      {chart.flagX === undefined ? null : (
        <View
          style={{
            position: 'absolute',
            top: READOUT_HEIGHT - FLAG_SIZE / 2,
            left: toX(chart.flagX) - FLAG_SIZE / 2,
          }}
        >
          <Icon glyph={Flag} size={FLAG_SIZE} />
        </View>
      )}
      {chart.bars ? (
        <AxisLabel
          bottom={X_AXIS_HEIGHT + BAR_BAND_HEIGHT / 2 - 10}
          right={0}
        >{`±${Math.round(findMaxBar(chart.bars))}`}</AxisLabel>
      ) : null}
      {chart.xTicks.map(({ x, label }) => (
        <AxisLabel key={x} bottom={0} {...getLabelPosition(toX(x), plotWidth)}>
          {label}
        </AxisLabel>
      ))}
    </>
  );
}

function listBandTicks({ min, max }, toY) {
  return toY(min) - toY(max) < MIN_TICK_DISTANCE ? [max] : [min, max];
}

function getLabelPosition(centerX, plotWidth) {
  if (centerX < EDGE_LABEL_DISTANCE) return { left: 0 };
  return centerX > plotWidth - EDGE_LABEL_DISTANCE / 2 ? { right: Y_AXIS_WIDTH } : { centerX };
}

function findTouchedPoints(series, toX, touchX) {
  const measureDistance = (point) => Math.abs(toX(point.x) - touchX);
  const { x } = series
    .flatMap((entry) => entry.points)
    .reduce((nearest, point) =>
      measureDistance(point) < measureDistance(nearest) ? point : nearest,
    );
  const dots = series.flatMap(({ points, color }) =>
    points.filter((point) => point.x === x && isDefined(point)).map(({ y }) => ({ y, color })),
  );
  return { x, dots };
}

const Marks = memo(function Marks({ chart: { series, bars = [] }, scales: { toX, toY } }) {
  const [bottom] = toY.range();
  const maxBar = findMaxBar(bars);
  const toBarY = scaleLinear([-maxBar, maxBar], [bottom + BAR_BAND_HEIGHT, bottom + INSET]);
  const getX = ({ x }) => toX(x);
  const getY = ({ y }) => toY(y);

  function renderSeries(
    { points, color, width = 2, opacity = 1, isDashed, isStepped, hasArea },
    index,
  ) {
    const curve = isStepped ? curveStepAfter : curveLinear;
    if (!points.some(isDefined)) return null;
    return (
      <Group key={index} color={color} opacity={opacity}>
        {hasArea ? (
          <Path
            path={area(getX, bottom, getY).defined(isDefined).curve(curve)(points)}
            opacity={AREA_OPACITY}
          />
        ) : null}
        <Path
          path={line(getX, getY).defined(isDefined).curve(curve)(points)}
          style="stroke"
          strokeWidth={width}
          strokeJoin="round"
        >
          {isDashed ? <DashPathEffect intervals={[4, 4]} /> : null}
        </Path>
      </Group>
    );
  }

  function renderBars({ points, color, opacity = 1 }, index) {
    if (points.length === 0) return null;
    const path = points.map(({ x, y }) => `M${toX(x)} ${toBarY(0)}V${toBarY(y)}`).join('');
    return (
      <Path
        key={index}
        path={path}
        color={color}
        opacity={opacity}
        style="stroke"
        strokeWidth={Math.max(0.6, (toX(1) - toX(0)) * 0.65)}
      />
    );
  }

  return (
    <>
      {series.map(renderSeries)}
      {bars.map(renderBars)}
    </>
  );
});
