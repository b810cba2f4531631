import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { List } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useDeviceConnections } from '../../hooks/useDevices';
import { DeviceRow } from './DeviceRow';
import { DeviceSheet } from './DeviceSheet';
import { RadioBanner } from './RadioBanner';
import { ROLES } from './roles';
import { ScanSheet } from './ScanSheet';

/**
 * A screen that connects the devices and lists them by role, below its children.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} props.children
 * @param {(pairTrainer: () => void) => import('react').ReactNode} [props.renderFooter]
 * @param {import('../../bluetooth/types').Role[]} [props.roles]
 */
export function PairingLayout({ title, children, renderFooter, roles = Object.keys(ROLES) }) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const openScan = (role) => setSheet({ type: 'scan', role });
  const footer = renderFooter?.(() => openScan('trainer'));
  useDeviceConnections();

  return (
    <>
      <Screen header={<BackHeader title={title} onBack={navigation.goBack} />} footer={footer}>
        <RadioBanner />
        {children}
        <Card isFlush>
          <List>
            {roles.map((role) => (
              <DeviceRow
                key={role}
                role={role}
                onPair={() => openScan(role)}
                onOpen={() => setSheet({ type: 'device', role })}
              />
            ))}
          </List>
        </Card>
      </Screen>
      {sheet?.type === 'scan' ? <ScanSheet role={sheet.role} onClose={closeSheet} /> : null}
      {sheet?.type === 'device' ? (
        <DeviceSheet
          role={sheet.role}
          onReplace={() => openScan(sheet.role)}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
