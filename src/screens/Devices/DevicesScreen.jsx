import { useTranslation } from 'react-i18next';
import { Headline } from '../../components/Headline';
import { PairingLayout } from './PairingLayout';

/** Pairing from the profile, or during a ride. */
export function DevicesScreen() {
  const { t } = useTranslation();
  return (
    <PairingLayout title={t('devices.title')}>
      <Headline titleKey="devices.headline" body={t('devices.body')} />
    </PairingLayout>
  );
}
