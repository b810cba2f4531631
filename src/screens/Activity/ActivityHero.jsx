import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { HeroCard } from '../../components/Card';
import { Eyebrow } from '../../components/Eyebrow';
import { NameHeading } from '../../components/NameHeading';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration, formatMeasure, formatPace, toLocalTime } from '../../format';
import { selectRider } from '../../store';
import { ActivityStats } from './ActivityStats';
import { getActivityColor, getActivityTitle } from './activityText';
import { StatGrid } from './StatGrid';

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
        <NameHeading variant="headline" name={getActivityTitle(activity)} />
      </Stack>
      {children}
      <ActivityStats activity={activity} />
      {details.length > 0 ? (
        <StatGrid>
          {details.map(([key, value]) => (
            <View key={key} accessible>
              <Text variant="caption" color="secondary">
                {t(`rides.details.${key}`)}
              </Text>
              <Text variant="rowTitle">{value}</Text>
            </View>
          ))}
        </StatGrid>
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
