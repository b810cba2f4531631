import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Field } from '../../components/Field';
import { List, ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { formatPace } from '../../format';
import { selectSport, selectUser, updateProfile } from '../../store';
import { StrengthTablePicker } from '../Progress/StrengthCard';

/** The values that only some riders need: how they pace rides, heart rates, pace and the strength table. */
export function TrainingValues() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const isRunner = useSelector(selectSport) === 'run';
  const targetOptions = [
    { value: true, label: t('profile.byPower') },
    { value: false, label: t('profile.byHeartRate') },
  ];

  return (
    <>
      {isRunner ? null : (
        <Card>
          <Stack gap="lg">
            <Field label={t('profile.targets')} hint={t('profile.targetsHint')}>
              <ChoiceGroup
                label={t('profile.targets')}
                options={targetOptions}
                value={user.hasPowerMeter}
                onChange={(hasPowerMeter) => dispatch(updateProfile({ hasPowerMeter }))}
              />
            </Field>
            {user.strengthTable ? (
              <Field label={t('progress.table')}>
                <StrengthTablePicker />
              </Field>
            ) : null}
          </Stack>
        </Card>
      )}
      <Card isFlush>
        <List>
          <ListRow
            icon={HeartPulse}
            title={t('profile.heartRate')}
            subtitle={user.thresholdHr ? t('profile.heartRateSummary', user) : t('profile.notSet')}
            onPress={() => navigation.navigate('HeartRate')}
          />
          {isRunner || user.thresholdPaceSPerKm ? (
            <ListRow
              icon={Timer}
              title={t('athlete.pace.label')}
              subtitle={
                user.thresholdPaceSPerKm
                  ? formatPace(user.thresholdPaceSPerKm, user.units)
                  : t('profile.notSet')
              }
              onPress={() => navigation.navigate('Pace')}
            />
          ) : null}
        </List>
      </Card>
    </>
  );
}
