import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { api } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { MessageState } from '../../components/MessageState';
import {
  selectIsAdaptationLocked,
  selectIsOnline,
  selectIsRecoveryDeletionPending,
  selectSyncError,
} from '../../store';
import { PrivacyCard } from './PrivacyCard';
import { RecoveryLockedState } from './RecoveryLockedState';
import { SwitchCard } from './SwitchCard';

/**
 * Recovery while it is off: what it gives, the switch, and the terms. A server outside the EU offers
 * none of them.
 *
 * @param {{ onEnable: () => void }} props
 */
export function RecoveryConsent({ onEnable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useSelector(selectIsAdaptationLocked);
  const isOnline = useSelector(selectIsOnline);
  const isDeletionPending = useSelector(selectIsRecoveryDeletionPending);
  const hasSyncFailed = useSelector(selectSyncError) !== null;
  const isUnavailable = api.endpoints.getRecoverySwitch.useQuery().data?.isAvailable === false;

  if (isUnavailable && !isDeletionPending) {
    return (
      <MessageState
        icon={Globe}
        title={t('recovery.unavailable.title')}
        body={t('recovery.unavailable.body')}
      >
        <Button
          variant="raised"
          label={t('recovery.unavailable.back')}
          onPress={navigation.goBack}
        />
      </MessageState>
    );
  }

  return (
    <>
      {isLocked ? (
        <RecoveryLockedState />
      ) : (
        <Headline titleKey="recovery.consent.headline" body={t('recovery.consent.body')} />
      )}
      {isDeletionPending && (!isOnline || hasSyncFailed) ? (
        <Banner
          tone="caution"
          icon={CloudOff}
          title={t('recovery.consent.deletionTitle')}
          body={t('recovery.consent.deletionBody')}
        />
      ) : null}
      <SwitchCard
        isOn={false}
        isDisabled={isUnavailable || !isOnline}
        hint={t(isOnline ? 'recovery.switch.hintOff' : 'recovery.switch.hintOffline')}
        onToggle={
          isLocked ? () => navigation.navigate('Paywall', { feature: 'recovery' }) : onEnable
        }
      />
      <PrivacyCard />
    </>
  );
}
