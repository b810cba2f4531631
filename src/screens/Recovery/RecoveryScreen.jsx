import Settings2 from 'lucide-react-native/icons/settings-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useTask } from '../../hooks/useTask';
import {
  enableRecovery,
  readHealthStore,
  refreshRiderState,
  selectIsAdaptationLocked,
  selectRecoveryConsentId,
} from '../../store';
import { RecoveryConsent } from './RecoveryConsent';
import { RecoveryLockedState } from './RecoveryLockedState';
import { RecoveryOverview } from './RecoveryOverview';
import { useSwitchOff } from './useSwitchOff';

/**
 * Recovery against the rider's own normal. It can be switched off in every state.
 *
 * @param {{ navigation: object }} props
 */
export function RecoveryScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectRecoveryConsentId) !== null;
  const isLocked = useSelector(selectIsAdaptationLocked);
  const { runTask, isBusy: isConnecting } = useTask();
  const { switchCard, switchOffSheet } = useSwitchOff();

  useEffect(() => {
    dispatch(readHealthStore('recovery'));
  }, [dispatch]);

  async function refreshRecovery() {
    await dispatch(readHealthStore('recovery'));
    await dispatch(refreshRiderState());
  }

  const settingsButton = (
    <IconButton
      icon={Settings2}
      label={t('recovery.sources.title')}
      onPress={() => navigation.navigate('RecoverySettings')}
    />
  );

  return (
    <>
      <Screen
        // A new key returns the scroll position to the top when the switch changes the content.
        key={String(isEnabled)}
        onRefresh={refreshRecovery}
        header={
          <BackHeader
            title={t('recovery.title')}
            onBack={navigation.goBack}
            action={isEnabled && !isLocked ? settingsButton : null}
          />
        }
      >
        {isEnabled ? (
          <>
            {isLocked ? <RecoveryLockedState /> : <RecoveryOverview isConnecting={isConnecting} />}
            {switchCard}
          </>
        ) : (
          <RecoveryConsent onEnable={() => runTask(() => dispatch(enableRecovery()))} />
        )}
      </Screen>
      {switchOffSheet}
    </>
  );
}
