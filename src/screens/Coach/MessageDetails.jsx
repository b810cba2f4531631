import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getSessionHeadline, getSessionTitle } from '../../coach';
import { Button } from '../../components/Button';
import { WeekBars } from '../../components/charts/WeekBars';
import { List } from '../../components/ListRow';
import { SessionThumbnail } from '../../components/SessionThumbnail';
import { Row, Stack } from '../../components/Stack';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatDay, formatNumber, formatSigned } from '../../format';
import { selectPlanId } from '../../store';
import { createStylesHook, radii, spacing } from '../../theme';
import { PlanShareBars } from '../Activity/PlanShareBars';
import { ChangeRow } from '../Changes/ChangeRow';
import { OutlookSummary } from '../Changes/OutlookSummary';
import { PowerRecord } from './PowerRecord';
import { RaceDays } from './RaceDays';
import { ReviewBars } from './ReviewBars';
import { TrendChart } from './TrendChart';

function SessionRow({ session, rider }) {
  const styles = useStyles();
  return (
    <Row accessible gap="md" style={styles.session}>
      <Stack fill>
        <Text variant="eyebrow" color="secondary">
          {formatDay(session.date)}
        </Text>
        <Text variant="strong">{getSessionTitle(session)}</Text>
        <Text variant="caption" color="secondary">
          {getSessionHeadline(session, rider)}
        </Text>
      </Stack>
      <SessionThumbnail session={session} />
    </Row>
  );
}

function WeekAhead({ facts, rider }) {
  const { t } = useTranslation();
  return (
    <>
      <WeekBars startDate={facts.weekStartDate} sessions={facts.days} />
      {facts.keySessions.length > 0 ? (
        <Stack gap="sm">
          <Text variant="label">{t('coachFeed.weekAhead.keySessions')}</Text>
          {facts.keySessions.map((session) => (
            <SessionRow key={session.id} session={session} rider={rider} />
          ))}
        </Stack>
      ) : null}
    </>
  );
}

function Changes({ facts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrentPlan = useSelector(selectPlanId) === facts.planId;
  const { changes, changeCount, version, outlookBefore, outlookAfter, isGoalAhead } = facts;
  if (changeCount === 0) return null;

  const remainingChanges = isCurrentPlan ? (
    <Button
      isCompact
      variant="tinted"
      label={t('coachFeed.replan.showAll', { count: changeCount })}
      onPress={() => navigation.navigate('PlanVersion', { version })}
    />
  ) : (
    <Text variant="caption" color="secondary">
      {t('coachFeed.replan.more', { count: changeCount })}
    </Text>
  );
  return (
    <Stack gap="xs">
      <OutlookSummary before={outlookBefore} after={outlookAfter} isGoalAhead={isGoalAhead} />
      <List>
        {changes.map((change) => (
          <ChangeRow key={(change.after ?? change.before).id} change={change} changes={changes} />
        ))}
      </List>
      {changeCount > changes.length ? remainingChanges : null}
    </Stack>
  );
}

function Activity({ facts, rider }) {
  const { records, comparison, durationS, doneTss } = facts;
  return (
    <>
      {records.map((record) => (
        <PowerRecord key={record.effortS} record={record} rider={rider} />
      ))}
      {comparison ? (
        <PlanShareBars session={comparison.session} durationS={durationS} tss={doneTss} />
      ) : null}
    </>
  );
}

function FtpChange({ facts, rider }) {
  const { t } = useTranslation();
  return (
    <TrendChart
      points={facts.history.map(({ date, ftpW }) => ({ date, value: ftpW }))}
      date={rider.today}
      format={(value) => t('common.watts', { value })}
    />
  );
}

function OnTrack({ facts, rider }) {
  const { t } = useTranslation();
  return (
    <>
      <StatRow>
        <Stat
          label={t('coachFeed.onTrack.fitness')}
          value={formatNumber(facts.fitness)}
          term="fitness"
        />
        <Stat
          label={t('coachFeed.onTrack.raceDayFitness')}
          value={formatNumber(facts.raceDayFitness)}
          color="accent"
        />
        <Stat
          label={t('coachFeed.onTrack.raceDayForm')}
          value={formatSigned(facts.raceDayForm)}
          term="form"
        />
      </StatRow>
      <TrendChart
        points={facts.history.map(({ date, fitness }) => ({ date, value: fitness }))}
        date={rider.today}
        format={formatNumber}
      />
    </>
  );
}

const DETAILS_BY_TYPE = {
  weekAhead: WeekAhead,
  weekReview: ({ facts }) => <ReviewBars days={facts.days} />,
  replan: Changes,
  activity: Activity,
  ftpChange: FtpChange,
  onTrack: OnTrack,
  whySession: ({ facts, rider }) => <SessionRow session={facts.session} rider={rider} />,
  skipSession: Changes,
  raceRoom: ({ facts }) => <RaceDays days={facts.days} races={facts.races} />,
};

/**
 * The chart or the rows under a message's text.
 *
 * @param {{ message: { type: string, facts: object }, rider: import('../../coach/facts').Rider }} props
 */
export function MessageDetails({ message, rider }) {
  const Details = DETAILS_BY_TYPE[message.type];
  return Details ? <Details facts={message.facts} rider={rider} /> : null;
}

const useStyles = createStylesHook((colors) => ({
  session: { padding: spacing.md, borderRadius: radii.row, backgroundColor: colors.inset },
}));
