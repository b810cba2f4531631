import { countDaysBetween } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { formatDay } from '../../format';
import { useReplan } from '../../hooks/useReplan';
import { getRangeEndDate } from '../../plan/dateRanges';
import { selectToday } from '../../store';
import { DayCard } from './DayCard';

/**
 * Rest advice during an illness and just after it, with "Still ill" and "Better already".
 *
 * @param {{ illness: import('@peakward/training').DateRange, isIll: boolean }} props
 */
export function IllnessCard({ illness, isIll }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const replan = useReplan();
  const today = useSelector(selectToday);
  const { startDate } = illness;
  const endIllness = () =>
    replan({ type: 'reportIllness', startDate, dayCount: countDaysBetween(startDate, today) });

  return (
    <DayCard
      icon={Thermometer}
      title={
        isIll
          ? t('illness.restingUntil', { day: formatDay(getRangeEndDate(illness)) })
          : t('illness.recovering')
      }
      body={t(isIll ? 'illness.restingBody' : 'illness.recoveringBody')}
    >
      <Button
        fill
        isCompact
        variant="secondary"
        label={t('illness.stillIll')}
        onPress={() => navigation.navigate('Illness', { illness })}
      />
      {isIll ? (
        <Button fill isCompact variant="tinted" label={t('illness.better')} onPress={endIllness} />
      ) : null}
    </DayCard>
  );
}
