import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { List, ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useDeviceConnections } from '../../hooks/useDevices';
import { preferencesChanged, selectOutdoorOptions } from '../../store';
import { DeviceStatus } from '../Devices/DeviceRow';
import { ROLES } from '../Devices/roles';
import { usePairedRoles } from '../Outdoor/sensorRoles';

/**
 * The paired sensors and the recording's options. Bluetooth stays unused until a sensor is paired.
 *
 * @param {{ sport: 'run' | 'cycle', hasGps: boolean }} props
 */
export function OptionsCard({ sport, hasGps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pairedRoles = usePairedRoles(sport);
  const openSensors = () => navigation.navigate('OutdoorSensors', { sport });
  useDeviceConnections(pairedRoles.length > 0);

  return (
    <Card isFlush>
      <List>
        {pairedRoles.length === 0 ? (
          <ListRow
            icon={Bluetooth}
            title={t('outdoor.sensors.title')}
            subtitle={t(`outdoor.sensors.hint.${sport}`)}
            onPress={openSensors}
          />
        ) : null}
        {pairedRoles.map((role) => (
          <ListRow
            key={role}
            icon={ROLES[role].icon}
            title={t(`devices.roles.${role}.name`)}
            accessory={<DeviceStatus role={role} />}
            onPress={openSensors}
          />
        ))}
        <OptionRow name="hasVoice" icon={Volume2} />
        {hasGps ? <OptionRow name="hasAutoPause" icon={CirclePause} /> : null}
      </List>
    </Card>
  );
}

function OptionRow({ name, icon }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const options = useSelector(selectOutdoorOptions);
  return (
    <SwitchRow
      icon={icon}
      title={t(`outdoor.options.${name}.title`)}
      subtitle={t(`outdoor.options.${name}.hint`)}
      value={options[name]}
      onChange={(value) => dispatch(preferencesChanged({ [name]: value }))}
    />
  );
}
