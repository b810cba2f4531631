import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_SPACIOUS_HEIGHT = 800;

/** @returns {boolean} The screen is tall enough for the largest numbers beside a useful map. */
export function useIsSpacious() {
  return useSafeAreaFrame().height >= MIN_SPACIOUS_HEIGHT;
}
