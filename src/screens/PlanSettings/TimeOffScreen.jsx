import { addDays, countDaysBetween, LIMITS } from '@peakward/training';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { DateGutter } from '../../components/DateGutter';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SessionCard } from '../../components/SessionCard';
import { Stack } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { formatDayRange } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { useReplanPreview } from '../../hooks/useReplanPreview';
import { getRangeEndDate } from '../../plan/dateRanges';
import { isOpenSession } from '../../plan/sessionStatus';
import { selectToday } from '../../store';
import { TimeOffCalendar } from './TimeOffCalendar';

const DEFAULT_DAY_COUNT = 7;

/**
 * Adds time off or, when the route gives a `dayCount`, changes or cancels it.
 *
 * @param {{ navigation: object, route: { params?: Partial<import('@peakward/training').DateRange> } }} props
 */
export function TimeOffScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const replan = useReplan({ closes: 'form' });
  const isEditing = route.params?.dayCount !== undefined;
  const [startDate, setStartDate] = useState(route.params?.startDate ?? today);
  const [dayCount, setDayCount] = useState(route.params?.dayCount ?? DEFAULT_DAY_COUNT);
  const pastDayCount = Math.max(0, countDaysBetween(startDate, today));
  const timeOff = { startDate, dayCount };
  const endDate = getRangeEndDate(timeOff);
  const trigger = { type: 'addTimeOff', ...timeOff };
  const { sessions } = useReplanPreview(trigger).plan;
  const firstSessionBack = sessions.find(
    (session) => session.date > endDate && isOpenSession(session) && session.durationS > 0,
  );

  return (
    <Screen
      header={<BackHeader title={t('timeOff.label')} onBack={navigation.goBack} />}
      footer={
        <>
          <Button label={t('timeOff.confirm')} onPress={() => replan(trigger)} />
          {isEditing ? (
            <Button
              isCompact
              variant="plain"
              label={t(pastDayCount > 0 ? 'timeOff.backEarly' : 'timeOff.cancel')}
              onPress={() => replan({ ...trigger, dayCount: pastDayCount })}
            />
          ) : null}
        </>
      }
    >
      <Stack gap="lg">
        <Headline titleKey="timeOff.title" body={t('timeOff.body')} />
        {isEditing ? null : (
          <DateField
            label={t('timeOff.firstDay')}
            value={startDate}
            minimumDate={today}
            maximumDate={addDays(today, LIMITS.goalLeadDays.max)}
            onChange={setStartDate}
          />
        )}
        <HeroCard>
          <Stack gap="sm">
            <Text role="heading" variant="eyebrow" color="accent">
              {t('timeOff.summaryTitle', { range: formatDayRange(startDate, endDate) })}
            </Text>
            <Stepper
              variant="display"
              label={t('timeOff.dayCount')}
              value={dayCount}
              range={{ min: pastDayCount + 1, max: LIMITS.timeOffDayCount.max }}
              onChange={setDayCount}
            />
          </Stack>
          <TimeOffCalendar
            timeOff={timeOff}
            lastDate={firstSessionBack?.date ?? endDate}
            sessions={sessions}
          />
          <Text variant="caption" color="secondary">
            {t('timeOff.summaryBody')}
          </Text>
        </HeroCard>
        {firstSessionBack ? (
          <Section title={t('timeOff.firstSessionBack')}>
            <DateGutter date={firstSessionBack.date}>
              <SessionCard session={firstSessionBack} />
            </DateGutter>
          </Section>
        ) : null}
      </Stack>
    </Screen>
  );
}
