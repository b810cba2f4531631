import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { formatClock } from '../../format';
import { createStylesHook } from '../../theme';
import { MAX_LIVE_FONT_SCALE } from './fontScale';
import { LiveText } from './LiveText';
import { useIsPowerMeasured } from './readoutValues';
import { useRideValue } from './RideContext';
import { describeNextStep } from './stepText';
import { useLayoutSize } from './useLayoutSize';
import { WorkoutPlot } from './WorkoutPlot';

/** Past the plan, the time axis grows in steps, so that the graph is not redrawn each second. */
const AXIS_STEP_S = 600;

function selectAxisS({ plannedS, durationS }) {
  const extraS = Math.ceil(Math.max(durationS - plannedS, 0) / AXIS_STEP_S) * AXIS_STEP_S;
  return plannedS + extraS || AXIS_STEP_S;
}

/**
 * The workout's steps with the ridden line and a cursor, above the times and the next step. A free
 * ride without power has nothing to draw.
 *
 * @param {{ minPlotHeight?: number }} props
 */
export function RideGraph({ minPlotHeight = 56 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  const isPowerMeasured = useIsPowerMeasured();
  const hasSteps = useRideValue(({ intervals }) => intervals.length > 0);
  if (!isPowerMeasured && !hasSteps) return null;

  return (
    <Stack gap="xs" style={styles.graph}>
      <View
        accessible
        role="img"
        aria-label={t('indoor.graphSummary')}
        onLayout={onLayout}
        style={[styles.plot, { minHeight: minPlotHeight }]}
      >
        {size ? (
          <>
            <LivePlot width={size.width} height={size.height} />
            <Cursor width={size.width} />
          </>
        ) : null}
      </View>
      <RideTimes />
    </Stack>
  );
}

/** The elapsed and the total time around the next step. */
export function RideTimes() {
  const styles = useStyles();
  return (
    <Row gap="sm" justify="space-between">
      <Caption selectText={({ durationS }) => formatClock(durationS)} />
      <Caption
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        selectText={describeNextStep}
        style={styles.nextStep}
      />
      <Caption selectText={(snapshot) => formatClock(selectAxisS(snapshot))} />
    </Row>
  );
}

function Caption(props) {
  return (
    <LiveText
      variant="caption"
      color="secondary"
      maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE}
      {...props}
    />
  );
}

// It subscribes field by field, so that the plot is not redrawn each second.
function LivePlot({ width, height }) {
  const axisS = useRideValue(selectAxisS);
  const snapshot = {
    intervals: useRideValue(({ intervals }) => intervals),
    stepIndex: useRideValue(({ stepIndex }) => stepIndex),
    plannedS: useRideValue(({ plannedS }) => plannedS),
    referenceFtpW: useRideValue(({ referenceFtpW }) => referenceFtpW),
    powerLineW: useRideValue(({ powerLineW }) => powerLineW),
    powerLinePointS: useRideValue(({ powerLinePointS }) => powerLinePointS),
  };
  return <WorkoutPlot snapshot={snapshot} axisS={axisS} width={width} height={height} />;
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
