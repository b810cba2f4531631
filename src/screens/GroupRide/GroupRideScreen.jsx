import { LIMITS, parseInviteCode } from '@peakward/training';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { api, describeApiError } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { TextField } from '../../components/Field';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { selectIsOnline, selectPlanId, selectToday } from '../../store';
import { getZoneColor } from '../../theme';
import { selectHostableSessions } from './groupSessions';
import { RoadHero } from './RoadHero';
import { showGroupScreen } from './showGroupScreen';

const ILLUSTRATED_RIDERS = [
  { gapS: 9, pctFtp: 100 },
  { gapS: 1, pctFtp: 85 },
  { gapS: -1, pctFtp: 115 },
  { gapS: -8, pctFtp: 65 },
].map(({ gapS, pctFtp }) => ({ id: String(gapS), gapS, color: getZoneColor(pctFtp) }));

/**
 * Hosts a group ride, or joins one by its code.
 *
 * @param {{ navigation: object }} props
 */
export function GroupRideScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const planId = useSelector(selectPlanId);
  const today = useSelector(selectToday);
  const todaysSession = useSelector(selectHostableSessions).find(({ date }) => date === today);
  const [createGroupRide, { isLoading, error }] = api.endpoints.createGroupRide.useMutation();

  async function hostRide() {
    const session = todaysSession ? { planId, sessionId: todaysSession.id } : null;
    const { data } = await createGroupRide({ body: { session } });
    if (data) showGroupScreen(navigation, 'GroupLobby', { rideId: data.ride.id });
  }

  return (
    <Screen header={<BackHeader title={t('groupRide.title')} onBack={navigation.goBack} />}>
      <Headline
        titleKey="groupRide.start.headline"
        body={t('groupRide.start.body', { max: LIMITS.groupRiderCount.max })}
      />
      {isOnline ? null : (
        <Banner
          icon={WifiOff}
          tone="caution"
          title={t('common.offline')}
          body={t('groupRide.start.offline')}
        />
      )}
      <RoadHero riders={ILLUSTRATED_RIDERS} isMoving>
        <Button
          icon={Users}
          label={t('groupRide.start.host')}
          isBusy={isLoading}
          isDisabled={!isOnline}
          onPress={hostRide}
        />
        {error ? <ErrorText>{describeApiError(error)}</ErrorText> : null}
      </RoadHero>
      <CodeCard onSubmit={(inviteCode) => navigation.navigate('GroupInvite', { inviteCode })} />
    </Screen>
  );
}

function CodeCard({ onSubmit }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'code',
    rules: {
      validate: (text) => parseInviteCode(text) !== null || t('groupRide.start.invalidCode'),
    },
  });
  const submit = handleSubmit(({ code }) => onSubmit(parseInviteCode(code)));

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('groupRide.start.codeTitle')}
      </Text>
      <TextField
        label={t('groupRide.start.code')}
        hint={t('groupRide.start.codeHint')}
        error={fieldState.error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="join"
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
      />
      <Button isCompact variant="tinted" label={t('groupRide.start.join')} onPress={submit} />
    </Card>
  );
}
