import { useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { CANVAS } from './geometry';
import { Placed, Shape } from './shapes';

/**
 * A gradient across the whole width: sky, water or haze.
 *
 * @param {{ top?: number, bottom?: number, fill: string }} props
 */
export function Band({ top = 0, bottom = CANVAS.height, fill }) {
  return <Shape d={`M0 ${top}H${CANVAS.width}V${bottom}H0Z`} fill={fill} />;
}

/** @param {{ x: number, y: number, radius: number, color: string, glow: string }} props */
export function Sun({ x, y, radius, color, glow }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={glow} stopOpacity={0.95} />
          <Stop offset={0.35} stopColor={glow} stopOpacity={0.35} />
          <Stop offset={1} stopColor={glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius * 8} fill={`url(#${gradientId})`} />
      <Circle cx={x} cy={y} r={radius} fill={color} />
    </>
  );
}

const CLOUD_PATHS = {
  cumulus:
    'M-70 0q6-9 20-8a13 13 0 0 1 19-11a20 20 0 0 1 37-9a15 15 0 0 1 23 11a12 12 0 0 1 17 9q18-1 28 8Z',
  stratus:
    'M-90 0q25-6 48-5q14-8 36-6q20-4 38 4q34 0 62 7q-30 3-60 2q20 2 34 6q-50 3-96-1q12-3 24-4q-46 1-86-3Z',
};

/** @param {import('./shapes').Placement & { kind?: 'cumulus' | 'stratus', fill: string }} props */
export function Cloud({ kind = 'cumulus', fill, ...placement }) {
  return (
    <Placed {...placement}>
      <Shape d={CLOUD_PATHS[kind]} fill={fill} />
    </Placed>
  );
}

/** @param {import('./shapes').Placement & { color: string }} props */
export function Bird({ color, ...placement }) {
  return (
    <Placed {...placement}>
      <Shape d="M-10-2q6-4 10 1q4-6 11-4q-7 1-11 7q-4-5-10-4Z" fill={color} />
    </Placed>
  );
}
