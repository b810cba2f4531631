import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { Banner } from '../../components/Banner';
import { formatDuration } from '../../format';
import { useSportTranslation } from '../../hooks/useSportTranslation';

const MIN_REPORTED_GAP_S = 60;

/**
 * Says which of an outdoor recording's measurements are incomplete or were left out.
 *
 * @param {{
 *   results: import('../../recording/outdoor/results').OutdoorResults,
 *   activity: import('@peakward/training').Activity
 * }} props
 */
export function OutdoorNotices({ results: { setup, untrackedS, isPowerDiscarded }, activity }) {
  const { t } = useSportTranslation(activity.sport);
  const hasLostDistance = setup.outdoor.hasGps && !activity.distanceM;
  const notices = [
    hasLostDistance && { key: 'noDistance', icon: LocateOff },
    !hasLostDistance && untrackedS >= MIN_REPORTED_GAP_S && { key: 'gap', icon: LocateOff },
    isPowerDiscarded && { key: 'noPower', icon: BluetoothOff },
  ];
  return notices
    .filter(Boolean)
    .map(({ key, icon }) => (
      <Banner
        key={key}
        tone="caution"
        icon={icon}
        title={t(`outdoor.summary.${key}.title`, { duration: formatDuration(untrackedS) })}
        body={t(`outdoor.summary.${key}.body`)}
      />
    ));
}
