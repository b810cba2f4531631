import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDeviceValue } from '../../hooks/useDevices';
import { useSportTranslation } from '../../hooks/useSportTranslation';
import { ROLES } from '../Devices/roles';
import { NoticeCard } from '../Ride/NoticeCard';
import { useRide, useRideValue } from '../Ride/RideContext';
import { usePairedRoles } from './sensorRoles';

/** Most urgent first. */
const NOTICES = [
  {
    key: 'journalFailing',
    icon: TriangleAlert,
    isWarning: true,
    isActive: (ride) => ride.isJournalFailing,
  },
  {
    key: 'complete',
    icon: CircleCheck,
    isActive: (ride) => ride.isWorkoutComplete && ride.status === 'paused',
  },
  { key: 'paused', icon: CirclePause, isActive: (ride) => ride.status === 'paused' },
  { key: 'autoPaused', icon: CirclePause, isActive: (ride) => ride.status === 'autoPaused' },
  {
    key: 'noAccess',
    icon: LocateOff,
    isWarning: true,
    isActive: ({ hasGps, gpsSignal }) => hasGps && (gpsSignal === 'denied' || gpsSignal === 'off'),
  },
  {
    key: 'signalLost',
    icon: LocateOff,
    isWarning: true,
    isActive: (ride) => ride.gpsSignal === 'lost',
  },
  {
    key: 'sensorDropped',
    icon: BluetoothSearching,
    isWarning: true,
    isActive: (ride) => ride.hasDroppedSensor,
  },
];

/** The one thing that the user most needs to know, if there is any. */
export function OutdoorNotice() {
  const { sport, hasGps } = useRide().setup.outdoor;
  const { t } = useSportTranslation(sport);
  const roles = usePairedRoles(sport);
  const hasDroppedSensor = useDeviceValue((snapshot) =>
    roles.some((role) => snapshot[ROLES[role].statusField] === 'reconnecting'),
  );
  const notice = useRideValue((snapshot) =>
    NOTICES.find(({ isActive }) => isActive({ ...snapshot, hasGps, hasDroppedSensor })),
  );
  if (!notice) return null;

  const { key, icon, isWarning } = notice;
  return (
    <NoticeCard
      role="alert"
      icon={icon}
      isWarning={isWarning}
      selectTitle={() => t(`outdoor.notices.${key}.title`)}
      body={t(`outdoor.notices.${key}.body`)}
    />
  );
}
