import { calculateTargetPace } from '@peakward/training';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeEffort } from '../../coach';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { List } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDistance, formatDuration, formatPower, formatTarget } from '../../format';
import { selectRider } from '../../store';
import { getZoneColor, spacing } from '../../theme';
import { groupRepeats } from './groupRepeats';

/**
 * A session's steps with their time and target.
 *
 * @param {{ intervals: import('@peakward/training').Interval[] }} props
 */
export function StepList({ intervals }) {
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="eyebrow" color="accent">
        {t('session.steps')}
      </Text>
      <List>
        {groupRepeats(intervals).map((group, groupIndex) => (
          <Stack key={groupIndex} gap="md" style={styles.group}>
            {group.repeatCount > 1 ? (
              <Row>
                <Badge icon={Repeat} label={t('session.repeat', { count: group.repeatCount })} />
              </Row>
            ) : null}
            {group.intervals.map((interval, index) => (
              <Step
                key={index}
                interval={interval}
                rider={rider}
                isBetweenRepeats={
                  group.lacksLastRest ? index === group.intervals.length - 1 : false
                }
              />
            ))}
          </Stack>
        ))}
      </List>
    </Card>
  );
}

// A run's step without a pace has no target beyond the effort that is beside it.
function describeTarget({ durationS, targetPctFtp }, rider) {
  const target = formatTarget(targetPctFtp, rider);
  if (rider.sport !== 'run') {
    const isAbsolute = rider.ftpW || rider.thresholdHr;
    return { target, note: isAbsolute ? formatPower(targetPctFtp, null) : null };
  }
  const paceSPerKm = calculateTargetPace(targetPctFtp, rider.thresholdPaceSPerKm);
  if (!paceSPerKm) return {};
  return { target, note: formatDistance((durationS / paceSPerKm) * 1000, rider.units, 'run') };
}

function Step({ interval, rider, isBetweenRepeats }) {
  const { t } = useTranslation();
  const { durationS, targetPctFtp, cadence, role } = interval;
  const { target, note } = describeTarget(interval, rider);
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

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  group: { paddingVertical: spacing.md },
  bar: { width: 4, alignSelf: 'stretch', borderRadius: 2 },
});
