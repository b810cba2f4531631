import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { createStylesHook, darkColors, radii } from '../../theme';

const FAR_RIDGE = 'M0 210 44 172l30 20 56-62 42 40 30-22 50 50 52-70 56 58V360H0Z';
const CLIMB = 'M-4 292 52 250l30 14 62-62 32 18 92-112';
const PEAK = `${CLIMB} 54 82 42 30V360H-4Z`;

/** Heights of a season's weeks: three load weeks and a recovery week, three times, then the taper. */
const WEEK_HEIGHTS = [20, 25, 30, 17, 34, 40, 46, 26, 52, 58, 64, 30];

/** Below this, there is no room for the flag. */
const MIN_HEIGHT = 72;
/** Below this, the picture is cropped from just above the flag. */
const MIN_FULL_SKY_HEIGHT = 200;

/** A climb to a flag above the weeks of a season. It takes only the height that the text leaves free. */
export function PeakArtwork() {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.space} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {height >= MIN_HEIGHT ? <Picture hasFullSky={height >= MIN_FULL_SKY_HEIGHT} /> : null}
    </View>
  );
}

function Picture({ hasFullSky }) {
  const styles = useStyles();
  const { accent, button, good, inset, text } = darkColors;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={hasFullSky ? '0 20 360 340' : '0 60 360 300'}
        preserveAspectRatio="xMidYMin slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="slope" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={button} />
            <Stop offset="1" stopColor={darkColors.page} />
          </LinearGradient>
        </Defs>
        <Circle cx={268} cy={108} r={86} fill={button} opacity={0.1} />
        <Circle cx={268} cy={108} r={52} fill={button} opacity={0.16} />
        <Path d={FAR_RIDGE} fill={inset} />
        <Path d={PEAK} fill="url(#slope)" />
        <Path
          d={CLIMB}
          fill="none"
          stroke={text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M268 108V72l24 9-24 9"
          fill={good}
          stroke={good}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={268} cy={108} r={7} fill={good} />
        {WEEK_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={48 + index * 22.5}
            y={336 - height}
            width={17}
            height={height}
            rx={4}
            fill={index === WEEK_HEIGHTS.length - 1 ? good : accent}
            opacity={0.9}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  space: { flexGrow: 1 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.hero,
  },
}));
