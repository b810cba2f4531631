import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { BackHeader } from '../../components/Header';
import { Headline } from '../../components/Headline';
import { List, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { formatFullDate, toLocalDate } from '../../format';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectIsAdaptationLocked, selectPendingCommands, selectUser, signOut } from '../../store';
import { BodyForm } from './BodyForm';
import { TrainingValues } from './TrainingValues';

/**
 * The rider's numbers, subscription and sign-out.
 *
 * @param {{ navigation: object }} props
 */
export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { email, ftpW, weightKg, subscription, subscriptionExpiresAt } = useSelector(selectUser);
  const isLocked = useSelector(selectIsAdaptationLocked);
  const pendingCount = useSelector(selectPendingCommands).length;
  const form = useForm({ defaultValues: { ftpW, weightKg } });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  const [signOutStage, setSignOutStage] = useState('idle');
  const expiryDay = subscriptionExpiresAt && formatFullDate(toLocalDate(subscriptionExpiresAt));

  function confirmSignOut() {
    setSignOutStage('signingOut');
    dispatch(signOut());
  }

  return (
    <FormProvider {...form}>
      <Screen header={<BackHeader title={t('profile.title')} onBack={navigation.goBack} />}>
        <Headline titleKey="profile.headline" body={email} />
        <BodyForm />
        <TrainingValues />
        <Card isFlush>
          <List>
            <ListRow
              icon={Bluetooth}
              title={t('devices.title')}
              subtitle={t('devices.hint')}
              onPress={() => navigation.navigate('Devices')}
            />
            <ListRow
              icon={Link}
              title={t('connections.title')}
              subtitle={t('connections.hint')}
              onPress={() => navigation.navigate('Connections')}
            />
            <ListRow
              icon={Sparkles}
              title={t(`profile.subscriptions.${subscription}.title`)}
              subtitle={t(`profile.subscriptions.${subscription}.body`, { day: expiryDay })}
              onPress={isLocked ? () => navigation.navigate('Paywall') : undefined}
            />
          </List>
        </Card>
        <Button
          variant="raised"
          icon={LogOut}
          label={t('profile.signOut')}
          isBusy={signOutStage === 'signingOut'}
          onPress={() => setSignOutStage('confirming')}
        />
      </Screen>
      {signOutStage === 'confirming' ? (
        <ConfirmSheet
          title={t('profile.signOutTitle')}
          body={
            pendingCount > 0
              ? t('profile.signOutPending', { count: pendingCount })
              : t('profile.signOutBody')
          }
          confirmLabel={t('profile.signOut')}
          onConfirm={confirmSignOut}
          onCancel={() => setSignOutStage('idle')}
        />
      ) : null}
      {discardSheet}
    </FormProvider>
  );
}
