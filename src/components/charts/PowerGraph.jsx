import { getWorkoutSport, RULES_BY_SPORT } from '@peakward/training';
import { Canvas, DashPathEffect, Group, Line, RoundedRect } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { formatDuration, formatTarget } from '../../format';
import { useTheme } from '../../theme';
import { AxisLabel } from './AxisLabel';
import { ChartSurface } from './ChartSurface';
import { getProfileBars } from './getProfileBars';

const LABEL_HEIGHT = 20;
const LEGEND_LINE = { width: 17, y: 8, gap: 6 };
const DIMMED_OPACITY = 0.35;

/**
 * A session's intervals against the threshold line. Touching a bar shows its time and target.
 *
 * @param {{ session: import('@peakward/training').Session, ftpW: number | null,
 *   thresholdHr?: number | null, thresholdPaceSPerKm?: number | null, units?: 'metric' | 'imperial',
 *   plotHeight?: number }} props With `thresholdHr`, the targets read as heart rates.
 */
export function PowerGraph({
  session,
  ftpW,
  thresholdHr,
  thresholdPaceSPerKm,
  units,
  plotHeight = 88,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { intervals, durationS } = session;
  const rider = { sport: getWorkoutSport(session.workout), ftpW, thresholdPaceSPerKm, units };
  const formatLevel = (pct) => formatTarget(pct, { ...rider, thresholdHr });
  const peakPctFtp = Math.max(...intervals.map((interval) => interval.targetPctFtp));
  const hasThreshold = Boolean(rider[RULES_BY_SPORT[rider.sport].thresholdField]);
  const legend = hasThreshold
    ? t('charts.thresholdLine', { target: formatTarget(100, rider) })
    : t('charts.ftp');
  const summary = t('charts.powerSummary', {
    count: intervals.length,
    duration: formatDuration(durationS),
    peak: formatLevel(peakPctFtp),
  });

  function renderPlot({ width, touchX }) {
    const { bars, thresholdY } = getProfileBars(session, { width, height: plotHeight, gap: 1.5 });
    const touchedBar =
      touchX === null ? null : bars.filter(({ rectangle }) => rectangle.x <= touchX).pop();
    return (
      <>
        <Canvas style={{ width, height: LABEL_HEIGHT + plotHeight }}>
          {touchedBar ? null : (
            <DashedLine y={LEGEND_LINE.y} width={LEGEND_LINE.width} color={colors.secondary} />
          )}
          <Group transform={[{ translateY: LABEL_HEIGHT }]}>
            <DashedLine y={thresholdY} width={width} color={colors.muted} />
            {bars.map(({ rectangle, color }, index) => (
              <RoundedRect
                key={index}
                {...rectangle}
                r={3}
                color={color}
                opacity={touchedBar && touchedBar !== bars[index] ? DIMMED_OPACITY : 1}
              />
            ))}
          </Group>
        </Canvas>
        {/* The legend is above the plot, as bars can cross the threshold line anywhere. */}
        {touchedBar ? (
          <AxisLabel top={0} left={0} color="text">
            {t('session.stepAt', {
              duration: formatDuration(touchedBar.interval.durationS),
              power: formatLevel(touchedBar.interval.targetPctFtp),
            })}
          </AxisLabel>
        ) : (
          <AxisLabel top={0} left={LEGEND_LINE.width + LEGEND_LINE.gap}>
            {legend}
          </AxisLabel>
        )}
        <AxisLabel bottom={0} left={0}>
          {t('charts.start')}
        </AxisLabel>
        <AxisLabel bottom={0} right={0}>
          {formatDuration(durationS)}
        </AxisLabel>
      </>
    );
  }

  return (
    <ChartSurface summary={summary} height={plotHeight + 2 * LABEL_HEIGHT}>
      {renderPlot}
    </ChartSurface>
  );
}

function DashedLine({ y, width, color }) {
  return (
    <Line p1={{ x: 0, y }} p2={{ x: width, y }} color={color} strokeWidth={1}>
      <DashPathEffect intervals={[3, 4]} />
    </Line>
  );
}
