import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeEffort } from '../../coach';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { List } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration, formatPower, formatTarget } from '../../format';
import { getZoneColor, spacing } from '../../theme';
import { groupRepeats } from './groupRepeats';

/**
 * A session's steps with their time, watts and share of FTP.
 *
 * @param {{ intervals: import('@peakward/training').Interval[], ftpW: number | null, thresholdHr: number | null }} props
 *   With `thresholdHr`, the targets are heart rates.
 */
export function StepList({ intervals, ftpW, thresholdHr }) {
  const { t } = useTranslation();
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
                ftpW={ftpW}
                thresholdHr={thresholdHr}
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

function Step({ interval, ftpW, thresholdHr, isBetweenRepeats }) {
  const { t } = useTranslation();
  const { durationS, targetPctFtp, cadence, role } = interval;
  const details = [
    describeEffort(targetPctFtp),
    cadence ? t('common.rpm', { value: cadence }) : null,
  ];
  return (
    <Row accessible gap="md">
      <View style={[styles.bar, { backgroundColor: getZoneColor(targetPctFtp) }]} />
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
        <Text variant="rowTitle" align="right">
          {formatTarget(targetPctFtp, { ftpW, thresholdHr })}
        </Text>
        {ftpW || thresholdHr ? (
          <Text variant="caption" color="secondary" align="right">
            {formatPower(targetPctFtp, null)}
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
