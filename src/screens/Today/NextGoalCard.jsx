import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { selectPlan } from '../../store';
import { DayCard } from './DayCard';

/** Shown once the goal has passed. */
export function NextGoalCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings, sessions } = useSelector(selectPlan);
  const wasRidden = sessions.some(({ role, status }) => role === 'goalEvent' && status === 'done');
  return (
    <DayCard
      icon={Flag}
      title={t(wasRidden ? 'today.goalDone' : 'today.goalPassed', {
        name: settings.goalEvent.name,
      })}
      body={t('today.nextGoalBody')}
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
