import { KMH_PER_MPS } from '@peakward/training';
import Activity from 'lucide-react-native/icons/activity';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeEffort } from '../../coach';
import { Button } from '../../components/Button';
import { useDevices } from '../../hooks/useDevices';
import { selectRider } from '../../store';
import { formatMetric, formatRoadDistance } from '../Outdoor/metricText';
import { findNotice } from './findNotice';
import { NoticeCard } from './NoticeCard';
import { useRide, useRideValue } from './RideContext';

function useNotice() {
  const ride = useRide();
  const devices = useDevices();
  const subscribe = useCallback(
    (onChange) => {
      const unsubscribers = [ride.subscribe(onChange), devices.subscribe(onChange)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [ride, devices],
  );
  return useSyncExternalStore(subscribe, () =>
    findNotice(ride.getSnapshot(), ride.setup.isManual ? {} : devices.getSnapshot()),
  );
}

/**
 * What needs the rider's attention or, when nothing does, the speed and how the step should feel.
 *
 * @param {{ onFinish: () => void, fallback?: import('react').ReactNode }} props `fallback` replaces
 *   the speed and the advice.
 */
export function RideNotice({ onFinish, fallback = <StepAdvice /> }) {
  const { t } = useTranslation();
  const { retakeControl } = useDevices();
  const ftpW = useRideValue((snapshot) => snapshot.referenceFtpW);
  const notice = useNotice();
  if (!notice) return fallback;

  const { key, icon, isWarning, action } = notice;
  return (
    <NoticeCard
      role="alert"
      icon={icon}
      isWarning={isWarning}
      selectTitle={() => t(`indoor.notices.${key}.title`)}
      body={t(`indoor.notices.${key}.body`, { ftpW })}
    >
      {action ? (
        <Button
          isCompact
          variant="tinted"
          label={t(`indoor.controls.${action}`)}
          onPress={action === 'finish' ? onFinish : retakeControl}
        />
      ) : null}
    </NoticeCard>
  );
}

function StepAdvice() {
  const { t } = useTranslation();
  const { units } = useSelector(selectRider);
  const { isManual } = useRide().setup;
  const step = useRideValue(({ intervals, stepIndex }) => intervals[stepIndex]);

  function selectTitle({ speedKmh, distanceM }) {
    if (speedKmh === null) return t('indoor.feel');
    const speed = formatMetric(speedKmh / KMH_PER_MPS, 'speed', units);
    return `${speed} · ${formatRoadDistance(distanceM, units)}`;
  }

  const freeRideAdvice = t(isManual ? 'indoor.manualAdvice' : 'indoor.freeRideAdvice');
  return (
    <NoticeCard
      icon={Activity}
      selectTitle={selectTitle}
      body={step ? describeEffort(step.targetPctFtp) : freeRideAdvice}
    />
  );
}
