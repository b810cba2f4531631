import { Canvas, DashPathEffect, Line, RoundedRect } from '@shopify/react-native-skia';
import { useTranslation } from 'react-i18next';
import { formatDuration, formatPower } from '../../format';
import { getZoneColor, useTheme } from '../../theme';
import { AxisLabel } from './AxisLabel';
import { ChartSurface } from './ChartSurface';
import { layOutIntervals } from './layOutIntervals';

const LABEL_HEIGHT = 18;
const DIMMED_OPACITY = 0.35;

/**
 * A session's intervals against the FTP line. Touching a bar shows its time and power.
 *
 * @param {{ session: import('@peakward/training').Session, ftpW: number | null, plotHeight?: number }} props
 */
export function PowerGraph({ session, ftpW, plotHeight = 88 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { intervals, durationS } = session;
  const peakPctFtp = Math.max(...intervals.map((interval) => interval.targetPctFtp));
  const summary = t('charts.powerSummary', {
    count: intervals.length,
    duration: formatDuration(durationS),
    peak: formatPower(peakPctFtp, ftpW),
  });

  function renderPlot({ width, touchX }) {
    const { bars, ftpY } = layOutIntervals(intervals, { width, height: plotHeight, gap: 1.5 });
    const touchedBar = touchX === null ? null : bars.filter((bar) => bar.x <= touchX).pop();
    return (
      <>
        <Canvas style={{ position: 'absolute', top: LABEL_HEIGHT, width, height: plotHeight }}>
          <Line
            p1={{ x: 0, y: ftpY }}
            p2={{ x: width, y: ftpY }}
            color={colors.muted}
            strokeWidth={1}
          >
            <DashPathEffect intervals={[3, 4]} />
          </Line>
          {bars.map(({ interval, ...rectangle }, index) => (
            <RoundedRect
              key={index}
              {...rectangle}
              r={3}
              color={getZoneColor(interval.targetPctFtp)}
              opacity={touchedBar && touchedBar !== bars[index] ? DIMMED_OPACITY : 1}
            />
          ))}
        </Canvas>
        <AxisLabel top={ftpY} left={0}>
          {ftpW ? t('charts.ftpWatts', { ftpW }) : t('charts.ftp')}
        </AxisLabel>
        {touchedBar ? (
          <AxisLabel top={0} right={0} color="text">
            {t('session.stepAt', {
              duration: formatDuration(touchedBar.interval.durationS),
              power: formatPower(touchedBar.interval.targetPctFtp, ftpW),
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
