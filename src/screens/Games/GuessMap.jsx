import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Stack';
import { formatDistance } from '../../format';
import { movePin, normalizePin } from '../../games/pin';
import { useServices } from '../../platform/services';
import { selectRider } from '../../store';
import { radii, spacing, useTheme } from '../../theme';

/** @import { Coordinate } from '../../games/routes/types' */

/**
 * @typedef {object} GuessPosition
 * @property {Coordinate} [pin]
 * @property {Coordinate} [area] The chosen city, whose surroundings replace the whole world.
 * @property {Coordinate} [center] Set by the arrows, so that the map follows the pin.
 */

const PIN_STEP_M = 40_000;
const AREA_RADIUS_M = 300_000;
const ICON_BY_DIRECTION = { W: ArrowLeft, N: ArrowUp, S: ArrowDown, E: ArrowRight };

// The map frames its line when it mounts, so an invisible line sets the zoom.
const buildFramingLine = (area) =>
  area && ['N', 'S'].map((direction) => movePin(area, direction, AREA_RADIUS_M));

/**
 * Places the pin by a tap, or by a city and arrows. It sets the screen's parameters.
 *
 * @param {{ runId: string, position: GuessPosition }} props
 */
export function GuessMap({ runId, position: { pin, area, center } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { RouteMap } = useServices();
  const { units } = useSelector(selectRider);

  function stepPin(direction) {
    const movedPin = movePin(pin, direction, PIN_STEP_M);
    navigation.setParams({ pin: movedPin, center: movedPin });
  }

  return (
    <View style={styles.frame}>
      <View role="img" aria-label={t('games.guess.map')} style={StyleSheet.absoluteFill}>
        <RouteMap
          key={JSON.stringify(area)}
          isInteractive
          coordinates={buildFramingLine(area)}
          color={colors.transparent}
          center={center}
          markers={pin ? [{ id: 'guess', coordinate: pin, color: colors.button }] : []}
          onPress={(point) => navigation.setParams({ pin: normalizePin(point) })}
        />
      </View>
      <Button
        isCompact
        variant="raised"
        icon={Search}
        label={t('games.cities.title')}
        onPress={() => navigation.navigate('CityPicker', { runId })}
      />
      {pin ? (
        <Row gap="sm">
          {Object.entries(ICON_BY_DIRECTION).map(([direction, icon]) => (
            <IconButton
              key={direction}
              icon={icon}
              label={t('games.guess.movePin', {
                distance: formatDistance(PIN_STEP_M, units),
                direction: t(`games.guess.directions.${direction}`),
              })}
              onPress={() => stepPin(direction)}
            />
          ))}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 200,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
});
