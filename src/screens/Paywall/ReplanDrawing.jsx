import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { getKindColor, useTheme } from '../../theme';

const VIEW = { width: 308, height: 97 };
const BASELINE_Y = 96;
const BAR = { width: 36, pitch: 45.3, radius: 8 };
const MOVED_BAR = { fromIndex: 1, height: 52 };

/** A week from Monday, after Tuesday's session has moved to Thursday. */
const DAYS = [
  { kind: 'rest', height: 6 },
  null,
  { kind: 'rest', height: 6 },
  { kind: 'threshold', height: MOVED_BAR.height },
  { kind: 'recovery', height: 28 },
  { kind: 'long', height: 88 },
  { kind: 'endurance', height: 48 },
];

const getBarFrame = (index, height) => ({
  x: index * BAR.pitch,
  y: BASELINE_Y - height,
  width: BAR.width,
  height,
  rx: Math.min(BAR.radius, height / 2),
});

/** A decorative week in which a missed session moves to a free day. */
export function ReplanDrawing() {
  const { colors } = useTheme();
  const stroke = { fill: 'none', strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <View aria-hidden style={{ aspectRatio: VIEW.width / VIEW.height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW.width} ${VIEW.height}`}>
        {DAYS.map((day, index) =>
          day ? (
            <Rect
              key={index}
              {...getBarFrame(index, day.height)}
              fill={day.kind === 'rest' ? colors.track : getKindColor(day.kind)}
            />
          ) : null,
        )}
        <Rect
          {...getBarFrame(MOVED_BAR.fromIndex, MOVED_BAR.height)}
          {...stroke}
          stroke={colors.muted}
          strokeDasharray="4 6"
        />
        <Path d="M65 35C80 0 134 0 151 35M141 31l10 4 3-10" {...stroke} stroke={colors.text} />
      </Svg>
    </View>
  );
}
