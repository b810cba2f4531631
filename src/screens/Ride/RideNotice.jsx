import Activity from 'lucide-react-native/icons/activity';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { describeEffort } from '../../coach';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getUnitLabel, toDisplayUnit } from '../../format';
import { useDevices } from '../../hooks/useDevices';
import { selectRider } from '../../store';
import { createStylesHook, radii, spacing } from '../../theme';
import { findNotice } from './findNotice';
import { LiveText } from './LiveText';
import { useRide, useRideValue } from './RideContext';

const METERS_PER_KM = 1000;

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
  const styles = useStyles();
  const { retakeControl } = useDevices();
  const ftpW = useRideValue((snapshot) => snapshot.referenceFtpW);
  const notice = useNotice();
  if (!notice) return fallback;

  const { key, icon, isWarning, action } = notice;
  const color = isWarning ? 'caution' : 'accent';
  return (
    <Row gap="md" style={[styles.card, isWarning && styles.warning]}>
      {icon ? <Icon glyph={icon} color={color} size={22} /> : null}
      <Stack fill accessible role="alert">
        <Text variant="eyebrow" color={color}>
          {t(`indoor.notices.${key}.title`)}
        </Text>
        <Text style={styles.body}>{t(`indoor.notices.${key}.body`, { ftpW })}</Text>
      </Stack>
      {action ? (
        <Button
          isCompact
          variant="tinted"
          label={t(`indoor.controls.${action}`)}
          onPress={action === 'finish' ? onFinish : retakeControl}
        />
      ) : null}
    </Row>
  );
}

function StepAdvice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { units } = useSelector(selectRider);
  const { isManual } = useRide().setup;
  const step = useRideValue(({ intervals, stepIndex }) => intervals[stepIndex]);
  const formatDistance = (distanceM) => toDisplayUnit(distanceM, 'distance', units).toFixed(1);

  function selectTitle({ speedKmh, distanceM }) {
    if (speedKmh === null) return t('indoor.feel');
    const speed = t(`indoor.speed.${units}`, { value: formatDistance(speedKmh * METERS_PER_KM) });
    return `${speed} · ${formatDistance(distanceM)} ${getUnitLabel('distance', units)}`;
  }

  const freeRideAdvice = t(isManual ? 'indoor.manualAdvice' : 'indoor.freeRideAdvice');
  return (
    <Row gap="md" style={styles.card}>
      <Icon glyph={Activity} color="accent" size={22} />
      <Stack fill accessible>
        <LiveText variant="eyebrow" color="accent" selectText={selectTitle} />
        <Text style={styles.body}>{step ? describeEffort(step.targetPctFtp) : freeRideAdvice}</Text>
      </Stack>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 70,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  warning: { backgroundColor: colors.cautionTint },
  body: { lineHeight: 19 },
}));
