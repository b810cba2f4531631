import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDeviceValue } from '../../hooks/useDevices';
import { useServices } from '../../platform/services';
import { createStylesHook, radii, TOUCH_TARGET_SIZE } from '../../theme';
import { useRide, useRideValue } from './RideContext';

const MODES = ['erg', 'gradient'];

/** ERG or gradient, for a ride with a smart trainer. The FTP test's effort allows only gradient. */
export function ModeSwitch() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();
  const ride = useRide();
  const currentMode = useRideValue((snapshot) => snapshot.mode);
  const isTestStep = useRideValue((snapshot) => snapshot.isTestStep);
  const hasControllableTrainer = useDeviceValue(
    ({ trainerStatus, controlStatus }) => trainerStatus !== null && controlStatus !== 'unsupported',
  );
  if (ride.setup.isManual || !hasControllableTrainer) return null;

  function selectMode(mode) {
    haptics.playSelection();
    ride.setMode(mode);
  }

  return (
    <Row role="radiogroup" aria-label={t('indoor.modes.label')} style={styles.track}>
      {(isTestStep ? [currentMode] : MODES).map((mode) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === currentMode}
          disabled={mode === currentMode}
          onPress={() => selectMode(mode)}
          style={[styles.segment, mode === currentMode && styles.selected]}
        >
          <Text
            variant="label"
            color={mode === currentMode ? 'page' : 'secondary'}
            maxFontSizeMultiplier={1.2}
          >
            {t(`indoor.modes.${mode}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.card },
  segment: {
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: colors.card,
  },
  selected: { backgroundColor: colors.text },
}));
