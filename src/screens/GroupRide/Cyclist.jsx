import { memo } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { darkColors } from '../../theme';

const { backdrop, muted, page, secondary, text } = darkColors;

/**
 * A rider on a road bike, facing right.
 *
 * @type {import('react').ComponentType<{ color: string, width: number }>} `color` is that of the jersey.
 */
export const Cyclist = memo(function Cyclist({ color, width }) {
  return (
    <Svg width={width} height={(width * 60) / 64} viewBox="0 0 64 60">
      <Ellipse cx={32} cy={57.5} rx={28} ry={2} fill={backdrop} opacity={0.35} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <G stroke={page} strokeWidth={3.4}>
          <Circle cx={14} cy={45} r={10} />
          <Circle cx={50} cy={45} r={10} />
        </G>
        <G stroke={text} strokeWidth={1.4}>
          <Circle cx={14} cy={45} r={11.4} />
          <Circle cx={50} cy={45} r={11.4} />
        </G>
        <Path d="M23 22 29 34 26 43l3 1" stroke={muted} strokeWidth={3.6} />
        <Path d="M14 45h15l16-14H24Zm15 0-6-18m27 18-6-18h5" stroke={color} strokeWidth={2} />
        <Path d="M49 27c4 0 4 6-1 6" stroke={secondary} strokeWidth={1.8} />
        <Path d="M34 31 32 46l4 1" stroke={text} strokeWidth={3.4} />
        <Path d="M23 22 34 31" stroke={secondary} strokeWidth={5.6} />
        <Path d="M23 21q5-8 16-8" stroke={color} strokeWidth={8.5} />
        <Path d="m39 15 3 8 7 3" stroke={text} strokeWidth={2.8} />
        <Path d="m39 14 1.5 5" stroke={color} strokeWidth={4.2} />
      </G>
      <Circle cx={47} cy={9.5} r={4} fill={text} />
      <Path d="M40 7q3-5 8-4 4 1 4.5 5.5Z" fill={color} />
    </Svg>
  );
});
