import { Canvas, Path, RoundedRect } from '@shopify/react-native-skia';
import { area } from 'd3-shape';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layOutIntervals } from '../../components/charts/layOutIntervals';
import { Row, Stack } from '../../components/Stack';
import { formatClock } from '../../format';
import { createStylesHook, getZoneColor, useTheme } from '../../theme';
import { LiveText } from './LiveText';
import { useRideValue } from './RideContext';
import { describeNextStep } from './stepText';

/** Past the plan, the time axis grows in steps, so that the graph is not redrawn each second. */
const AXIS_STEP_S = 600;
/** The rest is room for power above the target. */
const BAR_HEIGHT_SHARE = 0.86;
const UPCOMING_OPACITY = 0.35;

function selectAxisS({ plannedS, durationS }) {
  const extraS = Math.ceil(Math.max(durationS - plannedS, 0) / AXIS_STEP_S) * AXIS_STEP_S;
  return plannedS + extraS || AXIS_STEP_S;
}

/**
 * The workout's steps with the ridden line and a cursor, above the times and the next step.
 *
 * @param {{ minPlotHeight?: number }} props
 */
export function RideGraph({ minPlotHeight = 56 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState(null);

  // A screen that is covered by another reports a width of 0; its graph keeps the last size.
  const handleLayout = ({ nativeEvent: { layout } }) => setSize(layout.width > 0 ? layout : size);

  return (
    <Stack gap="xs" style={styles.graph}>
      <View
        accessible
        role="img"
        aria-label={t('indoor.graphSummary')}
        onLayout={handleLayout}
        style={[styles.plot, { minHeight: minPlotHeight }]}
      >
        {size ? (
          <>
            <Plot width={size.width} height={size.height} />
            <Cursor width={size.width} />
          </>
        ) : null}
      </View>
      <Row gap="sm" justify="space-between">
        <LiveText
          variant="caption"
          color="secondary"
          selectText={({ durationS }) => formatClock(durationS)}
        />
        <LiveText
          variant="caption"
          color="secondary"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          selectText={describeNextStep}
          style={styles.nextStep}
        />
        <LiveText
          variant="caption"
          color="secondary"
          selectText={(snapshot) => formatClock(selectAxisS(snapshot))}
        />
      </Row>
    </Stack>
  );
}

function Plot({ width, height }) {
  const { colors } = useTheme();
  const intervals = useRideValue((snapshot) => snapshot.intervals);
  const stepIndex = useRideValue((snapshot) => snapshot.stepIndex ?? snapshot.intervals.length);
  const plannedS = useRideValue((snapshot) => snapshot.plannedS);
  const axisS = useRideValue(selectAxisS);
  const ftpW = useRideValue((snapshot) => snapshot.referenceFtpW);
  const powerLineW = useRideValue((snapshot) => snapshot.powerLineW);
  const pointS = useRideValue((snapshot) => snapshot.powerLinePointS);

  const barAreaHeight = height * BAR_HEIGHT_SHARE;
  const { bars, ftpY } = layOutIntervals(intervals, {
    width: (width * plannedS) / axisS,
    height: barAreaHeight,
    gap: 1.5,
  });
  const riddenArea = area()
    .defined((powerW) => powerW !== null)
    .x((_powerW, index) => ((index + 0.5) * pointS * width) / axisS)
    .y0(height)
    .y1((powerW) => Math.max(height - (powerW / ftpW) * (barAreaHeight - ftpY), 1));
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
            opacity={index > stepIndex ? UPCOMING_OPACITY : 1}
          />
        ) : null,
      )}
      {path ? (
        <Path path={path} style="stroke" strokeWidth={1.5} strokeJoin="round" color={colors.text} />
      ) : null}
    </Canvas>
  );
}

function Cursor({ width }) {
  const styles = useStyles();
  const left = useRideValue((snapshot) =>
    Math.round((snapshot.durationS / selectAxisS(snapshot)) * (width - 2)),
  );
  return <View style={[styles.cursor, { left }]} />;
}

const useStyles = createStylesHook((colors) => ({
  graph: { flexGrow: 2 },
  plot: {
    flexGrow: 1,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  nextStep: { flex: 1 },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.text },
}));
