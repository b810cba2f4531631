import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useServices } from '../../platform/services';
import { useTheme } from '../../theme';

/** @import { Coordinate } from '../../recording/gps/types' */

/**
 * A map that follows the user and fills its parent. It waits for the first position, which sets
 * its scale.
 *
 * @param {{ position: Coordinate | null, route?: Coordinate[] }} props
 */
export function PositionMap({ position, route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { RouteMap } = useServices();
  if (!position) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
        <Icon glyph={LocateFixed} color="muted" size={36} />
      </View>
    );
  }
  return (
    <View role="img" aria-label={t('outdoor.map')} style={StyleSheet.absoluteFill}>
      <RouteMap
        coordinates={route}
        color={colors.accent}
        center={position}
        markers={[{ id: 'position', coordinate: position, color: colors.button }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
