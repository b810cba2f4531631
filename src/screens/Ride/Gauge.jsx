import { View } from 'react-native';
import { createStylesHook, radii } from '../../theme';
import { useRideValue } from './RideContext';

/**
 * A needle against a target band, with harder to the right. It repeats the numbers beside it.
 *
 * @param {object} props
 * @param {string} props.tint
 * @param {number} props.bandWidthPct Of the track. The band is centred.
 * @param {boolean} [props.hasNoMinimum] Extends the band to the left end.
 * @param {(snapshot: import('../../recording/types').RideSnapshot) => number | null} props.selectNeedlePct
 *   From the left end. Null hides the needle.
 */
export function Gauge({ tint, bandWidthPct, hasNoMinimum, selectNeedlePct }) {
  const styles = useStyles();
  const needlePct = useRideValue(selectNeedlePct);
  const marginPct = (100 - bandWidthPct) / 2;
  const band = {
    left: `${hasNoMinimum ? 0 : marginPct}%`,
    right: `${marginPct}%`,
    backgroundColor: tint,
  };
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.band, band]} />
      {needlePct === null ? null : <View style={[styles.needle, { left: `${needlePct}%` }]} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 10, marginVertical: 5, borderRadius: radii.pill, backgroundColor: colors.inset },
  band: { position: 'absolute', height: '100%', borderRadius: radii.pill },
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
