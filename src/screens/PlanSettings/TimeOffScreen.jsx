import { addDays, countDaysBetween, LIMITS } from '@peakward/training';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { TextCard } from '../../components/TextCard';
import { formatDayRange } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { getRangeEndDate } from '../../plan/dateRanges';
import { selectToday } from '../../store';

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

  return (
    <Screen
      header={<BackHeader title={t('timeOff.label')} onBack={navigation.goBack} />}
      footer={
        <>
          <Button
            label={t('timeOff.confirm')}
            onPress={() => replan({ type: 'addTimeOff', startDate, dayCount })}
          />
          {isEditing ? (
            <Button
              isCompact
              variant="plain"
              label={t(pastDayCount > 0 ? 'timeOff.backEarly' : 'timeOff.cancel')}
              onPress={() => replan({ type: 'addTimeOff', startDate, dayCount: pastDayCount })}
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
        <Card>
          <Stepper
            variant="display"
            label={t('timeOff.dayCount')}
            value={dayCount}
            range={{ min: pastDayCount + 1, max: LIMITS.timeOffDayCount.max }}
            onChange={setDayCount}
          />
        </Card>
        <TextCard
          title={t('timeOff.summaryTitle', {
            range: formatDayRange(startDate, getRangeEndDate({ startDate, dayCount })),
          })}
          body={t('timeOff.summaryBody')}
        />
      </Stack>
    </Screen>
  );
}
