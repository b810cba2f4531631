import { getWorkoutSport, RULES_BY_SPORT } from '@peakward/training';
import { Canvas, DashPathEffect, Line, RoundedRect } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { formatDuration, formatTarget } from '../../format';
import { useTheme } from '../../theme';
import { AxisLabel } from './AxisLabel';
import { ChartSurface } from './ChartSurface';
import { getProfileBars } from './getProfileBars';

const LABEL_HEIGHT = 18;
const DIMMED_OPACITY = 0.35;

/**
 * A session's intervals against the threshold line. Touching a bar shows its time and target.
 *
 * @param {{ session: import('@peakward/training').Session, ftpW: number | null,
 *   thresholdPaceSPerKm?: number | null, units?: 'metric' | 'imperial', plotHeight?: number }} props
 */
export function PowerGraph({ session, ftpW, thresholdPaceSPerKm, units, plotHeight = 88 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { intervals, durationS } = session;
  const rider = { sport: getWorkoutSport(session.workout), ftpW, thresholdPaceSPerKm, units };
  const formatLevel = (pct) => formatTarget(pct, rider);
  const peakPctFtp = Math.max(...intervals.map((interval) => interval.targetPctFtp));
  const hasThreshold = Boolean(rider[RULES_BY_SPORT[rider.sport].thresholdField]);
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
        <Canvas style={{ position: 'absolute', top: LABEL_HEIGHT, width, height: plotHeight }}>
          <Line
            p1={{ x: 0, y: thresholdY }}
            p2={{ x: width, y: thresholdY }}
            color={colors.muted}
            strokeWidth={1}
          >
            <DashPathEffect intervals={[3, 4]} />
          </Line>
          {bars.map(({ rectangle, color }, index) => (
            <RoundedRect
              key={index}
              {...rectangle}
              r={3}
              color={color}
              opacity={touchedBar && touchedBar !== bars[index] ? DIMMED_OPACITY : 1}
            />
          ))}
        </Canvas>
        <AxisLabel top={thresholdY} left={0}>
          {hasThreshold ? t('charts.thresholdLine', { target: formatLevel(100) }) : t('charts.ftp')}
        </AxisLabel>
        {touchedBar ? (
          <AxisLabel top={0} right={0} color="text">
            {t('session.stepAt', {
              duration: formatDuration(touchedBar.interval.durationS),
              power: formatLevel(touchedBar.interval.targetPctFtp),
            })}
          </AxisLabel>
        ) : null}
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
