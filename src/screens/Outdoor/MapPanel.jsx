import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { Row, Stack } from '../../components/Stack';
import { useServices } from '../../platform/services';
import { preferencesChanged, selectOutdoorOptions } from '../../store';
import { createStylesHook, radii, spacing } from '../../theme';
import { useRide, useRideValue } from '../Ride/RideContext';
import { GpsBadge } from './GpsBadge';
import { OutdoorNotice } from './OutdoorNotice';
import { PositionMap } from './PositionMap';
import { TimerDial } from './TimerDial';

/** The map or, without GPS, the timer, under the signal, the sound switch and any notice. */
export function MapPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { sport, hasGps } = useRide().setup.outdoor;
  const signal = useRideValue((snapshot) => snapshot.gpsSignal);

  return (
    <Stack gap="sm" style={styles.panel}>
      {hasGps ? <LiveMap /> : null}
      <Row gap="sm" align="flex-start" justify="space-between" style={styles.overlay}>
        <GpsBadge signal={hasGps ? signal : 'unused'} />
        <Row gap="sm">
          <IconButton
            icon={Bluetooth}
            label={t('outdoor.sensors.title')}
            onPress={() => navigation.navigate('OutdoorSensors', { sport })}
          />
          <VoiceButton />
        </Row>
      </Row>
      {hasGps ? null : <TimerDial />}
      <OutdoorNotice />
    </Stack>
  );
}

function LiveMap() {
  const route = useRideValue((snapshot) => snapshot.route);
  const position = useRideValue((snapshot) => snapshot.position ?? snapshot.route.at(-1) ?? null);
  return <PositionMap position={position} route={route} />;
}

function VoiceButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { speech } = useServices();
  const { hasVoice } = useSelector(selectOutdoorOptions);

  function toggleVoice() {
    speech.stop();
    dispatch(preferencesChanged({ hasVoice: !hasVoice }));
  }

  return (
    <IconButton
      icon={hasVoice ? Volume2 : VolumeOff}
      label={t(hasVoice ? 'outdoor.controls.mute' : 'outdoor.controls.unmute')}
      onPress={toggleVoice}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: 112,
    overflow: 'hidden',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  overlay: { pointerEvents: 'box-none' },
}));
