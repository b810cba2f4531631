import { calculateTargetPace } from '@peakward/training';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeEffort } from '../../coach';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDistance, formatDuration, formatPower, formatTarget } from '../../format';
import { selectRider } from '../../store';
import { createStylesHook, getZoneColor, radii, spacing } from '../../theme';
import { groupRepeats } from './groupRepeats';

/**
 * A session's steps with their time and target.
 *
 * @param {{ intervals: import('@peakward/training').Interval[], distanceM?: number | null }} props
 *   `distanceM` is the fixed distance of a session with one step.
 */
export function StepList({ intervals, distanceM }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rider = useSelector(selectRider);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="eyebrow" color="accent">
        {t('session.steps')}
      </Text>
      {groupRepeats(intervals).map(
        ({ repeatCount, intervals: steps, lacksLastRest }, groupIndex) => (
          <Stack key={groupIndex} gap="md" style={repeatCount > 1 ? styles.set : null}>
            {repeatCount > 1 ? (
              <Row>
                <Badge icon={Repeat} label={t('session.repeat', { count: repeatCount })} />
              </Row>
            ) : null}
            {steps.map((interval, index) => (
              <Step
                key={index}
                interval={interval}
                rider={rider}
                distanceM={distanceM}
                isBetweenRepeats={lacksLastRest ? index === steps.length - 1 : false}
              />
            ))}
          </Stack>
        ),
      )}
    </Card>
  );
}

// A run's step without a pace has no target beyond the effort that is beside it.
function describeTarget({ durationS, targetPctFtp }, rider, distanceM) {
  const target = formatTarget(targetPctFtp, rider);
  if (rider.sport !== 'run') {
    const isAbsolute = rider.ftpW || rider.thresholdHr;
    return { target, note: isAbsolute ? formatPower(targetPctFtp, null) : null };
  }
  const paceSPerKm = calculateTargetPace(targetPctFtp, rider.thresholdPaceSPerKm);
  if (!paceSPerKm) return {};
  return {
    target,
    note: formatDistance(distanceM ?? (durationS / paceSPerKm) * 1000, rider.units, 'run'),
  };
}

function Step({ interval, rider, distanceM, isBetweenRepeats }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { durationS, targetPctFtp, cadence, role } = interval;
  const { target, note } = describeTarget(interval, rider, distanceM);
  const details = [
    describeEffort(targetPctFtp, rider.sport),
    cadence ? t('common.rpm', { value: cadence }) : null,
  ];
  return (
    <Row accessible gap="md">
      <View style={[styles.bar, { backgroundColor: getZoneColor(targetPctFtp, rider.sport) }]} />
      <Stack fill>
        <Text variant="strong">
          {t(`session.stepRoles.${isBetweenRepeats ? 'restBetween' : role}`, {
            duration: formatDuration(durationS),
          })}
        </Text>
        <Text variant="caption" color="secondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Stack>
        {target ? (
          <Text variant="rowTitle" align="right">
            {target}
          </Text>
        ) : null}
        {note ? (
          <Text variant="caption" color="secondary" align="right">
            {note}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: spacing.md },
  // The negative margin keeps the steps of a set aligned with the others.
  set: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
}));
