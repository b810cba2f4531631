import { countDaysBetween } from '@peakward/training';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { selectPlan, selectToday } from '../../store';
import { DayCard } from './DayCard';

const RECOVERY_DAY_COUNT = 7;

/** Shown once the goal has passed. */
export function NextGoalCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings, sessions } = useSelector(selectPlan);
  const isRecovering =
    countDaysBetween(settings.goalEvent.date, useSelector(selectToday)) <= RECOVERY_DAY_COUNT;
  const wasRidden = sessions.some(({ role, status }) => role === 'goalEvent' && status === 'done');
  return (
    <DayCard
      icon={Flag}
      title={t(wasRidden ? 'today.goalDone' : 'today.goalPassed', {
        name: settings.goalEvent.name,
      })}
      body={t(isRecovering ? 'today.nextGoalBody' : 'today.maintenanceBody')}
    >
      <Button
        fill
        isCompact
        variant="tinted"
        label={t('today.nextGoal')}
        onPress={() => navigation.navigate('NextGoal')}
      />
    </DayCard>
  );
}
