import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Text } from '../../components/Text';
import { darkColors, radii, spacing } from '../../theme';
import { useLayoutSize } from '../Ride/useLayoutSize';
import { Cyclist } from './Cyclist';
import { layOutRoad } from './layOutRoad';
import { getInitial } from './riderText';
import { getSceneScale, Scenery } from './Scenery';

const MOVE_DURATION_MS = 900;
const RIDER_WIDTH = 54;
const MAX_RIDER_SCALE = 1.6;
/** Riders shrink so that about this share of each is not covered by the next. */
const MIN_SPACING_SHARE = 0.62;
/** With less room than this, a label is one letter. */
const MIN_NAME_SPACING = 50;
/** From the bottom of the scene, for the near and the far lane. */
const LANE_OFFSETS = [2, 14];

/**
 * @typedef {object} SceneRider
 * @property {string} id
 * @property {number} gapS Positive for a rider ahead.
 * @property {string} color
 * @property {string} [label]
 * @property {boolean} [isSelf]
 */

/**
 * Riders on a road, seen from its side. It is decorative: the caller lists the riders as text.
 *
 * @param {{ riders: SceneRider[], isMoving: boolean, minHeight: number }} props `riders` run from
 *   the front to the back. The scene grows into free space.
 */
export function RoadScene({ riders, isMoving, minHeight }) {
  const { size, onLayout } = useLayoutSize();
  const { width = 0, height = 0 } = size ?? {};
  const scale = getSceneScale(height);
  const riderWidth = Math.min(
    RIDER_WIDTH * Math.min(scale, MAX_RIDER_SCALE),
    width / (1 + riders.length * MIN_SPACING_SHARE),
  );
  const marginX = riderWidth / 2 + spacing.sm;
  const layout = layOutRoad(
    riders.map(({ gapS }) => gapS),
    { minX: marginX, maxX: width - marginX, maxSpacing: riderWidth + spacing.xs },
  );

  return (
    <View aria-hidden onLayout={onLayout} style={[styles.scene, { minHeight }]}>
      {width > 0 ? (
        <>
          <Scenery width={width} height={height} isMoving={isMoving} />
          {riders.map((rider, index) => (
            <RiderOnRoad
              key={rider.id}
              rider={rider}
              x={layout.xs[index]}
              width={riderWidth}
              scale={scale}
              lane={index % LANE_OFFSETS.length}
              hasFullLabel={layout.spacing >= MIN_NAME_SPACING}
            />
          ))}
        </>
      ) : null}
    </View>
  );
}

function RiderOnRoad({ rider: { color, label, isSelf }, x, width, scale, lane, hasFullLabel }) {
  const positionStyle = useAnimatedStyle(() => {
    const timing = { duration: MOVE_DURATION_MS };
    return {
      transform: [
        { translateX: withTiming(x - width / 2, timing) },
        { translateY: withTiming(-LANE_OFFSETS[lane] * scale, timing) },
      ],
    };
  }, [lane, scale, width, x]);

  return (
    <Animated.View
      style={[styles.rider, { width, zIndex: LANE_OFFSETS.length - lane }, positionStyle]}
    >
      {label ? (
        <View style={[styles.label, isSelf && styles.ownLabel]}>
          <Text
            variant="axis"
            color={isSelf ? 'page' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {hasFullLabel || isSelf ? label : getInitial(label)}
          </Text>
        </View>
      ) : null}
      <Cyclist color={color} width={width} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, overflow: 'hidden' },
  rider: { position: 'absolute', left: 0, bottom: 0, alignItems: 'center' },
  label: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: darkColors.page,
  },
  ownLabel: { backgroundColor: darkColors.text },
});
