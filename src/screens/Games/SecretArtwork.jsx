import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { darkColors } from '../../theme';

const STARS = [
  [24, 92, 1.2],
  [62, 116, 0.9],
  [98, 108, 1.4],
  [136, 88, 0.9],
  [168, 96, 1.1],
  [196, 62, 1.3],
  [300, 84, 1],
  [334, 112, 1.4],
  [346, 66, 0.9],
];

const FAR_RIDGE = 'M0 176 38 142 66 160 118 122 160 164 196 146 300 160 334 134 360 150V360H0Z';
const PEAK = 'M70 240 160 176 184 184 244 112 272 146 288 140 360 200V360H70Z';
const SNOW = 'M244 112 272 146 258 141 250 156 240 140 226 152 218 143Z';
const ROAD = 'M300 236C236 226 226 214 262 204S290 186 252 180 226 166 246 160';
const NEAR_RIDGE = 'M0 190C60 176 110 214 180 222S300 206 360 220V360H0Z';
const PIN = 'M0 0C-7-11-19-19-19-33a19 19 0 0 1 38 0C19-19 7-11 0 0Z';
const QUESTION_MARK = 'M-6-38a6 6 0 1 1 9 5.2C1-31.6 0-30.5 0-28.5M0-22.5v.1';

/** A mountain at night. It is the same for every route, and fills its parent from the top. */
export const SecretArtwork = memo(function SecretArtwork() {
  const id = useId();
  const { accent, accentTint, button, card, text } = darkColors;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: card }]}>
      <Svg width="100%" height="100%" viewBox="0 44 360 210" preserveAspectRatio="xMidYMin slice">
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={accentTint} />
            <Stop offset="0.5" stopColor={button} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={360} fill={`url(#${id}sky)`} />
        {STARS.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={text} opacity={0.6} />
        ))}
        <Path d={FAR_RIDGE} fill={accentTint} opacity={0.5} />
        <Path d={PEAK} fill={accentTint} />
        <Path d={SNOW} fill={accent} opacity={0.85} />
        <Path d={ROAD} fill="none" stroke={accent} strokeWidth={2} strokeDasharray="4 5" />
        <Path d={NEAR_RIDGE} fill={card} opacity={0.75} />
        <G transform="translate(244 108)">
          <Path d={PIN} fill={text} />
          <Path
            d={QUESTION_MARK}
            fill="none"
            stroke={button}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        </G>
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={`${id}mist`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.7" stopColor={card} stopOpacity={0} />
            <Stop offset="1" stopColor={card} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}mist)`} />
      </Svg>
    </View>
  );
});
