import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { darkColors } from '../../theme';

/** The scene is drawn for this height, and scaled to the real one. */
const SCENE_HEIGHT = 136;
const MAX_SCALE = 2.1;
const ROAD_HEIGHT = 26;
/** Each layer repeats after this width. */
const TILE_WIDTH = 400;
const TILE_HEIGHT = 100;

const { accent, accentTint, button, caution, page, secondary, text, track, zones } = darkColors;

const drawPine = ([x, y, height]) =>
  `M${x} ${y - height}l${height / 3.2} ${height}h${-height / 1.6}Z`;
const PINES = [
  [34, 92, 22],
  [47, 92, 16],
  [168, 97, 20],
  [262, 90, 18],
  [274, 91, 26],
  [287, 93, 17],
];

/** Each has its shares of the sky's width and height, and its radius. */
const STARS = [
  [0.07, 0.3, 1],
  [0.19, 0.19, 0.8],
  [0.41, 0.12, 1.2],
  [0.48, 0.29, 0.8],
  [0.58, 0.07, 0.8],
  [0.67, 0.2, 1.3],
  [0.79, 0.11, 0.9],
  [0.92, 0.26, 1],
];

/** From the back to the front. A nearer layer passes in less time. */
const LAYERS = [
  {
    name: 'mountains',
    periodMs: 160_000,
    bottom: ROAD_HEIGHT,
    paths: [
      {
        d: 'M0 48l22-14 40 20 90-26 36 22 22 18 46-30 90-4 24-12 30 26v52H0Z',
        fill: accent,
        opacity: 0.28,
      },
      {
        d: 'M0 70 38 44l22 12 46-38 34 30 18-9 42 32 44-27 20 9 40-27 44 34 20-6 32 16v30H0Z',
        fill: accentTint,
      },
      {
        d: 'm106 18 16 14-10-2-6 7-6-7-10 1Zm198 8 14 11-9-1-6 6-5-6-9 0Z',
        fill: accent,
        opacity: 0.75,
      },
    ],
  },
  {
    name: 'hills',
    periodMs: 30_000,
    bottom: ROAD_HEIGHT,
    paths: [
      { d: 'M0 90q45-8 90 0t100 4 100-6 110 2v10H0Z', fill: page },
      { d: PINES.map(drawPine).join(''), fill: page },
    ],
  },
  {
    name: 'markings',
    periodMs: 4000,
    bottom: ROAD_HEIGHT / 2 - 2,
    paths: [
      { d: `M0 98${'h22v2h-22Zm50 0'.repeat(TILE_WIDTH / 50)}`, fill: secondary, opacity: 0.5 },
    ],
  },
];

/**
 * @param {number} height
 * @returns {number} By how much a scene of this height is magnified.
 */
export function getSceneScale(height) {
  return Math.min(height / SCENE_HEIGHT, MAX_SCALE);
}

/**
 * A road below mountains at dusk. It passes while `isMoving`, unless Reduce Motion is on.
 *
 * @type {import('react').ComponentType<{ width: number, height: number, isMoving: boolean }>}
 */
export const Scenery = memo(function Scenery({ width, height, isMoving }) {
  const scale = getSceneScale(height);
  const horizonY = height - ROAD_HEIGHT * scale;
  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="groupRideSky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={accentTint} />
            <Stop offset="0.45" stopColor={button} />
            <Stop offset="1" stopColor={caution} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={horizonY} fill={button} />
        <Rect width={width} height={horizonY} fill="url(#groupRideSky)" />
        {STARS.map(([xShare, yShare, radius]) => (
          <Circle
            key={xShare}
            cx={xShare * width}
            cy={yShare * horizonY}
            r={radius}
            fill={text}
            opacity={0.7}
          />
        ))}
        <Circle
          cx={Math.min(205 * scale, width * 0.86)}
          cy={horizonY - 62 * scale}
          r={14 * scale}
          fill={zones[3]}
        />
        {/* It starts behind the hills, so that rounding leaves no line of sky. */}
        <Rect y={horizonY - 2} width={width} height={height} fill={track} />
      </Svg>
      {LAYERS.map((layer) => (
        <PassingLayer
          key={layer.name}
          layer={layer}
          width={width}
          scale={scale}
          isMoving={isMoving}
        />
      ))}
    </>
  );
});

function PassingLayer({ layer: { periodMs, bottom, paths }, width, scale, isMoving }) {
  const tileCount = Math.ceil(width / (TILE_WIDTH * scale)) + 1;
  const offset = useSharedValue(0);
  const passingStyle = useAnimatedStyle(
    () => ({
      transform: [{ translateX: -(offset.get() % TILE_WIDTH) * scale }],
    }),
    [scale],
  );

  useEffect(() => {
    if (!isMoving) return undefined;
    const timing = { duration: periodMs, easing: Easing.linear };
    offset.set(withRepeat(withTiming(offset.get() + TILE_WIDTH, timing), -1));
    return () => cancelAnimation(offset);
  }, [isMoving, offset, periodMs]);

  return (
    <Animated.View
      style={[{ position: 'absolute', left: 0, bottom: bottom * scale }, passingStyle]}
    >
      <Svg width={tileCount * TILE_WIDTH * scale} height={TILE_HEIGHT * scale}>
        {Array.from({ length: tileCount }, (_, index) => (
          <G key={index} transform={`scale(${scale}) translate(${index * TILE_WIDTH} 0)`}>
            {paths.map((path) => (
              <Path key={path.d} {...path} />
            ))}
          </G>
        ))}
      </Svg>
    </Animated.View>
  );
}
