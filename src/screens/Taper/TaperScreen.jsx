import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { WarningBanner } from '../../components/WarningBanner';
import { formatDayRange, formatNumber, formatSigned } from '../../format';
import { selectPlan, selectRider, selectTaper } from '../../store';
import { GoalCourseCard } from '../Course/GoalCourseCard';
import { FormChart } from './FormChart';
import { TaperDays } from './TaperDays';
import { getFormColor } from './taperText';

/**
 * The last days before the goal: where form ends up, and each day that gets it there.
 *
 * @param {{ navigation: object }} props
 */
export function TaperScreen({ navigation }) {
  const { t } = useTranslation();
  const rider = useSelector(selectRider);
  const { settings, startDate, warnings } = useSelector(selectPlan);
  const fullTaper = useSelector(selectTaper);
  const taper = { ...fullTaper, days: fullTaper.days.filter(({ date }) => date >= startDate) };
  const { goalEvent } = settings;

  // The screen may still be open when a rollover retires the taper.
  const isRetired = goalEvent.date < startDate;
  useEffect(() => {
    if (isRetired) navigation.goBack();
  }, [isRetired, navigation]);
  if (isRetired) return null;

  return (
    <Screen header={<BackHeader title={goalEvent.name} onBack={navigation.goBack} />}>
      <Headline
        titleKey="taper.title"
        body={t(taper.finalLongRide ? 'taper.body' : 'taper.bodyWithoutLongRide')}
      />
      <HeroCard>
        <StatRow>
          <Stat
            term="form"
            label={t('changes.outlook.raceDayForm')}
            value={formatSigned(taper.raceDayForm)}
            color={getFormColor(taper)}
          />
          <Stat
            label={t('taper.fitnessKept')}
            value={t('common.pct', { value: formatNumber(taper.fitnessKeptPct) })}
          />
          {taper.hoursCutPct > 0 ? (
            <Stat
              label={t('taper.hoursCut')}
              value={t('common.pct', { value: formatSigned(-taper.hoursCutPct) })}
            />
          ) : null}
        </StatRow>
        <FormChart taper={taper} today={rider.today} />
      </HeroCard>
      <GoalCourseCard />
      {warnings.map((warning) => (
        <WarningBanner key={warning.code} warning={warning} rider={rider} />
      ))}
      {warnings.length > 0 ? (
        <Row gap="sm" wrap>
          <Button
            fill
            isCompact
            variant="raised"
            label={t('taper.editWeek')}
            onPress={() => navigation.navigate('EditPlan', { section: 'week' })}
          />
          <Button
            fill
            isCompact
            variant="raised"
            label={t('taper.editGoal')}
            onPress={() => navigation.navigate('EditPlan', { section: 'goal' })}
          />
        </Row>
      ) : null}
      <Text role="heading" variant="heading">
        {formatDayRange(taper.days[0].date, goalEvent.date)}
      </Text>
      <TaperDays taper={taper} />
    </Screen>
  );
}
