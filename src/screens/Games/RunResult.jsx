import { LIMITS } from '@peakward/training';
import { findNearest } from 'geolib';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format';
import { isNewBest } from '../../games/gameRuns';
import { findPictureAt } from '../../games/road';
import { findGameRoute } from '../../games/routes';
import { RoutePicture } from '../../games/routes/RoutePicture';
import { selectGameRuns, selectRider } from '../../store';
import { spacing } from '../../theme';
import { BestScoreBadge } from './BestScoreBadge';
import { describeLocation, describeRun } from './gameText';

/**
 * A scored run under a picture of its route. Its children go at the end.
 *
 * @param {{ run: import('../../games/types').GameRun, children?: import('react').ReactNode }} props
 */
export function RunResult({ run, children }) {
  const { t } = useTranslation();
  const { units } = useSelector(selectRider);
  const isBest = useSelector((state) => isNewBest(selectGameRuns(state), run));
  const route = findGameRoute(run.routeId);
  // The place that Explore reached, or the one that Secret Stage asked for.
  const picture = findPictureAt(
    route,
    run.distanceM ?? findNearest(route.location, route.waypoints).distanceM,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <RoutePicture picture={picture} />
      </View>
      <Stack gap="md" style={styles.body}>
        <Stack>
          <Text variant="eyebrow" color="accent">
            {t(`games.modes.${run.mode}`)}
          </Text>
          <Text role="heading" variant="headline">
            {route.name}
          </Text>
          <Text color="secondary">{describeLocation(route)}</Text>
        </Stack>
        <Stack gap="xs">
          <Row gap="sm" justify="space-between" wrap>
            <Row accessible gap="sm" align="baseline">
              <Text variant="display">{formatNumber(run.score)}</Text>
              <Text color="secondary">
                {t('games.result.outOf', { max: formatNumber(LIMITS.gameScore.max) })}
              </Text>
            </Row>
            {isBest ? (
              <Badge tone="good" icon={Trophy} label={t('games.result.newBest')} />
            ) : (
              <BestScoreBadge mode={run.mode} routeId={run.routeId} />
            )}
          </Row>
          <ProgressBar share={run.score / LIMITS.gameScore.max} />
        </Stack>
        <Row gap="md" align="flex-start">
          {Object.entries(describeRun(run, route, units)).map(([key, value]) => (
            <Stack key={key} fill accessible>
              <Text variant="caption" color="secondary">
                {t(`games.result.${key}`)}
              </Text>
              <Text variant="rowTitle">{value}</Text>
            </Stack>
          ))}
        </Row>
        {children}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  picture: { aspectRatio: 1.8 },
  body: { padding: spacing.lg },
});
