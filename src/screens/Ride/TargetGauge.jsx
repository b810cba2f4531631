import { clampNumber } from '@peakward/training';
import { View } from 'react-native';
import { TARGET_TOLERANCE_SHARE } from '../../recording/targets';
import { createStylesHook, radii } from '../../theme';
import { useRideValue } from './RideContext';

/** Each end of the gauge is this far from the target. */
const RANGE_SHARE = 0.25;
const BAND_WIDTH_PCT = (TARGET_TOLERANCE_SHARE / RANGE_SHARE) * 100;

/**
 * @param {import('../../recording/types').RideSnapshot} snapshot
 * @returns {number | null} Null in a first FTP test, where a guessed target would cap the result.
 */
export const selectShownTargetW = ({ targetPowerW, isTestStep, isFtpAssumed }) =>
  isTestStep && isFtpAssumed ? null : targetPowerW;

function selectNeedlePct({ powerW, targetPowerW }) {
  if (powerW === null) return null;
  const deviation = clampNumber((powerW / targetPowerW - 1) / RANGE_SHARE, -1, 1);
  return Math.round(50 + 50 * deviation);
}

/**
 * Power as a needle against a band around the target. It repeats the numbers beside it.
 *
 * @param {{ tint: string }} props
 */
export function TargetGauge({ tint }) {
  const styles = useStyles();
  if (!useRideValue((snapshot) => selectShownTargetW(snapshot) !== null)) return null;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.band, { backgroundColor: tint }]} />
      <Needle />
    </View>
  );
}

function Needle() {
  const styles = useStyles();
  const leftPct = useRideValue(selectNeedlePct);
  return leftPct === null ? null : <View style={[styles.needle, { left: `${leftPct}%` }]} />;
}

const useStyles = createStylesHook((colors) => ({
  track: {
    alignItems: 'center',
    height: 10,
    marginVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  band: { width: `${BAND_WIDTH_PCT}%`, height: '100%', borderRadius: radii.pill },
  needle: {
    position: 'absolute',
    top: -6,
    width: 5,
    height: 22,
    marginLeft: -2.5,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
