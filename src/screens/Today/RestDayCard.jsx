import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { selectToday } from '../../store';
import { DayCard } from './DayCard';

/** A day without riding, and the way to add some. */
export function RestDayCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useSelector(selectToday);
  return (
    <DayCard icon={Coffee} title={t('plan.restDay')} body={t('today.restBody')}>
      <Button
        fill
        isCompact
        variant="tinted"
        label={t('today.haveTime')}
        onPress={() => navigation.navigate('AddSession', { date })}
      />
      <Button
        fill
        isCompact
        variant="secondary"
        label={t('illness.report')}
        onPress={() => navigation.navigate('Illness')}
      />
    </DayCard>
  );
}
