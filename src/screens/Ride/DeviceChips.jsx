import { useNavigation } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDeviceValue } from '../../hooks/useDevices';
import { createStylesHook, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { ROLES } from '../Devices/roles';
import { useRide } from './RideContext';

/** With less of the screen's width for each, chips fit beside the mode switch only as icons. */
const MIN_WIDTH_PER_LABELLED_CHIP = 185;

/** Whether each paired device is connected. A tap opens pairing over the ride. */
export function DeviceChips() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isManual } = useRide().setup;
  const pairedDevices = useDeviceValue((snapshot) => snapshot.pairedDevices);
  const roles = Object.keys(ROLES).filter((role) => pairedDevices[role]);
  const hasLabels = useSafeAreaFrame().width >= roles.length * MIN_WIDTH_PER_LABELLED_CHIP;
  const emptyChip = <Chip color="secondary" icon={BluetoothOff} label={t('indoor.chips.manual')} />;

  if (isManual) return <View style={styles.chips}>{emptyChip}</View>;
  return (
    <Touchable
      accessibilityHint={t('indoor.chips.hint')}
      onPress={() => navigation.navigate('Devices')}
      style={styles.chips}
    >
      {roles.length === 0 ? emptyChip : null}
      {roles.map((role) => (
        <DeviceChip key={role} role={role} hasLabel={hasLabels} />
      ))}
    </Touchable>
  );
}

function DeviceChip({ role, hasLabel }) {
  const { t } = useTranslation();
  const status = useDeviceValue((snapshot) => snapshot[ROLES[role].statusField]);
  const isConnected = status === 'connected';
  const name = t(`indoor.chips.${role}`);
  const connectedIcon = hasLabel ? null : ROLES[role].icon;
  return (
    <Chip
      color={isConnected ? 'good' : 'caution'}
      icon={isConnected ? connectedIcon : BluetoothOff}
      label={hasLabel ? name : null}
      accessibilityLabel={`${name}: ${t(`devices.statuses.${status}`)}`}
    />
  );
}

function Chip({ color, icon, label, accessibilityLabel }) {
  const styles = useStyles();
  return (
    <Row gap="xs" aria-label={accessibilityLabel} style={styles.chip}>
      {icon ? (
        <Icon glyph={icon} color={color} size={label ? 12 : 16} />
      ) : (
        <View style={styles.dot} />
      )}
      {label ? (
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.label}
        >
          {label}
        </Text>
      ) : null}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  chips: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
  chip: {
    flexShrink: 1,
    minHeight: 28,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.good },
  label: { flexShrink: 1, fontSize: 12 },
}));
