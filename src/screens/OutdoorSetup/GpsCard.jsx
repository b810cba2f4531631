import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createStylesHook, radii, spacing } from '../../theme';
import { OpenSettingsButton } from '../Devices/OpenSettingsButton';
import { GpsBadge } from '../Outdoor/GpsBadge';
import { PositionMap } from '../Outdoor/PositionMap';

/** @import { Coordinate, GpsSignal } from '../../recording/gps/types' */

/**
 * Where the phone is, how good its signal is, and what to do about that.
 *
 * @param {{ signal: GpsSignal, position: Coordinate | null }} props
 */
export function GpsCard({ signal, position }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <PositionMap position={position} />
        <GpsBadge signal={signal} />
      </View>
      <Text variant="caption" color="secondary" aria-live="polite" style={styles.advice}>
        {t(`outdoor.setup.advice.${signal}`)}
      </Text>
    </Card>
  );
}

/**
 * Says why there is no GPS, and what still works.
 *
 * @param {{ signal: 'denied' | 'off', sport: 'run' | 'cycle' }} props
 */
export function NoLocationBanner({ signal, sport }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="caution"
      icon={LocateOff}
      title={t(`outdoor.setup.${signal}.title`)}
      body={`${t(`outdoor.setup.${signal}.body`)} ${t(`outdoor.setup.timedHint.${sport}`)}`}
    >
      {signal === 'denied' ? <OpenSettingsButton /> : null}
    </Banner>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexGrow: 1, padding: spacing.sm },
  map: {
    flexGrow: 1,
    minHeight: 130,
    overflow: 'hidden',
    padding: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
  advice: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
}));
