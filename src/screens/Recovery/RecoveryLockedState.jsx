import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { LockedState } from '../Paywall/LockedState';

/** What recovery gives a rider who has no subscription. */
export function RecoveryLockedState() {
  const { t } = useTranslation();
  return (
    <LockedState
      feature="recovery"
      icon={HeartPulse}
      title={t('recovery.locked.title')}
      body={t('recovery.consent.body')}
    />
  );
}
