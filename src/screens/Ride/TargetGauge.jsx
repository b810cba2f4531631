import { clampNumber } from '@peakward/training';
import { TARGET_TOLERANCE_SHARE } from '../../recording/targets';
import { Gauge } from './Gauge';
import { selectShownTargetW } from './readoutValues';
import { useRideValue } from './RideContext';

/** Each end of the gauge is this far from the target. */
const RANGE_SHARE = 0.25;
const BAND_WIDTH_PCT = (TARGET_TOLERANCE_SHARE / RANGE_SHARE) * 100;

function selectNeedlePct({ powerW, targetPowerW }) {
  if (powerW === null) return null;
  const deviation = clampNumber((powerW / targetPowerW - 1) / RANGE_SHARE, -1, 1);
  return Math.round(50 + 50 * deviation);
}

/**
 * Power against the target, if there is one.
 *
 * @param {{ tint: string }} props
 */
export function TargetGauge({ tint }) {
  if (!useRideValue((snapshot) => selectShownTargetW(snapshot) !== null)) return null;
  return <Gauge tint={tint} bandWidthPct={BAND_WIDTH_PCT} selectNeedlePct={selectNeedlePct} />;
}
