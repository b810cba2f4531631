import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook, radii, spacing } from '../../theme';
import { useRide, useRideValue } from '../Ride/RideContext';
import { formatMetric, getSpeedMetric } from './metricText';

/**
 * The last split, skip or finish, and pause.
 *
 * @param {{ onOpenSplits: () => void, onFinish: () => void }} props
 */
export function OutdoorControls({ onOpenSplits, onFinish }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ride = useRide();
  const { hasGps } = ride.setup.outdoor;
  const isRecording = useRideValue(({ status }) => status === 'riding');
  const canSkip = useRideValue(({ stepIndex }) => stepIndex !== null) && isRecording;
  const label = t(canSkip ? 'indoor.controls.skip' : 'indoor.controls.finish');

  return (
    <Row gap="sm" justify="center" style={styles.controls}>
      {hasGps ? <LastSplitButton onPress={onOpenSplits} /> : null}
      <Touchable
        aria-label={label}
        onPress={() => (canSkip ? ride.skipStep() : onFinish())}
        style={[styles.button, !hasGps && styles.wide]}
      >
        <Icon glyph={canSkip ? SkipForward : Square} size={canSkip ? 22 : 16} />
        {canSkip && hasGps ? null : (
          <Text variant="strong" maxFontSizeMultiplier={1}>
            {label}
          </Text>
        )}
      </Touchable>
      <Touchable
        aria-label={t(isRecording ? 'indoor.controls.pause' : 'indoor.controls.resume')}
        onPress={() => (isRecording ? ride.pause() : ride.resume())}
        style={[styles.button, styles.primary]}
      >
        <Icon glyph={isRecording ? Pause : Play} size={28} />
      </Touchable>
    </Row>
  );
}

function LastSplitButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sport, units } = useRide().setup.outdoor;
  const split = useRideValue(({ splits }) => splits.at(-1));
  return (
    <Touchable onPress={() => onPress()} style={[styles.button, styles.wide]}>
      <Icon glyph={ListOrdered} color="accent" />
      <Stack fill>
        <Text
          variant="caption"
          color={split ? 'secondary' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {t(split ? 'outdoor.splits.last' : 'outdoor.splits.title')}
        </Text>
        {split ? (
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1}>
            {formatMetric(split.distanceM / split.durationS, getSpeedMetric(sport), units)}
          </Text>
        ) : null}
      </Stack>
    </Touchable>
  );
}

// Larger than `IconButton`, for a hand that is moving.
const useStyles = createStylesHook((colors) => ({
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    height: 54,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  wide: { flex: 1 },
  primary: { width: 66, height: 66, backgroundColor: colors.button },
}));
