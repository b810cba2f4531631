import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

/**
 * The app icon: a rising line that ends in a peak.
 *
 * @param {{ size: number }} props
 */
export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={260} fill={colors.button} />
      <Path
        d="M196 716 372 520l104 100 220-312 132 196"
        fill="none"
        stroke={colors.onButton}
        strokeWidth={84}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
