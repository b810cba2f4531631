import { addDays, countDaysBetween, LIMITS } from '@peakward/training';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Field } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { formatDay } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { getRangeEndDate } from '../../plan/dateRanges';
import { selectToday } from '../../store';
import { getExtendableIllness } from './getExtendableIllness';

const DEFAULT_DAY_COUNT = 2;
const MAX_DAY_COUNT = LIMITS.illnessDayCount.max;
const PAST_DAY_COUNTS = [0, 1, 2];

/**
 * Reports an illness, or extends the one in the route's params.
 *
 * @param {{ navigation: object, route: { params?: { illness: import('@peakward/training').DateRange } } }} props
 */
export function IllnessSheet({ navigation, route }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const illness = route.params?.illness && getExtendableIllness(route.params.illness, today);
  const replan = useReplan({ closes: 'sheet' });
  const [startDate, setStartDate] = useState(illness?.startDate ?? today);
  const pastDayCount = countDaysBetween(startDate, today);
  const [remainingDayCount, setRemainingDayCount] = useState(
    illness ? Math.max(1, illness.dayCount - pastDayCount + 1) : DEFAULT_DAY_COUNT,
  );
  const dayCount = Math.min(pastDayCount + remainingDayCount, MAX_DAY_COUNT);
  const endDay = formatDay(getRangeEndDate({ startDate, dayCount }));
  const startOptions = PAST_DAY_COUNTS.map((count) => ({
    value: addDays(today, -count),
    label: t(`illness.since.${count}`),
  }));

  return (
    <Sheet
      title={t(illness ? 'illness.extendTitle' : 'illness.title')}
      body={t('illness.body')}
      onClose={navigation.goBack}
      footer={
        <Button
          fill
          label={t('illness.confirm', { count: dayCount })}
          onPress={() => replan({ type: 'reportIllness', startDate, dayCount })}
        />
      }
    >
      {illness ? null : (
        <Field label={t('illness.sinceLabel')}>
          <ChoiceGroup
            label={t('illness.sinceLabel')}
            options={startOptions}
            value={startDate}
            onChange={setStartDate}
          />
        </Field>
      )}
      <Field
        hint={t(dayCount < MAX_DAY_COUNT ? 'illness.until' : 'illness.untilLimit', { day: endDay })}
      >
        <Stepper
          variant="display"
          label={t('illness.dayCount')}
          value={dayCount - pastDayCount}
          range={{ min: 1, max: MAX_DAY_COUNT - pastDayCount }}
          onChange={setRemainingDayCount}
        />
      </Field>
      <Banner
        tone="neutral"
        icon={Stethoscope}
        title={t('illness.adviceTitle')}
        body={t('illness.adviceBody')}
      />
    </Sheet>
  );
}
