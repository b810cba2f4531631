import { scaleLinear } from 'd3-scale';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { listSections } from '../../games/road';
import { useTheme } from '../../theme';

/** Each colour of the power zones, from the second on, starts at one of these gradients. */
const ZONE_START_GRADES_PCT = [0, 3, 6, 8, 10];
/** The lowest point stays this far above the base, in percent of the height. */
const BASE_PCT = 14;
/** A flatter route is not stretched to the full height. */
const MIN_RANGE_M = 250;

/**
 * @param {import('../../games/routes/types').GameRoute} route
 * @returns {(distanceM: number) => number} The road's distance from the top, in percent of the height.
 */
export function createProfileScale(route) {
  const sections = listSections(route);
  const elevationsM = [route.startElevationM, ...sections.map((section) => section.endElevationM)];
  const minM = Math.min(...elevationsM);
  const maxM = Math.max(...elevationsM, minM + MIN_RANGE_M);
  const toTopPct = scaleLinear([minM, maxM], [100 - BASE_PCT, 0]);
  return scaleLinear([0, ...sections.map(({ endM }) => endM)], elevationsM.map(toTopPct));
}

/**
 * A route's elevation, each kilometre coloured by its gradient. It fills its parent, and the text
 * beside it gives the figures.
 *
 * @param {{ route: import('../../games/routes/types').GameRoute }} props
 */
export const RouteProfile = memo(function RouteProfile({ route }) {
  const { colors } = useTheme();
  const toTopPct = createProfileScale(route);
  const toLeftPct = (distanceM) => (100 * distanceM) / route.distanceM;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {listSections(route).map(({ startM, endM, gradePct }) => {
        const [left, right] = [toLeftPct(startM), toLeftPct(endM)];
        return (
          <Polygon
            key={startM}
            points={`${left},100 ${left},${toTopPct(startM)} ${right},${toTopPct(endM)} ${right},100`}
            fill={colors.zones[ZONE_START_GRADES_PCT.filter((pct) => gradePct >= pct).length]}
          />
        );
      })}
    </Svg>
  );
});
