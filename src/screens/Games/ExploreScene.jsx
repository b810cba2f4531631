import ImageIcon from 'lucide-react-native/icons/image';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { buildTrack, findPictureAt } from '../../games/road';
import { RoutePicture } from '../../games/routes/RoutePicture';
import { useServices } from '../../platform/services';
import { darkColors, radii, spacing, useTheme } from '../../theme';
import { useLayoutSize } from '../Ride/useLayoutSize';
import { useGame, useGameValue } from './useLiveGame';

/** The rider's marker moves in steps of this size, so that the map does not re-render each second. */
const MARKER_STEP_M = 50;
/** A thinner strip of the picture, above a long card, would not be recognisable. */
const MIN_VISIBLE_HEIGHT = 40;

/**
 * The picture of the current stretch, or the map. It takes the height that the panel has left.
 *
 * @param {{ hasControls: boolean }} props
 */
export function ExploreScene({ hasControls }) {
  const { t } = useTranslation();
  const { route } = useGame();
  const [isMapShown, setIsMapShown] = useState(false);
  const picture = useGameValue(({ distanceM }) => findPictureAt(route, distanceM));
  const { size, onLayout } = useLayoutSize();
  const isHidden = size !== null && size.height < MIN_VISIBLE_HEIGHT;

  return (
    <View onLayout={onLayout} style={[styles.scene, isHidden && styles.hidden]}>
      {isMapShown ? <LiveMap /> : <RoutePicture picture={picture} />}
      {hasControls ? (
        <View style={styles.controls}>
          <View style={styles.toggle}>
            <IconButton
              icon={isMapShown ? ImageIcon : MapIcon}
              label={t(isMapShown ? 'games.explore.showPicture' : 'games.explore.showMap')}
              onPress={() => setIsMapShown(!isMapShown)}
            />
          </View>
          {isMapShown ? null : <PictureLabel text={`${route.name} · ${picture.caption}`} />}
        </View>
      ) : null}
    </View>
  );
}

function PictureLabel({ text }) {
  return (
    <View style={styles.label}>
      <View style={styles.labelBacking} />
      <Text variant="axis" numberOfLines={2} maxFontSizeMultiplier={1}>
        {text}
      </Text>
    </View>
  );
}

function LiveMap() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { RouteMap } = useServices();
  const { route } = useGame();
  const { coordinates, locateRider } = useMemo(() => buildTrack(route), [route]);
  const distanceM = useGameValue(
    (game) => Math.round(game.distanceM / MARKER_STEP_M) * MARKER_STEP_M,
  );
  const markers = [
    {
      id: 'finish',
      coordinate: coordinates.at(-1),
      color: colors.good,
    },
    {
      id: 'rider',
      coordinate: locateRider(distanceM),
      color: colors.button,
      label: t('games.explore.you'),
    },
  ];
  return (
    <View role="img" aria-label={t('games.explore.map')} style={StyleSheet.absoluteFill}>
      <RouteMap coordinates={coordinates} color={colors.accent} markers={markers} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
  controls: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  toggle: { alignSelf: 'flex-end' },
  label: { alignSelf: 'flex-start', paddingHorizontal: spacing.sm, paddingVertical: 3 },
  labelBacking: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.row,
    backgroundColor: darkColors.page,
    opacity: 0.72,
  },
});
