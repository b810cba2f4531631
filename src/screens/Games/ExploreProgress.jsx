import { KMH_PER_MPS } from '@peakward/training';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock } from '../../format';
import { scoreExplore } from '../../games/explore';
import { getGradePct } from '../../games/road';
import { selectRider } from '../../store';
import { createStylesHook, tabularFigures } from '../../theme';
import { formatMetric, formatRoadDistance } from '../Outdoor/metricText';
import { useIsPanelSpacious } from '../Ride/DashboardPanel';
import { MAX_LIVE_FONT_SCALE } from '../Ride/fontScale';
import { describeRiddenDistance } from './gameText';
import { LandmarkButtons } from './LandmarkCards';
import { createProfileScale, RouteProfile } from './RouteProfile';
import { useGame, useGameValue } from './useLiveGame';

/** The dot moves in this many steps, about a point each. */
const DOT_STEP_COUNT = 300;
const DOT_SIZE = 14;

/** Where the rider is on the profile, with the figures of the road and the score. */
export function ExploreProgress() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { units } = useSelector(selectRider);
  const { route } = useGame();
  const isSpacious = useIsPanelSpacious();

  const selectDistance = ({ distanceM }) => describeRiddenDistance(distanceM, route, units);
  const selectScore = (game) => t('games.points', { count: scoreExplore(game, route).score });

  function selectNextWaypoint({ distanceM, finishS }) {
    if (finishS !== null) return t('games.explore.finished', { time: formatClock(finishS) });
    const waypoint =
      route.waypoints.find((point) => point.distanceM > distanceM) ?? route.waypoints.at(-1);
    const distance = formatRoadDistance(waypoint.distanceM - distanceM, units);
    return t('games.explore.nextWaypoint', { name: waypoint.name, distance });
  }

  function selectPace({ distanceM, speedKmh, isEstimated, finishS }) {
    if (finishS !== null) return null;
    return t(isEstimated ? 'games.explore.estimatedPace' : 'games.explore.pace', {
      gradePct: getGradePct(route, distanceM),
      speed: formatMetric(speedKmh / KMH_PER_MPS, 'speed', units),
    });
  }

  return (
    <Stack gap="xs">
      <Row gap="sm">
        <Stack fill accessible>
          <GameText variant={isSpacious ? 'heading' : 'rowTitle'} selectText={selectDistance} />
          <GameText variant="label" color="accent" selectText={selectScore} />
        </Stack>
        <LandmarkButtons />
      </Row>
      <View style={styles.profile}>
        <RouteProfile route={route} />
        <RiderDot />
      </View>
      <Row gap="sm" justify="space-between">
        <GameText
          variant="caption"
          color="secondary"
          numberOfLines={2}
          selectText={selectNextWaypoint}
          style={styles.waypoint}
        />
        <GameText variant="label" selectText={selectPace} style={styles.pace} />
      </Row>
    </Stack>
  );
}

// Subscribes by itself, so that nothing around it re-renders when it changes.
function GameText({ selectText, style, ...props }) {
  const text = useGameValue(selectText);
  return (
    <Text maxFontSizeMultiplier={MAX_LIVE_FONT_SCALE} style={[tabularFigures, style]} {...props}>
      {text}
    </Text>
  );
}

function RiderDot() {
  const styles = useStyles();
  const { route } = useGame();
  const toTopPct = useMemo(() => createProfileScale(route), [route]);
  const share = useGameValue(
    ({ distanceM }) => Math.floor((distanceM / route.distanceM) * DOT_STEP_COUNT) / DOT_STEP_COUNT,
  );
  const left = `${share * 100}%`;
  return (
    <>
      <View style={[styles.roadAhead, { left }]} />
      <View style={[styles.dot, { left, top: `${toTopPct(share * route.distanceM)}%` }]} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  profile: { height: 38 },
  waypoint: { flex: 1 },
  pace: { flexShrink: 0 },
  roadAhead: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.card,
    opacity: 0.62,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    marginTop: -DOT_SIZE / 2,
    borderWidth: 3,
    borderRadius: DOT_SIZE,
    borderColor: colors.text,
    backgroundColor: colors.button,
  },
}));
