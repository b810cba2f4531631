import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

const LEFT_TO_RIGHT = { x2: '100%', y2: '0%' };
const TOP_TO_BOTTOM = { x2: '0%', y2: '100%' };

/**
 * A filled path. Several colours make a gradient from top to bottom, or from left to right.
 *
 * @param {{ d: string, fill: string, opacity?: number, isHorizontal?: boolean }} props `fill` is a
 *   list of colours separated by spaces. A colour may carry an opacity, as in "#fff/0.5".
 */
export function Shape({ d, fill, opacity, isHorizontal = false }) {
  const gradientId = useId();
  const stops = fill.split(' ').map((stop) => stop.split('/'));
  if (stops.length === 1) return <Path d={d} fill={fill} fillOpacity={opacity} />;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} {...(isHorizontal ? LEFT_TO_RIGHT : TOP_TO_BOTTOM)}>
          {stops.map(([color, stopOpacity = 1], index) => (
            <Stop
              key={index}
              offset={index / (stops.length - 1)}
              stopColor={color}
              stopOpacity={stopOpacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${gradientId})`} fillOpacity={opacity} />
    </>
  );
}

/** @param {{ d: string, color: string, width?: number, dash?: string, opacity?: number }} props */
export function Stroke({ d, color, width = 1, dash, opacity }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dash}
      strokeOpacity={opacity}
      strokeLinecap={dash ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}

/**
 * @typedef {{ x: number, y: number, scale?: number, angle?: number, isFlipped?: boolean }} Placement
 */

/**
 * Moves the origin of its children to a point of the canvas.
 *
 * @param {Placement & { children: import('react').ReactNode }} props
 */
export function Placed({ x, y, scale = 1, angle = 0, isFlipped = false, children }) {
  const scaleX = isFlipped ? -scale : scale;
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scale})`}>{children}</G>
  );
}
