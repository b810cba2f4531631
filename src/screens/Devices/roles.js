import Bike from 'lucide-react-native/icons/bike';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Zap from 'lucide-react-native/icons/zap';

/** Each role's icon, and the fields of the device snapshot that hold its status and reading. */
export const ROLES = {
  trainer: {
    icon: Bike,
    statusField: 'trainerStatus',
    readingField: 'trainerPowerW',
    unitKey: 'common.watts',
  },
  powerMeter: {
    icon: Zap,
    statusField: 'powerMeterStatus',
    readingField: 'meterPowerW',
    unitKey: 'common.watts',
  },
  heartRate: {
    icon: HeartPulse,
    statusField: 'heartRateStatus',
    readingField: 'heartRateBpm',
    unitKey: 'common.bpm',
  },
  cadence: {
    icon: RotateCw,
    statusField: 'cadenceStatus',
    readingField: 'cadenceRpm',
    unitKey: 'common.rpm',
  },
};
