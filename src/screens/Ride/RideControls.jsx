import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../platform/services';
import { createStylesHook, radii } from '../../theme';
import { LiveText } from './LiveText';
import { useRide, useRideValue } from './RideContext';

const EXTENSION_S = 60;

/** What minus and plus change: the ride's command, its step, and the snapshot's field. */
const SETTINGS = {
  intensity: { command: 'changeIntensity', step: 1, field: 'intensityPct', unitKey: 'common.pct' },
  power: { command: 'changePower', step: 5, field: 'targetPowerW', unitKey: 'common.watts' },
  grade: { command: 'changeGrade', step: 0.5, field: 'gradePct', unitKey: 'common.pct' },
};

function selectSettingName({ mode, stepIndex, targetPowerW }) {
  if (mode === 'gradient') return 'grade';
  if (stepIndex !== null) return 'intensity';
  return targetPowerW === null ? null : 'power';
}

/** Harder and easier, extend and skip, and pause. */
export function RideControls() {
  const { t } = useTranslation();
  const styles = useStyles();
  const ride = useRide();
  const settingName = useRideValue(selectSettingName);
  const hasStep = useRideValue((snapshot) => snapshot.stepIndex !== null);
  const isRiding = useRideValue((snapshot) => snapshot.status === 'riding');

  return (
    <Row justify={settingName ? 'space-between' : 'center'}>
      {settingName ? <SettingStepper name={settingName} /> : null}
      <Row style={styles.stepControls}>
        {hasStep ? (
          <>
            <RoundButton
              icon={ClockPlus}
              label={t('indoor.controls.extend')}
              onPress={() => ride.extendStep(EXTENSION_S)}
            />
            <RoundButton
              icon={SkipForward}
              label={t('indoor.controls.skip')}
              onPress={ride.skipStep}
            />
          </>
        ) : null}
        <RoundButton
          isPrimary
          icon={isRiding ? Pause : Play}
          label={t(isRiding ? 'indoor.controls.pause' : 'indoor.controls.resume')}
          onPress={isRiding ? ride.pause : ride.resume}
        />
      </Row>
    </Row>
  );
}

function SettingStepper({ name }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { command, step, field, unitKey } = SETTINGS[name];
  const changeSetting = useRide()[command];
  const label = t(`indoor.controls.${name}`);
  return (
    <Row fill justify="space-between" style={styles.stepper}>
      <RoundButton
        icon={Minus}
        label={t('common.decrease', { label })}
        onPress={() => changeSetting(-step)}
      />
      <LiveText
        aria-live="polite"
        variant="rowTitle"
        align="center"
        maxFontSizeMultiplier={1}
        selectText={(snapshot) => t(unitKey, { value: snapshot[field] })}
      />
      <RoundButton
        icon={Plus}
        label={t('common.increase', { label })}
        onPress={() => changeSetting(step)}
      />
    </Row>
  );
}

// Larger than `IconButton`, for a hand that is moving.
function RoundButton({ icon, label, isPrimary, onPress }) {
  const styles = useStyles();
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Icon glyph={icon} size={isPrimary ? 28 : 22} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepControls: { gap: 5 },
  stepper: { maxWidth: 164, marginRight: 5 },
  button: {
    width: 47,
    height: 47,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  primary: { width: 66, height: 66, backgroundColor: colors.button },
}));
