import { Canvas, Path, RoundedRect } from '@shopify/react-native-skia';
import { area } from 'd3-shape';
import { layOutIntervals } from '../../components/charts/layOutIntervals';
import { getZoneColor, useTheme } from '../../theme';

/** The rest is room for power above the target. */
const BAR_HEIGHT_SHARE = 0.86;
const UPCOMING_OPACITY = 0.35;

/**
 * A workout's steps under the ridden power. Steps that the ride has not reached are dimmed.
 *
 * @param {object} props
 * @param {Pick<import('../../recording/types').RideSnapshot, 'intervals' | 'stepIndex' | 'plannedS'
 *   | 'referenceFtpW' | 'powerLineW' | 'powerLinePointS'>} props.snapshot
 * @param {number} props.axisS The time that `width` covers.
 * @param {number} props.width
 * @param {number} props.height
 */
export function WorkoutPlot({ snapshot, axisS, width, height }) {
  const { colors } = useTheme();
  const { intervals, stepIndex, plannedS, referenceFtpW, powerLineW, powerLinePointS } = snapshot;
  const barAreaHeight = height * BAR_HEIGHT_SHARE;
  const { bars, ftpY } = layOutIntervals(intervals, {
    width: (width * plannedS) / axisS,
    height: barAreaHeight,
    gap: 1.5,
  });
  const riddenArea = area()
    .defined((powerW) => powerW !== null && referenceFtpW !== null)
    .x((_powerW, index) => ((index + 0.5) * powerLinePointS * width) / axisS)
    .y0(height)
    .y1((powerW) => Math.max(height - (powerW / referenceFtpW) * (barAreaHeight - ftpY), 1));
  const path = riddenArea.lineY1()(powerLineW);

  return (
    <Canvas style={{ position: 'absolute', width, height }}>
      {path ? <Path path={riddenArea(powerLineW)} color={colors.accentTint} /> : null}
      {bars.map(({ interval, y, ...rectangle }, index) =>
        interval.durationS > 0 ? (
          <RoundedRect
            key={index}
            {...rectangle}
            y={y + height - barAreaHeight}
            r={3}
            color={getZoneColor(interval.targetPctFtp)}
            opacity={index > (stepIndex ?? Infinity) ? UPCOMING_OPACITY : 1}
          />
        ) : null,
      )}
      {path ? (
        <Path path={path} style="stroke" strokeWidth={1.5} strokeJoin="round" color={colors.text} />
      ) : null}
    </Canvas>
  );
}
