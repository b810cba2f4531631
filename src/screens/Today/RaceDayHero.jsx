import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Eyebrow } from '../../components/Eyebrow';
import { Stack } from '../../components/Stack';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatClock, formatHours, formatNumber, formatSigned, formatTarget } from '../../format';
import { findRangeOn } from '../../plan/dateRanges';
import { useSessionWithEstimate } from '../../plan/useSessionWithEstimate';
import { selectPlan, selectRider, selectTaper } from '../../store';
import { getKindColor } from '../../theme';
import { SessionActions } from '../Session/SessionActions';
import { describeGoal, getFormColor } from '../Taper/taperText';

// A runner without a pace has no estimate.
function formatFinishTime({ durationS }, { sport, thresholdPaceSPerKm }) {
  if (sport !== 'run') return formatHours(durationS);
  return thresholdPaceSPerKm && formatClock(durationS);
}

/**
 * The goal event: how the rider arrives and how to pace it.
 *
 * @param {{ session: import('@peakward/training').Session }} props
 */
export function RaceDayHero({ session }) {
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  const navigation = useNavigation();
  const {
    settings: { goalEvent },
    illnesses,
  } = useSelector(selectPlan);
  const isIll = Boolean(findRangeOn(illnesses, session.date));
  const taper = useSelector(selectTaper);
  const estimatedSession = useSessionWithEstimate(session);
  const finishTime = formatFinishTime(estimatedSession, rider);

  return (
    <HeroCard>
      <Stack gap="xs">
        <Eyebrow
          label={t(session.date === rider.today ? 'today.raceDay' : 'today.raceDayNext')}
          tint={getKindColor(session.kind)}
        />
        <Text variant="title">{goalEvent.name}</Text>
        <Text color="secondary">{describeGoal(goalEvent, rider)}</Text>
      </Stack>
      <StatRow>
        <Stat
          term="fitness"
          label={t('glossary.fitness.title')}
          value={formatNumber(taper.raceDayFitness)}
        />
        <Stat
          term="form"
          label={t('glossary.form.title')}
          value={formatSigned(taper.raceDayForm)}
          color={getFormColor(taper)}
        />
        {finishTime ? <Stat label={t('today.estimatedFinish')} value={finishTime} /> : null}
      </StatRow>
      <Stack gap="xs">
        <Text variant="strong">
          {isIll
            ? t('today.raceIllTitle')
            : t('today.racePace', {
                power: formatTarget(estimatedSession.workout.targetPctFtp, rider),
              })}
        </Text>
        <Text color="secondary">{t(isIll ? 'today.raceIllAdvice' : 'today.raceAdvice')}</Text>
      </Stack>
      {isIll ? (
        <Button
          label={t('today.moveGoal')}
          onPress={() => navigation.navigate('EditPlan', { section: 'goal' })}
        />
      ) : (
        <SessionActions session={session} />
      )}
    </HeroCard>
  );
}
