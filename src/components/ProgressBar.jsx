import { View } from 'react-native';
import { createStylesHook } from '../theme';

/**
 * A horizontal bar filled to `share`, from 0 to 1.
 *
 * @param {{ share: number, tint?: string, height?: number }} props
 */
export function ProgressBar({ share, tint, height = 8 }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <View
        style={[styles.fill, { width: `${share * 100}%` }, tint && { backgroundColor: tint }]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { overflow: 'hidden', borderRadius: 6, backgroundColor: colors.inset },
  fill: { height: '100%', borderRadius: 6, backgroundColor: colors.accent },
}));
