import { useTranslation } from 'react-i18next';
import { Headline } from '../../components/Headline';
import { PairingLayout } from '../Devices/PairingLayout';
import { SENSOR_ROLES_BY_SPORT } from '../Outdoor/sensorRoles';

/**
 * Pairs the sensors of one sport, before or during an outdoor recording.
 *
 * @param {{ route: { params: { sport: 'run' | 'cycle' } } }} props
 */
export function OutdoorSensorsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <PairingLayout
      title={t('outdoor.sensors.title')}
      roles={SENSOR_ROLES_BY_SPORT[route.params.sport]}
    >
      <Headline titleKey="outdoor.sensors.headline" body={t('outdoor.sensors.body')} />
    </PairingLayout>
  );
}
