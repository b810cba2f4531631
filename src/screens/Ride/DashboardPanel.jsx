import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createStylesHook, radii } from '../../theme';

const MIN_SPACIOUS_HEIGHT = 820;

/** @returns {boolean} The screen is tall enough for large text both in a panel and below it. */
export function useIsPanelSpacious() {
  return useSafeAreaFrame().height >= MIN_SPACIOUS_HEIGHT;
}

/**
 * The card of a game or a group ride. It grows into the space that the dashboard gives it.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export function DashboardPanel({ children }) {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
