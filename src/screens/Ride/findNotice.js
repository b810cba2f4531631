import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Gauge from 'lucide-react-native/icons/gauge';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/**
 * @typedef {object} Notice
 * @property {string} key Below `indoor.notices`.
 * @property {import('react').ComponentType} [icon] A notice with an action has no room for one.
 * @property {boolean} [isWarning]
 * @property {'finish' | 'retakeControl'} [action]
 */

/** Most urgent first. A stopped ride leads, because its notice holds the way to finish. */
const NOTICES = [
  {
    key: 'completeAndPaused',
    action: 'finish',
    isActive: ({ ride }) => ride.status === 'paused' && ride.isWorkoutComplete,
  },
  {
    key: 'paused',
    action: 'finish',
    isActive: ({ ride }) => ride.status === 'paused' || ride.status === 'ended',
  },
  { key: 'autoPaused', action: 'finish', isActive: ({ ride }) => ride.status === 'autoPaused' },
  {
    key: 'journalFailing',
    icon: TriangleAlert,
    isWarning: true,
    isActive: ({ ride }) => ride.isJournalFailing,
  },
  {
    key: 'radioOff',
    icon: BluetoothOff,
    isWarning: true,
    isActive: ({ devices }) => devices.radioState === 'off',
  },
  {
    key: 'radioDenied',
    icon: BluetoothOff,
    isWarning: true,
    isActive: ({ devices }) => devices.radioState === 'denied',
  },
  {
    key: 'trainerDropped',
    icon: BluetoothSearching,
    isWarning: true,
    isActive: ({ devices }) => devices.trainerStatus === 'reconnecting',
  },
  {
    key: 'trainerConnecting',
    icon: BluetoothSearching,
    isWarning: true,
    isActive: ({ devices }) => devices.trainerStatus === 'connecting',
  },
  {
    key: 'meterDropped',
    icon: BluetoothSearching,
    isWarning: true,
    isActive: ({ devices }) => devices.powerMeterStatus === 'reconnecting',
  },
  { key: 'complete', action: 'finish', isActive: ({ ride }) => ride.isWorkoutComplete },
  {
    key: 'controlLost',
    isWarning: true,
    action: 'retakeControl',
    isActive: ({ devices }) => devices.controlStatus === 'lost',
  },
  {
    key: 'controlRefused',
    isWarning: true,
    action: 'retakeControl',
    isActive: ({ devices }) => devices.controlStatus === 'refused',
  },
  {
    key: 'controlUnsupported',
    icon: Gauge,
    isActive: ({ devices }) => devices.controlStatus === 'unsupported',
  },
  {
    key: 'ergReleased',
    icon: RotateCw,
    isWarning: true,
    isActive: ({ ride, devices }) => ride.isErgReleased && devices.controlStatus === 'active',
  },
  { key: 'test', icon: Gauge, isActive: ({ ride }) => ride.isTestStep },
  {
    key: 'ftpAssumed',
    icon: Gauge,
    isActive: ({ ride }) => ride.isFtpAssumed && ride.stepIndex !== null,
  },
];

/**
 * @param {import('../../recording/types').RideSnapshot} ride
 * @param {Partial<import('../../bluetooth/deviceManager').DeviceSnapshot>} devices Empty on a manual ride.
 * @returns {Notice | undefined} The one thing that the rider most needs to know.
 */
export function findNotice(ride, devices) {
  return NOTICES.find(({ isActive }) => isActive({ ride, devices }));
}
