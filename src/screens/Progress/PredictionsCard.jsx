import { predictRaceS, RACE_DISTANCES_M } from '@peakward/training';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SectionCard } from '../../components/SectionCard';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatClock, formatDistance } from '../../format';
import { selectPlan, selectRider } from '../../store';
import { createStylesHook, radii, spacing } from '../../theme';

/** What the threshold pace is worth at the goal's distance and at the standard ones. */
export function PredictionsCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { thresholdPaceSPerKm, units } = useSelector(selectRider);
  const goalDistanceM = useSelector(selectPlan).settings.goalEvent.distanceM;
  if (!thresholdPaceSPerKm) return null;

  const formatFinish = (distanceM) => formatClock(predictRaceS(distanceM, thresholdPaceSPerKm));
  return (
    <SectionCard
      eyebrow={t('running.predictions.title')}
      title={t('running.predictions.headline', {
        time: formatFinish(goalDistanceM),
        distance: formatDistance(goalDistanceM, units, 'run'),
      })}
      body={t('running.predictions.body')}
    >
      <Row gap="sm" wrap>
        {Object.entries(RACE_DISTANCES_M).map(([key, distanceM]) => {
          const isGoal = distanceM === goalDistanceM;
          return (
            <Stack key={key} accessible style={[styles.tile, isGoal && styles.goalTile]}>
              <Text variant="caption" color={isGoal ? 'accent' : 'secondary'}>
                {t(`running.distances.${key}`)}
              </Text>
              <Text variant="heading" color={isGoal ? 'accent' : 'text'}>
                {formatFinish(distanceM)}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </SectionCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
  goalTile: { backgroundColor: colors.accentTint },
}));
