import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getSessionHeadline, getSessionTitle } from '../../coach';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/Card';
import { PowerGraph } from '../../components/charts/PowerGraph';
import { HeroHeading } from '../../components/HeroHeading';
import { getNameVariant } from '../../components/NameHeading';
import { Row, Stack } from '../../components/Stack';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatHours, formatNumber } from '../../format';
import { formatStartTime } from '../../plan/raceTimes';
import { isOpenSession } from '../../plan/sessionStatus';
import { selectRider } from '../../store';
import { getKindColor } from '../../theme';
import { describeRace } from '../Races/raceText';
import { RaceActions } from './RaceActions';
import { useRaceSessions } from './useRaceSessions';

const WARMUP_GRAPH_HEIGHT = 64;

/**
 * A race with its warm-up, in the order of the day.
 *
 * @param {object} props
 * @param {import('@peakward/training').Session} props.race
 * @param {string} [props.note] Follows the type in the first line.
 * @param {() => void} [props.onOpen] Makes the name a link.
 */
export function RaceHero({ race, note, onOpen }) {
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  const { warmup, pendingWarmup } = useRaceSessions(race.raceEntryId);
  const { raceEntry } = race;
  const name = getSessionTitle(race);

  return (
    <HeroCard>
      <HeroHeading
        eyebrow={[t(`races.types.${raceEntry?.type ?? 'race'}`), note].filter(Boolean).join(' · ')}
        tint={getKindColor('race')}
        title={name}
        titleVariant={getNameVariant(name, 'headline')}
        subtitle={raceEntry?.type === 'race' ? describeRace(raceEntry, rider.units) : null}
        onOpen={onOpen}
      />
      <StatRow>
        {raceEntry && pendingWarmup ? (
          <Stat label={t('races.entry.warmupStart')} value={formatStartTime(pendingWarmup)} />
        ) : null}
        {raceEntry ? <Stat label={t('races.entry.start')} value={formatStartTime(race)} /> : null}
        <Stat label={t('session.time')} value={formatHours(race.durationS)} />
        {pendingWarmup ? null : (
          <Stat label={t('session.load')} value={formatNumber(race.plannedTss)} term="tss" />
        )}
      </StatRow>
      {pendingWarmup ? (
        <Stack gap="xs">
          <Text variant="eyebrow" color="secondary">
            {t('races.entry.warmup')}
          </Text>
          <Text variant="strong">{getSessionHeadline(pendingWarmup, rider)}</Text>
          <PowerGraph session={pendingWarmup} ftpW={rider.ftpW} plotHeight={WARMUP_GRAPH_HEIGHT} />
        </Stack>
      ) : null}
      {warmup && !pendingWarmup && isOpenSession(race) ? (
        <Row>
          <Badge tone="good" icon={Check} label={t('races.entry.warmupDone')} />
        </Row>
      ) : null}
      <RaceActions race={race} pendingWarmup={pendingWarmup} />
    </HeroCard>
  );
}
