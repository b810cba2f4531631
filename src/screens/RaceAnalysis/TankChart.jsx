import { Canvas, Circle, Group, Line, Path } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useTranslation } from 'react-i18next';
import { AxisLabel } from '../../components/charts/AxisLabel';
import { ChartSurface } from '../../components/charts/ChartSurface';
import { formatClock } from '../../format';
import { useTheme } from '../../theme';

const LABEL_HEIGHT = 20;
const Y_AXIS_WIDTH = 26;
const DOT_RADIUS = 5;
const AREA_OPACITY = 0.2;
const Y_TICKS_PCT = [0, 50, 100];

/**
 * The energy tank through a race. A filled dot is an answered surge, and a ring a missed one.
 *
 * @param {{ analysis: import('./analysisText').RaceAnalysis, plotHeight: number }} props
 */
export function TankChart({ analysis, plotHeight }) {
  const { t } = useTranslation();
  const { tank } = analysis;
  const summary = t('races.analysis.tank.summary', { ...tank, time: formatClock(tank.lowestAtS) });
  const height = plotHeight + 2 * LABEL_HEIGHT;
  return (
    <ChartSurface summary={summary} height={height}>
      {(surface) => <TankPlot {...surface} analysis={analysis} height={height} />}
    </ChartSurface>
  );
}

function TankPlot({ analysis: { tank, surges, durationS }, width, height, touchX }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const plotWidth = width - Y_AXIS_WIDTH;
  const toX = scaleLinear([0, durationS], [1, plotWidth - DOT_RADIUS]).clamp(true);
  const toY = scaleLinear([0, 100], [height - LABEL_HEIGHT, LABEL_HEIGHT + DOT_RADIUS]);
  const points = tank.energyTank.map((pct, index) => ({
    timeS: Math.min(index * tank.stepS, durationS),
    pct,
  }));
  const findPoint = (timeS) => points[Math.round(timeS / tank.stepS)];
  const getX = ({ timeS }) => toX(timeS);
  const getY = ({ pct }) => toY(pct);
  const touchedPoint = touchX === null ? null : findPoint(toX.invert(touchX));

  function renderSurge(surge) {
    const point = findPoint(surge.startS + surge.durationS);
    const center = { cx: getX(point), cy: getY(point) };
    return (
      <Group key={surge.startS}>
        <Circle {...center} r={DOT_RADIUS} color={surge.isAnswered ? colors.good : colors.danger} />
        {surge.isAnswered ? null : <Circle {...center} r={DOT_RADIUS / 2} color={colors.page} />}
      </Group>
    );
  }

  return (
    <>
      <Canvas style={{ width, height }}>
        {Y_TICKS_PCT.map((pct) => (
          <Line
            key={pct}
            p1={{ x: 0, y: toY(pct) }}
            p2={{ x: plotWidth, y: toY(pct) }}
            color={colors.hairline}
            strokeWidth={1}
          />
        ))}
        <Path
          path={area(getX, toY(0), getY)(points)}
          color={colors.accent}
          opacity={AREA_OPACITY}
        />
        <Path
          path={line(getX, getY)(points)}
          color={colors.accent}
          style="stroke"
          strokeWidth={2}
          strokeJoin="round"
        />
        {surges?.map(renderSurge)}
        {touchedPoint ? (
          <Line
            p1={{ x: getX(touchedPoint), y: toY(100) }}
            p2={{ x: getX(touchedPoint), y: toY(0) }}
            color={colors.text}
            strokeWidth={1}
          />
        ) : null}
      </Canvas>
      <AxisLabel top={0} left={0} color={touchedPoint ? 'text' : 'secondary'}>
        {touchedPoint
          ? t('races.analysis.tank.point', {
              time: formatClock(touchedPoint.timeS),
              pct: touchedPoint.pct,
            })
          : t('races.analysis.tank.legend')}
      </AxisLabel>
      {Y_TICKS_PCT.map((pct) => (
        <AxisLabel key={pct} top={toY(pct) - 7} right={0}>
          {String(pct)}
        </AxisLabel>
      ))}
      <AxisLabel bottom={0} left={0}>
        {t('charts.start')}
      </AxisLabel>
      <AxisLabel bottom={0} centerX={toX(durationS / 2)}>
        {formatClock(durationS / 2)}
      </AxisLabel>
      <AxisLabel bottom={0} right={Y_AXIS_WIDTH}>
        {formatClock(durationS)}
      </AxisLabel>
    </>
  );
}
