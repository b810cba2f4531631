import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { HeroCard } from '../../components/Card';
import { Eyebrow } from '../../components/Eyebrow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration, formatMeasure, formatPace, toLocalTime } from '../../format';
import { selectRider } from '../../store';
import { spacing } from '../../theme';
import { ActivityStats, STAT_COLUMN_WIDTH } from './ActivityStats';
import { getActivityColor, getActivityTitle } from './activityText';

const MIN_RECORDED_SHARE = 0.95;

/**
 * A ride's name and numbers, and how its load was found.
 *
 * @param {{ activity: import('@peakward/training').Activity, summary?: object | null,
 *   children?: import('react').ReactNode }} props `children` go below the name.
 */
export function ActivityHero({ activity, summary, children }) {
  const { t } = useTranslation();
  const { units } = useSelector(selectRider);
  const { durationS, distanceM, normPowerW, avgPowerW, ftpW, hrAvg, ascentM, loadMethod, source } =
    activity;
  const formatWatts = (value) => value && t('common.watts', { value: Math.round(value) });
  const isRun = activity.sport === 'run';
  const details = Object.entries({
    pace: isRun && distanceM && formatPace(durationS / (distanceM / 1000), units),
    normPower: !isRun && formatWatts(normPowerW),
    avgPower: formatWatts(avgPowerW),
    intensity: loadMethod === 'power' && normPowerW && (normPowerW / ftpW).toFixed(2),
    heartRate: hrAvg && t('common.bpm', { value: Math.round(hrAvg) }),
    cadence:
      !isRun &&
      summary?.avgCadenceRpm &&
      t('common.rpm', { value: Math.round(summary.avgCadenceRpm) }),
    ascent: ascentM && formatMeasure(ascentM, 'ascent', units),
  }).filter(([, value]) => value);

  return (
    <HeroCard>
      <Stack gap="xs">
        <Eyebrow
          label={[t(`rides.sources.${source}`), toLocalTime(activity.start)].join(' · ')}
          tint={getActivityColor(activity)}
        />
        <Text role="heading" variant="headline">
          {getActivityTitle(activity)}
        </Text>
      </Stack>
      {children}
      <ActivityStats activity={activity} />
      {details.length > 0 ? (
        <Row wrap style={styles.details}>
          {details.map(([key, value]) => (
            <View key={key} accessible style={styles.detail}>
              <Text variant="caption" color="secondary">
                {t(`rides.details.${key}`)}
              </Text>
              <Text variant="rowTitle">{value}</Text>
            </View>
          ))}
        </Row>
      ) : null}
      <Text variant="caption" color="secondary">
        {t(`rides.loadMethods.${loadMethod}`, { ftpW })}
      </Text>
      {summary && summary.durationS < durationS * MIN_RECORDED_SHARE ? (
        <Text variant="caption" color="secondary">
          {t('rides.partial', { duration: formatDuration(summary.durationS) })}
        </Text>
      ) : null}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: spacing.md },
  detail: { minWidth: STAT_COLUMN_WIDTH, paddingRight: spacing.sm },
});
